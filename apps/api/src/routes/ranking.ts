import { createRoute } from "@hono/zod-openapi";
import { findStandings, type AthletePage } from "@set-a-set/domain";
import { z } from "zod";
import { serializeStandings } from "../http/list-json";
import { createRouter, describeResponses } from "../http/router";
import { sendCachedContent } from "../http/send-json";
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
  sendCachedContent<AthletePage>(context, ({ directory }) =>
    serializeStandings(findStandings(directory, context.req.valid("query"))),
  ),
);
