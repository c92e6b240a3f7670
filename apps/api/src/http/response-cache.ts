import { LRUCache } from "lru-cache";
import type { EncodedBody, Encoding } from "./encoded-body";

export type ResponseCache = LRUCache<string, EncodedBody>;

const MAX_CACHE_BYTES = 16 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;

export function createCacheKey(url: string, encoding: Encoding): string {
  return `${encoding} ${url}`;
}

export function createResponseCache(): ResponseCache {
  return new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (body, key) => body.bytes.length + key.length + ENTRY_OVERHEAD_BYTES,
  });
}
