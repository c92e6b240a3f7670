import type { QueryClient } from "@tanstack/react-query";
import pLimit from "p-limit";
import type { CopyPersister } from "../queries/copy-persister";
import { createHistoryQuery } from "../queries/definitions";
import type { SavedQueries } from "../queries/saved-queries";
import { getQueryKey, type QueryEntry, type SavedQuery } from "../queries/saved-query";
import type { CacheStore } from "../storage/cache-store";

const CONCURRENT_DOWNLOAD_COUNT = 4;
/** One faulty history does not stop a download; this many mean that the rest would fail too. */
const MAX_FAILURE_COUNT = 4;

type DownloadOutcome = "saved" | "cancelled" | "request-failed" | "storage-full";

export interface DownloadResult {
  outcome: DownloadOutcome;
  completedCount: number;
}

export interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?: (completedCount: number) => void;
}

export interface HistoryDownloaderOptions {
  queryClient: QueryClient;
  queries: SavedQueries;
  persister: CopyPersister;
  cacheStore: CacheStore;
}

/** Saves athletes' histories without a screen opening them. */
export class HistoryDownloader {
  /** The keys of each running download, which must not evict one another. */
  private readonly activeDownloads = new Set<Set<string>>();
  /** The data version at which the API answered 404, by athlete id. */
  private readonly notFoundVersions = new Map<string, string | null>();

  constructor(private readonly options: HistoryDownloaderOptions) {}

  isDownloading(key: string): boolean {
    return [...this.activeDownloads].some((keys) => keys.has(key));
  }

  /** Saves the histories of `athleteIds` in order, skipping those saved at the current version. */
  async saveHistories(
    athleteIds: readonly string[],
    { signal, onProgress }: DownloadOptions = {},
  ): Promise<DownloadResult> {
    const keys = new Set(athleteIds.map((athleteId) => createHistoryQuery(athleteId).key));
    const limitConcurrency = pLimit(CONCURRENT_DOWNLOAD_COUNT);
    const failures: DownloadOutcome[] = [];
    let completedCount = 0;

    const processAthlete = async (athleteId: string): Promise<void> => {
      if (signal?.aborted || failures.length >= MAX_FAILURE_COUNT) return;
      const outcome = await this.saveHistory(athleteId).catch(() => "storage-full" as const);
      if (outcome === "saved") completedCount += 1;
      else failures.push(outcome);
      if (!signal?.aborted) onProgress?.(completedCount);
    };

    this.activeDownloads.add(keys);
    await Promise.all(athleteIds.map((athleteId) => limitConcurrency(processAthlete, athleteId)));
    this.activeDownloads.delete(keys);
    return { outcome: signal?.aborted ? "cancelled" : (failures[0] ?? "saved"), completedCount };
  }

  /** Requests `query`, unless a screen already has or is loading its current version. */
  private async loadCurrentEntry<Data>(query: SavedQuery<Data>): Promise<QueryEntry<Data>> {
    const { queryClient, queries } = this.options;
    await queryClient.refetchQueries(
      { queryKey: getQueryKey(query.key), fetchStatus: "fetching" },
      { cancelRefetch: false },
    );
    const copy = queries.getCopy(query);
    return copy?.dataVersion === queries.getDataVersion() ? copy : queries.requestEntry(query);
  }

  /** Rejects only when storage does. */
  private async saveHistory(athleteId: string): Promise<DownloadOutcome> {
    const { queryClient, queries, persister, cacheStore } = this.options;
    const query = createHistoryQuery(athleteId);
    const queryKey = getQueryKey(query.key);
    const dataVersion = queries.getDataVersion();
    if (this.notFoundVersions.get(athleteId) === dataVersion) return "saved";
    const previousInfo = await cacheStore.readInfo(query.key);
    if (previousInfo?.dataVersion === dataVersion) return "saved";

    const entry = await this.loadCurrentEntry(query).catch(() => undefined);
    if (!entry) return "request-failed";
    if (entry.kind !== "found") {
      this.notFoundVersions.set(athleteId, dataVersion);
      queryClient.setQueryData(queryKey, entry);
      return "saved";
    }

    await persister.saveCopy(query, entry);
    // Hundreds of decoded histories would take tens of megabytes.
    queryClient.removeQueries({ queryKey, type: "inactive" });
    const info = await cacheStore.readInfo(query.key);
    return info && info.writeId !== previousInfo?.writeId ? "saved" : "storage-full";
  }
}
