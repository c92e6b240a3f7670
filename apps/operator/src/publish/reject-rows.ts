import { sql } from "kysely";
import type { StagingTable } from "../staging/staging-tables";
import { executeStatement, type PublishContext, type Sql } from "./publish-context";

interface RejectionRule {
  /** A `delete from <table> as staged ...` statement with no `returning` clause. */
  deletion: Sql;
  cause: Sql;
}

/** Moves staged rows to the run's rejected rows. */
export async function rejectRows(
  context: PublishContext,
  { deletion, cause }: RejectionRule,
): Promise<void> {
  await executeStatement(
    context,
    sql`
      with rejected as (${deletion} returning staged.row_order, staged.location, ${cause} as cause)
      insert into rejected_rows (sync_run_id, location, cause)
      select ${context.runId}, location, cause from rejected order by row_order
    `,
  );
}

export function rejectUnknownAthletes(
  context: PublishContext,
  table: StagingTable,
  column: string,
): Promise<void> {
  const athleteId = sql.id("staged", column);
  return rejectRows(context, {
    deletion: sql`
      delete from ${sql.table(table)} as staged
      where ${athleteId} is not null and not exists (select from athletes where id = ${athleteId})
    `,
    cause: sql`format('athlete %s is neither in the database nor in this import', ${athleteId})`,
  });
}

/** Keeps the last of the staged rows that share `keyColumns`, which `subject` names in words. */
export function rejectRepeatedRows(
  context: PublishContext,
  table: StagingTable,
  keyColumns: readonly string[],
  subject: string,
): Promise<void> {
  const key = sql.join(keyColumns.map((column) => sql.id(column)));
  const hasSameKey = sql.join(
    keyColumns.map((column) => sql`${sql.id("staged", column)} = ${sql.id("repeated", column)}`),
    sql` and `,
  );
  return rejectRows(context, {
    deletion: sql`
      delete from ${sql.table(table)} as staged
      using (
        select ${key}, max(row_order) as last_row_order
        from ${sql.table(table)} group by ${key} having count(*) > 1
      ) as repeated
      where ${hasSameKey} and staged.row_order < repeated.last_row_order
    `,
    cause: sql`${`a later row has the same ${subject} and replaces this one`}::text`,
  });
}
