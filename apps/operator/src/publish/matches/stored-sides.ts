// Expressions over two versions of one match, named `incoming` and `stored`.
import { sql } from "kysely";
import type { Sql } from "../publish-context";
import { SIDE_A, SIDE_B, getOppositeSide, type SideColumns, type SideField } from "./side-columns";

export function isSameAthlete(incomingSide: SideColumns, storedSide: SideColumns): Sql {
  return sql`coalesce(
    ${sql.id("incoming", incomingSide.athleteId)} = ${sql.id("stored", storedSide.athleteId)},
    ${sql.id("incoming", incomingSide.name)} = ${sql.id("stored", storedSide.name)},
    false
  )`;
}

/** True if the incoming row has the stored athletes on opposite sides. */
export const IS_MIRRORED = sql`(
  not ${isSameAthlete(SIDE_A, SIDE_A)} and not ${isSameAthlete(SIDE_B, SIDE_B)}
  and (${isSameAthlete(SIDE_A, SIDE_B)} or ${isSameAthlete(SIDE_B, SIDE_A)})
)`;

/** Selects `field` of the stored side that corresponds to `incomingSide`. */
export function selectStoredField(incomingSide: SideColumns, field: SideField): Sql {
  return sql`(
    case when ${IS_MIRRORED} then ${sql.id("stored", getOppositeSide(incomingSide)[field])}
    else ${sql.id("stored", incomingSide[field])} end
  )`;
}

/** The stored winner, as a side of the incoming row. */
export const STORED_WINNER_SIDE = sql`(
  case when ${IS_MIRRORED} then translate(stored.winner_side, 'AB', 'BA') else stored.winner_side end
)`;
