import type { MiddlewareHandler } from "hono";
import type { DatasetStore } from "../data/dataset-store";
import { negotiateEncoding, sendBody } from "../http/encoded-body";
import { createCacheKey } from "../http/response-cache";

/** Answers a URL that `sendCachedJson` has answered before, which needs no second validation. */
export function serveCachedResponses(store: DatasetStore): MiddlewareHandler {
  return async (context, next) => {
    const body = store.getCachedBody(createCacheKey(context.req.url, negotiateEncoding(context)));
    return body ? sendBody(context, body) : next();
  };
}
