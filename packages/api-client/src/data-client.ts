import type { Directory, LatestSync } from "@set-a-set/domain";
import { QueryClient } from "@tanstack/react-query";
import { LIST_KEY_PREFIX } from "./directory/directory-queries";
import { LocalDirectory } from "./directory/local-directory";
import { HistoryDownloader } from "./histories/history-downloader";
import { ApiRequester, type ApiRequesterOptions } from "./http/api-requester";
import { createConnectivityStore } from "./http/connectivity";
import { CopyPersister } from "./queries/copy-persister";
import { directoryPayloadQuery, HISTORY_KEY_PREFIX, latestSyncQuery } from "./queries/definitions";
import { SavedQueries } from "./queries/saved-queries";
import {
  CACHE_ENTRIES_KEY,
  getQueryKey,
  SAVED_QUERIES_KEY,
  type CopyStamp,
} from "./queries/saved-query";
import { CacheStore } from "./storage/cache-store";
import type { KeyValueStorage } from "./storage/key-value-storage";
import { Synchronizer } from "./synchronizer";

export interface DataClientOptions extends ApiRequesterOptions {
  storage: KeyValueStorage;
  now: () => number;
  onSync?: (sync: LatestSync) => void;
  onDirectoryDownload?: (directory: Directory) => void;
  onAthleteNotFound?: (athleteId: string) => void;
}

const MEMORY_RETENTION_MS = 10 * 60 * 1000;

function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses a query offline, before it has read its saved copy.
        networkMode: "always",
        // `ApiRequester` retries within its timeout, and `Synchronizer` refetches.
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: MEMORY_RETENTION_MS,
      },
    },
  });
  queryClient.setQueryDefaults(getQueryKey(latestSyncQuery.key), { gcTime: Infinity });
  queryClient.setQueryDefaults(getQueryKey(directoryPayloadQuery.key), {
    gcTime: Infinity,
    structuralSharing: false,
  });
  return queryClient;
}

/** Connects the parts of the data layer. The app creates one, and hands it the platform. */
export class DataClient {
  readonly queryClient = createQueryClient();
  readonly connectivity = createConnectivityStore();
  readonly cacheStore: CacheStore;
  readonly persister: CopyPersister;
  readonly queries: SavedQueries;
  readonly directory: LocalDirectory;
  readonly histories: HistoryDownloader;
  readonly synchronizer: Synchronizer;

  constructor(private readonly options: DataClientOptions) {
    const { queryClient, connectivity } = this;
    const { storage, now, onSync } = options;
    const cacheStore = new CacheStore({
      storage,
      now,
      getPriority: (key) => this.getEvictionPriority(key),
      onChange: () => void queryClient.invalidateQueries({ queryKey: CACHE_ENTRIES_KEY }),
    });
    const persister = new CopyPersister(queryClient, cacheStore);
    const queries = new SavedQueries({
      queryClient,
      persister,
      now,
      requester: new ApiRequester(options, connectivity),
      onNotFound: ({ key, athleteId }) => void this.removeCopies(key, athleteId),
    });
    const directory = new LocalDirectory({
      queries,
      persister,
      onDownload: (downloaded) => this.handleDirectoryDownload(downloaded),
    });
    const histories = new HistoryDownloader({ queryClient, queries, persister, cacheStore });

    this.cacheStore = cacheStore;
    this.persister = persister;
    this.queries = queries;
    this.directory = directory;
    this.histories = histories;
    this.synchronizer = new Synchronizer({
      queryClient,
      connectivity,
      queries,
      directory,
      histories,
      now,
      onSync,
    });
  }

  /** Removes every saved copy from storage and from memory. Open screens load theirs again. */
  async clearCache(): Promise<void> {
    await this.directory.restoreDirectory();
    await this.cacheStore.removeEntries(() => true);
    void this.queryClient.resetQueries({
      queryKey: SAVED_QUERIES_KEY,
      predicate: ({ queryKey }) => queryKey[1] !== latestSyncQuery.key,
    });
    this.directory.clearDirectory();
  }

  private getEvictionPriority(key: string): number {
    const isHistory = key.startsWith(HISTORY_KEY_PREFIX);
    if (isHistory && this.synchronizer.isPinned(key.slice(HISTORY_KEY_PREFIX.length))) return 3;
    if (key === directoryPayloadQuery.key || key === latestSyncQuery.key) return 2;
    return this.histories.isDownloading(key) ? 1 : 0;
  }

  /** Handles the API's 404 for `key`. A storage error must not keep the other copies alive. */
  private async removeCopies(key: string, athleteId: string | undefined): Promise<void> {
    const removals = [this.cacheStore.removeEntries((entry) => entry.key === key)];
    if (athleteId !== undefined) {
      this.options.onAthleteNotFound?.(athleteId);
      removals.push(this.directory.removeAthlete(athleteId), this.removeLists());
    }
    await Promise.allSettled(removals);
  }

  private handleDirectoryDownload(directory: Directory): void {
    this.options.onDirectoryDownload?.(directory);
    this.removeLists(directory.dataVersion).catch(() => undefined);
  }

  /** Any saved list can name a withdrawn athlete, unless it has `currentVersion`. */
  private removeLists(currentVersion?: string): Promise<void> {
    const isOutdatedList = (key: string, stamp?: Partial<CopyStamp>): boolean =>
      key.startsWith(LIST_KEY_PREFIX) && stamp?.dataVersion !== currentVersion;
    this.queryClient.removeQueries({
      type: "inactive",
      predicate: ({ queryKey }) =>
        isOutdatedList(String(queryKey[1]), this.queryClient.getQueryData(queryKey)),
    });
    return this.cacheStore.removeEntries((entry) => isOutdatedList(entry.key, entry));
  }
}
