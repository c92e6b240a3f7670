import { createRoute } from "@hono/zod-openapi";
import { z } from "zod";
import { createRouter, describeResponses } from "../http/router";
import type { JsonResponse } from "../http/send-json";

const healthRoute = createRoute({
  method: "get",
  path: "/",
  summary: "200 when the data is loaded and the database answers",
  responses: describeResponses(z.object({ status: z.literal("ok") })),
});

export const healthRoutes = createRouter().openapi(healthRoute, (context) => {
  context.env.store.assertHealthy();
  // `context.json` would build a Headers object; see send-body.ts.
  const headers = { "cache-control": "no-store", "content-type": "application/json" };
  return new Response('{"status":"ok"}', { headers }) as JsonResponse<{ status: "ok" }>;
});
