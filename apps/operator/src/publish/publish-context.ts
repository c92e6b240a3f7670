import type { Database } from "@set-a-set/database";
import type { CalendarDay } from "@set-a-set/domain";
import { sql, type RawBuilder } from "kysely";
import type { Progress, SourceName } from "../import/source";

export type Sql = RawBuilder<unknown>;

export interface PublishContext {
  transaction: Database;
  runId: number;
  sourceName: SourceName;
  now: Date;
  /** The Monday of the week in which the run started. */
  weekStart: CalendarDay;
  acceptVanished: boolean;
  signal: AbortSignal;
  reportProgress: (progress: Progress) => void;
}

/** Runs `statement` in the publishing transaction and returns the number of rows that it wrote. */
export async function executeStatement(context: PublishContext, statement: Sql): Promise<number> {
  context.signal.throwIfAborted();
  const { numAffectedRows = 0n } = await statement.execute(context.transaction);
  return Number(numAffectedRows);
}

/** Runs `query`, which must return one row, in the publishing transaction. */
export async function selectRow<Row>(
  context: PublishContext,
  query: RawBuilder<Row>,
): Promise<Row> {
  context.signal.throwIfAborted();
  const [row] = (await query.execute(context.transaction)).rows;
  if (row === undefined) throw new Error("query returned no row");
  return row;
}

export async function hasRows(context: PublishContext, query: Sql): Promise<boolean> {
  const { exists } = await selectRow<{ exists: boolean }>(context, sql`select exists (${query})`);
  return exists;
}
