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
export async function sendCachedJson<Body>(
  context: Context<ApiEnv>,
  createBody: (dataset: Dataset) => Body | Promise<Body>,
): Promise<JsonResponse<Body>> {
  const encoding = negotiateEncoding(context);
  const cacheKey = `${encoding} ${context.req.url}`;
  const body = await context.get("store").readDataset(async (dataset) => {
    const cachedBody = dataset.responseCache.get(cacheKey);
    if (cachedBody) return cachedBody;
    const newBody = await encodeJson(await createBody(dataset), encoding);
    dataset.responseCache.set(cacheKey, newBody);
    return newBody;
  });
  return sendEncodedJson(context, body);
}
