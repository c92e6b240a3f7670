import type { AthleteRow } from "../athletes/athlete";
import { isHigherCategory, type Category } from "../athletes/categories";
import { addCalendarDays, type CalendarDay } from "../calendar/calendar-day";
import type { AthleteHistory } from "../history/history";
import { countRecord, type WinLossRecord } from "../history/match-record";
import { orientMatches } from "../matches/athlete-match";

const MAX_MOVE_COUNT = 5;

type Entries<Details> = (Details & { athlete: AthleteRow })[];

export interface WeekDigest {
  /** The Monday before the newest snapshot's, so that the last weekend is always included. */
  playedSince: CalendarDay;
  /** Most wins first. */
  appearances: Entries<{ record: WinLossRecord }>;
  /** The largest rises and falls, largest first. */
  moves: Entries<{ change: number }>;
  promotions: Entries<{ previousCategory: Category }>;
  peaks: Entries<{ previousPeak: number }>;
}

function listAppearances(
  histories: AthleteHistory[],
  since: CalendarDay,
): WeekDigest["appearances"] {
  return histories
    .map(({ athlete, matches }) => {
      const recentMatches = matches.filter((match) => match.date >= since);
      return { athlete, record: countRecord(orientMatches(recentMatches, athlete.id)) };
    })
    .filter(({ record }) => record.wins + record.losses > 0)
    .sort((left, right) => right.record.wins - left.record.wins);
}

function listMoves(histories: AthleteHistory[]): WeekDigest["moves"] {
  return histories
    .flatMap(({ athlete }) =>
      athlete.weeklyChange ? { athlete, change: athlete.weeklyChange } : [],
    )
    .sort((left, right) => Math.abs(right.change) - Math.abs(left.change))
    .slice(0, MAX_MOVE_COUNT);
}

function listPromotions(histories: AthleteHistory[]): WeekDigest["promotions"] {
  return histories.flatMap(({ athlete, snapshots }) => {
    const previousCategory = snapshots.at(-2)?.category;
    const isPromoted = previousCategory && isHigherCategory(athlete.category, previousCategory);
    return isPromoted ? { athlete, previousCategory } : [];
  });
}

function listPeaks(histories: AthleteHistory[]): WeekDigest["peaks"] {
  return histories.flatMap(({ athlete, snapshots }) => {
    const earlierRatings = snapshots.slice(0, -1).map(({ rating }) => rating);
    const previousPeak = Math.max(...earlierRatings);
    const isPeak = earlierRatings.length > 0 && athlete.rating > previousPeak;
    return isPeak ? { athlete, previousPeak } : [];
  });
}

/** Summarizes the newest week of the active athletes. Returns null when they have no snapshot. */
export function summarizeWeek(histories: readonly AthleteHistory[]): WeekDigest | null {
  const activeHistories = histories.filter(({ athlete }) => athlete.active);
  const weekStart = activeHistories
    .flatMap(({ snapshots }) => snapshots.at(-1)?.weekStart ?? [])
    .sort()
    .at(-1);
  if (weekStart === undefined) return null;

  // An athlete whom the newest import did not list still carries an earlier week's change.
  const updatedHistories = activeHistories.filter(
    ({ snapshots }) => snapshots.at(-1)?.weekStart === weekStart,
  );
  const playedSince = addCalendarDays(weekStart, -7);
  return {
    playedSince,
    appearances: listAppearances(activeHistories, playedSince),
    moves: listMoves(updatedHistories),
    promotions: listPromotions(updatedHistories),
    peaks: listPeaks(updatedHistories),
  };
}
