import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { createDatabase, createPool, type Database } from "@set-a-set/database";
import { copyDatabase, dropDatabase } from "../../../dev/local-database";
import { startBuiltServer } from "./built-server";

export type Installation = Awaited<ReturnType<typeof startInstallation>>;

/** Starts the built server on a new copy of the database that the global setup filled. */
export async function startInstallation() {
  const name = `set_a_set_test_${randomUUID().replaceAll("-", "")}`;
  const databaseUrl = await copyDatabase(process.env.FLOW_TEMPLATE_DATABASE!, name);
  const database = createDatabase(createPool({ connectionString: databaseUrl }));
  const server = await startBuiltServer(databaseUrl).catch(async (error) => {
    await dropDatabase(name);
    throw error;
  });

  async function fetchDataVersion() {
    const response = await fetch(`${server.origin}/api/sync/latest`);
    return (await response.json()).dataVersion;
  }

  return {
    origin: server.origin,
    databaseUrl,

    /** Runs `change`, and waits until the server answers with its result. */
    async publishChange(change: (database: Database) => Promise<unknown>) {
      await change(database);
      const { version } = await database
        .selectFrom("data_version")
        .select("version")
        .executeTakeFirstOrThrow();
      await expect.poll(fetchDataVersion, { intervals: [100] }).toBe(version);
    },

    async stop() {
      await Promise.all([server.stop(), database.destroy()]);
      await dropDatabase(name);
    },
  };
}
