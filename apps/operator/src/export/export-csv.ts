import { createWriteStream } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { createDatabase } from "@set-a-set/database";
import { sql, type RawBuilder } from "kysely";
import type { Pool } from "pg";
import { to as copyTo } from "pg-copy-streams";
import { escapeCell } from "../sources/csv/formula-escape";
import { EXPORT_FILES, type ExportFile } from "./export-queries";

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = "\ufeff";

const BEGIN_TRANSACTION = `
  begin isolation level repeatable read read only;
  set local jit = off; set local work_mem = '64MB'; set local datestyle = iso
`;

function buildCopyStatement({ columns, textColumns, source }: ExportFile): RawBuilder<unknown> {
  const selections = Object.entries(columns).map(([column, value]) => {
    const cell = textColumns.includes(column) ? escapeCell(sql`nullif(${value}, '')`) : value;
    return sql`${cell} as ${sql.id(column)}`;
  });
  // Text is always quoted, because a Brazilian spreadsheet would split it at a semicolon.
  const quotedColumns = sql.join(textColumns.map((column) => sql.id(column)));
  const quoteOption = textColumns.length > 0 ? sql`, force_quote (${quotedColumns})` : sql``;
  return sql`
    copy (select ${sql.join(selections)} ${source}) to stdout (format csv, header ${quoteOption})
  `;
}

/**
 * Writes the four files from one snapshot of the database and returns their paths. An earlier
 * export in `outputDirectory` is replaced only when all four are complete.
 */
export async function exportCsv(
  pool: Pool,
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
  const database = createDatabase(pool);
  // Kysely cannot stream COPY, so it only compiles the statements.
  const client = await pool.connect();
  try {
    await client.query(BEGIN_TRANSACTION);
    for (const { file, temporaryPath } of outputs) {
      const output = createWriteStream(temporaryPath);
      output.write(BYTE_ORDER_MARK);
      const statement = buildCopyStatement(file).compile(database).sql;
      await pipeline(client.query(copyTo(statement)), output, { signal });
    }
    for (const { path, temporaryPath } of outputs) await rename(temporaryPath, path);
  } finally {
    // Closing the connection ends the transaction, and a COPY that was interrupted.
    client.release(true);
    for (const { temporaryPath } of outputs) await rm(temporaryPath, { force: true });
  }
  return outputs.map(({ path }) => path);
}
