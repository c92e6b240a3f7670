import { sql } from "kysely";
import { afterAll, beforeEach, expect } from "vitest";
import { createTestDatabase } from "../../../../test/support/database";
import type { ImportRecord, Rejection } from "../import/records";
import { runImport, type ImportOptions } from "../import/run-import";
import type { ImportSource, SourceName } from "../import/source";

/** A Wednesday; its week starts on 2025-03-10. */
export const TODAY = "2025-03-12";

// prettier-ignore
const TABLES_IN_DELETION_ORDER = [
  "staged_units", "sync_runs", "hidden_athletes", "pending_profile_matches", "listed_athletes",
  "absolute_rankings", "rating_snapshots", "matches", "competitions", "athletes", "clubs",
  "crawled_events", "crawled_profiles", "event_search",
];

type Options = Partial<ImportOptions> & { today?: string };

/** Creates one database for a test file and empties it before each test. */
export async function setUpImportHarness() {
  const { database, pool, url, drop } = await createTestDatabase();
  const clear = async () => {
    const statements = TABLES_IN_DELETION_ORDER.map((table) => `delete from ${table}`);
    await sql.raw(statements.join(";")).execute(database);
  };
  beforeEach(clear);
  afterAll(drop);

  const runSource = async (source: ImportSource, { today = TODAY, ...options }: Options = {}) => {
    const rejections: Rejection[] = [];
    const report = await runImport({
      database,
      source,
      getNow: () => new Date(`${today}T15:00:00Z`),
      reporter: { reportProgress: () => {}, reportRejection: (row) => rejections.push(row) },
      ...options,
    });
    return { ...report, rejections };
  };

  const createImporter =
    (name: SourceName) => async (records: ImportRecord[], options?: Options) => {
      const stage: ImportSource["stage"] = (context) => context.stageUnit({ key: "all", records });
      const report = await runSource({ name, stage }, options);
      expect(report.errorDetail).toBeNull();
      return report;
    };

  const selectRows = async (query: string) =>
    (await sql.raw<Record<string, unknown>>(query).execute(database)).rows;

  return {
    database,
    pool,
    url,
    clear,
    runSource,
    importFromSite: createImporter("federation"),
    importFromFile: createImporter("csv"),
    selectRows,
    /** Returns the first column of each row. */
    selectValues: async (query: string) =>
      (await selectRows(query)).map((row) => Object.values(row)[0]),
  };
}
