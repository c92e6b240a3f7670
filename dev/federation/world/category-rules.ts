import type { Gender } from "@set-a-set/domain";
import { formatRankingLabel, GENDER_LABELS, RANKING_LISTS, RATING_LISTS } from "../list-codes";

/** Who may enter an event category, and how often events offer it. */
export interface CategoryRule {
  code: number;
  label: string;
  gender: Gender;
  /** Athletes below it enter only now and then. */
  minRating: number;
  /** Exclusive. */
  maxRating: number;
  minAge: number;
  maxAge: number;
  frequency: number;
}

type RatedList = Pick<CategoryRule, "gender" | "minRating">;

const NO_LIMITS = { minRating: 0, maxRating: Infinity, minAge: 0, maxAge: Infinity };
const RATING_DIVISION_OFFSET = 1000;

function createRatingLimits(
  { gender, minRating }: RatedList,
  lists: readonly RatedList[],
): Omit<CategoryRule, "code" | "label" | "frequency"> {
  const higherLists = lists.filter((list) => list.gender === gender && list.minRating > minRating);
  const maxRating = Math.min(...higherLists.map((list) => list.minRating));
  return { ...NO_LIMITS, gender, minRating, maxRating };
}

const ABSOLUTE_RULES = RANKING_LISTS.map((list) => ({
  ...createRatingLimits(list, RANKING_LISTS),
  code: list.code,
  label: formatRankingLabel(list),
  frequency: (list.gender === "M" ? 8 : 4) * (list.division === "A" ? 3 : 1),
}));

const RATING_RULES = RATING_LISTS.filter((list) => list.minRating < 1000).map((list) => ({
  ...createRatingLimits(list, RATING_LISTS),
  code: RATING_DIVISION_OFFSET + list.code,
  label: `R${list.category}${list.gender}`,
  frequency: (list.gender === "M" ? 1 : 0.3) * (list.minRating === 0 ? 14 : 1),
}));

const AGE_GROUPS = [
  { name: "SUB-15 ", codes: { M: 54, F: 67 }, minAge: 0, maxAge: 15 },
  { name: "SUB-19 ", codes: { M: 55, F: 68 }, minAge: 14, maxAge: 19 },
  { name: "MASTER 30", codes: { M: 256, F: 246 }, minAge: 30, maxAge: 39 },
  { name: "MASTER 40", codes: { M: 258, F: 248 }, minAge: 40, maxAge: Infinity },
];

const AGE_RULES = AGE_GROUPS.flatMap(({ name, codes, minAge, maxAge }) =>
  (["M", "F"] as const).map((gender) => ({
    ...NO_LIMITS,
    code: codes[gender],
    label: name + GENDER_LABELS[gender],
    gender,
    minAge,
    maxAge,
    frequency: gender === "M" ? 3 : 1.5,
  })),
);

export const SINGLES_RULES: CategoryRule[] = [...ABSOLUTE_RULES, ...RATING_RULES, ...AGE_RULES];

/** The second reuses a singles code and label, as doubles events do on the real site. */
export const DOUBLES_RULES: CategoryRule[] = [
  { ...NO_LIMITS, code: 150, label: "DUPLA MISTA ABSOLUTO", gender: "F", frequency: 1 },
  { ...NO_LIMITS, code: 58, label: "ABSOLUTO B (MAS)", gender: "M", frequency: 1 },
];
