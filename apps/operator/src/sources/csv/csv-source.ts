import { stat } from "node:fs/promises";
import { basename } from "node:path";
import { ImportError, describeError } from "../../import/import-error";
import type { ImportRecord } from "../../import/records";
import type { ImportContext, ImportSource } from "../../import/source";
import { findHeader } from "./find-header";
import { readRecords, type CsvFile } from "./read-records";

const BYTES_PER_KILOBYTE = 1000;

const REASONS_BY_ERROR_CODE: Record<string, string> = {
  ENOENT: "no such file: check the path.",
  EACCES: "permission denied: let this user read it.",
  ERR_ENCODING_INVALID_ENCODED_DATA: 'it is not UTF-8 text: save it as "CSV UTF-8".',
};

/** The path goes in the cause, because the API serves the message. */
function createFileError(path: string, error: unknown): ImportError {
  const code = error instanceof Error && "code" in error ? String(error.code) : "";
  const reason = REASONS_BY_ERROR_CODE[code] ?? describeError(error);
  return new ImportError("A CSV file could not be read.", { cause: `${path}: ${reason}` });
}

async function inspectFile(path: string, allPaths: readonly string[]): Promise<CsvFile> {
  const hasDuplicateName = allPaths.some(
    (other) => other !== path && basename(other) === basename(path),
  );
  try {
    const stats = await stat(path);
    if (!stats.isFile()) throw new Error("it is not a regular file: name each CSV file.");
    const label = hasDuplicateName ? path : basename(path);
    return { path, label, byteCount: stats.size, header: await findHeader(path) };
  } catch (error) {
    throw createFileError(path, error);
  }
}

async function* readFile(file: CsvFile, context: ImportContext): AsyncGenerator<ImportRecord[]> {
  const reportBytesRead = (byteCount: number): void =>
    context.reportProgress({
      phase: `Reading ${file.label} (kB)`,
      completedCount: Math.ceil(byteCount / BYTES_PER_KILOBYTE),
      totalCount: Math.ceil(file.byteCount / BYTES_PER_KILOBYTE),
    });
  try {
    for await (const batch of readRecords(file, context.today, reportBytesRead)) {
      context.signal.throwIfAborted();
      context.addCount(`${file.header.kind.name} read`, batch.length);
      yield batch;
    }
  } catch (error) {
    throw createFileError(file.path, error);
  }
}

/** Reads files of any kinds in any order. Where rows repeat, the later file wins. */
export function createCsvSource(paths: readonly string[]): ImportSource {
  return {
    name: "csv",
    stage: async (context) => {
      // Every header is checked first, so that a wrong file fails before a large one is read.
      const files: CsvFile[] = [];
      for (const path of new Set(paths)) files.push(await inspectFile(path, paths));
      for (const file of files) {
        await context.stageUnit({ key: file.path, records: readFile(file, context) });
      }
    },
  };
}
