import type { MiddlewareHandler } from "hono";
import type { DatasetStore } from "../data/dataset-store";
import { createCacheKey } from "../http/response-cache";
import type { ApiEnv } from "../http/router";
import { negotiateEncoding, sendBody } from "../http/send-body";

/** Answers a URL that `sendCachedContent` has answered before, which needs no second validation. */
export function serveCachedResponses(store: DatasetStore): MiddlewareHandler<ApiEnv> {
  return async (context, next) => {
    const body = store.getCachedBody(createCacheKey(context.req.url, negotiateEncoding(context)));
    return body ? sendBody(context, body) : next();
  };
}
