import type { Database } from "@set-a-set/database";
import { sql } from "kysely";
import type { Rejection } from "../import/records";
import { cleanText } from "../validate/field-schemas";

export interface RejectedRow extends Rejection {
  id: number;
}

const MAX_CAUSE_LENGTH = 500;
const RETAINED_RUN_COUNT = 60;

export async function insertRejections(
  database: Database,
  runId: number,
  rejections: readonly Rejection[],
): Promise<void> {
  if (rejections.length === 0) return;
  // A cause quotes the input, which may hold NUL or terminal escape sequences.
  const causes = rejections.map(({ cause }) => cleanText(cause.slice(0, MAX_CAUSE_LENGTH)));
  const locations = rejections.map(({ location }) => cleanText(location));
  await sql`
    insert into rejected_rows (sync_run_id, location, cause)
    select ${runId}, * from unnest(${locations}::text[], ${causes}::text[])
  `.execute(database);
}

export function listRejectedRows(
  database: Database,
  runId: number,
  { afterId = 0, limit }: { afterId?: number; limit: number },
): Promise<RejectedRow[]> {
  return database
    .selectFrom("rejected_rows")
    .select(["id", "location", "cause"])
    .where("sync_run_id", "=", runId)
    .where("id", ">", afterId)
    .orderBy("id")
    .limit(limit)
    .execute();
}

/** Returns a function that passes to `report` the rows rejected since its previous call. */
export function createRejectionFlusher(
  database: Database,
  runId: number,
  report: (rejection: Rejection) => void,
): () => Promise<void> {
  const limit = 1000;
  let afterId = 0;
  return async () => {
    let rows: RejectedRow[];
    do {
      rows = await listRejectedRows(database, runId, { afterId, limit });
      for (const { id, location, cause } of rows) {
        report({ location, cause });
        afterId = id;
      }
    } while (rows.length === limit);
  };
}

export async function deleteOldRejectedRows(database: Database, runId: number): Promise<void> {
  await database
    .deleteFrom("rejected_rows")
    .where("sync_run_id", "<=", runId - RETAINED_RUN_COUNT)
    .execute();
}
