import type { AbsoluteRankingEntry } from "../athletes/absolute-ranking";
import type { AthleteRow } from "../athletes/athlete";
import { getSeason } from "../calendar/calendar-day";
import type { AthleteMatch } from "../matches/athlete-match";
import type { Match } from "../matches/match";
import { createTextMatcher } from "../text/fold";
import type { RatingSnapshot } from "./snapshots";

/** Everything published about one athlete. Filters and statistics are pure functions over it. */
export interface AthleteHistory {
  athlete: AthleteRow;
  absoluteRankings: AbsoluteRankingEntry[];
  /** Newest first. */
  matches: Match[];
  /** Oldest first. */
  snapshots: RatingSnapshot[];
}

export interface MatchFilter {
  season?: number;
  /** Text typed by the user, matched against the competition's name. */
  competition?: string;
}

/** Returns the seasons in which any of `histories` has a match or a snapshot, newest first. */
export function listSeasons(
  ...histories: { matches: Pick<Match, "date">[]; snapshots: Pick<RatingSnapshot, "season">[] }[]
): number[] {
  const seasons = histories.flatMap(({ matches, snapshots }) => [
    ...matches.map((match) => getSeason(match.date)),
    ...snapshots.map((snapshot) => snapshot.season),
  ]);
  return [...new Set(seasons)].sort((left, right) => right - left);
}

export function filterMatches(
  matches: readonly Match[],
  { season, competition = "" }: MatchFilter,
): Match[] {
  const names = new Set(matches.map((match) => match.competition.name));
  const matchingNames = new Set([...names].filter(createTextMatcher(competition)));
  return matches.filter(
    (match) =>
      matchingNames.has(match.competition.name) &&
      (season === undefined || getSeason(match.date) === season),
  );
}

/** Returns the matches played in `season`, or all of them when `season` is undefined. */
export function filterBySeason(matches: readonly AthleteMatch[], season?: number): AthleteMatch[] {
  return matches.filter(({ match }) => season === undefined || getSeason(match.date) === season);
}
