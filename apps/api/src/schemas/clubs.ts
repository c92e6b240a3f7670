import type { ClubProfile, ClubSearchResult, ClubStanding } from "@set-a-set/domain";
import { z } from "zod";
import { athleteRowSchema, clubSchema } from "./athletes";
import { genderSchema } from "./parameters";

const clubSummaryShape = { club: clubSchema, athleteCount: z.int().describe("Active athletes.") };

export const clubSearchSchema: z.ZodType<ClubSearchResult> = z.object({
  clubs: z.array(z.object(clubSummaryShape)),
  truncated: z.boolean(),
});

export const clubStandingSchema: z.ZodType<ClubStanding> = z
  .object({ ...clubSummaryShape, meanRating: z.number().nullable(), position: z.int().nullable() })
  .meta({
    id: "ClubStanding",
    description: "meanRating and position are null with fewer than five athletes of the gender.",
  });

export const clubProfileSchema: z.ZodType<ClubProfile> = z.object({
  club: clubSchema,
  athletes: z.array(athleteRowSchema).describe("By rating, inactive athletes included."),
  ranks: z.array(
    z.object({
      gender: genderSchema,
      meanRating: z.number(),
      nationalPosition: z.int(),
      statePosition: z.int().nullable().describe("Null for a club with no state."),
    }),
  ),
});
