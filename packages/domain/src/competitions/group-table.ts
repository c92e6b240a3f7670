import { groupBy } from "../collections/group-by";
import type { WinLossRecord } from "../history/match-record";
import type { Match } from "../matches/match";
import { getEntrantKey, toEntrant, type Entrant } from "./entrant";
import {
  listGroupResults,
  sumMatchPoints,
  sumTallies,
  type GroupResult,
  type Tally,
} from "./group-results";
import { orderEntrants } from "./tie-break";

/** Unlike an athlete's own record, a group's wins and losses include walkovers. */
export interface GroupRow extends WinLossRecord {
  entrant: Entrant;
  /** Null when the results do not settle it. */
  position: number | null;
  sets: Tally;
  matchPoints: number;
}

/** Two entrants who share a key show up as a repeated pairing, or as a match against oneself. */
function hasDistinctPairings(matches: readonly Match[]): boolean {
  const pairings = matches.flatMap(({ athleteA, athleteB }) => {
    const [keyA, keyB] = [getEntrantKey(athleteA), getEntrantKey(athleteB)];
    return [`${keyA}\n${keyB}`, `${keyB}\n${keyA}`];
  });
  return new Set(pairings).size === pairings.length;
}

function createRow(entrant: Entrant, results: readonly GroupResult[]): GroupRow {
  const wins = results.filter((result) => result.isWin).length;
  return {
    entrant: toEntrant(entrant),
    position: null,
    wins,
    losses: results.length - wins,
    sets: sumTallies(results.map((result) => result.sets)),
    matchPoints: sumMatchPoints(results),
  };
}

function rankRows(rowsByKey: Map<string, GroupRow>, results: readonly GroupResult[]): GroupRow[] {
  const rankedRows: GroupRow[] = [];
  for (const tier of orderEntrants([...rowsByKey.keys()], results)) {
    const position = tier.length === 1 ? rankedRows.length + 1 : null;
    const rows = tier.flatMap((key) => rowsByKey.get(key) ?? []);
    rankedRows.push(...rows.map((row) => ({ ...row, position })));
  }
  return rankedRows;
}

/**
 * Builds the table of one group's `matches`. It has no positions while a match is missing or
 * undecided, and no rows when the entrants cannot be told apart.
 */
export function buildGroupTable(matches: readonly Match[]): GroupRow[] {
  if (!hasDistinctPairings(matches)) return [];

  const results = listGroupResults(matches);
  const resultsByKey = groupBy(results, (result) => result.entrantKey);
  const sides = matches.flatMap((match) => [match.athleteA, match.athleteB]);
  const rowsByKey = new Map<string, GroupRow>();
  for (const [key, [entrant]] of groupBy(sides, getEntrantKey)) {
    rowsByKey.set(key, createRow(entrant, resultsByKey.get(key) ?? []));
  }

  const isComplete = results.length === rowsByKey.size * (rowsByKey.size - 1);
  if (isComplete) return rankRows(rowsByKey, results);
  return [...rowsByKey.values()].sort((left, right) => right.matchPoints - left.matchPoints);
}
