import {
  buildDirectory,
  encodeDirectory,
  type Directory,
  type DirectoryPayload,
} from "@set-a-set/domain";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { CopyPersister } from "../queries/copy-persister";
import { directoryPayloadQuery, latestSyncQuery } from "../queries/definitions";
import type { SavedQueries } from "../queries/saved-queries";
import type { SavedCopy } from "../queries/saved-query";
import { yieldToEventLoop } from "../sleep";

export interface DirectoryState {
  directory: Directory | null;
  /** When the server last confirmed that `directory` is current. */
  savedAt: number | null;
  /** True once storage has been read, whether or not it held a directory. */
  isRestored: boolean;
  /** True when the server has announced a data version other than that of `directory`. */
  isOutdated: boolean;
  /** True when the last download failed. */
  hasFailed: boolean;
}

export interface LocalDirectoryOptions {
  queries: SavedQueries;
  persister: CopyPersister;
  onDownload: (directory: Directory, previousDirectory: Directory | null) => void;
}

/** The device's copy of the directory: restored once, and downloaded when the data version changes. */
export class LocalDirectory {
  readonly store = createStore<DirectoryState>(() => ({
    directory: null,
    savedAt: null,
    isRestored: false,
    isOutdated: false,
    hasFailed: false,
  }));
  private readonly runExclusive = pLimit(1);
  private restoration: Promise<void> | undefined;

  constructor(private readonly options: LocalDirectoryOptions) {}

  restoreDirectory(): Promise<void> {
    this.restoration ??= this.runExclusive(async () => {
      await this.options.persister.restoreCopy(directoryPayloadQuery);
      const copy = this.options.queries.getCopy(directoryPayloadQuery);
      // A copy that cannot be indexed is not shown, and the next download replaces it.
      if (copy) await this.publishCopy(copy).catch(() => undefined);
      this.store.setState({ isRestored: true });
    });
    return this.restoration;
  }

  /** Downloads the directory unless the device has the announced version. Never rejects. */
  async updateDirectory(): Promise<void> {
    await this.restoreDirectory();
    try {
      await this.runExclusive(() => this.downloadIfOutdated());
      this.store.setState({ hasFailed: false });
    } catch {
      this.store.setState({ hasFailed: true });
    }
  }

  /** Updates `isOutdated` and `savedAt` from the last response of `/sync/latest`. */
  compareVersions(): void {
    const sync = this.options.queries.getCopy(latestSyncQuery);
    const { directory, savedAt } = this.store.getState();
    if (!sync?.data || !directory) return;
    this.store.setState(
      sync.data.dataVersion === directory.dataVersion
        ? { isOutdated: false, savedAt: Math.max(savedAt ?? 0, sync.savedAt) }
        : { isOutdated: true },
    );
  }

  /** Removes a hidden athlete now, in case the connection drops before the next download. */
  async removeAthlete(athleteId: string): Promise<void> {
    await this.runExclusive(async () => {
      const copy = this.options.queries.getCopy(directoryPayloadQuery);
      const { directory } = this.store.getState();
      if (!copy || !directory?.athletesById.has(athleteId)) return;
      const data = encodeDirectory({
        ...copy.data,
        athletes: directory.athletes.filter(({ id }) => id !== athleteId),
        absoluteRankings: directory.absoluteRankings.filter((row) => row.athleteId !== athleteId),
      });
      await this.publishCopy({ ...copy, data });
      await this.options.persister.saveCopy(directoryPayloadQuery, { ...copy, data });
    });
  }

  clearDirectory(): void {
    this.store.setState({ directory: null, savedAt: null, isOutdated: false });
  }

  private async downloadIfOutdated(): Promise<void> {
    const { queries, persister, onDownload } = this.options;
    const { directory: previousDirectory, isOutdated } = this.store.getState();
    if (previousDirectory && !isOutdated) return;

    const entry = await queries.requestEntry(directoryPayloadQuery);
    if (entry.kind !== "found") throw new Error("The API has no directory");
    onDownload(await this.publishCopy(entry), previousDirectory);
    await persister.saveCopy(directoryPayloadQuery, entry);
  }

  private async publishCopy({ data, savedAt }: SavedCopy<DirectoryPayload>): Promise<Directory> {
    const directory = await buildDirectory(data, yieldToEventLoop);
    this.store.setState({ directory, savedAt });
    this.compareVersions();
    return directory;
  }
}
