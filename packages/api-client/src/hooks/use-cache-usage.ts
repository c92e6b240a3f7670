import { useCallback, useEffect } from "react";
import { useStore } from "zustand";
import { removeAllCopies } from "../copy-removal";
import {
  directoryPayloadQuery,
  getHistoryAthleteId,
  latestSyncQuery,
} from "../queries/definitions";
import { sumSizes } from "../storage/cache-layout";
import { useDataClient } from "./client-context";
import { useCacheEntries } from "./use-cache-entries";

export interface CacheSection {
  count: number;
  /** In bytes. */
  size: number;
}

export interface CacheUsage {
  /** `count` is the number of athletes, and null while the directory is being restored. */
  directory: { count: number | null; size: number };
  histories: CacheSection;
  otherScreens: CacheSection;
  totalSize: number;
}

export function useCacheUsage(): CacheUsage {
  const directory = useStore(useDataClient().directory.store, (state) => state.directory);
  const entries = useCacheEntries()?.filter(({ key }) => key !== latestSyncQuery.key) ?? [];

  const directories = entries.filter(({ key }) => key === directoryPayloadQuery.key);
  const histories = entries.filter(({ key }) => getHistoryAthleteId(key) !== undefined);
  const others = entries.filter(
    (entry) => !directories.includes(entry) && !histories.includes(entry),
  );
  const athleteCount = directories.length === 0 ? 0 : (directory?.athletes.length ?? null);
  return {
    directory: { count: athleteCount, size: sumSizes(directories) },
    histories: { count: histories.length, size: sumSizes(histories) },
    otherScreens: { count: others.length, size: sumSizes(others) },
    totalSize: sumSizes(entries),
  };
}

/**
 * Returns a function that removes every saved copy, and rejects when storage does. The directory
 * and the pinned histories are downloaded again once the calling screen closes.
 */
export function useClearCache(): () => Promise<void> {
  const client = useDataClient();
  useEffect(() => () => void client.synchronizer.checkForUpdates(), [client]);
  return useCallback(() => removeAllCopies(client), [client]);
}
