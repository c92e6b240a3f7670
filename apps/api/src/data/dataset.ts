import type { Database } from "@set-a-set/database";
import type { AthleteRow, Competition, Directory } from "@set-a-set/domain";
import { sql, type Expression, type RawBuilder } from "kysely";
import { ApiError } from "../http/api-error";
import type { EncodedBody, Encoding } from "../http/encoded-body";
import type { ResponseCache, RowJsonCache } from "../http/response-cache";

/** What the server holds in memory for one data version. */
export interface Dataset {
  /** Builds queries; run them with `selectRows`, which checks the data version. */
  database: Database;
  /** Has no hidden athlete. */
  directory: Directory;
  hiddenAthleteIds: ReadonlySet<number>;
  competitionsById: ReadonlyMap<string, Competition>;
  responseCache: ResponseCache;
  rowJsonById: RowJsonCache;
  /** Returns the serialized DirectoryPayload, compressed at most once for each `encoding`. */
  getDirectoryBody: (encoding: Encoding) => Promise<EncodedBody>;
}

/** The database is at another data version than the dataset that queried it. */
export class StaleDatasetError extends Error {}

export function createUnavailableError(cause?: unknown): ApiError {
  return new ApiError(503, "The database is unavailable; retry shortly", { cause });
}

/** Selects the rows of `query` as one JSON array, which Node parses faster than pg parses rows. */
export function aggregateRows<Row>(query: Expression<Row>): RawBuilder<Row[]> {
  return sql`(select coalesce(json_agg(result), '[]') from ${query} as result)`;
}

/** Runs `query` and reads the data version in one statement, and so in one database snapshot. */
export async function selectRows<Row>(dataset: Dataset, query: Expression<Row>): Promise<Row[]> {
  const { version, rows } = await dataset.database
    .selectFrom("data_version")
    .select(["version", aggregateRows(query).as("rows")])
    .executeTakeFirstOrThrow()
    .catch((cause: unknown) => {
      throw createUnavailableError(cause);
    });
  if (version !== dataset.directory.dataVersion) throw new StaleDatasetError();
  return rows;
}

/** Returns the row of `athleteId`. An unknown and a hidden athlete give the same 404. */
export function requireAthlete({ directory }: Dataset, athleteId: string): AthleteRow {
  const athlete = directory.athletesById.get(athleteId);
  if (!athlete) throw new ApiError(404, "Athlete not found");
  return athlete;
}
