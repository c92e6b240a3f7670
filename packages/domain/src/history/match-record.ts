import {
  selectCountedMatches,
  type AthleteMatch,
  type MatchResult,
} from "../matches/athlete-match";

export const RECENT_MATCH_COUNT = 10;

export interface WinLossRecord {
  wins: number;
  losses: number;
}

export interface RecentRecord extends WinLossRecord {
  /** Newest first. */
  results: MatchResult[];
}

export interface RecordSummary extends WinLossRecord {
  winRate: number | null;
  recent: RecentRecord;
}

function listResults(matches: readonly AthleteMatch[]): MatchResult[] {
  return selectCountedMatches(matches).map((match) => match.result);
}

export function countResults(results: readonly MatchResult[]): WinLossRecord {
  const wins = results.filter((result) => result === "W").length;
  return { wins, losses: results.length - wins };
}

export function countRecord(matches: readonly AthleteMatch[]): WinLossRecord {
  return countResults(listResults(matches));
}

/** Returns the percentage of wins with one decimal, or null when there is no counted match. */
export function calculateWinRate({ wins, losses }: WinLossRecord): number | null {
  const total = wins + losses;
  // Scaling before the division keeps exact halves exact: 23 of 80 is 287.5 tenths, so 28.8.
  return total === 0 ? null : Math.round((wins * 1000) / total) / 10;
}

/** Converts an `AthleteRow.form` string to a record. */
export function parseForm(form: string): RecentRecord {
  const results = form.split("").map((letter): MatchResult => (letter === "W" ? "W" : "L"));
  return { ...countResults(results), results };
}

/** Summarizes the `results` of counted matches, which must be ordered newest first. */
export function summarizeResults(results: readonly MatchResult[]): RecordSummary {
  const record = countResults(results);
  const recentResults = results.slice(0, RECENT_MATCH_COUNT);
  return {
    ...record,
    winRate: calculateWinRate(record),
    recent: { ...countResults(recentResults), results: recentResults },
  };
}

/** Summarizes `matches`, which must be ordered newest first. */
export function summarizeRecord(matches: readonly AthleteMatch[]): RecordSummary {
  return summarizeResults(listResults(matches));
}

/** Sums the athlete's published points, or returns null when no match has any. */
export function sumRatingChanges(matches: readonly AthleteMatch[]): number | null {
  const changes = matches.flatMap((match) => match.athlete.ratingChange ?? []);
  return changes.length === 0 ? null : changes.reduce((sum, change) => sum + change, 0);
}
