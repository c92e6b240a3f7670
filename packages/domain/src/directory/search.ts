import type { AthleteRow } from "../athletes/athlete";
import { parseSearchTerms } from "../text/fold";
import { matchesFilter, type AthleteFilter } from "./athlete-filter";
import type { Directory } from "./directory";
import { NO_MATCH, type TermMatches } from "./search-index";

export const MAX_SEARCH_RESULTS = 100;
export const MAX_QUERY_LENGTH = 100;

export interface SearchQuery extends Omit<AthleteFilter, "playedSince"> {
  q?: string;
  limit?: number;
}

export interface SearchResult {
  athletes: AthleteRow[];
  truncated: boolean;
}

/** Returns the total score of the athlete at `index`, or NO_MATCH unless every term matches. */
function sumScores(terms: readonly TermMatches[], index: number): number {
  let total = 0;
  for (const { scores } of terms) {
    const score = scores[index] ?? NO_MATCH;
    if (score === NO_MATCH) return NO_MATCH;
    total += score;
  }
  return total;
}

function findByText(
  directory: Directory,
  text: string,
  filter: AthleteFilter,
  maxCount: number,
): AthleteRow[] {
  const terms = directory.searchIndex
    .matchTerms(parseSearchTerms(text))
    .sort((left, right) => left.matchCount - right.matchCount);
  const candidates = terms[0]?.athleteIndexes;
  if (!candidates) return [];
  const maxScore = terms.reduce((total, term) => total + term.maxScore, 0);

  // The directory is in rating order, so each score needs only its first `maxCount` athletes.
  const athletesByScore = new Map<number, AthleteRow[]>();
  // The highest score whose group is full. No later athlete with at most that score is needed.
  let cutoffScore = NO_MATCH;
  for (
    let index = candidates.findNextValue(0);
    index !== undefined && cutoffScore < maxScore;
    index = candidates.findNextValue(index + 1)
  ) {
    const score = sumScores(terms, index);
    if (score <= cutoffScore) continue;
    const athlete = directory.athletes[index];
    if (!athlete || !matchesFilter(athlete, filter)) continue;
    const group = athletesByScore.get(score) ?? [];
    group.push(athlete);
    athletesByScore.set(score, group);
    if (group.length === maxCount) cutoffScore = score;
  }
  const groups = [...athletesByScore].sort(([left], [right]) => right - left);
  // `flatMap` copies one item at a time, which slows a search by about a sixth.
  return groups.reduce<AthleteRow[]>((athletes, [, group]) => athletes.concat(group), []);
}

function findByFilter(directory: Directory, filter: AthleteFilter, maxCount: number): AthleteRow[] {
  if (!filter.state && !filter.gender && !filter.category) return [];
  const athletes: AthleteRow[] = [];
  for (const athlete of directory.athletes) {
    if (matchesFilter(athlete, filter)) athletes.push(athlete);
    if (athletes.length === maxCount) break;
  }
  return athletes;
}

/** Orders name matches before club matches, whole words before prefixes, then by rating. */
export function searchAthletes(directory: Directory, query: SearchQuery): SearchResult {
  const { q = "", limit = MAX_SEARCH_RESULTS } = query;
  // One athlete past the limit shows that the result is truncated.
  const athletes =
    q.trim() === ""
      ? findByFilter(directory, query, limit + 1)
      : findByText(directory, q.slice(0, MAX_QUERY_LENGTH), query, limit + 1);
  return { athletes: athletes.slice(0, limit), truncated: athletes.length > limit };
}
