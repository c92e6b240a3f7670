import {
  ABSOLUTE_DIVISIONS,
  type AbsoluteRankingEntry,
  type AthletePage,
  type AthleteRow,
  type Club,
  type RatingSnapshot,
} from "@set-a-set/domain";
import { z } from "zod";
import { categorySchema, daySchema, genderSchema, stateSchema } from "./parameters";

export const clubSchema: z.ZodType<Club> = z
  .object({
    id: z.string(),
    name: z.string(),
    city: z.string().describe("Empty when unknown."),
    state: stateSchema.nullable(),
  })
  .meta({ id: "Club" });

export const athleteRowShape = {
  id: z.string(),
  federationId: z.string(),
  name: z.string(),
  gender: genderSchema,
  clubId: z.string().nullable(),
  state: stateSchema.nullable(),
  category: categorySchema,
  rating: z.int(),
  nationalRank: z.int().nullable().describe("Position among the active athletes of the gender."),
  active: z.boolean(),
  updatedAt: z.iso.datetime(),
  club: z.union([clubSchema, z.null()]),
  weeklyChange: z.int().nullable().describe("Null for an athlete with no earlier snapshot."),
  form: z.string().describe("The last ten counted results, newest first, such as WWLW."),
  lastPlayedOn: daySchema.nullable(),
};

export const athleteRowSchema: z.ZodType<AthleteRow> = z
  .object(athleteRowShape)
  .meta({ id: "AthleteRow" });

export const standingsSchema: z.ZodType<AthletePage> = z
  .object({
    total: z.int(),
    athletes: z.array(
      z.object({
        ...athleteRowShape,
        position: z.int().describe("Position in the filtered list; ties share one."),
        positionChange: z
          .int()
          .nullable()
          .describe("Positions gained this week; null when new to the list."),
      }),
    ),
  })
  .meta({ id: "Standings" });

export const absoluteRankingSchema: z.ZodType<AbsoluteRankingEntry> = z
  .object({
    athleteId: z.string(),
    gender: genderSchema,
    division: z.enum(ABSOLUTE_DIVISIONS),
    position: z.int(),
    points: z.int(),
  })
  .meta({ id: "AbsoluteRankingEntry" });

export const snapshotSchema: z.ZodType<RatingSnapshot> = z
  .object({
    athleteId: z.string(),
    weekStart: daySchema,
    season: z.int(),
    rating: z.int(),
    category: categorySchema,
    change: z.int().nullable().describe("Null for the athlete's first snapshot."),
  })
  .meta({ id: "RatingSnapshot" });
