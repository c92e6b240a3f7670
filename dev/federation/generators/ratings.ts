import type { Gender } from "@set-a-set/domain";

export const STARTING_RATING = 250;

type SpreadPoint = [position: number, rating: number];

// prettier-ignore
const NATIONAL_SPREAD: Record<Gender, [SpreadPoint, ...SpreadPoint[]]> = {
  M: [[1, 4888], [75, 3392], [324, 2336], [917, 1600], [2042, 1022], [4908, 502], [8270, 357], [15723, 250], [25473, 243], [33683, 113]],
  F: [[1, 4608], [77, 2522], [317, 1451], [1408, 468], [3400, 250], [6223, 229], [7000, 140]],
};

/** Returns the rating at `fraction` of the national list of `gender`, where 0 is the top. */
export function getRatingAtFraction(gender: Gender, fraction: number): number {
  const [top, ...points] = NATIONAL_SPREAD[gender];
  const [lastPosition] = points.at(-1) ?? top;
  const position = Math.max(1, fraction * lastPosition);
  let [startPosition, startRating] = top;
  for (const [endPosition, endRating] of points) {
    if (position <= endPosition) {
      const progress = Math.log(position / startPosition) / Math.log(endPosition / startPosition);
      return Math.round(startRating + progress * (endRating - startRating));
    }
    [startPosition, startRating] = [endPosition, endRating];
  }
  throw new RangeError(`fraction must be at most 1, received ${fraction}`);
}
