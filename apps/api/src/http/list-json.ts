import type { AthletePage, SearchResult } from "@set-a-set/domain";
import type { Dataset } from "../data/dataset";

// JSON.stringify is the largest cost of a list, and a row is the same in every list. These
// functions give its result, but serialize each row once for each data version.

/** Returns the JSON of the row of `athleteId`, without the enclosing braces. */
function serializeRowFields({ directory, rowJsonById }: Dataset, athleteId: string): string {
  let json = rowJsonById.get(athleteId);
  if (json === undefined) {
    json = JSON.stringify(directory.athletesById.get(athleteId)).slice(1, -1);
    rowJsonById.set(athleteId, json);
  }
  return json;
}

export function serializeStandings({ total, athletes }: AthletePage, dataset: Dataset): string {
  const rows = athletes.map(
    ({ id, position, positionChange }) =>
      `{"position":${position},"positionChange":${positionChange},${serializeRowFields(dataset, id)}}`,
  );
  return `{"total":${total},"athletes":[${rows.join(",")}]}`;
}

export function serializeSearchResult(
  { athletes, truncated }: SearchResult,
  dataset: Dataset,
): string {
  const rows = athletes.map(({ id }) => `{${serializeRowFields(dataset, id)}}`);
  return `{"athletes":[${rows.join(",")}],"truncated":${truncated}}`;
}
