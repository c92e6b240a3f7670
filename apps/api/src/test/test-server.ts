import { once } from "node:events";
import { request, type IncomingMessage, type RequestOptions } from "node:http";
import { buffer } from "node:stream/consumers";
import type { Database } from "@set-a-set/database";
import { sql } from "kysely";
import { afterAll, beforeAll, expect, onTestFinished } from "vitest";
import { createTestDatabase, type TestDatabase } from "../../../../test/support/database";
import { connectDatabase, createLogger, startServer, type ServerOptions } from "../server";
import { insertSampleData } from "./sample-data";

type TestServerOptions = Partial<ServerOptions> & { queryTimeoutMs?: number };

/** Commits `change` together with a new data version, as an import does. */
export function publishChange(
  database: Database,
  change: (transaction: Database) => Promise<unknown>,
) {
  return database.transaction().execute(async (transaction) => {
    await change(transaction);
    await sql`update data_version set version = gen_random_uuid()`.execute(transaction);
  });
}

async function openServer(databaseUrl: string, options: TestServerOptions = {}) {
  // Every test server is read-only, as on a replica.
  const readOnlyUrl = new URL(databaseUrl);
  readOnlyUrl.searchParams.set("options", "-c default_transaction_read_only=on");
  const database = connectDatabase(readOnlyUrl.href, options.queryTimeoutMs ?? 30_000);
  const logLines: string[] = [];
  const server = await startServer({
    database,
    logger: createLogger("info", { write: (line) => void logLines.push(line) }),
    clock: () => new Date(),
    host: "127.0.0.1",
    port: 0,
    // Tests call `refresh` instead, unless polling is their subject.
    pollIntervalMs: 3_600_000,
    ...options,
  });

  const get = (path: string, init?: RequestInit) => fetch(`${server.url}/api${path}`, init);
  return {
    ...server,
    logLines,
    get,
    getStatus: async (path: string, init?: RequestInit) => (await get(path, init)).status,
    getJson: async (path: string) => {
      const response = await get(path);
      expect(response.status, path).toBe(200);
      return JSON.parse(await response.text());
    },
    /** Unlike `fetch`, sends `path` as it is, adds no header and leaves the body encoded. */
    requestRaw: async (path: string, requestOptions: RequestOptions = {}) => {
      const outgoing = request(server.url, { path, ...requestOptions }).end();
      const [response] = (await once(outgoing, "response")) as [IncomingMessage];
      return {
        status: response.statusCode,
        headers: response.headers,
        body: await buffer(response),
      };
    },
    destroy: async () => {
      await server.close();
      await database.destroy();
    },
  };
}

/** Starts a server that stops when the current test finishes. */
export async function startTestServer(databaseUrl: string, options?: TestServerOptions) {
  const server = await openServer(databaseUrl, options);
  onTestFinished(server.destroy);
  return server;
}

/** Creates a database with the sample data that is dropped when the current test finishes. */
export async function createSampleDatabase() {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  await insertSampleData(testDatabase.database);
  return testDatabase;
}

interface SharedTestServer extends Awaited<ReturnType<typeof openServer>> {
  database: Database;
  databaseUrl: string;
  /** Publishes `change` and resolves once the server serves it. */
  publish: (change: (transaction: Database) => Promise<unknown>) => Promise<void>;
}

/** Shares one database and server among the tests of a file. The fields are set in `beforeAll`. */
export function shareTestServer(
  insertData: (database: Database) => Promise<unknown> = insertSampleData,
) {
  const api = {} as SharedTestServer;
  let testDatabase: TestDatabase | undefined;

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    const { database, url } = testDatabase;
    await insertData(database);
    Object.assign(api, await openServer(url), { database, databaseUrl: url });
    api.publish = async (change) => {
      await publishChange(database, change);
      await api.refresh();
    };
  });
  afterAll(async () => {
    await api.destroy?.();
    await testDatabase?.drop();
  });
  return api;
}
