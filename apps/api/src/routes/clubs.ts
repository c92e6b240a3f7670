import { createRoute } from "@hono/zod-openapi";
import { MAX_CLUB_RESULTS, searchClubs } from "@set-a-set/domain";
import { z } from "zod";
import { CLUB_MATCH_COUNT, loadClubMatches, requireClubProfile } from "../data/clubs";
import { createRouter, describeResponses } from "../http/router";
import { sendCachedJson } from "../http/send-json";
import { clubProfileSchema, clubSearchSchema } from "../schemas/clubs";
import { matchSchema } from "../schemas/matches";
import { idParamsSchema, makeOptional, searchTextSchema, stateSchema } from "../schemas/parameters";

const clubSearchRoute = createRoute({
  method: "get",
  path: "/",
  summary: `Up to ${MAX_CLUB_RESULTS} clubs by name`,
  request: {
    query: z.object({
      q: searchTextSchema.describe("Each word must start a word of the club's name."),
      state: makeOptional(stateSchema, "Keeps the clubs of one state."),
    }),
  },
  responses: describeResponses(clubSearchSchema),
});

const clubRoute = createRoute({
  method: "get",
  path: "/{id}",
  summary: "One club's athletes and its positions in the club rankings",
  request: { params: idParamsSchema },
  responses: describeResponses(clubProfileSchema),
});

const clubMatchesRoute = createRoute({
  method: "get",
  path: "/{id}/matches",
  summary: `The ${CLUB_MATCH_COUNT} newest matches of one club's current athletes`,
  request: { params: idParamsSchema },
  responses: describeResponses(z.object({ matches: z.array(matchSchema) })),
});

export const clubRoutes = createRouter()
  .openapi(clubSearchRoute, (context) =>
    sendCachedJson(context, ({ directory }) => searchClubs(directory, context.req.valid("query"))),
  )
  .openapi(clubRoute, (context) =>
    sendCachedJson(context, (dataset) =>
      requireClubProfile(dataset, context.req.valid("param").id),
    ),
  )
  .openapi(clubMatchesRoute, (context) =>
    sendCachedJson(context, async (dataset) => {
      const profile = requireClubProfile(dataset, context.req.valid("param").id);
      return { matches: await loadClubMatches(dataset, profile) };
    }),
  );
