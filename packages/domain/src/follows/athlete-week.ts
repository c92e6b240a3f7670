import type { AthleteRow } from "../athletes/athlete";
import type { Category } from "../athletes/categories";
import { addCalendarDays, type CalendarDay } from "../calendar/calendar-day";
import type { AthleteHistory } from "../history/history";
import { orientMatches, selectCountedMatches, type MatchResult } from "../matches/athlete-match";

/** The part of one history that the digest of a week reads. */
export interface AthleteWeek {
  athlete: AthleteRow;
  /** The week of the newest snapshot; null with no snapshot. */
  weekStart: CalendarDay | null;
  /** The counted matches since `getPreviousWeekStart(weekStart)`. */
  results: { date: CalendarDay; result: MatchResult }[];
  /** Null, like `previousPeak`, when there is no earlier snapshot. */
  previousCategory: Category | null;
  previousPeak: number | null;
}

export function getPreviousWeekStart(weekStart: CalendarDay): CalendarDay {
  return addCalendarDays(weekStart, -7);
}

export function createAthleteWeek({ athlete, matches, snapshots }: AthleteHistory): AthleteWeek {
  const weekStart = snapshots.at(-1)?.weekStart ?? null;
  const firstDay = weekStart && getPreviousWeekStart(weekStart);
  const recentMatches = matches.filter(({ date }) => firstDay === null || date >= firstDay);
  const earlierRatings = snapshots.slice(0, -1).map(({ rating }) => rating);
  return {
    athlete,
    weekStart,
    results: selectCountedMatches(orientMatches(recentMatches, athlete.id)).map(
      ({ match, result }) => ({ date: match.date, result }),
    ),
    previousCategory: snapshots.at(-2)?.category ?? null,
    previousPeak: earlierRatings.length === 0 ? null : Math.max(...earlierRatings),
  };
}
