import {
  GENDERS,
  getAbsoluteDivisions,
  getRatingBands,
  type AbsoluteDivision,
  type Category,
  type Gender,
} from "@set-a-set/domain";
import type { RequestKind } from "./site-client";

/** One of the two pages that serve lists. */
export interface ListEndpoint {
  kind: RequestKind;
  path: string;
  /** The combo box that selects a list by its code. */
  comboBox: string;
}

export interface ListDefinition {
  code: number;
  label: string;
  gender: Gender;
}

export interface RatingList extends ListDefinition {
  category: Category;
}

export interface RankingList extends ListDefinition {
  division: AbsoluteDivision;
}

export const RATING_ENDPOINT: ListEndpoint = {
  kind: "rating list",
  path: "/iUI/Site/RatingResultado?Tipo=O",
  comboBox: "cmbRating",
};

export const RANKING_ENDPOINT: ListEndpoint = {
  kind: "ranking list",
  path: "/iUI/Site/RankingResultado?Tipo=O",
  comboBox: "cmbRANKING",
};

const GENDER_LABELS: Record<Gender, string> = { M: "men", F: "women" };
const FIRST_RATING_CODES: Record<Gender, number> = { M: 43, F: 57 };
const RANKING_CODES: Record<Gender, Partial<Record<AbsoluteDivision, number>>> = {
  M: { A: 57, B: 58, C: 59, D: 110, E: 111, F: 125, G: 310 },
  F: { A: 70, B: 71, C: 72, D: 112, E: 309 },
};

export const RATING_LISTS: readonly RatingList[] = GENDERS.flatMap((gender) =>
  getRatingBands(gender).map(({ category }, index) => ({
    code: FIRST_RATING_CODES[gender] + index,
    label: `Rating ${category} (${GENDER_LABELS[gender]})`,
    gender,
    category,
  })),
);

export const RANKING_LISTS: readonly RankingList[] = GENDERS.flatMap((gender) =>
  getAbsoluteDivisions(gender).flatMap((division) => {
    const code = RANKING_CODES[gender][division];
    const label = `Ranking Absoluto ${division} (${GENDER_LABELS[gender]})`;
    return code === undefined ? [] : [{ code, label, gender, division }];
  }),
);
