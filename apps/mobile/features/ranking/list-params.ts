import { GENDERS, STATE_CODES } from "@set-a-set/domain";
import * as v from "valibot";
import { createOptionalParam, integerParamSchema } from "@/lib/routing/param-schemas";

/** The link parameters that Divisions and Ranking share. */
export const listParamsSchema = v.object({
  gender: v.fallback(v.picklist(GENDERS), "M"),
  state: createOptionalParam(v.picklist(STATE_CODES)),
  played: createOptionalParam(v.literal("recently")),
  /** The index of the row at which the list opens. */
  row: createOptionalParam(integerParamSchema),
});

export type ListParams = v.InferOutput<typeof listParamsSchema>;
