import { splitWords } from "@set-a-set/domain";
import { CsvError } from "csv-parse";
import { FILE_KINDS, type FileKind } from "./file-kinds";
import { countLines, readCells } from "./read-cells";

export interface Header {
  kind: FileKind;
  delimiter: string;
  /** Above 1 when a title precedes the header. */
  lineNumber: number;
  cells: readonly string[];
  columnIndexes: ReadonlyMap<string, number>;
}

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_TITLE_ROW_COUNT = 30;

/** "Federation ID" and "federationId" both name the column federation_id. */
function getColumnKey(name: string): string {
  return splitWords(name).join("");
}

function findColumnIndexes(kind: FileKind, cells: readonly string[]): Map<string, number> {
  const keys = cells.map(getColumnKey);
  const entries = [...kind.requiredColumns, ...kind.optionalColumns].map(
    (column) => [column, keys.indexOf(getColumnKey(column))] as const,
  );
  return new Map(entries.filter(([, index]) => index >= 0));
}

async function readFirstRows(path: string, delimiter: string): Promise<string[][]> {
  const rows: string[][] = [];
  try {
    for await (const cells of readCells(path, delimiter).rows) {
      if (rows.push(cells) > MAX_TITLE_ROW_COUNT) break;
    }
  } catch (error) {
    // A wrong delimiter can make valid quoting look broken.
    if (!(error instanceof CsvError)) throw error;
  }
  return rows;
}

async function listCandidates(path: string, delimiter: string): Promise<Header[]> {
  const rows = await readFirstRows(path, delimiter);
  return rows.flatMap((cells, rowIndex) => {
    const lineNumber = rows.slice(0, rowIndex).reduce((sum, row) => sum + countLines(row), 1);
    return FILE_KINDS.map((kind) => {
      const columnIndexes = findColumnIndexes(kind, cells);
      return { kind, delimiter, lineNumber, cells, columnIndexes };
    });
  });
}

function listMissingColumns({ kind, columnIndexes }: Header): string[] {
  return kind.requiredColumns.filter((column) => !columnIndexes.has(column));
}

/** Columns found less columns missing, so an athletes file with a `city` is not taken for clubs. */
function scoreCandidate(header: Header): number {
  const missingCount = listMissingColumns(header).length;
  return header.kind.requiredColumns.length - 2 * missingCount;
}

function assertComplete(header: Header): void {
  const missingColumns = listMissingColumns(header);
  if (missingColumns.length > 0) {
    throw new Error(
      `its header lacks columns that ${header.kind.name} need: add ${missingColumns.join(", ")}.`,
    );
  }
  const keys = header.cells.map(getColumnKey);
  for (const [column, index] of header.columnIndexes) {
    if (keys.lastIndexOf(getColumnKey(column)) !== index) {
      throw new Error(`its header has the column ${column} twice: remove one.`);
    }
  }
  if (header.kind.name === "athletes" && keys.includes(getColumnKey("week_start"))) {
    throw new Error("it has the columns of both athletes and ratings: rename week_start to week.");
  }
}

/** Finds the row, delimiter and file kind that fit each other best. */
export async function findHeader(path: string): Promise<Header> {
  const candidates = await Promise.all(
    DELIMITERS.map((delimiter) => listCandidates(path, delimiter)),
  );
  const [header] = candidates
    .flat()
    .filter((candidate) => scoreCandidate(candidate) > 0)
    .sort((left, right) => scoreCandidate(right) - scoreCandidate(left));
  if (!header) {
    throw new Error(
      'it has no header of athletes, clubs, matches or ratings: see docs/csv.md for the columns, and save it as "CSV UTF-8".',
    );
  }
  assertComplete(header);
  return header;
}
