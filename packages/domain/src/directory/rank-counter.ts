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
