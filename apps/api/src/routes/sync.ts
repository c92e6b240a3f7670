import { createRoute } from "@hono/zod-openapi";
import type { LatestSync } from "@set-a-set/domain";
import { z } from "zod";
import { createRouter, describeResponses } from "../http/router";
import { sendJson } from "../http/send-json";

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

// Not cached: a run starts and fails without changing the data version.
export const syncRoutes = createRouter().openapi(latestSyncRoute, (context) =>
  sendJson(context, context.get("store").getLatestSync()),
);
