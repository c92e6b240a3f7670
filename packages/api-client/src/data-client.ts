import type { Directory, LatestSync } from "@set-a-set/domain";
import { QueryClient } from "@tanstack/react-query";
import { removeNotFoundCopies, removeOutdatedCopies } from "./copy-removal";
import { LocalDirectory } from "./directory/local-directory";
import { AthleteWeekReader, derivedWeeksCopy } from "./histories/athlete-week-reader";
import { HistoryDownloader } from "./histories/history-downloader";
import { ApiRequester, type ApiRequesterOptions } from "./http/api-requester";
import { createConnectivityStore } from "./http/connectivity";
import { CopyPersister } from "./queries/copy-persister";
import { directoryPayloadQuery, getHistoryAthleteId, latestSyncQuery } from "./queries/definitions";
import { SavedQueries } from "./queries/saved-queries";
import { CACHE_ENTRIES_KEY, getQueryKey } from "./queries/saved-query";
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
const PRIORITY = { viewed: 0, downloading: 1, essential: 2, pinned: 3 };
const ESSENTIAL_KEYS = [directoryPayloadQuery.key, latestSyncQuery.key, derivedWeeksCopy.key];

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
  readonly athleteWeeks: AthleteWeekReader;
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
      onNotFound: ({ key, athleteId }) => this.handleNotFound(key, athleteId),
    });
    const directory = new LocalDirectory({
      queries,
      persister,
      onDownload: (downloaded, previous) => this.handleDirectoryDownload(downloaded, previous),
    });
    const histories = new HistoryDownloader({ queryClient, queries, persister, cacheStore });

    this.cacheStore = cacheStore;
    this.persister = persister;
    this.queries = queries;
    this.directory = directory;
    this.histories = histories;
    this.athleteWeeks = new AthleteWeekReader(persister, now);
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

  private getEvictionPriority(key: string): number {
    const athleteId = getHistoryAthleteId(key);
    if (athleteId !== undefined && this.synchronizer.isPinned(athleteId)) return PRIORITY.pinned;
    if (ESSENTIAL_KEYS.includes(key)) return PRIORITY.essential;
    return this.histories.isDownloading(key) ? PRIORITY.downloading : PRIORITY.viewed;
  }

  private handleNotFound(key: string, athleteId: string | undefined): void {
    if (athleteId !== undefined) this.options.onAthleteNotFound?.(athleteId);
    void removeNotFoundCopies(this, key, athleteId);
  }

  private handleDirectoryDownload(directory: Directory, previousDirectory: Directory | null): void {
    this.options.onDirectoryDownload?.(directory);
    void removeOutdatedCopies(this, directory, previousDirectory);
  }
}
