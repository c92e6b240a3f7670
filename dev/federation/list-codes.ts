import {
  GENDERS,
  getRatingBands,
  type AbsoluteDivision,
  type Gender,
  type RatingBand,
} from "@set-a-set/domain";

// These codes are written apart from the importer's, so that a mistake in either fails a test.

export interface RatingList extends RatingBand {
  code: number;
  gender: Gender;
}

export interface RankingList {
  code: number;
  gender: Gender;
  division: AbsoluteDivision;
  /** The stand-in's own rule for who enters the division. */
  minRating: number;
}

const FIRST_RATING_CODE = 43;

export const GENDER_LABELS: Record<Gender, string> = { M: "MAS", F: "FEM" };

export const RATING_LISTS: RatingList[] = GENDERS.flatMap((gender) =>
  getRatingBands(gender).map((band) => ({ ...band, gender })),
).map((list, index) => ({ ...list, code: FIRST_RATING_CODE + index }));

export const RANKING_LISTS: RankingList[] = [
  { code: 57, gender: "M", division: "A", minRating: 2200 },
  { code: 58, gender: "M", division: "B", minRating: 1400 },
  { code: 59, gender: "M", division: "C", minRating: 850 },
  { code: 110, gender: "M", division: "D", minRating: 550 },
  { code: 111, gender: "M", division: "E", minRating: 350 },
  { code: 125, gender: "M", division: "F", minRating: 251 },
  { code: 310, gender: "M", division: "G", minRating: 0 },
  { code: 70, gender: "F", division: "A", minRating: 1400 },
  { code: 71, gender: "F", division: "B", minRating: 700 },
  { code: 72, gender: "F", division: "C", minRating: 400 },
  { code: 112, gender: "F", division: "D", minRating: 251 },
  { code: 309, gender: "F", division: "E", minRating: 0 },
];

export function formatRankingLabel({ division, gender }: RankingList): string {
  return `ABSOLUTO ${division} (${GENDER_LABELS[gender]})`;
}
