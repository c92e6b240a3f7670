import { createRoute } from "@hono/zod-openapi";
import { MAX_SEARCH_RESULTS, searchAthletes, type SearchResult } from "@set-a-set/domain";
import { z } from "zod";
import { createRouter, describeResponses } from "../http/router";
import { serializeSearchResult } from "../http/search-json";
import { sendCachedContent } from "../http/send-json";
import { athleteRowSchema } from "../schemas/athletes";
import {
  categorySchema,
  createIntegerSchema,
  genderSchema,
  makeOptional,
  searchTextSchema,
  stateParameter,
} from "../schemas/parameters";

export const searchRoute = createRoute({
  method: "get",
  path: "/",
  summary: "Athletes by name, club or federation number",
  request: {
    query: z.object({
      q: makeOptional(searchTextSchema, "Each word must start a word of the name or the club."),
      state: stateParameter,
      gender: makeOptional(genderSchema, "Keeps the athletes of one gender."),
      category: makeOptional(categorySchema, "Keeps the athletes of one category."),
      limit: makeOptional(
        createIntegerSchema(1, MAX_SEARCH_RESULTS),
        `Rows to return; ${MAX_SEARCH_RESULTS} by default.`,
      ),
    }),
  },
  responses: describeResponses(
    z.object({ athletes: z.array(athleteRowSchema), truncated: z.boolean() }),
  ),
});

export const searchRoutes = createRouter().openapi(searchRoute, (context) =>
  sendCachedContent<SearchResult>(context, ({ directory, rowJsonCache }) =>
    serializeSearchResult(searchAthletes(directory, context.req.valid("query")), rowJsonCache),
  ),
);
