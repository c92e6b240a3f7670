import { getWinnerSide, type Score } from "@set-a-set/domain";

/** The site has no mark for a walkover: it publishes a match whose loser scored no point. */
export function isWalkover(score: Omit<Score, "walkover">): boolean {
  const winnerSide = getWinnerSide(score);
  if (!winnerSide || Math.min(score.setsA, score.setsB) > 0) return false;
  return score.sets.every((set) => (winnerSide === "A" ? set.pointsB : set.pointsA) === 0);
}
