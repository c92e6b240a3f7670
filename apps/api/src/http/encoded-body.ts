import { hash } from "node:crypto";
import { promisify } from "node:util";
import { brotliCompress, brotliCompressSync, constants, gzip, gzipSync } from "node:zlib";
import type { Context } from "hono";
import Negotiator from "negotiator";

/** In order of preference. */
export const ENCODINGS = ["br", "gzip", "identity"] as const;
export type Encoding = (typeof ENCODINGS)[number];

/** A response body that is ready to send any number of times. */
export interface EncodedBody {
  bytes: Uint8Array<ArrayBuffer>;
  encoding: Encoding;
  etag: string;
}

export const FAST_COMPRESSION = 1;
export const HIGH_COMPRESSION = 6;

const MIN_COMPRESSED_BYTES = 1024;
// Below this size, dispatching to the thread pool costs more than compressing.
const MIN_THREAD_POOL_BYTES = 64 * 1024;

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

/** The tag is weak because every encoding of `content` shares it. */
export function createEtag(content: Buffer): string {
  return `W/"${hash("sha1", content, "base64url")}"`;
}

export async function encodeBody(
  content: Buffer,
  encoding: Encoding,
  level: number,
): Promise<EncodedBody> {
  const etag = createEtag(content);
  // Both branches copy: a cached Buffer would retain the larger allocation that it is a slice of.
  if (encoding === "identity" || content.length < MIN_COMPRESSED_BYTES) {
    return { bytes: new Uint8Array(content), encoding: "identity", etag };
  }
  return { bytes: new Uint8Array(await compress(content, encoding, level)), encoding, etag };
}

export function negotiateEncoding(context: Context): Encoding {
  const headers = { "accept-encoding": context.req.header("accept-encoding") };
  const accepted = new Negotiator({ headers }).encodings([...ENCODINGS]);
  return ENCODINGS.find((encoding) => accepted.includes(encoding)) ?? "identity";
}

/** Sends `body`, or 304 when the request's If-None-Match names its ETag. */
export function sendBody(
  context: Context,
  body: EncodedBody,
  { contentType = "application/json", cacheControl = "no-cache" } = {},
): Response {
  const headers = new Headers({
    "cache-control": cacheControl,
    "content-type": contentType,
    etag: body.etag,
    vary: "Accept-Encoding",
  });
  const ifNoneMatch = context.req.header("if-none-match");
  if (ifNoneMatch === "*" || ifNoneMatch?.includes(body.etag.slice("W/".length))) {
    return new Response(null, { status: 304, headers });
  }
  if (body.encoding !== "identity") headers.set("content-encoding", body.encoding);
  headers.set("content-length", String(body.bytes.length));
  return new Response(body.bytes, { headers });
}
