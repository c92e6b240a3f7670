import { createRoute } from "@hono/zod-openapi";
import { filterMatches, filterSnapshots, findAthletes } from "@set-a-set/domain";
import { z } from "zod";
import { requireAthlete } from "../data/dataset";
import { loadHistory, loadSnapshots } from "../data/history";
import { buildAthleteMatchQuery, loadMatches } from "../data/matches";
import { loadProfile } from "../data/profile";
import { createRouter, describeResponses } from "../http/router";
import { sendCachedJson } from "../http/send-json";
import {
  absoluteRankingSchema,
  athleteRowSchema,
  athleteRowShape,
  snapshotSchema,
} from "../schemas/athletes";
import { matchSchema, winLossShape } from "../schemas/matches";
import {
  idParamsSchema,
  idSchema,
  makeOptional,
  searchTextSchema,
  seasonParameter,
} from "../schemas/parameters";

const MAX_ID_COUNT = 200;

export const athleteRowsRoute = createRoute({
  method: "get",
  path: "/",
  summary: "The rows of several athletes, in the order requested, without the unknown ones",
  request: {
    query: z.object({
      ids: z
        .string()
        .transform((ids) => ids.split(",").filter(Boolean))
        .pipe(z.array(idSchema).max(MAX_ID_COUNT))
        .describe(`Up to ${MAX_ID_COUNT} comma-separated ids.`),
    }),
  },
  responses: describeResponses(z.object({ athletes: z.array(athleteRowSchema) })),
});

export const profileRoute = createRoute({
  method: "get",
  path: "/{id}",
  summary: "One athlete's row and record",
  request: { params: idParamsSchema },
  responses: describeResponses(
    z.object({
      athlete: athleteRowSchema,
      club: athleteRowShape.club,
      ...winLossShape,
      winRate: z.number().nullable().describe("A percentage; null with no counted match."),
      recent: z.object({ ...winLossShape, results: z.array(z.enum(["W", "L"])) }),
      seasons: z.array(z.int()),
      absoluteRankings: z.array(absoluteRankingSchema),
    }),
  ),
});

export const ratingsRoute = createRoute({
  method: "get",
  path: "/{id}/ratings",
  summary: "One athlete's weekly ratings, oldest first",
  request: { params: idParamsSchema, query: z.object({ season: seasonParameter }) },
  responses: describeResponses(z.object({ snapshots: z.array(snapshotSchema) })),
});

export const matchesRoute = createRoute({
  method: "get",
  path: "/{id}/matches",
  summary: "One athlete's matches, newest first",
  request: {
    params: idParamsSchema,
    query: z.object({
      season: seasonParameter,
      competition: makeOptional(
        searchTextSchema,
        "Each word must start a word of the competition's name.",
      ),
    }),
  },
  responses: describeResponses(z.object({ matches: z.array(matchSchema) })),
});

export const historyRoute = createRoute({
  method: "get",
  path: "/{id}/history",
  summary: "Everything published about one athlete",
  request: { params: idParamsSchema },
  responses: describeResponses(
    z.object({
      athlete: athleteRowSchema,
      absoluteRankings: z.array(absoluteRankingSchema),
      matches: z.array(matchSchema),
      snapshots: z.array(snapshotSchema),
    }),
  ),
});

export const athleteRoutes = createRouter()
  .openapi(athleteRowsRoute, (context) =>
    sendCachedJson(context, ({ directory }) => ({
      athletes: findAthletes(directory, [...new Set(context.req.valid("query").ids)]),
    })),
  )
  .openapi(profileRoute, (context) =>
    sendCachedJson(context, (dataset) =>
      loadProfile(dataset, requireAthlete(dataset, context.req.valid("param").id)),
    ),
  )
  .openapi(ratingsRoute, (context) =>
    sendCachedJson(context, async (dataset) => {
      const athlete = requireAthlete(dataset, context.req.valid("param").id);
      const snapshots = await loadSnapshots(dataset, athlete);
      return { snapshots: filterSnapshots(snapshots, context.req.valid("query").season) };
    }),
  )
  .openapi(matchesRoute, (context) =>
    sendCachedJson(context, async (dataset) => {
      const athlete = requireAthlete(dataset, context.req.valid("param").id);
      const matches = await loadMatches(
        dataset,
        buildAthleteMatchQuery(dataset.database, athlete.id),
      );
      return { matches: filterMatches(matches, context.req.valid("query")) };
    }),
  )
  .openapi(historyRoute, (context) =>
    sendCachedJson(context, (dataset) =>
      loadHistory(dataset, requireAthlete(dataset, context.req.valid("param").id)),
    ),
  );
