import { ABSOLUTE_DIVISIONS } from "@set-a-set/domain";
import * as v from "valibot";
import { createHref } from "@/lib/routing/create-href";
import { listParamsSchema } from "./list-params";

export const RANKING_VIEWS = ["rating", "risers", "clubs", "absolute"] as const;

export const rankingParamsSchema = v.object({
  view: v.fallback(v.picklist(RANKING_VIEWS), "rating"),
  ...listParamsSchema.entries,
  division: v.fallback(v.picklist(ABSOLUTE_DIVISIONS), "A"),
});

export type RankingParams = v.InferOutput<typeof rankingParamsSchema>;

export function getRankingHref(params: Partial<RankingParams>): string {
  return createHref("/ranking", params);
}
