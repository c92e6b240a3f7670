import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { parse } from "csv-parse";

const MAX_ROW_LENGTH = 20_000;

export interface CellStream {
  rows: AsyncIterable<string[]>;
  getBytesRead: () => number;
}

async function* decodeUtf8(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

/** Returns how many lines of the file a row takes: a quoted cell may hold line breaks. */
export function countLines(cells: readonly string[]): number {
  return cells.reduce(
    (count, cell) => (cell.includes("\n") ? count + cell.split("\n").length - 1 : count),
    1,
  );
}

/** Streams the file's rows from `firstLineNumber` on, empty ones included. */
export function readCells(path: string, delimiter: string, firstLineNumber = 1): CellStream {
  const parser = parse({
    delimiter,
    from_line: firstLineNumber,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: MAX_ROW_LENGTH,
  });
  // An error in any stage destroys the parser, and so reaches whoever iterates it.
  pipeline(createReadStream(path), decodeUtf8, parser, () => undefined);
  return { rows: parser, getBytesRead: () => parser.info.bytes };
}
