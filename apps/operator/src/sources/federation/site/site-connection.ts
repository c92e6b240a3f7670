import { setTimeout } from "node:timers/promises";
import { SiteClient, type SiteClientOptions } from "./site-client";

export const DEFAULT_TIMEOUT_MS = 30_000;
const DEFAULT_MAX_ATTEMPT_COUNT = 4;

/** How an entry point reaches the site. */
export type SiteConnection = Pick<SiteClientOptions, "origin" | "paceMs" | "fetch" | "getNow"> &
  Partial<Pick<SiteClientOptions, "timeoutMs" | "maxAttemptCount" | "sleep">>;

export function createSiteClient(
  connection: SiteConnection,
  run: Pick<SiteClientOptions, "signal" | "onRequest">,
): SiteClient {
  return new SiteClient({
    timeoutMs: DEFAULT_TIMEOUT_MS,
    maxAttemptCount: DEFAULT_MAX_ATTEMPT_COUNT,
    sleep: (durationMs, signal) => setTimeout(durationMs, undefined, { signal }),
    ...connection,
    ...run,
  });
}
