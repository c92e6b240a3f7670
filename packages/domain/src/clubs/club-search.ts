import type { StateCode } from "../athletes/states";
import type { Directory } from "../directory/directory";
import { compareText, parseSearchTerms } from "../text/fold";
import type { ClubIndex, ClubRoster } from "./club-index";
import type { ClubSummary } from "./club-ranking";

export const MAX_CLUB_RESULTS = 20;

export interface ClubSearchQuery {
  q: string;
  state?: StateCode;
}

export interface ClubSearchResult {
  clubs: ClubSummary[];
  truncated: boolean;
}

interface TermMatches {
  prefix: Set<ClubRoster>;
  wholeWord: Set<ClubRoster>;
}

function matchTerm(index: ClubIndex, term: string): TermMatches {
  const postings = index.names.findPostings(term);
  return {
    prefix: new Set(postings.flatMap(({ values }) => values)),
    wholeWord: new Set(postings.flatMap(({ token, values }) => (token === term ? values : []))),
  };
}

/** Matches club names as athlete search does. Whole words come first, then larger clubs. */
export function searchClubs(
  { clubIndex }: Directory,
  { q, state }: ClubSearchQuery,
): ClubSearchResult {
  const terms = parseSearchTerms(q).map((term) => matchTerm(clubIndex, term));
  const matches = [...(terms[0]?.prefix ?? [])]
    .filter((roster) => terms.every(({ prefix }) => prefix.has(roster)))
    .filter(({ club }) => !state || club.state === state)
    .map((roster) => ({
      club: roster.club,
      athleteCount: roster.athletes.filter((athlete) => athlete.active).length,
      wholeWordCount: terms.filter(({ wholeWord }) => wholeWord.has(roster)).length,
    }))
    .sort(
      (left, right) =>
        right.wholeWordCount - left.wholeWordCount ||
        right.athleteCount - left.athleteCount ||
        compareText(left.club.id, right.club.id),
    );
  return {
    clubs: matches
      .slice(0, MAX_CLUB_RESULTS)
      .map(({ club, athleteCount }) => ({ club, athleteCount })),
    truncated: matches.length > MAX_CLUB_RESULTS,
  };
}
