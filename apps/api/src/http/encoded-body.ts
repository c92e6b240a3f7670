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

const FAST_COMPRESSION = 1;
export const HIGH_COMPRESSION = 6;

const MIN_COMPRESSED_BYTES = 1024;
// Below this size, dispatching to the thread pool costs more than compressing.
const MIN_THREAD_POOL_BYTES = 32 * 1024;

const brotliCompressAsync = promisify(brotliCompress);
const gzipAsync = promisify(gzip);

function compress(
  content: Buffer,
  encoding: "br" | "gzip",
  level: number,
): Buffer | Promise<Buffer> {
  const isSmall = content.length < MIN_THREAD_POOL_BYTES;
  if (encoding === "gzip") return (isSmall ? gzipSync : gzipAsync)(content, { level });
  const params = { [constants.BROTLI_PARAM_QUALITY]: level };
  return (isSmall ? brotliCompressSync : brotliCompressAsync)(content, { params });
}

/** `bytes` must already be in `encoding`. */
export function createBody(bytes: Uint8Array, encoding: Encoding): EncodedBody {
  // A copy, because a cached Buffer would retain the larger allocation that it is a slice of.
  return { bytes: new Uint8Array(bytes), encoding, etag: `"${hash("sha1", bytes, "base64url")}"` };
}

export async function encodeBody(
  content: Buffer,
  encoding: Encoding,
  level = FAST_COMPRESSION,
): Promise<EncodedBody> {
  if (encoding === "identity" || content.length < MIN_COMPRESSED_BYTES) {
    return createBody(content, "identity");
  }
  return createBody(await compress(content, encoding, level), encoding);
}
