import type { Match, MatchAthlete } from "@set-a-set/domain";
import { z } from "zod";
import { daySchema } from "./parameters";

const matchAthleteSchema: z.ZodType<MatchAthlete> = z
  .object({
    id: z.string().nullable(),
    name: z.string().nullable(),
    ratingBefore: z.int().nullable(),
    ratingChange: z.int().nullable(),
    ratedWeek: daySchema.nullable().describe("The week in which ratingChange first counted."),
  })
  .meta({
    id: "MatchAthlete",
    description: "id is null for a name-only athlete; every field is null for a hidden one.",
  });

export const matchSchema: z.ZodType<Match> = z
  .object({
    id: z.string(),
    competitionId: z.string(),
    date: daySchema,
    athleteAId: z.string().nullable(),
    athleteBId: z.string().nullable(),
    winnerId: z.string().nullable(),
    winnerSide: z.enum(["A", "B"]).nullable(),
    walkover: z.boolean(),
    setsA: z.int(),
    setsB: z.int(),
    sets: z.array(
      z.object({ matchId: z.string(), setNo: z.int(), pointsA: z.int(), pointsB: z.int() }),
    ),
    flagged: z.boolean().describe("The published score breaks the rules of the sport."),
    competition: z.object({ id: z.string(), name: z.string() }),
    eventCategory: z.string().nullable(),
    phase: z.string().nullable(),
    athleteA: matchAthleteSchema,
    athleteB: matchAthleteSchema,
  })
  .meta({ id: "Match" });

export const winLossShape = { wins: z.int(), losses: z.int() };
