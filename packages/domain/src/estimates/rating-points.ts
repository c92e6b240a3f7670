/** The factor by which each level of event multiplies a match's points. */
export const EVENT_WEIGHTS = {
  regional: 1,
  estadual: 3,
  copaBrasilPrata: 6,
  copaBrasilOuro: 9,
  seletiva: 12,
  brasileirao: 18,
} as const;

export type EventLevel = keyof typeof EVENT_WEIGHTS;

/** The rating changes of one match. `loser` is zero or negative. */
export interface RatingPoints {
  winner: number;
  loser: number;
}

export interface RatedResult {
  winnerRating: number;
  loserRating: number;
  /** A value of `EVENT_WEIGHTS`. */
  weight: number;
}

interface PointsRow {
  minGap: number;
  favouriteWin: RatingPoints;
  upset: RatingPoints;
}

const POINTS_TABLE: readonly PointsRow[] = [
  { minGap: 750, favouriteWin: { winner: 1, loser: 0 }, upset: { winner: 30, loser: -22 } },
  { minGap: 500, favouriteWin: { winner: 2, loser: 0 }, upset: { winner: 30, loser: -22 } },
  { minGap: 400, favouriteWin: { winner: 3, loser: -1 }, upset: { winner: 26, loser: -20 } },
  { minGap: 300, favouriteWin: { winner: 4, loser: -2 }, upset: { winner: 23, loser: -18 } },
  { minGap: 200, favouriteWin: { winner: 5, loser: -3 }, upset: { winner: 20, loser: -16 } },
  { minGap: 150, favouriteWin: { winner: 6, loser: -4 }, upset: { winner: 18, loser: -14 } },
  { minGap: 100, favouriteWin: { winner: 7, loser: -5 }, upset: { winner: 16, loser: -12 } },
  { minGap: 50, favouriteWin: { winner: 8, loser: -6 }, upset: { winner: 14, loser: -11 } },
  { minGap: 25, favouriteWin: { winner: 9, loser: -7 }, upset: { winner: 12, loser: -10 } },
  { minGap: 0, favouriteWin: { winner: 10, loser: -8 }, upset: { winner: 11, loser: -9 } },
];

/** Estimates both rating changes of a match. Equal ratings count as a win by the favourite. */
export function calculateRatingPoints({
  winnerRating,
  loserRating,
  weight,
}: RatedResult): RatingPoints {
  const gap = Math.abs(winnerRating - loserRating);
  const row = POINTS_TABLE.find(({ minGap }) => gap >= minGap);
  if (!row) {
    throw new RangeError(
      `winnerRating and loserRating must be numbers, received ${winnerRating} and ${loserRating}`,
    );
  }
  const { winner, loser } = winnerRating >= loserRating ? row.favouriteWin : row.upset;
  return { winner: winner * weight, loser: loser * weight };
}
