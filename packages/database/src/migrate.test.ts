import { readFileSync, readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { createTestDatabase } from "../../../test/support/database";
import { hasPendingMigrations, migrateDatabase } from "./migrate";

/** Each fixture holds a release's rows, and is named after that release's last migration. */
const FIXTURE_DIRECTORY = join(import.meta.dirname, "../test/fixtures");

describe.each(readdirSync(FIXTURE_DIRECTORY))("a database stored as %s", async (fileName) => {
  const { database, pool, drop } = await createTestDatabase({ migrated: false });
  afterAll(drop);

  const selectAllRows = async () => {
    const tables = await database.introspection.getTables();
    const entries = tables.map(async ({ name }) => {
      const { rows } = await pool.query(`select * from ${name} order by ${name}::text`);
      return [name, rows];
    });
    return Object.fromEntries(await Promise.all(entries));
  };

  await migrateDatabase(database, basename(fileName, ".sql"));
  await pool.query(readFileSync(join(FIXTURE_DIRECTORY, fileName), "utf8"));
  const storedRows = await selectAllRows();
  await migrateDatabase(database);

  test("opens whole after the later migrations", async () => {
    expect(await selectAllRows()).toMatchObject(storedRows);
  });

  test("has nothing to migrate a second time", async () => {
    expect(await hasPendingMigrations(database)).toBe(false);
    expect(await migrateDatabase(database)).toEqual([]);
  });

  test.each([
    "update athletes set category = 'K' where gender = 'F'",
    "update athletes set state = 'XX'",
    "update athletes set rating = -1",
    "update athletes set club_id = 'unknown'",
    "update competitions set end_date = start_date - 1",
    "update matches set athlete_b_id = athlete_a_id",
    "update matches set athlete_b_id = 99",
    "update matches set walkover = true",
    "update matches set points_b = '{8}'",
    "update rating_snapshots set week_start = week_start + 1",
    "update absolute_rankings set division = 'F'",
    "update sync_runs set finished_at = null",
    "insert into data_version default values",
  ])("refuses: %s", async (statement) => {
    await expect(pool.query(statement)).rejects.toThrow("violates");
  });
});
