import type { Database, MatchTable, Schema } from "@set-a-set/database";
import type { Match } from "@set-a-set/domain";
import type { QueryCreator, Selectable, SelectQueryBuilder } from "kysely";
import { selectJson, type Dataset } from "./dataset";
import { aggregateRows } from "./json-rows";
import { MATCH_ROW, toMatch } from "./match-row";

export type MatchQuery = SelectQueryBuilder<Schema, "matches", Selectable<MatchTable>>;

/** Selects every match, newest first. */
export function buildMatchQuery(database: QueryCreator<Schema>): MatchQuery {
  return database
    .selectFrom("matches")
    .selectAll()
    .orderBy("date", "desc")
    .orderBy("play_order", "desc")
    .orderBy("id", "desc");
}

/** Selects the matches in which each of `athleteIds` played. The ids must be numeric. */
export function buildAthleteMatchQuery(database: Database, ...athleteIds: string[]): MatchQuery {
  return buildMatchQuery(database).where((builder) =>
    builder.and(
      athleteIds.map(Number).map((id) => builder.or({ athlete_a_id: id, athlete_b_id: id })),
    ),
  );
}

/** Loads the matches of `query`, with hidden athletes masked. */
export async function loadMatches(dataset: Dataset, query: MatchQuery): Promise<Match[]> {
  const rows = await selectJson(dataset, aggregateRows(query, MATCH_ROW));
  return rows.map((row) => toMatch(row, dataset));
}
