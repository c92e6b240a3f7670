import pLimit from "p-limit";
import {
  CACHE_KEY_PREFIX,
  getInfoKey,
  isInfoKey,
  joinParts,
  listPartKeys,
  listStorageKeys,
  parseInfo,
  serializeInfo,
  splitEntry,
  sumSizes,
  type CacheEntryInfo,
} from "./cache-layout";
import type { KeyValueStorage, StoragePair } from "./key-value-storage";

/** In characters. Leaves room for the user's records in Android's 6 MB and a browser's 5 MB. */
export const MAX_CACHE_SIZE = 3_950_000;
/** A write that fails after this much more than its size was freed is not failing for space. */
const EVICTION_MARGIN = 100_000;

export interface CacheStoreOptions {
  storage: KeyValueStorage;
  now: () => number;
  /** 0 for an ordinary entry. An entry above 0 is evicted only for the user's records, lowest first. */
  getPriority: (key: string) => number;
  /** Called after entries were written or removed. */
  onChange: () => void;
}

/**
 * A size-bounded LRU cache in key-value storage. It keeps no index, in memory or stored, so a
 * second browser tab or a killed process cannot leave one out of date.
 */
export class CacheStore {
  private readonly runExclusive = pLimit(1);
  private readonly storage: KeyValueStorage;

  constructor(private readonly options: CacheStoreOptions) {
    this.storage = options.storage;
  }

  readValue(key: string): Promise<string | null> {
    return this.runExclusive(async () => {
      const info = await this.readInfo(key);
      if (!info) return null;
      const value = joinParts(info, await this.readPairs(listPartKeys(info)));
      if (value === null) await this.removeStorageKeys(listStorageKeys(info));
      return value;
    });
  }

  async readInfo(key: string): Promise<CacheEntryInfo | null> {
    return parseInfo(await this.storage.getItem(getInfoKey(key)));
  }

  listEntries(): Promise<CacheEntryInfo[]> {
    return this.runExclusive(() => this.scanEntries());
  }

  /** Rejects, keeping the previous value, when `value` does not fit beside the priority entries. */
  writeValue(key: string, value: string, dataVersion: string | null): Promise<void> {
    return this.runExclusive(async () => {
      const { info, pairs } = splitEntry(value, { key, dataVersion, viewedAt: this.options.now() });
      const entries = await this.scanEntries();
      const previous = entries.find((entry) => entry.key === key);
      const others = this.sortForEviction(entries.filter((entry) => entry !== previous));
      const candidates = others.filter((entry) => this.options.getPriority(entry.key) === 0);
      const excessSize = sumSizes(others) + info.size - MAX_CACHE_SIZE;
      if (excessSize > sumSizes(candidates)) {
        throw new RangeError(`Cache entry "${key}" of size ${info.size} does not fit`);
      }

      const remaining = await this.evictEntries(candidates, excessSize);
      const previousPairs = previous ? await this.readPairs(listStorageKeys(previous)) : [];
      try {
        await this.writePairs(pairs, remaining);
      } catch (error) {
        // Only Android makes `multiSet` a transaction; elsewhere some pairs have been written.
        await this.removeStorageKeys(listStorageKeys(info));
        if (previous) await this.storage.multiSet(previousPairs);
        throw error;
      }
      if (previous) await this.removeStorageKeys(listPartKeys(previous).slice(info.partCount));
      this.options.onChange();
    });
  }

  /** Writes `pairs` outside the cache, evicting entries of any priority if storage is full. */
  writeExternalPairs(pairs: StoragePair[]): Promise<void> {
    return this.runExclusive(() =>
      this.storage
        .multiSet(pairs)
        .catch(async () => this.writePairs(pairs, this.sortForEviction(await this.scanEntries()))),
    );
  }

  markViewed(key: string): Promise<void> {
    return this.runExclusive(async () => {
      const info = await this.readInfo(key);
      if (!info) return;
      await this.storage.multiSet([serializeInfo({ ...info, viewedAt: this.options.now() })]);
    });
  }

  removeEntries(predicate: (entry: CacheEntryInfo) => boolean): Promise<void> {
    return this.runExclusive(async () => {
      const entries = await this.scanEntries();
      await this.removeStorageKeys(entries.filter(predicate).flatMap(listStorageKeys));
    });
  }

  /** Returns the pairs of `storageKeys` in the same order, without the missing ones. */
  private async readPairs(storageKeys: string[]): Promise<StoragePair[]> {
    const pairs = await this.storage.multiGet(storageKeys);
    return pairs.filter((pair): pair is StoragePair => typeof pair[1] === "string");
  }

  /** Returns the complete entries, and removes every cache key that belongs to none of them. */
  private async scanEntries(): Promise<CacheEntryInfo[]> {
    const allKeys = await this.storage.getAllKeys();
    const cacheKeys = new Set(allKeys.filter((key) => key.startsWith(CACHE_KEY_PREFIX)));
    const infoPairs = await this.storage.multiGet([...cacheKeys].filter(isInfoKey));
    const entries = infoPairs
      .flatMap(([, storedValue]) => parseInfo(storedValue) ?? [])
      .filter((entry) => listPartKeys(entry).every((key) => cacheKeys.has(key)));
    const referencedKeys = new Set(entries.flatMap(listStorageKeys));
    await this.removeStorageKeys([...cacheKeys].filter((key) => !referencedKeys.has(key)));
    return entries;
  }

  private sortForEviction(entries: readonly CacheEntryInfo[]): CacheEntryInfo[] {
    const { getPriority } = this.options;
    return [...entries].sort(
      (left, right) =>
        getPriority(left.key) - getPriority(right.key) || left.viewedAt - right.viewedAt,
    );
  }

  /** Removes the first `candidates` until `size` characters are free, and returns the rest. */
  private async evictEntries(
    candidates: readonly CacheEntryInfo[],
    size: number,
  ): Promise<CacheEntryInfo[]> {
    let evictedCount = 0;
    let freedSize = 0;
    for (const entry of candidates) {
      if (freedSize >= size) break;
      evictedCount += 1;
      freedSize += entry.size;
    }
    await this.removeStorageKeys(candidates.slice(0, evictedCount).flatMap(listStorageKeys));
    return candidates.slice(evictedCount);
  }

  /** Platforms report a full storage with different errors, so any error starts an eviction. */
  private async writePairs(pairs: StoragePair[], candidates: CacheEntryInfo[]): Promise<void> {
    const size = pairs.flat().reduce((total, text) => total + text.length, 0);
    let remaining = candidates;
    while (true) {
      try {
        return await this.storage.multiSet(pairs);
      } catch (error) {
        const freedSize = sumSizes(candidates) - sumSizes(remaining);
        if (remaining.length === 0 || freedSize >= size + EVICTION_MARGIN) throw error;
        remaining = await this.evictEntries(remaining, size);
      }
    }
  }

  private async removeStorageKeys(storageKeys: string[]): Promise<void> {
    if (storageKeys.length === 0) return;
    await this.storage.multiRemove(storageKeys);
    this.options.onChange();
  }
}
