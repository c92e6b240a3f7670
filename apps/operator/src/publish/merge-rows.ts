import type { Schema } from "@set-a-set/database";
import { sql } from "kysely";
import { executeStatement, type PublishContext, type Sql } from "./publish-context";

type Column<Table extends keyof Schema> = keyof Schema[Table] & string;

export interface Merge<Table extends keyof Schema> {
  table: Table;
  /** A query with at most one row per key. */
  rows: Sql;
  keyColumns: readonly Column<Table>[];
  valueColumns: readonly Column<Table>[];
  /** Columns that are written with a change but are not a change themselves. */
  timestampColumns?: readonly Column<Table>[];
  /** Replaces a value when the row exists. The two versions are named `stored` and `incoming`. */
  onUpdate?: Partial<Record<Column<Table>, Sql>>;
}

/** Planner statistics are refreshed after this many inserts, for later steps and for readers. */
const MIN_INSERTS_TO_ANALYZE = 1000;

function listColumns(columns: readonly string[], alias?: string): Sql {
  return sql.join(columns.map((column) => (alias ? sql.id(alias, column) : sql.id(column))));
}

function compareKeys(keyColumns: readonly string[]): Sql {
  return sql`(${listColumns(keyColumns, "stored")}) = (${listColumns(keyColumns, "incoming")})`;
}

/** Updates the stored rows whose values differ from `rows` and returns their number. */
export function updateChangedRows<Table extends keyof Schema>(
  context: PublishContext,
  { table, rows, keyColumns, valueColumns, timestampColumns = [], onUpdate }: Merge<Table>,
): Promise<number> {
  const listValues = (columns: readonly Column<Table>[]): Sql =>
    sql.join(columns.map((column) => onUpdate?.[column] ?? sql.id("incoming", column)));
  const writtenColumns = [...valueColumns, ...timestampColumns];
  return executeStatement(
    context,
    sql`
      update ${sql.table(table)} as stored
      set (${listColumns(writtenColumns)}) = row(${listValues(writtenColumns)})
      from (${rows}) as incoming
      where ${compareKeys(keyColumns)}
        and (${listColumns(valueColumns, "stored")}) is distinct from (${listValues(valueColumns)})
    `,
  );
}

async function insertNewRows<Table extends keyof Schema>(
  context: PublishContext,
  { table, rows, keyColumns, valueColumns, timestampColumns = [] }: Merge<Table>,
): Promise<number> {
  const columns = listColumns([...keyColumns, ...valueColumns, ...timestampColumns]);
  // `offset 0` keeps the sort above the anti-join, which then ends before the table starts to grow.
  const insertedCount = await executeStatement(
    context,
    sql`
      insert into ${sql.table(table)} (${columns})
      select * from (
        select ${columns} from (${rows}) as incoming
        where not exists (select from ${sql.table(table)} as stored where ${compareKeys(keyColumns)})
        offset 0
      ) as new_rows
      order by ${listColumns(keyColumns)}
    `,
  );
  if (insertedCount >= MIN_INSERTS_TO_ANALYZE) {
    await executeStatement(context, sql`analyze ${sql.table(table)}`);
  }
  return insertedCount;
}

/**
 * Inserts or updates `rows` and returns the number changed. Unlike `on conflict do update`, it
 * neither locks nor writes an unchanged row.
 */
export async function mergeRows<Table extends keyof Schema>(
  context: PublishContext,
  merge: Merge<Table>,
): Promise<number> {
  const updatedCount = await updateChangedRows(context, merge);
  return updatedCount + (await insertNewRows(context, merge));
}
