import type { AthleteRow } from "../athletes/athlete";
import { matchesFilter } from "../directory/athlete-filter";
import type { Directory } from "../directory/directory";
import type { RankedListFilter } from "../directory/ranked-lists";

export interface StandingLocationQuery extends RankedListFilter {
  athleteId: string;
}

export interface StandingLocation {
  /** The row's offset in the list. Ties share a position, so it can exceed `position` by thousands. */
  index: number;
  position: number;
}

/** Returns null when the athlete is not in the list that `query` selects. */
export function findStandingLocation(
  directory: Directory,
  query: StandingLocationQuery,
): StandingLocation | null {
  const athlete = directory.athletesById.get(query.athleteId);
  if (!athlete) return null;
  const { athletes, positions } = directory.rankedLists.getList(query);
  const index = athletes.indexOf(athlete);
  const position = positions[index];
  return position === undefined ? null : { index, position };
}

/** Changes only the parts of `filter` that exclude `athlete`. */
export function adaptFilter(filter: RankedListFilter, athlete: AthleteRow): RankedListFilter {
  const { category, state, playedSince } = filter;
  return {
    gender: athlete.gender,
    category: category && athlete.category,
    state: matchesFilter(athlete, { state }) ? state : undefined,
    playedSince: matchesFilter(athlete, { playedSince }) ? playedSince : undefined,
  };
}
