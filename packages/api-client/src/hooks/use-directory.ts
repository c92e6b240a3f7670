import type { Directory } from "@set-a-set/domain";
import { useCallback, useEffect, useMemo } from "react";
import { useStore } from "zustand";
import type { DataClient } from "../data-client";
import type { DirectoryQuery } from "../directory/directory-queries";
import { useDataClient, useRenderedDirectory } from "./client-context";
import { getFailureStatus, type Resource } from "./resource";
import { useScopeParts } from "./saved-data-scope";
import { useKeyedValue } from "./use-keyed-value";
import { useSavedQuery } from "./use-saved-query";

const DIRECTORY_PARTS = ["directory"] as const;
const NO_PARTS = [] as const;

/** Reports the directory to the screen's scope while `isShown`, and returns its `refresh`. */
function useDirectoryPart(isShown: boolean): () => Promise<void> {
  const { synchronizer } = useDataClient();
  useScopeParts(isShown ? DIRECTORY_PARTS : NO_PARTS);
  useEffect(() => {
    if (isShown) synchronizer.enableDownloads();
  }, [synchronizer, isShown]);
  return useCallback(() => synchronizer.refreshDirectory(), [synchronizer]);
}

/** The whole directory, for reads that the API does not serve. It is downloaded if missing. */
export function useDirectory(): Resource<Directory> {
  const client = useDataClient();
  const { directory, isRestored } = useRenderedDirectory();
  const hasFailed = useStore(client.directory.store, (state) => isRestored && state.hasFailed);
  const isDeviceOnline = useStore(client.connectivity, (state) => state.isDeviceOnline);
  const refresh = useDirectoryPart(true);

  useEffect(() => {
    if (directory) return;
    void client.directory.restoreDirectory();
    void refresh();
  }, [client, directory, refresh]);

  return useMemo(() => {
    if (directory) return { status: "ready", data: directory, refresh };
    return { status: hasFailed ? getFailureStatus(isDeviceOnline) : "loading", refresh };
  }, [directory, hasFailed, isDeviceOnline, refresh]);
}

/** The directory from which to read `query`; null if it would replace rows with last week's. */
export function useDirectoryFor<Data>(query: DirectoryQuery<Data> | null): Directory | null {
  const localDirectory = useDataClient().directory;
  const { directory } = useRenderedDirectory();
  return useMemo(
    () => (directory && query && !localDirectory.hasNewerCopy(query, directory) ? directory : null),
    [localDirectory, directory, query],
  );
}

/** Saves a result by itself, so that a cold start shows it before the directory is restored. */
async function saveResult<Data>(
  client: DataClient,
  query: DirectoryQuery<Data>,
  data: Data,
  { dataVersion }: Directory,
): Promise<void> {
  const info = await client.cacheStore.readInfo(query.key);
  const { savedAt } = client.directory.store.getState();
  if (info?.dataVersion === dataVersion) await client.cacheStore.markViewed(query.key);
  else if (savedAt !== null) {
    await client.persister.saveCopy(query, { kind: "found", data, savedAt, dataVersion });
  }
}

export interface DirectoryQueryOptions {
  /** Set it for a result that no cold start shows, such as a search. */
  isTransient?: boolean;
}

/**
 * Asks the API until the device has the directory, and reads the directory from then on. A null
 * `definition` is `not-found`.
 */
export function useDirectoryQuery<Data>(
  definition: DirectoryQuery<Data> | null,
  { isTransient = false }: DirectoryQueryOptions = {},
): Resource<Data> {
  const client = useDataClient();
  const query = useKeyedValue(definition, definition?.key);
  const directory = useDirectoryFor(query);
  const data = useMemo(() => (directory ? query?.read(directory) : undefined), [directory, query]);
  const refresh = useDirectoryPart(data !== undefined);
  const remote = useSavedQuery(data === undefined ? query : null);

  const hasFailed = remote.status === "offline" || remote.status === "failed";
  const isUnsaved = hasFailed || remote.status === "loading";
  const awaitsDirectory = !useRenderedDirectory().isRestored && isUnsaved;
  useEffect(() => {
    if (awaitsDirectory) void client.directory.restoreDirectory();
  }, [client, awaitsDirectory]);

  useEffect(() => {
    if (isTransient || !query || !directory || data === undefined) return;
    // A failure costs only the head start: the directory holds the same rows.
    saveResult(client, query, data, directory).catch(() => undefined);
  }, [client, isTransient, query, directory, data]);

  return useMemo(() => {
    if (data !== undefined) return { status: "ready", data, refresh };
    return awaitsDirectory ? { status: "loading", refresh: remote.refresh } : remote;
  }, [data, refresh, awaitsDirectory, remote]);
}
