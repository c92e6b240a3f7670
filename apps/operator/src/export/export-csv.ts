import { createWriteStream } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Database } from "@set-a-set/database";
import { stringify } from "csv-stringify/sync";
import { sql } from "kysely";
import { escapeCell } from "../sources/csv/formula-escape";
import { EXPORT_FILES, type ExportFile } from "./export-queries";

const FETCH_SIZE = sql.lit(2000);

/** Every cursor is read to its end, so the planner should not favour a fast first row. */
const CONFIGURE_TRANSACTION = sql`set local cursor_tuple_fraction = 1; set local work_mem = '64MB'`;

async function* fetchBatches(transaction: Database, file: ExportFile): AsyncGenerator<unknown[]> {
  const selections = Object.entries(file.columns).map(
    ([column, expression]) => sql`${expression} as ${sql.id(column)}`,
  );
  await sql`
    declare export_rows no scroll cursor for select ${sql.join(selections)} ${file.source}
  `.execute(transaction);
  for (;;) {
    const { rows } = await sql`fetch ${FETCH_SIZE} from export_rows`.execute(transaction);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close export_rows`.execute(transaction);
}

async function* generateCsv(transaction: Database, file: ExportFile): AsyncGenerator<string> {
  const columns = Object.keys(file.columns);
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  yield stringify([columns], { bom: true });
  // The stream reads ahead, so PostgreSQL prepares one batch while the previous one is written.
  const batches: AsyncIterable<unknown[]> = Readable.from(fetchBatches(transaction, file));
  for await (const rows of batches) {
    // A Brazilian spreadsheet splits at semicolons, so text that has one is quoted too.
    yield stringify(rows, { columns, cast: { string: escapeCell }, quoted_match: ";" });
  }
}

/**
 * Writes the four files from one snapshot of the database and returns their paths. An earlier
 * export in `outputDirectory` is replaced only when all four are complete.
 */
export async function exportCsv(
  database: Database,
  outputDirectory: string,
  signal?: AbortSignal,
): Promise<string[]> {
  await mkdir(outputDirectory, { recursive: true }).catch((cause: unknown) => {
    throw new Error(`Cannot create the directory ${outputDirectory}: choose another.`, { cause });
  });
  const outputs = EXPORT_FILES.map((file) => {
    const path = join(outputDirectory, file.fileName);
    return { file, path, temporaryPath: `${path}.partial` };
  });
  try {
    await database
      .transaction()
      .setIsolationLevel("repeatable read")
      .execute(async (transaction) => {
        await CONFIGURE_TRANSACTION.execute(transaction);
        for (const { file, temporaryPath } of outputs) {
          await pipeline(generateCsv(transaction, file), createWriteStream(temporaryPath), {
            signal,
          });
        }
      });
    for (const { path, temporaryPath } of outputs) await rename(temporaryPath, path);
  } finally {
    for (const { temporaryPath } of outputs) await rm(temporaryPath, { force: true });
  }
  return outputs.map(({ path }) => path);
}
