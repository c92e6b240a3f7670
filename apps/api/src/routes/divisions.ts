import { createRoute } from "@hono/zod-openapi";
import { listStandings } from "@set-a-set/domain";
import { z } from "zod";
import { createRouter, describeResponses } from "../http/router";
import { sendCachedJson } from "../http/send-json";
import { standingsSchema } from "../schemas/athletes";
import { categoryOfGenderCheck, categorySchema, standingsParameters } from "../schemas/parameters";

export const divisionRoute = createRoute({
  method: "get",
  path: "/",
  summary: "The active athletes of one category, by rating",
  request: {
    query: z
      .object({ ...standingsParameters, category: categorySchema })
      .check(categoryOfGenderCheck),
  },
  responses: describeResponses(standingsSchema),
});

export const divisionRoutes = createRouter().openapi(divisionRoute, (context) =>
  sendCachedJson(context, ({ directory }) => listStandings(directory, context.req.valid("query"))),
);
