import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Database } from "@set-a-set/database";
import { createCsvSource, runImport, type ImportOptions } from "@set-a-set/operator";

/** Runs the real import on made-up data, in which a failure or a rejected row is a bug. */
export async function runCheckedImport(options: Omit<ImportOptions, "reporter">): Promise<void> {
  const problems: string[] = [];
  const report = await runImport({
    ...options,
    reporter: {
      reportProgress: () => undefined,
      reportRejection: ({ location, cause }) => problems.push(`${location}: ${cause}`),
    },
  });
  if (report.status !== "ok") problems.push(`${report.error} ${report.errorDetail ?? ""}`);
  if (problems.length > 0) {
    throw new Error(`The ${options.source.name} import reported problems:\n${problems.join("\n")}`);
  }
}

/** Imports CSV files, given as text by file name, in one run. */
export async function importCsvTexts(
  database: Database,
  textsByFileName: Record<string, string>,
): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), "set-a-set-"));
  try {
    const paths = await Promise.all(
      Object.entries(textsByFileName).map(async ([fileName, text]) => {
        const path = join(directory, fileName);
        await writeFile(path, text);
        return path;
      }),
    );
    await runCheckedImport({ database, source: createCsvSource(paths) });
  } finally {
    await rm(directory, { recursive: true });
  }
}
