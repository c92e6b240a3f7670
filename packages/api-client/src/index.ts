export { DataClient, type DataClientOptions } from "./data-client";
export {
  createListKey,
  type DirectoryQuery,
  type StandingsFilter,
} from "./directory/directory-queries";
export { DataClientProvider } from "./hooks/client-context";
export { isPending, type Resource, type UnavailableStatus } from "./hooks/resource";
export { SavedDataScope, useRefreshScope, useSavedDataNotice } from "./hooks/saved-data-scope";
export type { AthletePagesResource } from "./hooks/use-athlete-pages";
export * from "./hooks/use-athletes";
export { useCacheUsage, useClearCache, type CacheUsage } from "./hooks/use-cache-usage";
export * from "./hooks/use-clubs";
export * from "./hooks/use-competitions";
export { useDirectory, useDirectoryQuery } from "./hooks/use-directory";
export * from "./hooks/use-history-download";
export * from "./hooks/use-latest-sync";
export * from "./hooks/use-rankings";
export * from "./hooks/use-saved-query";
export * from "./hooks/use-search";
export * from "./hooks/use-standings";
export type { SavedQuery } from "./queries/saved-query";
export { MAX_CACHE_SIZE } from "./storage/cache-store";
export type { KeyValueStorage } from "./storage/key-value-storage";
