import type { Database, Schema } from "@set-a-set/database";
import {
  createSnapshots,
  type AthleteHistory,
  type AthleteRow,
  type RatingSnapshot,
  type WeeklyRating,
} from "@set-a-set/domain";
import { sql, type SelectQueryBuilder } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { selectJson, type Dataset } from "./dataset";
import { aggregateRows } from "./json-rows";
import { MATCH_ROW, toMatch, type MatchRow } from "./match-row";
import { buildAthleteMatchQuery } from "./matches";

/** Selects every weekly rating of `athleteId`, oldest first. */
export function buildRatingQuery(
  database: Database,
  athleteId: string,
): SelectQueryBuilder<Schema, "rating_snapshots", WeeklyRating> {
  return database
    .selectFrom("rating_snapshots")
    .select(["week_start as weekStart", "rating", "category"])
    .where("athlete_id", "=", Number(athleteId))
    .orderBy("week_start");
}

export async function loadSnapshots(
  dataset: Dataset,
  { id }: AthleteRow,
): Promise<RatingSnapshot[]> {
  const ratings = await selectJson(dataset, jsonArrayFrom(buildRatingQuery(dataset.database, id)));
  return createSnapshots(id, ratings);
}

export async function loadHistory(dataset: Dataset, athlete: AthleteRow): Promise<AthleteHistory> {
  const { database, directory } = dataset;
  const [matchRows, ratings] = await selectJson(
    dataset,
    sql<[MatchRow[], WeeklyRating[]]>`json_build_array(
      ${aggregateRows(buildAthleteMatchQuery(database, athlete.id), MATCH_ROW)},
      ${jsonArrayFrom(buildRatingQuery(database, athlete.id))}
    )`,
  );
  return {
    athlete,
    absoluteRankings: directory.absoluteRankingsByAthleteId.get(athlete.id) ?? [],
    matches: matchRows.map((row) => toMatch(row, dataset)),
    snapshots: createSnapshots(athlete.id, ratings),
  };
}
