import type { AthleteRow } from "../athletes/athlete";
import { getCategoryForRating, type Category } from "../athletes/categories";

/** Returns null for a new athlete. */
export function getPreviousRating({ rating, weeklyChange }: AthleteRow): number | null {
  return weeklyChange === null ? null : rating - weeklyChange;
}

/** Returns the published category, unless the weekly change crossed the limit of a rating band. */
export function getPreviousCategory({
  gender,
  category,
  rating,
  weeklyChange,
}: AthleteRow): Category {
  if (!weeklyChange) return category;
  // An imported snapshot can be newer than `rating`, and `weeklyChange` then larger than it.
  const previousBand = getCategoryForRating(gender, Math.max(0, rating - weeklyChange));
  return previousBand === getCategoryForRating(gender, rating) ? category : previousBand;
}
