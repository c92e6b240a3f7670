import type { CalendarDay } from "@set-a-set/domain";
import type { ImportRecord } from "../../import/records";
import { CsvRow, InvalidRowError } from "./csv-row";
import { DateCellType } from "./date-cell";
import type { Header } from "./find-header";
import { countLines, readCells } from "./read-cells";

const BATCH_SIZE = 1000;

export interface CsvFile {
  path: string;
  /** Names the file in the location of a row. */
  label: string;
  byteCount: number;
  header: Header;
}

function isBlank(cell: string): boolean {
  return cell.trim() === "";
}

function isHeaderRow(cells: readonly string[], header: Header): boolean {
  return header.cells.every((name, index) => name === cells[index]);
}

function readRecord(
  location: string,
  cells: readonly string[],
  header: Header,
  dateType: DateCellType,
): ImportRecord {
  const columnCount = header.cells.length;
  if (cells.length > columnCount && !cells.slice(columnCount).every(isBlank)) {
    const cause = `the row has ${cells.length} cells and the header ${columnCount}: put quotes around text that contains "${header.delimiter}"`;
    return { kind: "rejection", location, cause };
  }
  try {
    return header.kind.readRecord(new CsvRow(location, cells, header.columnIndexes), dateType);
  } catch (error) {
    if (!(error instanceof InvalidRowError)) throw error;
    return { kind: "rejection", location, cause: error.message };
  }
}

/** Streams the file's records in batches, and calls `reportBytesRead` after each. */
export async function* readRecords(
  { path, label, header }: CsvFile,
  today: CalendarDay,
  reportBytesRead: (byteCount: number) => void,
): AsyncGenerator<ImportRecord[]> {
  const { rows, getBytesRead } = readCells(path, header.delimiter, header.lineNumber);
  const dateType = new DateCellType(today);
  let batch: ImportRecord[] = [];
  let lineNumber = header.lineNumber;
  for await (const cells of rows) {
    // Files that were pasted together repeat the header.
    if (!cells.every(isBlank) && !isHeaderRow(cells, header)) {
      batch.push(readRecord(`${label}, line ${lineNumber}`, cells, header, dateType));
    }
    lineNumber += countLines(cells);
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
      reportBytesRead(getBytesRead());
    }
  }
  dateType.assertDayFirst();
  yield batch;
}
