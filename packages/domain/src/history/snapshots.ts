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

/**
 * Returns the latest season in which one of `snapshotLists` has two different ratings, else the
 * latest season with a snapshot.
 */
export function findDefaultGraphSeason(
  ...snapshotLists: (readonly RatingSnapshot[])[]
): number | undefined {
  const changesWithinSeason = snapshotLists.flatMap((snapshots) =>
    snapshots.filter(
      (snapshot, index) =>
        snapshot.change !== 0 && snapshots[index - 1]?.season === snapshot.season,
    ),
  );
  const candidates = changesWithinSeason.length > 0 ? changesWithinSeason : snapshotLists.flat();
  return candidates.length > 0 ? Math.max(...candidates.map(({ season }) => season)) : undefined;
}

/** Returns the first snapshot with the highest rating. */
export function findPeakSnapshot(snapshots: readonly RatingSnapshot[]): RatingSnapshot | undefined {
  const peakRating = Math.max(...snapshots.map((snapshot) => snapshot.rating));
  return snapshots.find((snapshot) => snapshot.rating === peakRating);
}

/** Returns the newest snapshot up to `weekStart`: a rating holds until the next one. */
export function findSnapshotInEffect(
  snapshots: readonly RatingSnapshot[],
  weekStart: CalendarDay,
): RatingSnapshot | undefined {
  return snapshots.filter((snapshot) => snapshot.weekStart <= weekStart).at(-1);
}
