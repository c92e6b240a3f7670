import type { LatestSync } from "@set-a-set/domain";
import { QueryObserver, type QueryClient } from "@tanstack/react-query";
import pLimit from "p-limit";
import type { LocalDirectory } from "./directory/local-directory";
import type { HistoryDownloader } from "./histories/history-downloader";
import type { ConnectivityStore } from "./http/connectivity";
import { latestSyncQuery } from "./queries/definitions";
import type { SavedQueries } from "./queries/saved-queries";
import type { QueryEntry } from "./queries/saved-query";

const OFFLINE_POLL_INTERVAL_MS = 10_000;
const ONLINE_POLL_INTERVAL_MS = 5 * 60 * 1000;
/** Lets the first screen finish its layout before the directory competes for the UI thread. */
const DOWNLOAD_DELAY_MS = 300;

export interface SynchronizerOptions {
  queryClient: QueryClient;
  connectivity: ConnectivityStore;
  queries: SavedQueries;
  directory: LocalDirectory;
  histories: HistoryDownloader;
  now: () => number;
  onSync?: (sync: LatestSync) => void;
}

/**
 * Polls `/sync/latest`, which tells both whether the API is reachable and whether its data has
 * changed. Each response refreshes the stale open queries, the pinned histories and the directory.
 */
export class Synchronizer {
  private readonly observer: QueryObserver<QueryEntry<LatestSync | null>>;
  private readonly downloadQueue = pLimit(1);
  private pinnedAthleteIds = new Set<string>();
  private isAppActive = true;
  private areDownloadsEnabled = false;
  private downloadTimer: ReturnType<typeof setTimeout> | undefined;
  private checkedAt: number | undefined;

  constructor(private readonly options: SynchronizerOptions) {
    const queryOptions = options.queries.getQueryOptions(latestSyncQuery);
    this.observer = new QueryObserver(options.queryClient, {
      ...queryOptions,
      notifyOnChangeProps: ["isFetching"],
    });
  }

  /** Starts polling, and returns the function that stops it. */
  startPolling(): () => void {
    const unsubscribeFromSync = this.observer.subscribe(({ isFetching, isError }) => {
      if (isFetching) return;
      this.options.directory.compareVersions();
      if (!isError) this.handleSync();
    });
    const unsubscribeFromConnectivity = this.options.connectivity.subscribe((state, previous) => {
      const isBackOnline = previous.isOffline && !state.isOffline;
      if (isBackOnline && this.observer.getCurrentResult().isError) void this.checkForUpdates();
    });
    const pollTimer = setInterval(() => {
      if (this.isCheckDue()) void this.checkForUpdates();
    }, OFFLINE_POLL_INTERVAL_MS);
    return () => {
      unsubscribeFromSync();
      unsubscribeFromConnectivity();
      clearInterval(pollTimer);
      clearTimeout(this.downloadTimer);
      this.downloadTimer = undefined;
    };
  }

  /** Resolves to whether the API responded. */
  async checkForUpdates(): Promise<boolean> {
    const { isError } = await this.observer.refetch({ cancelRefetch: false });
    return !isError;
  }

  setDeviceOnline(isDeviceOnline: boolean): void {
    const { connectivity } = this.options;
    if (isDeviceOnline === connectivity.getState().isDeviceOnline) return;
    connectivity.setState(
      isDeviceOnline ? { isDeviceOnline } : { isDeviceOnline, isOffline: true },
    );
    if (isDeviceOnline) void this.checkForUpdates();
  }

  setAppActive(isAppActive: boolean): void {
    this.isAppActive = isAppActive;
    if (isAppActive) void this.checkForUpdates();
  }

  /** The histories of `athleteIds` are saved without being opened, and evicted last. */
  setPinnedAthletes(athleteIds: readonly string[]): void {
    const hasNewAthlete = athleteIds.some((athleteId) => !this.isPinned(athleteId));
    this.pinnedAthleteIds = new Set(athleteIds);
    if (hasNewAthlete) this.queueDownloads();
  }

  isPinned(athleteId: string): boolean {
    return this.pinnedAthleteIds.has(athleteId);
  }

  /** Called once a screen shows its content, which background downloads must not delay. */
  enableDownloads(): void {
    this.downloadTimer ??= setTimeout(() => {
      this.areDownloadsEnabled = true;
      void this.options.directory.restoreDirectory();
      this.queueDownloads();
    }, DOWNLOAD_DELAY_MS);
  }

  private isCheckDue(): boolean {
    const { connectivity, queries, now } = this.options;
    const isOverdue = now() - (this.checkedAt ?? 0) >= ONLINE_POLL_INTERVAL_MS;
    const hasFailure = connectivity.getState().isOffline || queries.hasFailedQuery();
    return this.isAppActive && (hasFailure || isOverdue);
  }

  private handleSync(): void {
    const { queries, now, onSync } = this.options;
    this.checkedAt = now();
    const sync = queries.getCopy(latestSyncQuery)?.data;
    if (sync) onSync?.(sync);
    void queries.refetchStaleQueries();
    this.queueDownloads();
  }

  private queueDownloads(): void {
    const { connectivity, directory, histories } = this.options;
    const isReachable = this.checkedAt !== undefined && !connectivity.getState().isOffline;
    if (!this.areDownloadsEnabled || !isReachable || this.downloadQueue.pendingCount > 0) return;
    void this.downloadQueue(async () => {
      // Lists ask the API while they wait for the directory; Home's digest has only the histories.
      await histories.saveHistories([...this.pinnedAthleteIds]);
      await directory.updateDirectory();
    });
  }
}
