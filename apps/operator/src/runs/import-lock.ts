import type { Database } from "@set-a-set/database";
import { sql } from "kysely";

/** An arbitrary advisory lock key. PostgreSQL releases the lock when its session ends. */
const IMPORT_LOCK_KEY = 1109;

export const IS_LOCKED_BY_ANOTHER_SESSION = sql<boolean>`exists (
  select from pg_locks
  where locktype = 'advisory' and objid = ${IMPORT_LOCK_KEY} and pid <> pg_backend_pid()
    and database = (select oid from pg_database where datname = current_database())
)`;

/** Makes the server end the session of a killed process promptly, even during a long statement. */
async function enableDisconnectDetection(connection: Database): Promise<void> {
  await sql`set tcp_keepalives_idle = 60`.execute(connection);
  // PostgreSQL on Windows rejects this setting.
  await sql`set client_connection_check_interval = 100`.execute(connection).catch(() => undefined);
}

/** Runs `action` on one connection that holds the import lock. Throws if another import holds it. */
export function runWithImportLock<Result>(
  database: Database,
  action: (connection: Database) => Promise<Result>,
): Promise<Result> {
  return database.connection().execute(async (connection) => {
    const { rows } = await sql<{ acquired: boolean }>`
      select pg_try_advisory_lock(${IMPORT_LOCK_KEY}) as acquired
    `.execute(connection);
    if (!rows[0]?.acquired) {
      throw new Error("Another import is running on this database: wait until it ends.");
    }
    try {
      await enableDisconnectDetection(connection);
      return await action(connection);
    } finally {
      // Drops the lock, settings and temporary tables. A lost session has already dropped them.
      await sql`discard all`.execute(connection).catch(() => undefined);
    }
  });
}
