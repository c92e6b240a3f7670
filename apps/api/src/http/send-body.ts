import type { Context } from "hono";
import { LRUCache } from "lru-cache";
import Negotiator from "negotiator";
import { ENCODINGS, type EncodedBody, type Encoding } from "./encoded-body";
import type { ApiEnv } from "./router";

// Headers are read from Node's request and written as a plain object. Building the Fetch API's
// Headers objects would be the largest cost of a cached response.

function selectEncoding(acceptEncoding: string): Encoding {
  const headers = { "accept-encoding": acceptEncoding };
  const accepted = new Negotiator({ headers }).encodings([...ENCODINGS]);
  return ENCODINGS.find((encoding) => accepted.includes(encoding)) ?? "identity";
}

const encodingsByHeader = new LRUCache<string, Encoding>({ max: 32, memoMethod: selectEncoding });

export function negotiateEncoding(context: Context<ApiEnv>): Encoding {
  return encodingsByHeader.memo(context.env.incoming.headers["accept-encoding"] ?? "");
}

/** Sends `body`, or 304 when the request's If-None-Match names its ETag. */
export function sendBody(
  context: Context<ApiEnv>,
  body: EncodedBody,
  { contentType = "application/json", cacheControl = "no-cache" } = {},
): Response {
  const headers: Record<string, string> = {
    "cache-control": cacheControl,
    "content-type": contentType,
    etag: body.etag,
    vary: "Accept-Encoding",
  };
  const ifNoneMatch = context.env.incoming.headers["if-none-match"];
  if (ifNoneMatch === "*" || ifNoneMatch?.includes(body.etag)) {
    return new Response(null, { status: 304, headers });
  }
  if (body.encoding !== "identity") headers["content-encoding"] = body.encoding;
  headers["content-length"] = String(body.bytes.length);
  return new Response(body.bytes, { headers });
}
