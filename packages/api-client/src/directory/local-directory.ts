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
import type { SavedCopy, SavedQuery } from "../queries/saved-query";
import { yieldToEventLoop } from "../sleep";

export interface DirectoryState {
  directory: Directory | null;
  /** When the server last confirmed that `directory` is current. */
  savedAt: number | null;
  /** True once storage has been read, whether or not it held a directory. */
  isRestored: boolean;
  /** True when the last attempt to bring the directory up to date failed. */
  hasFailed: boolean;
}

export interface LocalDirectoryOptions {
  queries: SavedQueries;
  persister: CopyPersister;
  onDownload: (directory: Directory) => void;
}

/** The device's copy of the directory: restored once, and downloaded when the data version changes. */
export class LocalDirectory {
  readonly store = createStore<DirectoryState>(() => ({
    directory: null,
    savedAt: null,
    isRestored: false,
    hasFailed: false,
  }));
  private readonly runExclusive = pLimit(1);
  private restoration: Promise<void> | undefined;
  private pendingUpdate: Promise<void> | undefined;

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
    this.pendingUpdate ??= this.runExclusive(() => this.downloadIfOutdated())
      .catch(() => this.setFailed(true))
      .finally(() => (this.pendingUpdate = undefined));
    return this.pendingUpdate;
  }

  setFailed(hasFailed: boolean): void {
    this.store.setState({ hasFailed });
  }

  /** Removes a withdrawn athlete now, in case the connection drops before the next download. */
  async removeAthlete(athleteId: string): Promise<void> {
    await this.restoreDirectory();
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

  /** True while the API has answered `query` with data that `directory` lacks. */
  hasNewerCopy<Data>(query: SavedQuery<Data>, directory: Directory): boolean {
    const copySavedAt = this.options.queries.getCopy(query)?.savedAt ?? 0;
    return this.isOutdated(directory) && copySavedAt > (this.store.getState().savedAt ?? 0);
  }

  clearDirectory(): void {
    this.store.setState({ directory: null, savedAt: null });
  }

  private isOutdated(directory: Directory): boolean {
    const announcedVersion = this.options.queries.getDataVersion();
    return announcedVersion !== null && announcedVersion !== directory.dataVersion;
  }

  private async downloadIfOutdated(): Promise<void> {
    const { queries, persister, onDownload } = this.options;
    const { directory, savedAt } = this.store.getState();
    if (directory && !this.isOutdated(directory)) {
      this.store.setState({ savedAt: this.getConfirmedAt(directory) ?? savedAt });
      return;
    }

    const entry = await queries.requestEntry(directoryPayloadQuery);
    if (entry.kind !== "found") throw new Error("The API has no directory");
    const downloaded = await this.publishCopy(entry);
    await persister.saveCopy(directoryPayloadQuery, entry);
    onDownload(downloaded);
  }

  private async publishCopy(copy: SavedCopy<DirectoryPayload>): Promise<Directory> {
    const directory = await buildDirectory(copy.data, yieldToEventLoop);
    const savedAt = Math.max(copy.savedAt, this.getConfirmedAt(directory) ?? 0);
    this.store.setState({ directory, savedAt });
    return directory;
  }

  private getConfirmedAt(directory: Directory): number | undefined {
    const sync = this.options.queries.getCopy(latestSyncQuery);
    return sync?.data?.dataVersion === directory.dataVersion ? sync.savedAt : undefined;
  }
}
