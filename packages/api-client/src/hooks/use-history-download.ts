import { useState } from "react";
import type { DownloadOutcome } from "../histories/history-downloader";
import { getHistoryAthleteId } from "../queries/definitions";
import { useDataClient } from "./client-context";
import { useCacheEntries } from "./use-cache-usage";

export interface HistoryDownload {
  /** How many of the athletes have a saved history of the current data version. */
  savedCount: number;
  /** Null unless a download is running. */
  progress: { completedCount: number; totalCount: number } | null;
  /** How the last download of these same athletes ended. */
  outcome: DownloadOutcome | null;
  startDownload: () => Promise<void>;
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
  const [finished, setFinished] = useState<{ listKey: string; outcome: DownloadOutcome }>();
  const listKey = athleteIds.join();

  const dataVersion = client.queries.getDataVersion();
  const currentEntries = useCacheEntries().filter((entry) => entry.dataVersion === dataVersion);
  const savedIds = new Set(currentEntries.map(({ key }) => getHistoryAthleteId(key)));

  async function startDownload(): Promise<void> {
    const controller = new AbortController();
    const onProgress = (completedCount: number): void =>
      setRunning({ controller, completedCount, totalCount: athleteIds.length });
    onProgress(0);
    setFinished(undefined);
    const outcome = (await client.synchronizer.checkForUpdates())
      ? await client.histories.saveHistories(athleteIds, { signal: controller.signal, onProgress })
      : "request-failed";
    if (controller.signal.aborted) return;
    setRunning(null);
    setFinished({ listKey, outcome });
  }

  function cancelDownload(): void {
    running?.controller.abort();
    setRunning(null);
  }

  return {
    savedCount: athleteIds.filter((athleteId) => savedIds.has(athleteId)).length,
    progress: running,
    outcome: finished?.listKey === listKey ? finished.outcome : null,
    startDownload,
    cancelDownload,
  };
}
