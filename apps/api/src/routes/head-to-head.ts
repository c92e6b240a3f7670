import { createRoute } from "@hono/zod-openapi";
import { countRecord, orientMatches } from "@set-a-set/domain";
import { z } from "zod";
import { requireAthlete } from "../data/dataset";
import { buildAthleteMatchQuery, loadMatches } from "../data/matches";
import { createRouter, describeResponses } from "../http/router";
import { sendCachedJson } from "../http/send-json";
import { matchSchema, winLossShape } from "../schemas/matches";
import { idSchema } from "../schemas/parameters";

export const headToHeadRoute = createRoute({
  method: "get",
  path: "/",
  summary: "The matches between two athletes, newest first, and the record from a's side",
  request: {
    query: z
      .object({ a: idSchema, b: idSchema })
      .refine(({ a, b }) => a !== b, { path: ["b"], error: "Invalid input: must differ from a" }),
  },
  responses: describeResponses(z.object({ ...winLossShape, matches: z.array(matchSchema) })),
});

export const headToHeadRoutes = createRouter().openapi(headToHeadRoute, (context) =>
  sendCachedJson(context, async (dataset) => {
    const { a, b } = context.req.valid("query");
    const athleteId = requireAthlete(dataset, a).id;
    const opponentId = requireAthlete(dataset, b).id;
    const query = buildAthleteMatchQuery(dataset.database, athleteId, opponentId);
    const matches = await loadMatches(dataset, query);
    return { ...countRecord(orientMatches(matches, athleteId)), matches };
  }),
);
