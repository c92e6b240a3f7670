import type { AthleteRow } from "../athletes/athlete";
import { compareText, foldText } from "../text/fold";

export const ATHLETE_ORDERS = ["rating", "change", "name"] as const;
export type AthleteOrder = (typeof ATHLETE_ORDERS)[number];

type Comparator = (left: AthleteRow, right: AthleteRow) => number;

/** New and inactive athletes show no change, so they sort after every fall. */
function getChangeSortKey({ active, weeklyChange }: AthleteRow): number {
  return active && weeklyChange !== null ? weeklyChange : Number.MIN_SAFE_INTEGER;
}

const COMPARATORS: Record<AthleteOrder, Comparator> = {
  rating: (left, right) => right.rating - left.rating,
  change: (left, right) => getChangeSortKey(right) - getChangeSortKey(left),
  name: (left, right) => compareText(foldText(left.name), foldText(right.name)),
};

/** Sorts by highest rating, largest rise or name. Ties go by name. */
export function sortAthletes(athletes: readonly AthleteRow[], order: AthleteOrder): AthleteRow[] {
  return [...athletes].sort(
    (left, right) => COMPARATORS[order](left, right) || COMPARATORS.name(left, right),
  );
}
