import { createRoute } from "@hono/zod-openapi";
import {
  ABSOLUTE_DIVISIONS,
  findStandingLocation,
  getAbsoluteDivisions,
  listAbsoluteStandings,
  listRisers,
  rankClubs,
} from "@set-a-set/domain";
import { z } from "zod";
import { createRouter, describeResponses } from "../http/router";
import { sendCachedJson } from "../http/send-json";
import { athleteRowShape } from "../schemas/athletes";
import { clubStandingSchema } from "../schemas/clubs";
import {
  categoryOfGenderCheck,
  categorySchema,
  genderSchema,
  idSchema,
  makeOptional,
  pageParameters,
  standingsParameters,
  stateParameter,
  stateSchema,
} from "../schemas/parameters";

const listQuerySchema = z.object({
  ...standingsParameters,
  category: makeOptional(categorySchema, "Keeps the athletes of one category."),
});

const locationRoute = createRoute({
  method: "get",
  path: "/location",
  summary: "Where one athlete is in the ranking or in a division",
  request: {
    query: listQuerySchema
      .omit({ offset: true, limit: true })
      .extend({ athleteId: idSchema })
      .check(categoryOfGenderCheck),
  },
  responses: describeResponses(
    z.object({
      location: z
        .object({ index: z.int().describe("The offset of the row."), position: z.int() })
        .nullable()
        .describe("Null when the athlete is not in the list."),
    }),
  ),
});

const risersRoute = createRoute({
  method: "get",
  path: "/risers",
  summary: "The active athletes who gained points this week, largest gain first",
  request: { query: listQuerySchema.check(categoryOfGenderCheck) },
  responses: describeResponses(
    z.object({
      total: z.int(),
      athletes: z.array(z.object({ ...athleteRowShape, position: z.int() })),
    }),
  ),
});

const absoluteRoute = createRoute({
  method: "get",
  path: "/absolute",
  summary: "One division of the federation's Ranking Absoluto",
  request: {
    query: z
      .object({
        gender: genderSchema,
        division: z.enum(ABSOLUTE_DIVISIONS),
        state: stateParameter,
        ...pageParameters,
      })
      .refine(({ gender, division }) => getAbsoluteDivisions(gender).includes(division), {
        path: ["division"],
        error: "Invalid option: gender F has the divisions A to E",
      }),
  },
  responses: describeResponses(
    z.object({
      total: z.int(),
      athletes: z.array(
        z.object({
          ...athleteRowShape,
          position: z.int().describe("The position in the state when one is given."),
          publishedPosition: z.int(),
          points: z.int(),
        }),
      ),
    }),
  ),
});

const clubRankingRoute = createRoute({
  method: "get",
  path: "/clubs",
  summary: "Clubs by the mean rating of their five best active athletes of one gender",
  request: {
    query: z.object({
      gender: genderSchema,
      state: makeOptional(stateSchema, "Keeps the clubs of one state."),
    }),
  },
  responses: describeResponses(z.object({ clubs: z.array(clubStandingSchema) })),
});

export const rankingViewRoutes = createRouter()
  .openapi(locationRoute, (context) =>
    sendCachedJson(context, ({ directory }) => ({
      location: findStandingLocation(directory, context.req.valid("query")),
    })),
  )
  .openapi(risersRoute, (context) =>
    sendCachedJson(context, ({ directory }) => listRisers(directory, context.req.valid("query"))),
  )
  .openapi(absoluteRoute, (context) =>
    sendCachedJson(context, ({ directory }) =>
      listAbsoluteStandings(directory, context.req.valid("query")),
    ),
  )
  .openapi(clubRankingRoute, (context) =>
    sendCachedJson(context, ({ directory }) => ({
      clubs: rankClubs(directory, context.req.valid("query")),
    })),
  );
