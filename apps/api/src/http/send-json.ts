import type { Context, TypedResponse } from "hono";
import type { Dataset } from "../data/dataset";
import {
  encodeBody,
  FAST_COMPRESSION,
  negotiateEncoding,
  sendBody,
  type EncodedBody,
  type Encoding,
} from "./encoded-body";
import { createCacheKey } from "./response-cache";
import type { ApiEnv } from "./router";

export type JsonResponse<Body> = Response & TypedResponse<Body, 200, "json">;

export function encodeJson(value: unknown, encoding: Encoding): Promise<EncodedBody> {
  return encodeBody(Buffer.from(JSON.stringify(value)), encoding, FAST_COMPRESSION);
}

/** Sends `body`, which must be a serialized `Body`, typed for Hono's client. */
export function sendEncodedJson<Body>(context: Context, body: EncodedBody): JsonResponse<Body> {
  return sendBody(context, body) as JsonResponse<Body>;
}

/**
 * Sends the result of `createBody` and caches it until the data version changes, so `createBody`
 * must depend on nothing but its dataset and the request's URL.
 */
export function sendCachedJson<Body>(
  context: Context<ApiEnv>,
  createBody: (dataset: Dataset) => Body | Promise<Body>,
  serializeBody: (body: Body, dataset: Dataset) => string = (body) => JSON.stringify(body),
): Promise<JsonResponse<Body>> {
  const encoding = negotiateEncoding(context);
  return context.get("store").readDataset(async (dataset) => {
    const content = Buffer.from(serializeBody(await createBody(dataset), dataset));
    const body = await encodeBody(content, encoding, FAST_COMPRESSION);
    dataset.responseCache.set(createCacheKey(context.req.url, encoding), body);
    return sendEncodedJson(context, body);
  });
}
