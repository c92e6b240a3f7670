import type { MatchTable } from "@set-a-set/database";
import { sql } from "kysely";
import { mergeRows } from "../merge-rows";
import type { PublishContext, Sql } from "../publish-context";
import { RECORD_MERGED_MATCHES } from "./changed-matches";
import { completeStagedResults } from "./complete-results";
import { getPlayOrderOffset, reorderCompleteDays } from "./play-order";
import {
  SIDES,
  SIDE_A,
  SIDE_B,
  getOppositeSide,
  type SideColumns,
  type SideField,
} from "./side-columns";
import { IS_MIRRORED, STORED_WINNER_SIDE, isSameAthlete, selectStoredField } from "./stored-sides";

type MatchValues = Partial<Record<keyof MatchTable, Sql>>;

const SIDE_FIELDS = [
  "athleteId",
  "unlistedId",
  "name",
  "ratingBefore",
  "ratingChange",
  "ratedWeek",
  "setCount",
  "points",
] as const;

/** Keeps what is stored about the athlete on `side` wherever the incoming row does not carry it. */
function mergeSide({ sourceName }: PublishContext, side: SideColumns): MatchValues {
  const oppositeSide = getOppositeSide(side);
  const getIncoming = (field: SideField): Sql => sql.id("incoming", side[field]);
  const getStored = (field: SideField): Sql => selectStoredField(side, field);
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
      ? sql`${isUnchanged} and incoming.winner_side is not distinct from ${STORED_WINNER_SIDE}`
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
  await completeStagedResults(context);
  const offset = await getPlayOrderOffset(context);
  await reorderCompleteDays(context, offset);
  const copiedColumns = [
    ...(["competition_id", "date", "event_category", "phase"] as const),
    ...(["winner_side", "walkover", "flagged"] as const),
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
      ...mergeSide(context, SIDE_A),
      ...mergeSide(context, SIDE_B),
    },
    recordChanges: RECORD_MERGED_MATCHES,
  });
}
