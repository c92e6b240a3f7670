import type { MatchTable } from "@set-a-set/database";
import type { Side } from "@set-a-set/domain";
import { sql } from "kysely";

/** Result cards show this many sets; profiles supply the rest. */
export const CARD_SET_COUNT = sql.lit(5);

export type SideField =
  | "athleteId"
  | "unlistedId"
  | "name"
  | "ratingBefore"
  | "ratingChange"
  | "ratedWeek"
  | "setCount"
  | "points";

/** The names of the columns of `matches` that describe one side. */
export type SideColumns = Record<SideField, keyof MatchTable> & { side: Side };

export const SIDE_A: SideColumns = {
  side: "A",
  athleteId: "athlete_a_id",
  unlistedId: "unlisted_id_a",
  name: "name_a",
  ratingBefore: "rating_before_a",
  ratingChange: "rating_change_a",
  ratedWeek: "rated_week_a",
  setCount: "sets_a",
  points: "points_a",
};

export const SIDE_B: SideColumns = {
  side: "B",
  athleteId: "athlete_b_id",
  unlistedId: "unlisted_id_b",
  name: "name_b",
  ratingBefore: "rating_before_b",
  ratingChange: "rating_change_b",
  ratedWeek: "rated_week_b",
  setCount: "sets_b",
  points: "points_b",
};

export const SIDES = [SIDE_A, SIDE_B];

export function getOppositeSide(side: SideColumns): SideColumns {
  return side === SIDE_A ? SIDE_B : SIDE_A;
}
