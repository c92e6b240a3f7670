import type { AthleteRow } from "../athletes/athlete";
import { isHigherCategory, type Category } from "../athletes/categories";
import type { CalendarDay } from "../calendar/calendar-day";
import { countResults, type WinLossRecord } from "../history/match-record";
import { getPreviousWeekStart, type AthleteWeek } from "./athlete-week";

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

function listAppearances(weeks: AthleteWeek[], since: CalendarDay): WeekDigest["appearances"] {
  return weeks
    .map(({ athlete, results }) => ({
      athlete,
      record: countResults(results.filter(({ date }) => date >= since).map(({ result }) => result)),
    }))
    .filter(({ record }) => record.wins + record.losses > 0)
    .sort((left, right) => right.record.wins - left.record.wins);
}

function listMoves(weeks: AthleteWeek[]): WeekDigest["moves"] {
  return weeks
    .flatMap(({ athlete }) =>
      athlete.weeklyChange ? { athlete, change: athlete.weeklyChange } : [],
    )
    .sort((left, right) => Math.abs(right.change) - Math.abs(left.change))
    .slice(0, MAX_MOVE_COUNT);
}

function listPromotions(weeks: AthleteWeek[]): WeekDigest["promotions"] {
  return weeks.flatMap(({ athlete, previousCategory }) => {
    const isPromoted = previousCategory && isHigherCategory(athlete.category, previousCategory);
    return isPromoted ? { athlete, previousCategory } : [];
  });
}

function listPeaks(weeks: AthleteWeek[]): WeekDigest["peaks"] {
  return weeks.flatMap(({ athlete, previousPeak }) =>
    previousPeak !== null && athlete.rating > previousPeak ? { athlete, previousPeak } : [],
  );
}

/** Summarizes the newest week of the active athletes. Returns null when they have no snapshot. */
export function summarizeWeek(weeks: readonly AthleteWeek[]): WeekDigest | null {
  const activeWeeks = weeks.filter(({ athlete }) => athlete.active);
  const newestWeekStart = activeWeeks
    .flatMap(({ weekStart }) => weekStart ?? [])
    .sort()
    .at(-1);
  if (newestWeekStart === undefined) return null;

  // An athlete whom the newest import did not list still carries an earlier week's change.
  const newestWeeks = activeWeeks.filter(({ weekStart }) => weekStart === newestWeekStart);
  const playedSince = getPreviousWeekStart(newestWeekStart);
  return {
    playedSince,
    appearances: listAppearances(activeWeeks, playedSince),
    moves: listMoves(newestWeeks),
    promotions: listPromotions(newestWeeks),
    peaks: listPeaks(newestWeeks),
  };
}
