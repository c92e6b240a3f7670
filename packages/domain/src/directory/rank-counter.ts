/**
 * Returns a function that is called with scores in descending order and returns each one's
 * standard competition rank: 1, 2, 2, 4.
 */
export function createRankCounter(): (score: number) => number {
  let count = 0;
  let rank = 0;
  let previousScore: number | undefined;
  return (score) => {
    count += 1;
    if (score !== previousScore) rank = count;
    previousScore = score;
    return rank;
  };
}

/** Returns the rank of each of the unordered `scores`. Sorts only the distinct ones. */
export function mapScoresToRanks(scores: readonly number[]): Map<number, number> {
  const countsByScore = new Map<number, number>();
  for (const score of scores) countsByScore.set(score, (countsByScore.get(score) ?? 0) + 1);

  const ranksByScore = new Map<number, number>();
  let rank = 1;
  for (const score of [...countsByScore.keys()].sort((left, right) => right - left)) {
    ranksByScore.set(score, rank);
    rank += countsByScore.get(score) ?? 0;
  }
  return ranksByScore;
}
