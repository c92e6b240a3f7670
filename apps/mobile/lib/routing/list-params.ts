import { ABSOLUTE_DIVISIONS, CATEGORIES, GENDERS, STATE_CODES } from "@set-a-set/domain";
import * as v from "valibot";
import { createOptionalParam, integerParamSchema } from "./param-schemas";

export const RANKING_VIEWS = ["rating", "risers", "clubs", "absolute"] as const;

const listParamsSchema = v.object({
  gender: v.fallback(v.picklist(GENDERS), "M"),
  state: createOptionalParam(v.picklist(STATE_CODES)),
  played: createOptionalParam(v.literal("recently")),
  /** The index of the row at which the list opens. */
  row: createOptionalParam(integerParamSchema),
});

export const divisionsParamsSchema = v.object({
  ...listParamsSchema.entries,
  category: v.fallback(v.picklist(CATEGORIES), "A"),
  view: createOptionalParam(v.literal("risers")),
});

export const rankingParamsSchema = v.object({
  view: v.fallback(v.picklist(RANKING_VIEWS), "rating"),
  ...listParamsSchema.entries,
  division: v.fallback(v.picklist(ABSOLUTE_DIVISIONS), "A"),
});

/** The route parameters that Divisions and Ranking share. */
export type ListParams = v.InferOutput<typeof listParamsSchema>;
export type DivisionsParams = v.InferOutput<typeof divisionsParamsSchema>;
export type RankingParams = v.InferOutput<typeof rankingParamsSchema>;
