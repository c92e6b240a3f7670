import type { Competition, EventCategorySummary } from "@set-a-set/domain";
import { z } from "zod";
import { daySchema } from "./parameters";

export const competitionSchema: z.ZodType<Competition> = z
  .object({
    id: z.string(),
    name: z.string(),
    startDate: daySchema,
    endDate: daySchema,
    season: z.int(),
    level: z.string().describe("Empty when unknown."),
  })
  .meta({ id: "Competition" });

export const eventCategorySchema: z.ZodType<EventCategorySummary> = z
  .object({
    name: z.string().describe("Empty for the matches that have no category."),
    matchCount: z.int(),
    podium: z
      .array(
        z.object({
          position: z.int(),
          entrant: z.object({ id: z.string().nullable(), name: z.string().nullable() }),
        }),
      )
      .describe("Only the placings that the results settle."),
  })
  .meta({ id: "EventCategory" });
