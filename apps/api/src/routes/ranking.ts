import { createRoute } from "@hono/zod-openapi";
import { listStandings } from "@set-a-set/domain";
import { z } from "zod";
import { createRouter, describeResponses } from "../http/router";
import { sendCachedJson } from "../http/send-json";
import { standingsSchema } from "../schemas/athletes";
import { standingsParameters } from "../schemas/parameters";

export const rankingRoute = createRoute({
  method: "get",
  path: "/",
  summary: "The active athletes of one gender, by rating",
  request: { query: z.object(standingsParameters) },
  responses: describeResponses(standingsSchema),
});

export const rankingRoutes = createRouter().openapi(rankingRoute, (context) =>
  sendCachedJson(context, ({ directory }) => listStandings(directory, context.req.valid("query"))),
);
