import type { CalendarDay } from "../calendar/calendar-day";
import type { AthleteMatch } from "../matches/athlete-match";
import { countMedals } from "../statistics/medals";
import { calculateStatistic, type StatisticName } from "../statistics/statistics";
import type { Medal } from "./competition-summary";
import { getHeadToHead } from "./head-to-head";
import { filterBySeason } from "./history";
import { findRatedWeekStart } from "./rated-weeks";
import type { RatingSnapshot } from "./snapshots";

/** The matches behind one figure. Apart from `season`, only the first field present applies. */
export interface MatchSelection {
  season?: number;
  statistic?: StatisticName;
  medal?: Medal;
  /** An athlete id. */
  opponent?: string;
  /** The `weekStart` of the snapshot in which the matches were rated. */
  week?: CalendarDay;
}

export function selectMatches(
  careerMatches: readonly AthleteMatch[],
  snapshots: readonly RatingSnapshot[],
  { season, statistic, medal, opponent, week }: MatchSelection,
): readonly AthleteMatch[] {
  const matches = filterBySeason(careerMatches, season);
  if (statistic) return calculateStatistic(statistic, matches).matches;
  if (medal) return countMedals(careerMatches, season)[medal].matches;
  if (opponent) return getHeadToHead(matches, opponent).matches;
  if (week) return matches.filter((match) => findRatedWeekStart(match, snapshots) === week);
  return matches;
}
