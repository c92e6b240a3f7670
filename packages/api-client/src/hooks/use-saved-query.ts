import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { getQueryKey, type QueryEntry, type SavedQuery } from "../queries/saved-query";
import { useDataClient } from "./client-context";
import { createStaticResource, isPending, type Resource, type ResourceState } from "./resource";
import { useScopeParts, type QueryPart } from "./saved-data-scope";
import { useKeyedValue } from "./use-keyed-value";

interface QuerySnapshot<Data> {
  entry: QueryEntry<Data> | undefined;
  hasFailed: boolean;
}

const NO_QUERY = createStaticResource<never>({ status: "not-found" });

/** Keeps only what a screen shows, so that a background refetch does not render it again. */
function createSnapshots<Data>(results: UseQueryResult<QueryEntry<Data>>[]): QuerySnapshot<Data>[] {
  return results.map(({ data: entry, isError, isFetching }) => ({
    entry,
    hasFailed: isError && (entry?.kind === "found" || !isFetching),
  }));
}

function getResourceState<Data>(
  { entry, hasFailed }: QuerySnapshot<Data>,
  isDeviceOnline: boolean,
): ResourceState<Data> {
  if (!entry) return { status: "restoring" };
  if (entry.kind === "found") return { status: "ready", data: entry.data };
  if (entry.kind === "not-found") return { status: "not-found" };
  if (!hasFailed) return { status: "loading" };
  return { status: isDeviceOnline ? "failed" : "offline" };
}

export function useSavedQueries<Data>(definitions: readonly SavedQuery<Data>[]): Resource<Data>[] {
  const client = useDataClient();
  const queries = useKeyedValue(definitions, definitions.map(({ key }) => key).join("\n"));
  const isDeviceOnline = useStore(client.connectivity, (state) => state.isDeviceOnline);
  const snapshots = useQueries({
    queries: useMemo(
      () => queries.map((query) => client.queries.getQueryOptions(query)),
      [client, queries],
    ),
    combine: createSnapshots<Data>,
  });

  const resources = useMemo(
    () =>
      queries.map(({ key }, index): Resource<Data> & QueryPart => {
        const snapshot = snapshots[index] ?? { entry: undefined, hasFailed: false };
        return {
          ...getResourceState(snapshot, isDeviceOnline),
          savedAt: snapshot.entry?.kind === "found" ? snapshot.entry.savedAt : null,
          hasFailed: snapshot.hasFailed,
          refresh: () =>
            client.queryClient.refetchQueries(
              { queryKey: getQueryKey(key) },
              { cancelRefetch: false },
            ),
        };
      }),
    [client, queries, snapshots, isDeviceOnline],
  );
  useScopeParts(resources);

  useEffect(() => {
    // A failure only makes the entry an earlier candidate for eviction.
    for (const { key } of queries) client.cacheStore.markViewed(key).catch(() => undefined);
  }, [client, queries]);

  const isShown = resources.some((resource) => !isPending(resource));
  useEffect(() => {
    if (isShown) client.synchronizer.enableDownloads();
  }, [client, isShown]);

  return resources;
}

/** Shows the saved copy of `query` at once and keeps it fresh. A null `query` is `not-found`. */
export function useSavedQuery<Data>(query: SavedQuery<Data> | null): Resource<Data> {
  const [resource = NO_QUERY] = useSavedQueries(query ? [query] : []);
  return resource;
}
