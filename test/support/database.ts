import { randomUUID } from "node:crypto";
import { createDatabase, createPool, migrateDatabase } from "@set-a-set/database";
import { dropDatabase, ensureDatabase } from "../../dev/local-database";

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates a database with a unique name. The caller must call `drop`. */
export async function createTestDatabase({ migrated = true } = {}) {
  const name = `set_a_set_test_${randomUUID().replaceAll("-", "")}`;
  const url = await ensureDatabase(name);
  const pool = createPool({ connectionString: url });
  const database = createDatabase(pool);
  if (migrated) await migrateDatabase(database);
  const drop = async () => {
    await database.destroy();
    await dropDatabase(name);
  };
  return { name, url, pool, database, drop };
}
