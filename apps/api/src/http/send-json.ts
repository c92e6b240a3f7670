import type { Context, TypedResponse } from "hono";
import type { Dataset } from "../data/dataset";
import { encodeBody, type EncodedBody } from "./encoded-body";
import { createCacheKey } from "./response-cache";
import type { ApiEnv } from "./router";
import { negotiateEncoding, sendBody } from "./send-body";

export type JsonResponse<Body> = Response & TypedResponse<Body, 200, "json">;

export function serializeJson(value: unknown): Buffer {
  return Buffer.from(JSON.stringify(value));
}

/** Sends `body`, which must be a serialized `Body`, typed for Hono's client. */
export function sendEncodedJson<Body>(
  context: Context<ApiEnv>,
  body: EncodedBody,
): JsonResponse<Body> {
  return sendBody(context, body) as JsonResponse<Body>;
}

export function sendJson<Body>(context: Context<ApiEnv>, value: Body): JsonResponse<Body> {
  return sendEncodedJson(context, encodeBody(serializeJson(value), negotiateEncoding(context)));
}

/**
 * Sends the serialized `Body` that `createContent` returns and caches it until the data version
 * changes, so `createContent` must depend on nothing but its dataset and the request's URL.
 */
export function sendCachedContent<Body>(
  context: Context<ApiEnv>,
  createContent: (dataset: Dataset) => Buffer | Promise<Buffer>,
): Promise<JsonResponse<Body>> {
  const encoding = negotiateEncoding(context);
  return context.env.store.readDataset(async (dataset) => {
    const body = encodeBody(await createContent(dataset), encoding);
    dataset.responseCache.set(createCacheKey(context.req.url, encoding), body);
    return sendEncodedJson(context, body);
  });
}

/** Sends the result of `createBody` as JSON, cached as `sendCachedContent` describes. */
export function sendCachedJson<Body>(
  context: Context<ApiEnv>,
  createBody: (dataset: Dataset) => Body | Promise<Body>,
): Promise<JsonResponse<Body>> {
  return sendCachedContent(context, async (dataset) => serializeJson(await createBody(dataset)));
}
