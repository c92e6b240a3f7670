import { Migrator, type Migration } from "kysely";
import type { Database } from "./connection";
import * as createPublishedTables from "./migrations/20270108190000-create-published-tables";
import * as createImportTables from "./migrations/20270108193000-create-import-tables";
import * as createCrawlStateTables from "./migrations/20270108194000-create-crawl-state-tables";

// Imported statically, so that the bundled operator tool contains them.
const MIGRATIONS: Record<string, Migration> = {
  "20270108190000-create-published-tables": createPublishedTables,
  "20270108193000-create-import-tables": createImportTables,
  "20270108194000-create-crawl-state-tables": createCrawlStateTables,
};

function createMigrator(database: Database): Migrator {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  return new Migrator({ db: database, provider });
}

/** Applies the pending migrations, up to `targetName` if given, and returns their names. */
export async function migrateDatabase(database: Database, targetName?: string): Promise<string[]> {
  const migrator = createMigrator(database);
  const { error, results = [] } = await (targetName
    ? migrator.migrateTo(targetName)
    : migrator.migrateToLatest());
  if (error) throw error;
  return results.map((result) => result.migrationName);
}

export async function hasPendingMigrations(database: Database): Promise<boolean> {
  const migrations = await createMigrator(database).getMigrations();
  return migrations.some((migration) => migration.executedAt === undefined);
}
