import { createRoute } from "@hono/zod-openapi";
import { createSeasonCalendar, summarizeEventCategories } from "@set-a-set/domain";
import { z } from "zod";
import {
  loadCompetitionMatches,
  loadEventCategoryMatches,
  requireCompetition,
} from "../data/competitions";
import { ApiError } from "../http/api-error";
import { createRouter, describeResponses } from "../http/router";
import { sendCachedJson } from "../http/send-json";
import { competitionSchema, eventCategorySchema } from "../schemas/competitions";
import { matchSchema } from "../schemas/matches";
import { idParamsSchema, makeOptional, seasonSchema } from "../schemas/parameters";

const MAX_CATEGORY_LENGTH = 500;

const categoryNameSchema = z
  .string()
  .max(MAX_CATEGORY_LENGTH)
  // PostgreSQL rejects a text parameter that contains NUL.
  .refine((name) => !name.includes("\0"), "Invalid input: must not contain NUL");

const calendarRoute = createRoute({
  method: "get",
  path: "/",
  summary: "The competitions of one season, newest first, and the list of seasons",
  request: {
    query: z.object({
      season: makeOptional(seasonSchema, "A calendar year; the latest by default."),
    }),
  },
  responses: describeResponses(
    z.object({ seasons: z.array(z.int()), competitions: z.array(competitionSchema) }),
  ),
});

const competitionRoute = createRoute({
  method: "get",
  path: "/{id}",
  summary: "One competition's categories and their podiums",
  request: { params: idParamsSchema },
  responses: describeResponses(
    z.object({ competition: competitionSchema, categories: z.array(eventCategorySchema) }),
  ),
});

const categoryMatchesRoute = createRoute({
  method: "get",
  path: "/{id}/matches",
  summary: "The matches of one category of a competition, newest first",
  request: {
    params: idParamsSchema,
    query: z.object({
      category: makeOptional(categoryNameSchema, "By default, the matches with no category."),
    }),
  },
  responses: describeResponses(
    z.object({ competition: competitionSchema, matches: z.array(matchSchema) }),
  ),
});

export const competitionRoutes = createRouter()
  .openapi(calendarRoute, (context) =>
    sendCachedJson(context, ({ competitions }) =>
      createSeasonCalendar(competitions, context.req.valid("query").season),
    ),
  )
  .openapi(competitionRoute, (context) =>
    sendCachedJson(context, async (dataset) => {
      const competition = requireCompetition(dataset, context.req.valid("param").id);
      const matches = await loadCompetitionMatches(dataset, competition);
      return { competition, categories: summarizeEventCategories(matches) };
    }),
  )
  .openapi(categoryMatchesRoute, (context) =>
    sendCachedJson(context, async (dataset) => {
      const competition = requireCompetition(dataset, context.req.valid("param").id);
      const { category = null } = context.req.valid("query");
      const matches = await loadEventCategoryMatches(dataset, competition, category);
      if (matches.length === 0) throw new ApiError(404, "Category not found");
      return { competition, matches };
    }),
  );
