import { calculateRatingPoints, EVENT_WEIGHTS, type EventLevel } from "./rating-points";
import { estimateWinChance } from "./win-chance";

export interface MatchEstimate {
  /** A whole percentage. */
  winChance: number;
  pointsForWin: number;
  /** Zero or negative. */
  pointsForLoss: number;
}

/** Estimates a match from the side of the athlete with `rating`. */
export function estimateMatch(
  rating: number,
  opponentRating: number,
  eventLevel: EventLevel,
): MatchEstimate {
  const weight = EVENT_WEIGHTS[eventLevel];
  const win = calculateRatingPoints({ winnerRating: rating, loserRating: opponentRating, weight });
  const loss = calculateRatingPoints({ winnerRating: opponentRating, loserRating: rating, weight });
  return {
    winChance: estimateWinChance(rating, opponentRating),
    pointsForWin: win.winner,
    pointsForLoss: loss.loser,
  };
}
