import type { AthletePage, AthleteRow, SearchResult, Standing } from "@set-a-set/domain";

// A row is the same in every list, so these functions serialize it once for each data version.
// A cached row holds its UTF-8 bytes as a latin1 string, which joins and copies with no encoding.

export type RowJsonCache = Map<AthleteRow, string>;

const MAX_CACHED_ROWS = 50_000;

/** Returns the JSON of `athlete` without the enclosing braces. */
function serializeFields(athlete: AthleteRow, cache: RowJsonCache): string {
  let json = cache.get(athlete);
  if (json === undefined) {
    json = Buffer.from(JSON.stringify(athlete).slice(1, -1)).toString("latin1");
    if (cache.size < MAX_CACHED_ROWS) cache.set(athlete, json);
  }
  return json;
}

/** Returns the JSON of the page that `listStandings` gives for the same query. */
export function serializeStandings(
  { total, athletes: standings }: AthletePage<Standing>,
  cache: RowJsonCache,
): Buffer {
  const rows = standings.map(
    ({ position, positionChange, athlete }) =>
      `{"position":${position},"positionChange":${positionChange},${serializeFields(athlete, cache)}}`,
  );
  return Buffer.from(`{"total":${total},"athletes":[${rows.join(",")}]}`, "latin1");
}

export function serializeSearchResult(
  { athletes, truncated }: SearchResult,
  cache: RowJsonCache,
): Buffer {
  const rows = athletes.map((athlete) => `{${serializeFields(athlete, cache)}}`);
  return Buffer.from(`{"athletes":[${rows.join(",")}],"truncated":${truncated}}`, "latin1");
}
