import type { Directory } from "@set-a-set/domain";
import { useEffect, useMemo } from "react";
import type { DataClient } from "../data-client";
import type { DirectoryQuery } from "../directory/directory-query";
import { useDataClient, useRenderedDirectory } from "./client-context";
import type { Resource } from "./resource";
import { useScopeParts } from "./saved-data-scope";
import { useKeyedValue } from "./use-keyed-value";
import { useSavedQuery } from "./use-saved-query";

const DIRECTORY_PARTS = ["directory"] as const;
const NO_PARTS = [] as const;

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

interface DirectoryQueryOptions {
  /** Set it for a result that no cold start shows, such as a search. */
  isTransient?: boolean;
}

/**
 * Reads the device's directory. While that is missing or outdated it also requests the API, whose
 * response takes precedence. A null `definition` is `not-found`.
 */
export function useDirectoryQuery<Data>(
  definition: DirectoryQuery<Data> | null,
  { isTransient = false }: DirectoryQueryOptions = {},
): Resource<Data> {
  const client = useDataClient();
  const query = useKeyedValue(definition, definition?.key);
  const { directory, isRestored, isOutdated } = useRenderedDirectory();
  const data = useMemo(() => (directory ? query?.read(directory) : undefined), [directory, query]);
  const remote = useSavedQuery(data === undefined || isOutdated ? query : null);

  const showsDirectory = data !== undefined && remote.status !== "ready";
  useScopeParts(showsDirectory ? DIRECTORY_PARTS : NO_PARTS);
  useEffect(() => {
    if (showsDirectory) client.synchronizer.enableDownloads();
  }, [client, showsDirectory]);

  const awaitsDirectory = !isRestored && ["loading", "offline", "failed"].includes(remote.status);
  useEffect(() => {
    if (awaitsDirectory) void client.directory.restoreDirectory();
  }, [client, awaitsDirectory]);

  useEffect(() => {
    if (isTransient || isOutdated || !query || !directory || data === undefined) return;
    // A failure only slows the next cold start: the directory holds the same rows.
    saveResult(client, query, data, directory).catch(() => undefined);
  }, [client, isTransient, isOutdated, query, directory, data]);

  return useMemo(() => {
    if (awaitsDirectory) return { status: "loading", refresh: remote.refresh };
    if (!showsDirectory) return remote;
    const refresh = async (): Promise<void> => {
      await client.synchronizer.checkForUpdates();
    };
    return { status: "ready", data, refresh };
  }, [client, data, showsDirectory, awaitsDirectory, remote]);
}
