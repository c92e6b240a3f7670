import { expect, onTestFinished } from "vitest";
import type { TestDatabase } from "../../../../test/support/database";

export const POLL_OPTIONS = { timeout: 30_000, interval: 20 };

/** Blocks every query on `matches` until `release` is called or the current test finishes. */
export async function lockMatchesTable({ pool }: TestDatabase) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query("begin; lock table matches");

  const countBlockedQueries = async () => {
    const { rowCount } = await pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  };
  return {
    waitForBlockedQuery: () => expect.poll(countBlockedQueries, POLL_OPTIONS).toBeGreaterThan(0),
    release: () => client.query("rollback"),
  };
}
