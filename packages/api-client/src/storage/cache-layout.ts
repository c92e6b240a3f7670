import * as v from "valibot";
import type { StoragePair } from "./key-value-storage";

/** Raise it when the encoding or the meaning of a saved copy changes: older copies are dropped. */
const CACHE_FORMAT_VERSION = 1;
export const CACHE_KEY_PREFIX = "cache:";
const INFO_KEY_PREFIX = `${CACHE_KEY_PREFIX}info:`;
/** Values are ASCII, so this is also bytes. Android cannot read a row of over 2 MB. */
const MAX_PART_LENGTH = 500_000;
/** Upper bound of an info value's length without its `key` and `dataVersion`. */
const INFO_OVERHEAD_LENGTH = 160;

const infoSchema = v.object({
  format: v.literal(CACHE_FORMAT_VERSION),
  key: v.string(),
  /** Characters that the entry takes in storage, its storage keys included. */
  size: v.number(),
  partCount: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(100)),
  /** Prefixes every part, so that parts left by an interrupted write are detected. */
  writeId: v.string(),
  dataVersion: v.nullable(v.string()),
  viewedAt: v.number(),
});
const storedInfoSchema = v.pipe(v.string(), v.parseJson(), infoSchema);

/** The small value stored beside an entry's parts, so that eviction never reads the parts. */
export type CacheEntryInfo = v.InferOutput<typeof infoSchema>;

export function getInfoKey(key: string): string {
  return INFO_KEY_PREFIX + key;
}

export function isInfoKey(storageKey: string): boolean {
  return storageKey.startsWith(INFO_KEY_PREFIX);
}

export function listPartKeys(info: Pick<CacheEntryInfo, "key" | "partCount">): string[] {
  return Array.from(
    { length: info.partCount },
    (_, index) => `${CACHE_KEY_PREFIX}part${index}:${info.key}`,
  );
}

export function listStorageKeys(info: CacheEntryInfo): string[] {
  return [getInfoKey(info.key), ...listPartKeys(info)];
}

export function parseInfo(storedValue: string | null): CacheEntryInfo | null {
  const result = v.safeParse(storedInfoSchema, storedValue);
  return result.success ? result.output : null;
}

export function serializeInfo(info: CacheEntryInfo): StoragePair {
  return [getInfoKey(info.key), JSON.stringify(info)];
}

export function sumSizes(entries: readonly CacheEntryInfo[]): number {
  return entries.reduce((total, entry) => total + entry.size, 0);
}

/** Splits `value` into the storage pairs of one entry, its info first. */
export function splitEntry(
  value: string,
  fields: Pick<CacheEntryInfo, "key" | "dataVersion" | "viewedAt">,
): { info: CacheEntryInfo; pairs: StoragePair[] } {
  const { key, dataVersion } = fields;
  const writeId = `${Math.random().toString(36).slice(2, 10)}:`;
  const partCount = Math.max(1, Math.ceil(value.length / MAX_PART_LENGTH));
  const parts = listPartKeys({ key, partCount }).map((partKey, index): StoragePair => {
    const offset = index * MAX_PART_LENGTH;
    return [partKey, writeId + value.slice(offset, offset + MAX_PART_LENGTH)];
  });
  const size = [getInfoKey(key), JSON.stringify([key, dataVersion]), ...parts.flat()].reduce(
    (total, text) => total + text.length,
    INFO_OVERHEAD_LENGTH,
  );
  const info = { format: CACHE_FORMAT_VERSION, ...fields, size, partCount, writeId } as const;
  return { info, pairs: [serializeInfo(info), ...parts] };
}

/** Returns null when a part is missing from `partPairs` or belongs to another write. */
export function joinParts(info: CacheEntryInfo, partPairs: readonly StoragePair[]): string | null {
  const parts = partPairs.map(([, part]) => part).filter((part) => part.startsWith(info.writeId));
  if (parts.length !== info.partCount) return null;
  return parts.map((part) => part.slice(info.writeId.length)).join("");
}
