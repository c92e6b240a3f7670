/** The rating gap that multiplies the odds by e. docs/estimates.md describes the fit. */
const LOGISTIC_SCALE = 241;
const MAX_CHANCE_PERCENT = 99;

/** Estimates the chance that `rating` beats `opponentRating`, as a whole percentage from 1 to 99. */
export function estimateWinChance(rating: number, opponentRating: number): number {
  const gap = Math.abs(rating - opponentRating);
  const probability = 1 / (1 + Math.exp(-gap / LOGISTIC_SCALE));
  // Only the favourite's chance is rounded, so that both sides always add up to 100.
  const favouriteChance = Math.min(Math.round(probability * 100), MAX_CHANCE_PERCENT);
  return rating >= opponentRating ? favouriteChance : 100 - favouriteChance;
}
