import { countRecord, type WinLossRecord } from "../history/match-record";
import type { AthleteMatch } from "../matches/athlete-match";

/** Wins and losses of matches, sets or points, with the matches that they were counted in. */
export interface Statistic extends WinLossRecord {
  matches: readonly AthleteMatch[];
}

export function createMatchStatistic(matches: readonly AthleteMatch[]): Statistic {
  return { ...countRecord(matches), matches };
}
