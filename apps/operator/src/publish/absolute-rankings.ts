import { sql } from "kysely";
import { mergeRows } from "./merge-rows";
import { executeStatement, type PublishContext } from "./publish-context";
import { rejectRepeatedRows, rejectUnknownAthletes } from "./reject-rows";

const KEY_COLUMNS = ["athlete_id", "gender", "division"] as const;

const DELETE_DEPARTED_ENTRIES = sql`
  delete from absolute_rankings as stored
  where (gender, division) in (select gender, division from staged_absolute_lists)
    and not exists (
      select from staged_absolute_entries as staged
      where (staged.athlete_id, staged.gender, staged.division)
        = (stored.athlete_id, stored.gender, stored.division)
    )
`;

/** Replaces each Ranking Absoluto list that was read. A skipped list keeps its stored entries. */
export async function publishAbsoluteRankings(context: PublishContext): Promise<number> {
  await rejectUnknownAthletes(context, "staged_absolute_entries", "athlete_id");
  await rejectRepeatedRows(context, "staged_absolute_entries", KEY_COLUMNS, "athlete");
  const deletedCount = await executeStatement(context, DELETE_DEPARTED_ENTRIES);
  const mergedCount = await mergeRows(context, {
    table: "absolute_rankings",
    rows: sql`select * from staged_absolute_entries`,
    keyColumns: KEY_COLUMNS,
    valueColumns: ["position", "points"],
  });
  return deletedCount + mergedCount;
}
