import { createRoute } from "@hono/zod-openapi";
import { z } from "zod";
import { createRouter, describeResponses } from "../http/router";

const healthRoute = createRoute({
  method: "get",
  path: "/",
  summary: "200 when the data is loaded and the database answers",
  responses: describeResponses(z.object({ status: z.literal("ok") })),
});

export const healthRoutes = createRouter().openapi(healthRoute, (context) => {
  context.get("store").assertHealthy();
  return context.json({ status: "ok" as const }, 200, { "cache-control": "no-store" });
});
