import { groupBy } from "../collections/group-by";
import type { AthleteMatch } from "../matches/athlete-match";
import { sumRatingChanges } from "./match-record";
import type { RatingSnapshot } from "./snapshots";

/**
 * - `first`: there is no earlier snapshot to compare with.
 * - `unchanged`: the rating did not move, and no match was rated.
 * - `explained`: the points of the rated matches add up to the change.
 * - `mismatch`: they add up to something else.
 * - `unexplained`: the rating moved, and no match was rated.
 */
export type ChangeExplanation = "first" | "unchanged" | "explained" | "mismatch" | "unexplained";

/** A snapshot with the matches whose points first counted in it. */
export interface RatedWeek extends RatingSnapshot {
  matches: AthleteMatch[];
  matchPoints: number;
  explanation: ChangeExplanation;
  hasNewCategory: boolean;
}

function explainChange(change: number | null, matchPoints: number | null): ChangeExplanation {
  if (change === null) return "first";
  if (matchPoints === null) return change === 0 ? "unchanged" : "unexplained";
  return matchPoints === change ? "explained" : "mismatch";
}

/** Joins each of `snapshots`, which are ordered oldest first, with the matches rated in it. */
export function listRatedWeeks(
  snapshots: readonly RatingSnapshot[],
  matches: readonly AthleteMatch[],
): RatedWeek[] {
  const matchesByWeek = groupBy(matches, (match) => match.athlete.ratedWeek);
  return snapshots.map((snapshot, index) => {
    const ratedMatches = matchesByWeek.get(snapshot.weekStart) ?? [];
    const matchPoints = sumRatingChanges(ratedMatches);
    const previous = snapshots[index - 1] ?? snapshot;
    return {
      ...snapshot,
      matches: ratedMatches,
      matchPoints: matchPoints ?? 0,
      explanation: explainChange(snapshot.change, matchPoints),
      hasNewCategory: snapshot.category !== previous.category,
    };
  });
}
