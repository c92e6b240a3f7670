import { randomUUID } from "node:crypto";
import { migrateDatabase } from "@set-a-set/database";
import { describe, expect, onTestFinished, test } from "vitest";
import { createTestDatabase } from "../../../test/support/database";
import { startDatabaseProxy } from "./test/database-proxy";
import { JOAO } from "./test/sample-data";
import { SAMPLE_PATHS } from "./test/sample-paths";
import { lockMatchesTable, POLL_OPTIONS } from "./test/table-lock";
import { createSampleDatabase, startTestServer } from "./test/test-server";

const SQL_PATH = `/athletes/${JOAO}/matches`;

async function startBehindProxy(options = {}) {
  const testDatabase = await createSampleDatabase();
  const proxy = await startDatabaseProxy(testDatabase.url);
  const server = await startTestServer(proxy.url, { pollIntervalMs: 20, ...options });
  await waitForStatus(server, "/health", 200);
  return { testDatabase, proxy, server };
}

async function waitForStatus(server, path: string, status: number) {
  await expect.poll(() => server.getStatus(path), POLL_OPTIONS).toBe(status);
}

test("serves every read on a role that may only select", async ({ skip }) => {
  const { pool, url, name: role } = await createSampleDatabase();
  const { rowCount } = await pool.query(
    "select from pg_roles where rolname = current_user and (rolsuper or rolcreaterole)",
  );
  skip(rowCount === 0, "the role in DATABASE_URL cannot create roles");

  const password = randomUUID();
  await pool.query(
    `create role ${role} login password '${password}'; grant select on all tables in schema public to ${role}`,
  );
  onTestFinished(async () => {
    await pool.query(
      `revoke select on all tables in schema public from ${role}; drop role ${role}`,
    );
  });

  const server = await startTestServer(
    Object.assign(new URL(url), { username: role, password }).href,
  );
  for (const path of SAMPLE_PATHS) expect(await server.getStatus(path), path).toBe(200);
});

describe("start", () => {
  test("answers 503 until the database is up", async () => {
    const proxy = await startDatabaseProxy((await createSampleDatabase()).url);
    proxy.setMode("down");
    const server = await startTestServer(proxy.url, { pollIntervalMs: 20 });
    for (const path of [...SAMPLE_PATHS, "/health"])
      expect(await server.getStatus(path), path).toBe(503);

    proxy.setMode("up");
    await waitForStatus(server, SQL_PATH, 200);
  });

  test("answers 503 until the database is migrated", async () => {
    const { database, url, drop } = await createTestDatabase({ migrated: false });
    onTestFinished(drop);
    const server = await startTestServer(url, { pollIntervalMs: 20 });
    expect(await server.getStatus("/health")).toBe(503);

    await migrateDatabase(database);
    await waitForStatus(server, "/health", 200);
    expect(await server.getJson("/ranking?gender=M")).toEqual({ total: 0, athletes: [] });
  });
});

describe("database outage", () => {
  test("lists keep working, SQL reads answer 503, and both recover", async () => {
    const { proxy, server } = await startBehindProxy();
    proxy.setMode("down");
    await waitForStatus(server, "/health", 503);
    expect(await server.getStatus("/ranking?gender=M")).toBe(200);
    expect(await (await server.get(SQL_PATH)).json()).toEqual({
      error: { code: "unavailable", message: "The database is unavailable; retry shortly" },
    });

    proxy.setMode("up");
    await waitForStatus(server, "/health", 200);
    expect(await server.getStatus(SQL_PATH)).toBe(200);
  });

  test("a connection that is reset during a query gives 503", async () => {
    const { testDatabase, proxy, server } = await startBehindProxy();
    const lock = await lockMatchesTable(testDatabase);
    const status = server.getStatus(SQL_PATH);
    await lock.waitForBlockedQuery();
    proxy.setMode("down");
    expect(await status).toBe(503);
  });

  test("a network that drops packets gives 503, and the server recovers", async () => {
    const { proxy, server } = await startBehindProxy({ queryTimeoutMs: 300 });
    proxy.setMode("silent");
    expect(await server.getStatus(SQL_PATH)).toBe(503);
    await waitForStatus(server, "/health", 503);

    proxy.setMode("up");
    await waitForStatus(server, "/health", 200);
    await waitForStatus(server, SQL_PATH, 200);
  });

  test("a query that exceeds the timeout gives 503 and is logged with its cause", async () => {
    const { testDatabase, server } = await startBehindProxy({ queryTimeoutMs: 300 });
    await lockMatchesTable(testDatabase);
    expect(await server.getStatus(SQL_PATH)).toBe(503);
    expect(server.logLines).toContainEqual(expect.stringMatching(/"status":503.*timeout/));
  });
});

test("close refuses new connections and answers the request in flight", async () => {
  const testDatabase = await createSampleDatabase();
  const server = await startTestServer(testDatabase.url);
  const lock = await lockMatchesTable(testDatabase);
  const status = server.getStatus(SQL_PATH);
  await lock.waitForBlockedQuery();

  const closed = server.close();
  await expect(server.get("/health")).rejects.toThrow("fetch failed");
  await lock.release();
  expect(await status).toBe(200);
  await closed;
});
