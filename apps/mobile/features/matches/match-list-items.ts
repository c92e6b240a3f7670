import type { AthleteMatch, CompetitionSummary } from "@set-a-set/domain";

export type MatchListItem =
  | { type: "competition"; key: string; summary: CompetitionSummary; isComplete: boolean }
  | { type: "match"; key: string; entry: AthleteMatch; showsEventCategory: boolean };

/** Flattens `summaries` into list rows: each competition, then those of its `visibleMatches`. */
export function createMatchListItems(
  summaries: readonly CompetitionSummary[],
  visibleMatches: readonly AthleteMatch[],
): MatchListItem[] {
  const visibleIds = new Set(visibleMatches.map(({ match }) => match.id));
  return summaries.flatMap((summary): MatchListItem[] => {
    const entries = summary.matches.filter(({ match }) => visibleIds.has(match.id));
    if (entries.length === 0) return [];
    const isComplete = entries.length === summary.matches.length;
    const showsEventCategory = summary.participations.length > 1;
    return [
      { type: "competition", key: `competition:${summary.competition.id}`, summary, isComplete },
      ...entries.map((entry): MatchListItem => ({
        type: "match",
        key: `match:${entry.match.id}`,
        entry,
        showsEventCategory,
      })),
    ];
  });
}
