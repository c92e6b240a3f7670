import type { CalendarDay } from "../calendar/calendar-day";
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

/**
 * Returns the week in which the points of `entry` counted. A CSV import can give points with no
 * week; those belong to the first change after the match.
 */
export function findRatedWeekStart(
  entry: AthleteMatch,
  snapshots: readonly RatingSnapshot[],
): CalendarDay | undefined {
  const { ratingChange, ratedWeek } = entry.athlete;
  if (ratingChange === null) return undefined;
  if (ratedWeek !== null) return ratedWeek;
  return snapshots.find(({ weekStart, change }) => weekStart > entry.match.date && change !== 0)
    ?.weekStart;
}

function explainChange(change: number | null, matchPoints: number | null): ChangeExplanation {
  if (change === null) return "first";
  if (matchPoints === null) return change === 0 ? "unchanged" : "unexplained";
  return matchPoints === change ? "explained" : "mismatch";
}

/** Joins all of an athlete's `snapshots`, ordered oldest first, with the matches rated in each. */
export function listRatedWeeks(
  snapshots: readonly RatingSnapshot[],
  matches: readonly AthleteMatch[],
): RatedWeek[] {
  const matchesByWeek = groupBy(matches, (entry) => findRatedWeekStart(entry, snapshots));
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
