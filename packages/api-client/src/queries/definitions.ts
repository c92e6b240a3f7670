import type { AthleteHistory, DirectoryPayload, LatestSync } from "@set-a-set/domain";
import type { SavedQuery } from "./saved-query";
import { directoryPayloadSchema, historySchema, latestSyncSchema } from "./schemas";

const HISTORY_KEY_PREFIX = "history:";

export const latestSyncQuery: SavedQuery<LatestSync | null> = {
  key: "sync",
  schema: latestSyncSchema,
  send: (api) => api.sync.latest.$get(),
  maxAgeMs: 0,
};

export const directoryPayloadQuery: SavedQuery<DirectoryPayload> = {
  key: "directory",
  schema: directoryPayloadSchema,
  send: (api) => api.directory.$get(),
  bodyTimeoutMs: 120_000,
};

/** Returns the athlete whose history is saved under `key`, or undefined for any other key. */
export function getHistoryAthleteId(key: string): string | undefined {
  return key.startsWith(HISTORY_KEY_PREFIX) ? key.slice(HISTORY_KEY_PREFIX.length) : undefined;
}

export function createHistoryQuery(athleteId: string): SavedQuery<AthleteHistory> {
  return {
    key: HISTORY_KEY_PREFIX + athleteId,
    schema: historySchema,
    // `athleteId` can come from a link, and Hono's client does not escape path parameters.
    send: (api) =>
      api.athletes[":id"].history.$get({ param: { id: encodeURIComponent(athleteId) } }),
    athleteId,
  };
}
