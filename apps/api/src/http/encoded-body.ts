import { hash } from "node:crypto";
import { compressContent } from "./compression";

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
  return createBody(await compressContent(content, encoding, level), encoding);
}
