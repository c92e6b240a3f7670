import { createRoute } from "@hono/zod-openapi";
import { isCategoryOf, listStandings } from "@set-a-set/domain";
import { z } from "zod";
import { serializeStandings } from "../http/list-json";
import { createRouter, describeResponses } from "../http/router";
import { sendCachedJson } from "../http/send-json";
import { standingsSchema } from "../schemas/athletes";
import { categorySchema, standingsParameters } from "../schemas/parameters";

export const divisionRoute = createRoute({
  method: "get",
  path: "/",
  summary: "The active athletes of one category, by rating",
  request: {
    query: z
      .object({ ...standingsParameters, category: categorySchema })
      .refine(({ gender, category }) => isCategoryOf(gender, category), {
        path: ["category"],
        error: "Invalid option: gender F has the categories A to J",
      }),
  },
  responses: describeResponses(standingsSchema),
});

export const divisionRoutes = createRouter().openapi(divisionRoute, (context) =>
  sendCachedJson(
    context,
    ({ directory }) => listStandings(directory, context.req.valid("query")),
    serializeStandings,
  ),
);
