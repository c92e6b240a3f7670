import type { Database } from "@set-a-set/database";
import type { AthleteRow, Competition, Directory } from "@set-a-set/domain";
import { sql, type Expression } from "kysely";
import { ApiError } from "../http/api-error";
import type { EncodedBody, Encoding } from "../http/encoded-body";
import type { ResponseCache } from "../http/response-cache";
import type { RowJsonCache } from "../http/search-json";

/** What the server holds in memory for one data version. */
export interface Dataset {
  /** Builds queries; run them with `selectJson`, which checks the data version. */
  database: Database;
  /** Has no hidden athlete. */
  directory: Directory;
  hiddenAthleteIds: ReadonlySet<number>;
  /** `foldOuterWords` of each hidden athlete's name. */
  hiddenNames: ReadonlySet<string>;
  competitions: readonly Competition[];
  competitionsById: ReadonlyMap<string, Competition>;
  responseCache: ResponseCache;
  rowJsonCache: RowJsonCache;
  /** Returns the serialized DirectoryPayload, compressed at most once for each `encoding`. */
  getDirectoryBody: (encoding: Encoding) => Promise<EncodedBody>;
}

/** The database is at another data version than the dataset that queried it. */
export class StaleDatasetError extends Error {}

export function createUnavailableError(cause?: unknown): ApiError {
  return new ApiError(503, "The database is unavailable; retry shortly", { cause });
}

/**
 * Selects `expression` and the data version in one statement, and so in one database snapshot.
 * Rows come as JSON, which Node also parses faster than pg parses rows.
 */
export async function selectJson<Value>(
  dataset: Dataset,
  expression: Expression<Value>,
): Promise<Value> {
  const query = sql<{ version: string; value: Value }>`
    select version, ${expression} as value from data_version
  `;
  const { rows } = await query.execute(dataset.database).catch((cause: unknown) => {
    throw createUnavailableError(cause);
  });
  if (rows[0]?.version !== dataset.directory.dataVersion) throw new StaleDatasetError();
  return rows[0].value;
}

/** Returns the row of `athleteId`. An unknown and a hidden athlete give the same 404. */
export function requireAthlete({ directory }: Dataset, athleteId: string): AthleteRow {
  const athlete = directory.athletesById.get(athleteId);
  if (!athlete) throw new ApiError(404, "Athlete not found");
  return athlete;
}
