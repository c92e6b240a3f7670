import type { AthletePage, AthleteRow, SearchResult, Standing } from "@set-a-set/domain";
import { LRUCache } from "lru-cache";

// A row is the same in every list, so these functions serialize it once for each data version.
// A cached row holds its UTF-8 bytes as a latin1 string, which joins and copies with no encoding.

export type RowJsonCache = LRUCache<AthleteRow, string>;

const MAX_CACHED_ROWS = 50_000;

/** Returns the JSON of `athlete` without the enclosing braces. */
function serializeFields(athlete: AthleteRow): string {
  return Buffer.from(JSON.stringify(athlete).slice(1, -1)).toString("latin1");
}

export function createRowJsonCache(): RowJsonCache {
  return new LRUCache({ max: MAX_CACHED_ROWS, memoMethod: serializeFields });
}

/** Returns the JSON of the page that `listStandings` gives for the same query. */
export function serializeStandings(
  { total, athletes: standings }: AthletePage<Standing>,
  cache: RowJsonCache,
): Buffer {
  const rows = standings.map(
    ({ position, positionChange, athlete }) =>
      `{"position":${position},"positionChange":${positionChange},${cache.memo(athlete)}}`,
  );
  return Buffer.from(`{"total":${total},"athletes":[${rows.join(",")}]}`, "latin1");
}

export function serializeSearchResult(
  { athletes, truncated }: SearchResult,
  cache: RowJsonCache,
): Buffer {
  const rows = athletes.map((athlete) => `{${cache.memo(athlete)}}`);
  return Buffer.from(`{"athletes":[${rows.join(",")}],"truncated":${truncated}}`, "latin1");
}
