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
} from "@set-a-set/domain";
import { encodeSharedBody, type EncodedBody, type Encoding } from "../http/encoded-body";
import { createResponseCache } from "../http/response-cache";
import { serializeJson } from "../http/send-json";
import type { Dataset } from "./dataset";
import { loadAthletes } from "./load-athletes";

interface PublishedData {
  payload: DirectoryPayload;
  competitions: Competition[];
  hiddenAthletes: { athlete_id: number; name: string | null }[];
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

/** Returns the athletes already encoded, so that their rows are freed before they are indexed. */
async function loadPublishedData(database: Database): Promise<PublishedData> {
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
  return { payload: encodeDirectory(source), competitions, hiddenAthletes };
}

/** Loads the current data version from one database snapshot. */
export async function loadDataset(database: Database): Promise<Dataset> {
  const { payload, competitions, hiddenAthletes } = await loadPublishedData(database);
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
