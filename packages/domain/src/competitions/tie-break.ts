import { groupBy } from "../collections/group-by";
import { sumMatchPoints, sumTallies, type GroupResult, type Tally } from "./group-results";

/** Scores one entrant's results; higher is better. */
type Criterion = (results: readonly GroupResult[]) => number;

/** Orders like the ratio of won to lost, and stays finite when nothing was lost. */
function calculateWonShare(tallies: readonly Tally[]): number {
  const { won, lost } = sumTallies(tallies);
  return won / (won + lost);
}

function calculateSetShare(results: readonly GroupResult[]): number {
  return calculateWonShare(results.map((result) => result.sets));
}

function calculatePointShare(results: readonly GroupResult[]): number {
  return calculateWonShare(results.flatMap((result) => result.points ?? []));
}

function listCriteria(results: readonly GroupResult[]): Criterion[] {
  const hasAllPoints = results.every((result) => result.points !== null);
  const criteria = [sumMatchPoints, calculateSetShare];
  return hasAllPoints ? [...criteria, calculatePointShare] : criteria;
}

/**
 * Orders a complete round robin by the ITTF's rule: match points, set ratio, then point ratio.
 * Whenever a criterion separates anyone, those still level start again, on the matches among
 * themselves. Returns tiers, best first; a tier with several keys is a tie that nothing breaks.
 */
export function orderEntrants(
  entrantKeys: readonly string[],
  results: readonly GroupResult[],
): (readonly string[])[] {
  if (entrantKeys.length < 2) return [entrantKeys];
  const mutualResults = results.filter(
    ({ entrantKey, opponentKey }) =>
      entrantKeys.includes(entrantKey) && entrantKeys.includes(opponentKey),
  );
  const resultsByKey = groupBy(mutualResults, (result) => result.entrantKey);

  for (const calculateScore of listCriteria(mutualResults)) {
    const keysByScore = groupBy(entrantKeys, (key) => calculateScore(resultsByKey.get(key) ?? []));
    if (keysByScore.size > 1) {
      return [...keysByScore]
        .sort(([leftScore], [rightScore]) => rightScore - leftScore)
        .flatMap(([, tiedKeys]) => orderEntrants(tiedKeys, mutualResults));
    }
  }
  return [entrantKeys];
}
