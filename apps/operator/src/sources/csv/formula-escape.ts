/** What spreadsheets and database tools write for an absent value. */
const NULL_MARKER = /^(?:n\/?a|#n\/[ad]|null|\\N|[-–—])$/i;
const FORMULA_START = /^[=+\-@＝＋－＠]/;
const FORCED_TEXT = /^="(.*)"$/s;

/** Prefixes an apostrophe to text that a spreadsheet would run or that an import would alter. */
export function escapeCell(text: string): string {
  const needsEscape = FORMULA_START.test(text) || NULL_MARKER.test(text) || isEscaped(text);
  return needsEscape ? `'${text}` : text;
}

function isEscaped(cell: string): boolean {
  if (!cell.startsWith("'")) return false;
  const text = cell.replace(/^'+/, "");
  return FORMULA_START.test(text) || NULL_MARKER.test(text) || /^\d/.test(text);
}

/** Reverses `escapeCell`. Returns "" for a cell that only marks an absent value. */
export function unescapeCell(cell: string): string {
  if (isEscaped(cell)) return cell.slice(1);
  if (cell.startsWith("=")) return cell.replace(FORCED_TEXT, "$1");
  return NULL_MARKER.test(cell) ? "" : cell;
}
