import { setImmediate } from "node:timers/promises";
import type { Database } from "@set-a-set/database";
import {
  buildDirectory,
  encodeDirectory,
  foldOuterWords,
  type AbsoluteRankingEntry,
  type Club,
  type Competition,
  type DirectoryPayload,
  type DirectoryRecord,
} from "@set-a-set/domain";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { encodeSharedBody, type EncodedBody, type Encoding } from "../http/encoded-body";
import { createResponseCache } from "../http/response-cache";
import { serializeJson } from "../http/send-json";
import type { Dataset } from "./dataset";

// Keeps each statement far below the query timeout at any table size.
const ATHLETE_BATCH_SIZE = 2000;
const ISO_TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

async function loadAthleteBatch(database: Database, afterId: number): Promise<DirectoryRecord[]> {
  const query = database
    .selectFrom("athletes")
    .select([
      sql<string>`id::text`.as("id"),
      "name",
      "gender",
      "club_id as clubId",
      "state",
      "category",
      "rating",
      "active",
      sql<string>`to_char(updated_at at time zone 'UTC', ${ISO_TIMESTAMP_FORMAT})`.as("updatedAt"),
      "weekly_change as weeklyChange",
      "form",
      "last_played_on as lastPlayedOn",
    ])
    .where("id", ">", afterId)
    .where("id", "not in", database.selectFrom("hidden_athletes").select("athlete_id"))
    .orderBy("athletes.id")
    .limit(ATHLETE_BATCH_SIZE);
  const { rows } = await database
    .selectNoFrom(jsonArrayFrom(query).as("rows"))
    .executeTakeFirstOrThrow();
  return rows;
}

async function loadAthletes(database: Database): Promise<DirectoryRecord[]> {
  const athletes: DirectoryRecord[] = [];
  for (;;) {
    const batch = await loadAthleteBatch(database, Number(athletes.at(-1)?.id ?? 0));
    athletes.push(...batch);
    if (batch.length < ATHLETE_BATCH_SIZE) return athletes;
  }
}

function loadClubs(database: Database): Promise<Club[]> {
  return database
    .selectFrom("clubs")
    .select(["id", "name", "city", "state"])
    .orderBy("id")
    .execute();
}

async function loadAbsoluteRankings(database: Database): Promise<AbsoluteRankingEntry[]> {
  const rows = await database
    .selectFrom("absolute_rankings")
    .select(["athlete_id", "gender", "division", "position", "points"])
    .where("athlete_id", "not in", database.selectFrom("hidden_athletes").select("athlete_id"))
    .orderBy("athlete_id")
    .orderBy("gender")
    .orderBy("division")
    .execute();
  return rows.map(({ athlete_id, ...entry }) => ({ athleteId: String(athlete_id), ...entry }));
}

function loadCompetitions(database: Database): Promise<Competition[]> {
  return database
    .selectFrom("competitions")
    .select(["id", "name", "start_date as startDate", "end_date as endDate", "season", "level"])
    .orderBy("id")
    .execute();
}

function createDirectoryEncoder(payload: DirectoryPayload): Dataset["getDirectoryBody"] {
  const bodies: Partial<Record<Encoding, Promise<EncodedBody>>> = {};
  return (encoding) => (bodies[encoding] ??= encodeSharedBody(serializeJson(payload), encoding));
}

/** Loads the current data version from one database snapshot. */
export async function loadDataset(database: Database): Promise<Dataset> {
  const { competitions, hiddenAthletes, ...source } = await database
    .transaction()
    .setIsolationLevel("repeatable read")
    .setAccessMode("read only")
    .execute(async (transaction) => {
      const { version } = await transaction
        .selectFrom("data_version")
        .select("version")
        .executeTakeFirstOrThrow();
      return {
        dataVersion: version,
        athletes: await loadAthletes(transaction),
        clubs: await loadClubs(transaction),
        absoluteRankings: await loadAbsoluteRankings(transaction),
        competitions: await loadCompetitions(transaction),
        hiddenAthletes: await transaction
          .selectFrom("hidden_athletes")
          .leftJoin("athletes", "athletes.id", "athlete_id")
          .select(["athlete_id", "name"])
          .execute(),
      };
    });
  const payload = encodeDirectory(source);
  return {
    database,
    directory: await buildDirectory(payload, setImmediate),
    hiddenAthleteIds: new Set(hiddenAthletes.map((row) => row.athlete_id)),
    hiddenNames: new Set(hiddenAthletes.flatMap(({ name }) => (name ? foldOuterWords(name) : []))),
    competitions,
    competitionsById: new Map(competitions.map((competition) => [competition.id, competition])),
    responseCache: createResponseCache(),
    rowJsonCache: new Map(),
    getDirectoryBody: createDirectoryEncoder(payload),
  };
}
