import type { Athlete } from "./athlete";
import { getRatingBands, isHigherCategory, type RatingBand } from "./categories";

export interface NextCategory extends RatingBand {
  /** Zero when the rating is already in the band and the federation has not moved the athlete. */
  missingPoints: number;
  /** How much of the current band the rating has covered, from 0 to 1. */
  progress: number;
}

/** Returns the band above the athlete's published category, or null for Rating A. */
export function findNextCategory({
  gender,
  category,
  rating,
}: Pick<Athlete, "gender" | "category" | "rating">): NextCategory | null {
  const bands = getRatingBands(gender);
  const higherBands = bands.filter((band) => isHigherCategory(band.category, category));
  const nextBand = higherBands.at(-1);
  const currentBand = bands[higherBands.length];
  if (!nextBand || !currentBand) return null;

  const missingPoints = Math.max(nextBand.minRating - rating, 0);
  const bandWidth = nextBand.minRating - currentBand.minRating;
  return { ...nextBand, missingPoints, progress: Math.max(1 - missingPoints / bandWidth, 0) };
}
