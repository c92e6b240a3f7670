import type { AthleteRow, SearchResult } from "@set-a-set/domain";

// JSON.stringify and UTF-8 encoding would be half of a search's cost, so each row is encoded once.
// A latin1 string holds one UTF-8 byte in each character, which joins with no further encoding.

export type RowJsonCache = Map<AthleteRow, string>;

/** A row takes about 500 bytes. */
const MAX_CACHED_ROW_COUNT = 30_000;

function serializeRow(row: AthleteRow, cache: RowJsonCache): string {
  let json = cache.get(row);
  if (json === undefined) {
    json = Buffer.from(JSON.stringify(row)).toString("latin1");
    if (cache.size < MAX_CACHED_ROW_COUNT) cache.set(row, json);
  }
  return json;
}

export function serializeSearchResult(
  { athletes, truncated }: SearchResult,
  cache: RowJsonCache,
): Buffer {
  const rows = athletes.map((athlete) => serializeRow(athlete, cache));
  return Buffer.from(`{"athletes":[${rows.join(",")}],"truncated":${truncated}}`, "latin1");
}
