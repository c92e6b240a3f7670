import type { AthletePage, AthleteRow, Club, SearchResult, Standing } from "@set-a-set/domain";

// JSON.stringify and UTF-8 encoding would be half of a list's cost. These functions give the same
// bytes as a latin1 string, with one UTF-8 byte in each character, which joins with no encoding.

// A cached row takes about 500 bytes, so only the athletes whom search and readers favour get one.
const MAX_CACHED_RANK = 20_000;
const UNESCAPED_ASCII = /^[\w .'-]*$/;

function serializeValue(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString("latin1");
}

function serializeText(text: string | null): string {
  return text !== null && UNESCAPED_ASCII.test(text) ? `"${text}"` : serializeValue(text);
}

/** For a column whose type or constraint allows no character that needs escaping or encoding. */
function serializeCode(code: string | null): string {
  return code === null ? "null" : `"${code}"`;
}

const jsonByRecord = new WeakMap<AthleteRow | Club, string>();

function serializeOnce(record: AthleteRow | Club): string {
  let json = jsonByRecord.get(record);
  if (json === undefined) {
    json = serializeValue(record);
    jsonByRecord.set(record, json);
  }
  return json;
}

/** Returns the JSON of `row` without the enclosing braces. */
function serializeFields(row: AthleteRow): string {
  const isCached = row.nationalRank !== null && row.nationalRank <= MAX_CACHED_RANK;
  if (isCached) return serializeOnce(row).slice(1, -1);
  return (
    `"id":"${row.id}","federationId":"${row.federationId}","name":${serializeText(row.name)}` +
    `,"gender":"${row.gender}","clubId":${serializeText(row.clubId)}` +
    `,"state":${serializeCode(row.state)},"category":"${row.category}","rating":${row.rating}` +
    `,"nationalRank":${row.nationalRank},"active":${row.active}` +
    `,"updatedAt":"${row.updatedAt}","club":${row.club && serializeOnce(row.club)}` +
    `,"weeklyChange":${row.weeklyChange}` +
    `,"form":"${row.form}","lastPlayedOn":${serializeCode(row.lastPlayedOn)}`
  );
}

/** Returns the JSON of the page that `listStandings` gives for the same query. */
export function serializeStandings({ total, athletes: standings }: AthletePage<Standing>): Buffer {
  const rows = standings.map(
    ({ position, positionChange, athlete }) =>
      `{"position":${position},"positionChange":${positionChange},${serializeFields(athlete)}}`,
  );
  return Buffer.from(`{"total":${total},"athletes":[${rows.join(",")}]}`, "latin1");
}

export function serializeSearchResult({ athletes, truncated }: SearchResult): Buffer {
  const rows = athletes.map((athlete) => `{${serializeFields(athlete)}}`);
  return Buffer.from(`{"athletes":[${rows.join(",")}],"truncated":${truncated}}`, "latin1");
}
