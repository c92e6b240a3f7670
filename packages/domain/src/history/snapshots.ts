import type { Category } from "../athletes/categories";
import { getSeason, type CalendarDay } from "../calendar/calendar-day";

export interface WeeklyRating {
  weekStart: CalendarDay;
  rating: number;
  category: Category;
}

export interface RatingSnapshot extends WeeklyRating {
  athleteId: string;
  season: number;
  /** Difference from the previous snapshot, across seasons too; null for the first snapshot. */
  change: number | null;
}

/** Builds snapshots from all the `ratings` of `athleteId`, which must be ordered oldest first. */
export function createSnapshots(
  athleteId: string,
  ratings: readonly WeeklyRating[],
): RatingSnapshot[] {
  return ratings.map(({ weekStart, rating, category }, index) => {
    const previous = ratings[index - 1];
    const change = previous ? rating - previous.rating : null;
    return { athleteId, weekStart, season: getSeason(weekStart), rating, category, change };
  });
}

/** Returns the snapshots of `season`, or all of them when `season` is undefined. */
export function filterSnapshots(
  snapshots: readonly RatingSnapshot[],
  season?: number,
): RatingSnapshot[] {
  return snapshots.filter((snapshot) => season === undefined || snapshot.season === season);
}

/** Returns the latest season with two different ratings, else the latest season with a snapshot. */
export function findDefaultGraphSeason(snapshots: readonly RatingSnapshot[]): number | undefined {
  const changesWithinSeason = snapshots.filter(
    (snapshot, index) => snapshot.change !== 0 && snapshots[index - 1]?.season === snapshot.season,
  );
  return (changesWithinSeason.at(-1) ?? snapshots.at(-1))?.season;
}
