import { Migrator, type Migration } from "kysely";
import type { Database } from "./connection";
import * as createPublishedTables from "./migrations/20270108190000-create-published-tables";

// Imported statically, so that the bundled operator tool contains them.
const MIGRATIONS: Record<string, Migration> = {
  "20270108190000-create-published-tables": createPublishedTables,
};

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error, results = [] } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw error;
  return results.map((result) => result.migrationName);
}
