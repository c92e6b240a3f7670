import type { MatchTable } from "@set-a-set/database";
import { sql } from "kysely";
import { mergeRows } from "../merge-rows";
import type { PublishContext, Sql } from "../publish-context";
import { getPlayOrderOffset, reorderCompleteDays } from "./play-order";
import {
  SIDES,
  SIDE_A,
  SIDE_B,
  getOppositeSide,
  type SideColumns,
  type SideField,
} from "./side-columns";

type MatchValues = Partial<Record<keyof MatchTable, Sql>>;

/** Result cards show this many sets; profiles supply the rest. */
export const CARD_SET_COUNT = sql.lit(5);

const SIDE_FIELDS = [
  "athleteId",
  "unlistedId",
  "name",
  "ratingBefore",
  "ratingChange",
  "ratedWeek",
  "points",
] as const;

/** True if the incoming score is the stored one, cut to the sets that a card shows. */
const IS_TRUNCATED_SCORE = sql`(
  cardinality(stored.points_a) > ${CARD_SET_COUNT}
  and (incoming.sets_a, incoming.sets_b) = (stored.sets_a, stored.sets_b)
  and incoming.points_a = stored.points_a[1:${CARD_SET_COUNT}]
  and incoming.points_b = stored.points_b[1:${CARD_SET_COUNT}]
)`;

function keepCompleteScore(column: keyof MatchTable): Sql {
  const [stored, incoming] = [sql.id("stored", column), sql.id("incoming", column)];
  return sql`case when ${IS_TRUNCATED_SCORE} then ${stored} else ${incoming} end`;
}

function isSameAthlete(incomingSide: SideColumns, storedSide: SideColumns): Sql {
  return sql`coalesce(
    ${sql.id("incoming", incomingSide.athleteId)} = ${sql.id("stored", storedSide.athleteId)},
    ${sql.id("incoming", incomingSide.name)} = ${sql.id("stored", storedSide.name)},
    false
  )`;
}

/** True if the incoming row has the stored athletes on opposite sides. */
const IS_MIRRORED = sql`(
  (${isSameAthlete(SIDE_A, SIDE_B)} or ${isSameAthlete(SIDE_B, SIDE_A)})
  and not ${isSameAthlete(SIDE_A, SIDE_A)} and not ${isSameAthlete(SIDE_B, SIDE_B)}
)`;

/** Keeps what is stored about the athlete on `side` wherever the incoming row does not carry it. */
function mergeSide({ sourceName }: PublishContext, side: SideColumns): MatchValues {
  const oppositeSide = getOppositeSide(side);
  const getIncoming = (field: SideField): Sql => sql.id("incoming", side[field]);
  const getStored = (field: SideField): Sql => sql`
    case when ${IS_MIRRORED} then ${sql.id("stored", oppositeSide[field])}
    else ${sql.id("stored", side[field])} end
  `;
  const keepStoredIf = (condition: Sql, field: SideField): MatchValues => ({
    [side[field]]:
      sql`coalesce(${getIncoming(field)}, case when ${condition} then ${getStored(field)} end)`,
  });

  const isUnnamed = sql`(${getIncoming("athleteId")}, ${getIncoming("name")}) is null`;
  const isUnchanged = sql`(
    ${isUnnamed} or case when ${IS_MIRRORED}
    then ${isSameAthlete(side, oppositeSide)} else ${isSameAthlete(side, side)} end
  )`;
  // When namesakes meet, a correction can move the number to the other side.
  const keepsNumber = sql`${isUnchanged}
    and ${getStored("athleteId")} is distinct from ${sql.id("incoming", oppositeSide.athleteId)}`;
  // The points of a result that the federation reversed no longer belong to it.
  const keepsPoints =
    sourceName === "federation"
      ? sql`${isUnchanged} and (incoming.winner_side is distinct from stored.winner_side) = ${IS_MIRRORED}`
      : isUnchanged;
  return {
    ...keepStoredIf(keepsNumber, "athleteId"),
    ...keepStoredIf(sql`${isUnchanged} and ${getIncoming("athleteId")} is null`, "unlistedId"),
    ...keepStoredIf(isUnchanged, "name"),
    ...keepStoredIf(keepsPoints, "ratingBefore"),
    ...keepStoredIf(keepsPoints, "ratingChange"),
    ...keepStoredIf(keepsPoints, "ratedWeek"),
  };
}

export async function mergeMatches(context: PublishContext): Promise<number> {
  const offset = await getPlayOrderOffset(context);
  await reorderCompleteDays(context, offset);
  const copiedColumns = [
    ...(["competition_id", "date", "event_category", "phase"] as const),
    ...(["winner_side", "walkover", "flagged", "sets_a", "sets_b"] as const),
    ...SIDES.flatMap((side) => SIDE_FIELDS.map((field) => side[field])),
  ];
  return mergeRows(context, {
    table: "matches",
    rows: sql`
      select id, ${sql.join(copiedColumns.map((column) => sql.id(column)))},
        play_order as given_play_order, coalesce(play_order, ${offset} + row_order) as play_order
      from staged_matches
    `,
    keyColumns: ["id"],
    valueColumns: ["play_order", ...copiedColumns],
    onUpdate: {
      play_order: sql`coalesce(given_play_order, stored.play_order)`,
      event_category: sql`coalesce(incoming.event_category, stored.event_category)`,
      phase: sql`coalesce(incoming.phase, stored.phase)`,
      points_a: keepCompleteScore("points_a"),
      points_b: keepCompleteScore("points_b"),
      flagged: keepCompleteScore("flagged"),
      ...mergeSide(context, SIDE_A),
      ...mergeSide(context, SIDE_B),
    },
  });
}
