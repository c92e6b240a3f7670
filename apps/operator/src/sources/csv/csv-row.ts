import type { CellType } from "./cell-types";
import { unescapeCell } from "./formula-escape";

/** Rejects one row; any other error fails the file. */
export class InvalidRowError extends Error {}

/** The parser leaves a cell's quotes in place when padding follows them. */
function trimCell(cell: string): string {
  const text = cell.trim();
  return text === cell ? text : text.replace(/^"(.*)"$/s, "$1");
}

export class CsvRow {
  constructor(
    readonly location: string,
    private readonly cells: readonly string[],
    private readonly columnIndexes: ReadonlyMap<string, number>,
  ) {}

  /** Returns undefined if `column` is empty or the file does not have it. */
  readOptional<Value>(column: string, type: CellType<Value>): Value | undefined {
    const index = this.columnIndexes.get(column);
    const text = index === undefined ? "" : unescapeCell(trimCell(this.cells[index] ?? ""));
    if (text === "") return undefined;
    const value = type.parse(text);
    if (value === undefined) {
      throw new InvalidRowError(`${column} must be ${type.expected}, received "${text}"`);
    }
    return value;
  }

  readRequired<Value>(column: string, type: CellType<Value>): Value {
    const value = this.readOptional(column, type);
    if (value === undefined) throw new InvalidRowError(`${column} is empty`);
    return value;
  }
}
