import { userInfo } from "node:os";
import { createDatabase, createPool, type Database } from "@set-a-set/database";
import { sql } from "kysely";

/** Returns the address of `databaseName` on the server in DATABASE_URL, else on the local server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(
    process.env.DATABASE_URL ?? `postgres://${userInfo().username}@127.0.0.1:5432`,
  );
  url.pathname = databaseName;
  return url.href;
}

async function runOnServer<Result>(action: (server: Database) => Promise<Result>): Promise<Result> {
  const url = getDatabaseUrl("postgres");
  const server = createDatabase(
    createPool({ connectionString: url, connectionTimeoutMillis: 30_000 }),
  );
  try {
    await sql`select 1`.execute(server).catch((cause: unknown) => {
      throw new Error(
        `Cannot connect to PostgreSQL at ${new URL(url).host}: start it, or set DATABASE_URL to a server and a role that may create databases.`,
        { cause },
      );
    });
    return await action(server);
  } finally {
    await server.destroy();
  }
}

/** Creates `databaseName` unless it exists, and returns its address. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  await runOnServer(async (server) => {
    const { rows } = await sql`select from pg_database where datname = ${databaseName}`.execute(
      server,
    );
    if (rows.length === 0) await sql`create database ${sql.id(databaseName)}`.execute(server);
  });
  return getDatabaseUrl(databaseName);
}

/** Creates `databaseName` as a copy of `templateName`, which must have no open connection. */
export async function copyDatabase(templateName: string, databaseName: string): Promise<string> {
  await runOnServer((server) =>
    sql`create database ${sql.id(databaseName)} template ${sql.id(templateName)}`.execute(server),
  );
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runOnServer((server) =>
    sql`drop database if exists ${sql.id(databaseName)} with (force)`.execute(server),
  );
}

export function checkDatabaseServer(): Promise<void> {
  return runOnServer(() => Promise.resolve());
}
