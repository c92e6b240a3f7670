import { createRoute } from "@hono/zod-openapi";
import { memoizeBySource, type LatestSync } from "@set-a-set/domain";
import { z } from "zod";
import { encodeBody, type Encoding } from "../http/encoded-body";
import { createRouter, describeResponses } from "../http/router";
import { negotiateEncoding } from "../http/send-body";
import { sendEncodedJson, sendJson, serializeJson } from "../http/send-json";

const latestSyncSchema: z.ZodType<LatestSync> = z.object({
  id: z.string(),
  startedAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
  status: z.enum(["running", "ok", "failed"]),
  rowsChanged: z.int(),
  error: z.string().nullable(),
  dataUpdatedAt: z.iso.datetime().nullable().describe("End of the last successful import."),
  dataVersion: z.string().describe("Changes whenever the published data changes."),
});

const latestSyncRoute = createRoute({
  method: "get",
  path: "/latest",
  summary: "The latest import, or null before the first",
  responses: describeResponses(latestSyncSchema.nullable()),
});

// Not in the response cache: a run starts and fails without changing the data version.
const encodeLatestSync = memoizeBySource((latestSync: LatestSync, encoding: Encoding) =>
  encodeBody(serializeJson(latestSync), encoding),
);

export const syncRoutes = createRouter().openapi(latestSyncRoute, (context) => {
  const latestSync = context.env.store.getLatestSync();
  if (!latestSync) return sendJson<LatestSync | null>(context, null);
  const body = encodeLatestSync(latestSync, negotiateEncoding(context));
  return sendEncodedJson<LatestSync | null>(context, body);
});
