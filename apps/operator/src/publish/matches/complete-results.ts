import { sql } from "kysely";
import { executeStatement, type PublishContext } from "../publish-context";
import { CARD_SET_COUNT, SIDES } from "./side-columns";
import { STORED_WINNER_SIDE, selectStoredField } from "./stored-sides";

const STORED_SET_COUNTS = sql.join(SIDES.map((side) => selectStoredField(side, "setCount")));
const STORED_POINTS = sql.join(SIDES.map((side) => selectStoredField(side, "points")));
const STORED_CARD_POINTS = sql.join(
  SIDES.map((side) => sql`${selectStoredField(side, "points")}[1:${CARD_SET_COUNT}]`),
);

const HAS_SAME_WINNER = sql`incoming.winner_side is not distinct from ${STORED_WINNER_SIDE}`;
const HAS_SAME_SET_COUNTS = sql`(incoming.sets_a, incoming.sets_b) = (${STORED_SET_COUNTS})`;
const HAS_SAME_POINTS = sql`(incoming.points_a, incoming.points_b) = (${STORED_POINTS})`;
const HAS_SAME_CARD_POINTS = sql`(incoming.points_a, incoming.points_b) = (${STORED_CARD_POINTS})`;

/**
 * A staged match that repeats part of its stored result takes the rest of it: a file may omit the
 * winner and the set counts, and a result card omits sets 6 and 7.
 */
export async function completeStagedResults(context: PublishContext): Promise<void> {
  await executeStatement(
    context,
    sql`
      update staged_matches as incoming
      set (winner_side, sets_a, sets_b, points_a, points_b, flagged)
        = (${STORED_WINNER_SIDE}, ${STORED_SET_COUNTS}, ${STORED_POINTS}, stored.flagged)
      from matches as stored
      where stored.id = incoming.id and stored.walkover = incoming.walkover
        and case when ${HAS_SAME_WINNER} and ${HAS_SAME_SET_COUNTS}
          then not ${HAS_SAME_POINTS} and ${HAS_SAME_CARD_POINTS}
          else ${HAS_SAME_POINTS} and (is_winner_derived or ${HAS_SAME_WINNER})
            and (is_set_count_derived or ${HAS_SAME_SET_COUNTS})
        end
    `,
  );
}
