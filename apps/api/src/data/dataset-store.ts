import type { LatestSync } from "@set-a-set/domain";
import type { EncodedBody } from "../http/encoded-body";
import type { Dataset } from "./dataset";

/** Gives routes the current data. Reads throw a 503 until the first dataset is loaded. */
export interface DatasetStore {
  /** Runs `read` on the current dataset, and again on the next one if the data version changes. */
  readDataset<Result>(read: (dataset: Dataset) => Promise<Result>): Promise<Result>;
  getCachedBody(cacheKey: string): EncodedBody | undefined;
  /** Never names a data version that `readDataset` does not serve yet. */
  getLatestSync(): LatestSync | null;
  /** Also throws a 503 when the last poll of the database failed. */
  assertHealthy(): void;
}
