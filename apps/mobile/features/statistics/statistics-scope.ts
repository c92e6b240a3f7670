import type { AthleteMatch } from "@set-a-set/domain";

/** What every section of the statistics screen is calculated from. */
export interface StatisticsScope {
  athleteId: string;
  /** Undefined for the whole career. */
  season: number | undefined;
  /** The matches of `season`, newest first. */
  matches: readonly AthleteMatch[];
  careerMatches: readonly AthleteMatch[];
}
