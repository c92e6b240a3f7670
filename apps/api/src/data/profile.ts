import type { Database } from "@set-a-set/database";
import {
  getMatchResult,
  isCountedMatch,
  listSeasons,
  summarizeResults,
  type AthleteHistory,
  type AthleteRow,
  type Club,
  type Match,
  type RecordSummary,
  type Side,
} from "@set-a-set/domain";
import { sql, type RawBuilder } from "kysely";
import { jsonArrayFrom, jsonBuildObject } from "kysely/helpers/postgres";
import { selectJson, type Dataset } from "./dataset";
import { buildAthleteMatchQuery } from "./matches";

type ProfileHeader = Pick<AthleteHistory, "athlete" | "absoluteRankings">;

export interface AthleteProfile extends ProfileHeader, RecordSummary {
  club: Club | null;
  seasons: number[];
}

/** The few fields of an athlete's history that the profile reads. */
interface Career {
  /** Newest first. `side` is the athlete's. */
  matches: (Pick<Match, "date" | "walkover" | "winnerSide"> & { side: Side })[];
  snapshots: { season: number }[];
}

export function buildCareerExpression(database: Database, athleteId: string): RawBuilder<Career> {
  const side = sql<Side>`case when athlete_a_id = ${athleteId} then 'A' else 'B' end`;
  const matches = buildAthleteMatchQuery(database, athleteId)
    .clearSelect()
    .select(["date", "walkover", "winner_side as winnerSide", side.as("side")]);
  const snapshots = database
    .selectFrom("rating_snapshots")
    .select(sql<number>`date_part('year', week_start)`.as("season"))
    .distinct()
    .where("athlete_id", "=", Number(athleteId));
  return jsonBuildObject({ matches: jsonArrayFrom(matches), snapshots: jsonArrayFrom(snapshots) });
}

export function createProfile(
  { athlete, absoluteRankings }: ProfileHeader,
  career: Career,
): AthleteProfile {
  const results = career.matches
    .filter(isCountedMatch)
    .flatMap((match) => getMatchResult(match, match.side) ?? []);
  return {
    athlete,
    club: athlete.club,
    ...summarizeResults(results),
    seasons: listSeasons(career),
    absoluteRankings,
  };
}

export async function loadProfile(dataset: Dataset, athlete: AthleteRow): Promise<AthleteProfile> {
  const career = await selectJson(dataset, buildCareerExpression(dataset.database, athlete.id));
  const absoluteRankings = dataset.directory.absoluteRankingsByAthleteId.get(athlete.id) ?? [];
  return createProfile({ athlete, absoluteRankings }, career);
}
