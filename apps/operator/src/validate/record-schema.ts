import {
  ABSOLUTE_DIVISIONS,
  CATEGORIES,
  GENDERS,
  MAX_SET_COUNT,
  STATE_CODES,
  formatPersonName,
  getAbsoluteDivisions,
  isCategoryOf,
  parseClubLabel,
  type CalendarDay,
} from "@set-a-set/domain";
import { z } from "zod";
import type { ImportRecord, MatchRecord } from "../import/records";
import {
  createDaySchema,
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
} from "./field-schemas";

const MAX_INTEGER = 2 ** 31 - 1;
const MAX_RATING = 99_999;
const MAX_SET_POINTS = 999;
const MAX_ID_LENGTH = 64;

export const federationNumberSchema = createIntegerSchema("federation number", 1, MAX_INTEGER);
export const matchIdSchema = createTextSchema("match id", MAX_ID_LENGTH);

const location = z.string();
const gender = z.enum(GENDERS);
const category = z.enum(CATEGORIES);
const division = z.enum(ABSOLUTE_DIVISIONS);
const state = z.enum(STATE_CODES).optional();
const personName = createRequiredTextSchema("name").overwrite(formatPersonName);
const opponentName = createTextSchema("name").overwrite(formatPersonName);
const rating = createIntegerSchema("rating", 0, MAX_RATING);
const ratingChange = createIntegerSchema("rating change", -MAX_RATING, MAX_RATING);
const setCount = createIntegerSchema("set count", 0, MAX_SET_COUNT);
const points = createIntegerSchema("set points", 0, MAX_SET_POINTS);
const score = {
  setsA: setCount,
  setsB: setCount,
  sets: z
    .array(z.object({ pointsA: points, pointsB: points }))
    .max(MAX_SET_COUNT, `a match has at most ${MAX_SET_COUNT} sets`),
};

function hasResult(match: MatchRecord): boolean {
  const { walkover, winnerSide, sets, setsA, setsB } = match;
  return walkover || winnerSide !== null || sets.length + setsA + setsB > 0;
}

function hasDistinctAthletes({ athleteA, athleteB }: MatchRecord): boolean {
  return athleteA.id === undefined || athleteA.id !== athleteB.id;
}

/** Creates the schema that every source's records pass. No date may be after `latestDay`. */
export function createRecordSchema(latestDay: CalendarDay): z.ZodType<ImportRecord> {
  const date = createDaySchema("date", latestDay);
  const week = createDaySchema("week", latestDay);
  const eventName = createTextSchema("event name");
  const matchSide = z.object({
    id: federationNumberSchema.optional(),
    name: opponentName.optional(),
    ratingBefore: rating.optional(),
    ratingChange: ratingChange.optional(),
    ratedWeek: week.optional(),
  });

  return z.discriminatedUnion("kind", [
    z.object({
      kind: z.literal("rejection"),
      location,
      cause: z.string(),
      matchId: matchIdSchema.optional(),
    }),
    z
      .object({
        kind: z.literal("athlete"),
        location,
        id: federationNumberSchema,
        name: personName,
        gender,
        clubLabel: createTextSchema("club"),
        state,
        category,
        rating,
        active: z.boolean().optional(),
        week: week.optional(),
      })
      .check(({ value, issues }) => {
        if (isCategoryOf(value.gender, value.category)) return;
        const message = `category must be A to J for gender F, received ${String(value.category)}`;
        issues.push({ code: "custom", input: value, message });
      }),
    z.object({
      kind: z.literal("club"),
      location,
      name: createTextSchema("name").refine(parseClubLabel, "name has no Latin letter or digit"),
      state,
      city: createTextSchema("city").optional(),
    }),
    z.object({
      kind: z.literal("rating"),
      location,
      athleteId: federationNumberSchema,
      week,
      rating,
      category: category.optional(),
    }),
    z
      .object({
        kind: z.literal("match"),
        location,
        id: matchIdSchema.optional(),
        playOrder: z.int().optional(),
        eventId: createTextSchema("event id", MAX_ID_LENGTH).optional(),
        competitionName: createRequiredTextSchema("competition"),
        level: createTextSchema("level").optional(),
        eventCategory: createTextSchema("event category").optional(),
        phase: createTextSchema("phase").optional(),
        date,
        athleteA: matchSide,
        athleteB: matchSide,
        winnerSide: z.enum(["A", "B"]).nullable(),
        isWinnerDerived: z.boolean().optional(),
        isSetCountDerived: z.boolean().optional(),
        walkover: z.boolean(),
        ...score,
      })
      .refine(hasDistinctAthletes, "both sides are the same athlete")
      .refine(hasResult, "the match has no sets and no winner"),
    z.object({
      kind: z.literal("profile"),
      location,
      athleteId: federationNumberSchema,
      name: personName,
      state,
      events: z.array(z.object({ date, eventName, ratingBefore: rating, ratingAfter: rating })),
      matches: z.array(
        z.object({ date, eventName, opponentName, ratingBefore: rating, ratingChange, ...score }),
      ),
    }),
    z.object({ kind: z.literal("absolute-list"), location, gender, division }),
    z
      .object({
        kind: z.literal("absolute-entry"),
        location,
        gender,
        division,
        athleteId: federationNumberSchema,
        position: createIntegerSchema("position", 1, MAX_INTEGER),
        points: createIntegerSchema("points", 0, MAX_INTEGER),
      })
      .refine(
        (entry) => getAbsoluteDivisions(entry.gender).includes(entry.division),
        "division must be A to E for gender F",
      ),
  ]);
}
