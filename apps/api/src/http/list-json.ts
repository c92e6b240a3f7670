import type { AthletePage, AthleteRow, Club, SearchResult, Standing } from "@set-a-set/domain";

// JSON.stringify and UTF-8 encoding would be half of a list's cost. These functions write the same
// bytes from a template, as a latin1 string that holds one UTF-8 byte in each character.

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

const jsonByClub = new WeakMap<Club, string>();

function serializeClub(club: Club | null): string {
  if (!club) return "null";
  let json = jsonByClub.get(club);
  if (json === undefined) {
    json = serializeValue(club);
    jsonByClub.set(club, json);
  }
  return json;
}

/** Returns the JSON of `row` without the enclosing braces. */
function serializeFields(row: AthleteRow): string {
  return (
    `"id":"${row.id}","federationId":"${row.federationId}","name":${serializeText(row.name)}` +
    `,"gender":"${row.gender}","clubId":${serializeText(row.clubId)}` +
    `,"state":${serializeCode(row.state)},"category":"${row.category}","rating":${row.rating}` +
    `,"nationalRank":${row.nationalRank},"active":${row.active}` +
    `,"updatedAt":"${row.updatedAt}","club":${serializeClub(row.club)}` +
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
