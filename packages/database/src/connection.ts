import { Kysely, PostgresDialect } from "kysely";
import { Pool, TypeOverrides, types, type PoolConfig } from "pg";
import type { Schema } from "./schema";

export type Database = Kysely<Schema>;

export function createPool(config: PoolConfig): Pool {
  const typeParsers = new TypeOverrides();
  // pg would parse a date to local midnight, which shifts the day between time zones.
  typeParsers.setTypeParser(types.builtins.DATE, String);
  // Counts and `play_order` stay below 2^53.
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ ...config, types: typeParsers });
  // A lost connection emits "error" on the pool when idle and on the client when checked out.
  // The pool discards the client; without a listener, the event would end the process.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
}
