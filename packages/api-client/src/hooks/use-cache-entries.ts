import { useQuery } from "@tanstack/react-query";
import { CACHE_ENTRIES_KEY } from "../queries/saved-query";
import type { CacheEntryInfo } from "../storage/cache-layout";
import { useDataClient } from "./client-context";

/** The stored entries, kept current. Undefined until storage has been read. */
export function useCacheEntries(): CacheEntryInfo[] | undefined {
  const { cacheStore } = useDataClient();
  const { data, isError } = useQuery({
    queryKey: CACHE_ENTRIES_KEY,
    queryFn: () => cacheStore.listEntries(),
  });
  return isError ? [] : data;
}
