import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { expect } from "vitest";
import type { SiteRequest } from "../../../dev/federation/site/request";
import { getRunInstant, type FederationFixture } from "./federation-fixture";

const SCRIPT_PATH = fileURLToPath(new URL("import-process.ts", import.meta.url));

async function countAdvisoryLocks({ selectRows }: FederationFixture) {
  const rows = await selectRows(`
    select from pg_locks join pg_database on pg_database.oid = database
    where locktype = 'advisory' and datname = current_database()
  `);
  return rows.length;
}

/** Starts an import process and sends it SIGKILL at the first request that `killAt` selects. */
export async function runAndKillImport(
  fixture: FederationFixture,
  killAt: (request: SiteRequest) => boolean,
) {
  const { site, databaseUrl } = fixture;
  const scriptArguments = [databaseUrl, site.origin, getRunInstant(site.world.date)];
  const child = spawn(process.execPath, ["--import", "tsx", SCRIPT_PATH, ...scriptArguments], {
    stdio: "inherit",
  });
  site.addFault({
    kind: "hang",
    times: 1,
    when: (request) => killAt(request) && child.kill("SIGKILL"),
  });
  const [, signal] = await once(child, "exit");
  expect(signal).toBe("SIGKILL");
  // PostgreSQL releases the import lock once it notices the closed connection.
  await expect.poll(() => countAdvisoryLocks(fixture), { timeout: 30_000 }).toBe(0);
}
