import { sql, type RawBuilder } from "kysely";

/** What spreadsheets and database tools write for an absent value. */
const NULL_MARKERS = String.raw`n/?a|#n/[ad]|null|\\N|[-–—]`;
/** A formula or a null marker after any apostrophes, or a number after at least one. */
const ESCAPED_TEXT_PATTERN = `^'*(?:[-=+@＝＋－＠]|(?:${NULL_MARKERS})$|'[0-9])`;

const NULL_MARKER = new RegExp(`^(?:${NULL_MARKERS})$`, "i");
const ESCAPED_TEXT = new RegExp(ESCAPED_TEXT_PATTERN, "i");
const FORCED_TEXT = /^="(.*)"$/s;

/** Prefixes an apostrophe to `text` that a spreadsheet would run or that an import would alter. */
export function escapeCell(text: RawBuilder<unknown>): RawBuilder<string> {
  return sql`case when ${text} ~* ${sql.lit(ESCAPED_TEXT_PATTERN)} then '''' || ${text} else ${text} end`;
}

/** Reverses `escapeCell`. Returns "" for a cell that only marks an absent value. */
export function unescapeCell(cell: string): string {
  if (cell.startsWith("'")) return ESCAPED_TEXT.test(cell) ? cell.slice(1) : cell;
  if (cell.startsWith("=")) return cell.replace(FORCED_TEXT, "$1");
  return NULL_MARKER.test(cell) ? "" : cell;
}
