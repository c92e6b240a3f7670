import type { Database } from "@set-a-set/database";
import type { LatestSync } from "@set-a-set/domain";
import type { Logger } from "pino";
import type { EncodedBody } from "../http/encoded-body";
import { createUnavailableError, StaleDatasetError, type Dataset } from "./dataset";
import type { DatasetStore } from "./dataset-store";
import { loadDataset } from "./load-dataset";
import { loadSyncStatus } from "./sync-status";

interface StoreState {
  dataset: Dataset;
  latestSync: LatestSync | null;
}

const MAX_READ_ATTEMPTS = 5;

/** Follows the database by polling, because LISTEN does not work on a read replica. */
export class PollingStore implements DatasetStore {
  private state?: StoreState;
  private lastPollFailed = false;
  private activePoll?: Promise<void>;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {}

  startPolling(intervalMs: number): void {
    this.timer = setInterval(() => void this.poll(), intervalMs);
  }

  async stopPolling(): Promise<void> {
    clearInterval(this.timer);
    await this.activePoll;
  }

  /** Resolves after a poll that started later than this call, whether or not it succeeded. */
  async refresh(): Promise<void> {
    await this.activePoll;
    await this.poll();
  }

  async readDataset<Result>(read: (dataset: Dataset) => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await read(this.getState().dataset);
      } catch (error) {
        if (!(error instanceof StaleDatasetError)) throw error;
        await this.refresh();
        if (this.lastPollFailed || attempt === MAX_READ_ATTEMPTS)
          throw createUnavailableError(error);
      }
    }
  }

  getCachedBody(cacheKey: string): EncodedBody | undefined {
    return this.state?.dataset.responseCache.get(cacheKey);
  }

  getLatestSync(): LatestSync | null {
    return this.getState().latestSync;
  }

  assertHealthy(): void {
    if (!this.state || this.lastPollFailed) throw createUnavailableError();
  }

  private getState(): StoreState {
    if (!this.state) throw createUnavailableError();
    return this.state;
  }

  private poll(): Promise<void> {
    this.activePoll ??= this.updateState()
      .then(() => {
        if (this.lastPollFailed) this.logger.info("database poll recovered");
        this.lastPollFailed = false;
      })
      .catch((error: unknown) => {
        if (!this.lastPollFailed) {
          this.logger.error(
            { err: error },
            "database poll failed: check that DATABASE_URL is reachable and migrated",
          );
        }
        this.lastPollFailed = true;
      })
      .finally(() => {
        this.activePoll = undefined;
      });
    return this.activePoll;
  }

  private async updateState(): Promise<void> {
    let dataset = this.state?.dataset;
    let status = await loadSyncStatus(this.database);
    while (dataset?.directory.dataVersion !== status.dataVersion) {
      // Memory peaks while two datasets exist, so the outdated one releases its caches first.
      dataset?.responseCache.clear();
      dataset?.rowJsonCache.clear();
      dataset = await loadDataset(this.database);
      const { dataVersion, athletes } = dataset.directory;
      this.logger.info({ dataVersion, athleteCount: athletes.length }, "dataset loaded");
      status = await loadSyncStatus(this.database);
    }
    this.state = { dataset, latestSync: status.latestSync };
  }
}
