import type { AthleteRow } from "../athletes/athlete";
import { parseSearchTerms } from "../text/fold";
import { matchesFilter, type AthleteFilter } from "./athlete-filter";
import type { Directory } from "./directory";
import { NO_MATCH, PREFIX_MATCH, WHOLE_WORD_MATCH } from "./word-index";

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

interface TermMatches {
  name: Uint8Array;
  club: Uint8Array;
}

const PREFIX_PENALTY = 1;
// Exceeds any sum of prefix penalties, so every name match sorts before every club match.
const CLUB_PENALTY = MAX_QUERY_LENGTH;

/** A federation number counts as a word of the athlete's name. */
function matchTerm(directory: Directory, term: string): TermMatches {
  const name = directory.nameIndex.matchTerm(term);
  if (/^\d+$/.test(term)) {
    directory.athletes.forEach(({ federationId }, index) => {
      if (federationId === term) name[index] = WHOLE_WORD_MATCH;
      else if (federationId.startsWith(term)) name[index] ||= PREFIX_MATCH;
    });
  }
  return { name, club: directory.clubNameIndex.matchTerm(term) };
}

/** Returns the sort penalty of the athlete at `index`, or null when a term does not match. */
function calculatePenalty(terms: readonly TermMatches[], index: number): number | null {
  let penalty = 0;
  for (const { name, club } of terms) {
    const isNameMatch = name[index] !== NO_MATCH;
    const match = isNameMatch ? name[index] : club[index];
    if (match === NO_MATCH) return null;
    if (!isNameMatch) penalty += CLUB_PENALTY;
    if (match === PREFIX_MATCH) penalty += PREFIX_PENALTY;
  }
  return penalty;
}

/** Orders name matches before club matches, whole words before prefixes, then by rating. */
export function searchAthletes(directory: Directory, query: SearchQuery): SearchResult {
  const { q = "", limit = MAX_SEARCH_RESULTS } = query;
  const terms = parseSearchTerms(q).map((term) => matchTerm(directory, term));
  const isFilterOnly = q.trim() === "" && Boolean(query.state ?? query.gender ?? query.category);
  if (terms.length === 0 && !isFilterOnly) return { athletes: [], truncated: false };

  // The directory is in rating order, so each penalty needs only its first `limit` athletes.
  const athletesByPenalty = new Map<number, AthleteRow[]>();
  let matchCount = 0;
  directory.athletes.forEach((athlete, index) => {
    const penalty = calculatePenalty(terms, index);
    if (penalty === null || !matchesFilter(athlete, query)) return;
    matchCount += 1;
    const group = athletesByPenalty.get(penalty);
    if (!group) athletesByPenalty.set(penalty, [athlete]);
    else if (group.length < limit) group.push(athlete);
  });

  const athletes = [...athletesByPenalty]
    .sort(([left], [right]) => left - right)
    .flatMap(([, group]) => group);
  return { athletes: athletes.slice(0, limit), truncated: matchCount > limit };
}
