import { Readable } from "node:stream";
import type { Database } from "@set-a-set/database";
import type { CalendarDay } from "@set-a-set/domain";
import { sql } from "kysely";
import type { ImportRecord, Rejection } from "../import/records";
import type { Unit } from "../import/source";
import { insertRejections } from "../runs/rejected-rows";
import type { RecordValidator } from "../validate/validate-record";
import { convertToStagedRows, type ColumnValues } from "./staged-rows";
import type { StagingTable } from "./staging-tables";

export interface StagingContext {
  connection: Database;
  runId: number;
  today: CalendarDay;
  validateRecord: RecordValidator;
}

interface Batch {
  rowsByTable: Map<StagingTable, ColumnValues[]>;
  rejections: Rejection[];
}

function prepareBatch(context: StagingContext, records: readonly ImportRecord[]): Batch {
  const validatedRecords = records.flatMap(context.validateRecord);
  const rowsByTable = new Map<StagingTable, ColumnValues[]>();
  for (const record of validatedRecords) {
    for (const { table, values } of convertToStagedRows(record, context.today)) {
      const rows = rowsByTable.get(table) ?? [];
      rows.push(values);
      rowsByTable.set(table, rows);
    }
  }
  const rejections = validatedRecords.filter((record) => record.kind === "rejection");
  return { rowsByTable, rejections };
}

async function* prepareBatches(context: StagingContext, { records }: Unit): AsyncGenerator<Batch> {
  const batches = Symbol.asyncIterator in records ? records : [records];
  for await (const batch of batches) yield prepareBatch(context, batch);
}

async function insertRows(
  transaction: Database,
  unitId: number,
  table: StagingTable,
  rows: readonly ColumnValues[],
): Promise<void> {
  const columns = sql.join(Object.keys(rows[0] ?? {}).map((column) => sql.ref(column)));
  await sql`
    insert into ${sql.table(table)} (unit_id, ${columns})
    select ${unitId}, ${columns}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})
  `.execute(transaction);
}

/** Stages `unit` in one commit and returns how many of its records were rejected. */
export function stageUnit(context: StagingContext, unit: Unit): Promise<number> {
  return context.connection.transaction().execute(async (transaction) => {
    // A unit lost to a server crash is read again, so the commit need not wait for the disk.
    await sql`set local synchronous_commit = off`.execute(transaction);
    await transaction.deleteFrom("staged_units").where("key", "=", unit.key).execute();
    const { id } = await transaction
      .insertInto("staged_units")
      .values({
        key: unit.key,
        is_list: unit.isList ?? false,
        state: JSON.stringify(unit.state ?? null),
        staged_on: context.today,
      })
      .returning("id")
      .executeTakeFirstOrThrow();

    // The stream reads ahead, so one batch is prepared while PostgreSQL inserts the previous one.
    const batches: AsyncIterable<Batch> = Readable.from(prepareBatches(context, unit));
    let rejectedCount = 0;
    for await (const { rowsByTable, rejections } of batches) {
      for (const [table, rows] of rowsByTable) await insertRows(transaction, id, table, rows);
      await insertRejections(transaction, context.runId, rejections);
      rejectedCount += rejections.length;
    }
    return rejectedCount;
  });
}
