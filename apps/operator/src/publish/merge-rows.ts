import type { Schema } from "@set-a-set/database";
import { sql } from "kysely";
import { executeStatement, selectRow, type PublishContext, type Sql } from "./publish-context";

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

interface MergeCounts {
  changedCount: number;
  insertedCount: number;
}

/** Planner statistics are refreshed after this many inserts, for later steps and for readers. */
const MIN_INSERTS_TO_ANALYZE = 1000;

function listColumns(columns: readonly string[], alias?: string): Sql {
  return sql.join(columns.map((column) => (alias ? sql.id(alias, column) : sql.id(column))));
}

function compareKeys(keyColumns: readonly string[]): Sql {
  return sql`(${listColumns(keyColumns, "stored")}) = (${listColumns(keyColumns, "incoming")})`;
}

function getUpdatedValue<Table extends keyof Schema>(
  { onUpdate }: Merge<Table>,
  column: Column<Table>,
): Sql {
  return onUpdate?.[column] ?? sql.id("incoming", column);
}

function isRowChanged<Table extends keyof Schema>(merge: Merge<Table>): Sql {
  const values = sql.join(merge.valueColumns.map((column) => getUpdatedValue(merge, column)));
  return sql`(${listColumns(merge.valueColumns, "stored")}) is distinct from (${values})`;
}

/** Updates the stored rows whose values differ from `rows` and returns their number. */
export function updateChangedRows<Table extends keyof Schema>(
  context: PublishContext,
  merge: Merge<Table>,
): Promise<number> {
  const { table, rows, keyColumns, valueColumns, timestampColumns = [] } = merge;
  const updatedColumns = [...valueColumns, ...timestampColumns];
  const values = sql.join(updatedColumns.map((column) => getUpdatedValue(merge, column)));
  return executeStatement(
    context,
    sql`
      update ${sql.table(table)} as stored set (${listColumns(updatedColumns)}) = row(${values})
      from (${rows}) as incoming
      where ${compareKeys(keyColumns)} and ${isRowChanged(merge)}
    `,
  );
}

/** Selects the `columns` to write for each new or changed row, and the stored row as `previous`. */
function selectChanges<Table extends keyof Schema>(
  merge: Merge<Table>,
  columns: readonly Column<Table>[],
): Sql {
  const { table, rows, keyColumns } = merge;
  const isNew = sql`(${listColumns(keyColumns, "stored")}) is null`;
  const values = columns.map(
    (column) => sql`
      case when ${isNew} then ${sql.id("incoming", column)}
      else ${getUpdatedValue(merge, column)} end as ${sql.id(column)}
    `,
  );
  return sql`
    select ${sql.join(values)}, ${isNew} as is_new, stored as previous
    from (${rows}) as incoming left join ${sql.table(table)} as stored on ${compareKeys(keyColumns)}
    where ${isNew} or ${isRowChanged(merge)}
  `;
}

/**
 * Inserts or updates `rows` and returns the number changed. Unlike `on conflict do update`, it
 * neither locks nor writes an unchanged row. `recordChanges` is a statement that can read the result
 * of `selectChanges` under the name `changes`.
 */
export async function mergeRows<Table extends keyof Schema>(
  context: PublishContext,
  merge: Merge<Table> & { recordChanges?: Sql },
): Promise<number> {
  const { keyColumns, valueColumns, timestampColumns = [], recordChanges } = merge;
  const table = sql.table(merge.table);
  const updatedColumns = [...valueColumns, ...timestampColumns];
  const columns = [...keyColumns, ...updatedColumns];
  const { changedCount, insertedCount } = await selectRow<MergeCounts>(
    context,
    sql`
      with changes as materialized (${selectChanges(merge, columns)}),
      ${recordChanges ? sql`recorded as (${recordChanges}),` : sql``}
      updated as (
        update ${table} as stored
        set (${listColumns(updatedColumns)}) = row(${listColumns(updatedColumns, "incoming")})
        from changes as incoming where not is_new and ${compareKeys(keyColumns)}
      ),
      inserted as (
        insert into ${table} (${listColumns(columns)})
        select ${listColumns(columns)} from changes where is_new order by ${listColumns(keyColumns)}
      )
      select count(*) as "changedCount", count(*) filter (where is_new) as "insertedCount"
      from changes
    `,
  );
  if (insertedCount >= MIN_INSERTS_TO_ANALYZE)
    await executeStatement(context, sql`analyze ${table}`);
  return changedCount;
}
