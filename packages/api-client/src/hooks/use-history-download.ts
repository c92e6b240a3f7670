import { useState } from "react";
import type { DownloadResult } from "../histories/history-downloader";
import { getHistoryAthleteId } from "../queries/definitions";
import { useDataClient } from "./client-context";
import { useCacheEntries } from "./use-cache-entries";
import { useDataVersion } from "./use-data-version";

export interface HistoryDownload {
  /** How many of the athletes have a saved history of the current data version. */
  savedCount: number;
  /** Null unless a download is running. */
  progress: { completedCount: number; totalCount: number } | null;
  startDownload: () => Promise<DownloadResult>;
  cancelDownload: () => void;
}

interface RunningDownload {
  controller: AbortController;
  completedCount: number;
  totalCount: number;
}

/** Saves the histories of `athleteIds` on request. A download outlives the screen that started it. */
export function useHistoryDownload(athleteIds: readonly string[]): HistoryDownload {
  const client = useDataClient();
  const [running, setRunning] = useState<RunningDownload | null>(null);

  const dataVersion = useDataVersion();
  const currentEntries = useCacheEntries()?.filter((entry) => entry.dataVersion === dataVersion);
  const savedIds = new Set(currentEntries?.map(({ key }) => getHistoryAthleteId(key)));
  const savedCount = athleteIds.filter((athleteId) => savedIds.has(athleteId)).length;

  async function startDownload(): Promise<DownloadResult> {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (completedCount: number): void =>
      setRunning({ controller, completedCount, totalCount: athleteIds.length });
    onProgress(0);
    // The data version decides which saved histories are skipped, so it must be current.
    const result: DownloadResult = (await client.synchronizer.checkForUpdates())
      ? await client.histories.saveHistories(athleteIds, { signal, onProgress })
      : { outcome: signal.aborted ? "cancelled" : "request-failed", completedCount: savedCount };
    if (!signal.aborted) setRunning(null);
    return result;
  }

  function cancelDownload(): void {
    running?.controller.abort();
    setRunning(null);
  }

  return { savedCount, progress: running, startDownload, cancelDownload };
}
