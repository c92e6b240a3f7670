import { groupBy } from "../collections/group-by";
import type { Competition, Match } from "../matches/match";
import { createTextMatcher } from "../text/fold";
import { compareNaturally } from "../text/natural-order";
import { findPodium, type Placing } from "./podium";

export interface EventCategorySummary {
  /** Empty for the matches that were imported without a category. */
  name: string;
  matchCount: number;
  podium: Placing[];
}

/** Holds no match, so that it stays small for a championship of thousands of them. */
export interface CompetitionOverview {
  competition: Competition;
  categories: EventCategorySummary[];
}

export interface EventCategoryResults {
  competition: Competition;
  /** Newest first. */
  matches: Match[];
}

/** Summarizes one competition's `matches` by event category, in order of name. */
export function summarizeEventCategories(matches: readonly Match[]): EventCategorySummary[] {
  const matchesByName = groupBy(matches, (match) => match.eventCategory ?? "");
  return Array.from(matchesByName, ([name, categoryMatches]) => ({
    name,
    matchCount: categoryMatches.length,
    podium: findPodium(categoryMatches),
  })).sort((left, right) => compareNaturally(left.name, right.name));
}

/** Keeps the `categories` whose name, or the name of one medallist, matches the typed `query`. */
export function filterEventCategories(
  categories: readonly EventCategorySummary[],
  query: string,
): EventCategorySummary[] {
  const isMatch = createTextMatcher(query);
  return categories.filter(
    ({ name, podium }) =>
      isMatch(name) || podium.some(({ entrant }) => isMatch(entrant.name ?? "")),
  );
}
