import { hash } from "node:crypto";
import { promisify } from "node:util";
import { brotliCompress, brotliCompressSync, constants, gzip, gzipSync } from "node:zlib";

/** In order of preference. */
export const ENCODINGS = ["br", "gzip", "identity"] as const;
export type Encoding = (typeof ENCODINGS)[number];

/** A response body that is ready to send any number of times. */
export interface EncodedBody {
  bytes: Uint8Array<ArrayBuffer>;
  encoding: Encoding;
  etag: string;
}

const MIN_COMPRESSED_BYTES = 1024;

// gzip reads `level`, and Brotli reads `params`.
const FAST_COMPRESSION = { level: 1, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };
const HIGH_COMPRESSION = { level: 6, params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };
const SYNC_COMPRESSORS = { br: brotliCompressSync, gzip: gzipSync };
const ASYNC_COMPRESSORS = { br: promisify(brotliCompress), gzip: promisify(gzip) };

/** `bytes` must already be in `encoding`. */
export function createEncodedBody(bytes: Uint8Array, encoding: Encoding): EncodedBody {
  // A copy, because a cached Buffer would retain the larger allocation that it is a slice of.
  return { bytes: new Uint8Array(bytes), encoding, etag: `"${hash("sha1", bytes, "base64url")}"` };
}

/**
 * Encodes one request's body, synchronously: a thread pool job retains its input and its encoder,
 * so a burst of requests would take unbounded memory there.
 */
export function encodeBody(content: Buffer, encoding: Encoding): EncodedBody {
  if (encoding === "identity" || content.length < MIN_COMPRESSED_BYTES) {
    return createEncodedBody(content, "identity");
  }
  return createEncodedBody(SYNC_COMPRESSORS[encoding](content, FAST_COMPRESSION), encoding);
}

/** Encodes a large body that every client downloads, at a higher level and on the thread pool. */
export async function encodeSharedBody(content: Buffer, encoding: Encoding): Promise<EncodedBody> {
  if (encoding === "identity") return createEncodedBody(content, encoding);
  return createEncodedBody(await ASYNC_COMPRESSORS[encoding](content, HIGH_COMPRESSION), encoding);
}
