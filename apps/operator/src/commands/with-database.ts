import {
  createDatabase,
  createPool,
  hasPendingMigrations,
  type Database,
} from "@set-a-set/database";
import { sql } from "kysely";
import type { Pool } from "pg";
import { z } from "zod";
import { describeError } from "../import/import-error";
import { failKilledRuns } from "../runs/sync-runs";
import type { CommandContext } from "./command-context";

const CONNECTION_TIMEOUT_MS = 15_000;

const databaseUrlSchema = z.string().regex(/^postgres(?:ql)?:\/\//);

type DatabaseAction = (database: Database, pool: Pool) => Promise<void>;

/** Runs `action` on the database in DATABASE_URL, whatever its schema, and then disconnects. */
export async function runWithConnection(
  { env }: CommandContext,
  action: DatabaseAction,
): Promise<void> {
  const connectionString = databaseUrlSchema.safeParse(env.DATABASE_URL).data;
  if (connectionString === undefined) {
    throw new Error(
      "Set DATABASE_URL to the PostgreSQL address, such as postgres://user:password@host/set_a_set.",
    );
  }
  const pool = createPool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  const database = createDatabase(pool);
  try {
    await sql`select 1`.execute(database).catch((error: unknown) => {
      throw new Error(
        `Cannot connect to PostgreSQL (${describeError(error)}): start it, create the database or correct DATABASE_URL.`,
      );
    });
    await action(database, pool);
  } finally {
    await database.destroy();
  }
}

/** Like `runWithConnection`, but requires a current schema and first marks killed runs as failed. */
export function runWithDatabase(context: CommandContext, action: DatabaseAction): Promise<void> {
  return runWithConnection(context, async (database, pool) => {
    if (await hasPendingMigrations(database)) {
      throw new Error('The database schema is not up to date: run the "migrate" command first.');
    }
    await failKilledRuns(database, context.getNow());
    await action(database, pool);
  });
}
