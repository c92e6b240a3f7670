import type {
  AthleteHistory,
  AthletePage,
  AthleteRow,
  AthleteWeek,
  DirectoryPayload,
  LatestSync,
  Match,
  SearchResult,
} from "@set-a-set/domain";
import * as v from "valibot";

/**
 * An array whose first item matches `itemSchema`. These schemas detect a foreign response or an
 * older shape, which the first item shows; checking 42,000 rows would block the UI thread.
 */
export function createListSchema<Item>(itemSchema: v.GenericSchema<Item>): v.GenericSchema<Item[]> {
  return v.custom<Item[]>(
    (input) => Array.isArray(input) && (input.length === 0 || v.is(itemSchema, input[0])),
  );
}

/** Accepts any string, so that a code that a newer server adds does not fail installed apps. */
function createCodeSchema<Code extends string>(): v.GenericSchema<Code> {
  return v.custom<Code>((input) => typeof input === "string");
}

const nullableString = v.nullable(v.string());
const nullableNumber = v.nullable(v.number());
const genderSchema = v.picklist(["M", "F"]);
const categorySchema = createCodeSchema<AthleteRow["category"]>();
const stateSchema = v.nullable(createCodeSchema<NonNullable<AthleteRow["state"]>>());
const divisionSchema = createCodeSchema<AthleteHistory["absoluteRankings"][number]["division"]>();

export const copyStampSchema = v.object({ savedAt: v.number(), dataVersion: nullableString });

export const clubSchema = v.object({
  id: v.string(),
  name: v.string(),
  city: v.string(),
  state: stateSchema,
});

export const athleteRowSchema = v.object({
  id: v.string(),
  federationId: v.string(),
  name: v.string(),
  gender: genderSchema,
  clubId: nullableString,
  state: stateSchema,
  category: categorySchema,
  rating: v.number(),
  nationalRank: nullableNumber,
  active: v.boolean(),
  updatedAt: v.string(),
  club: v.nullable(clubSchema),
  weeklyChange: nullableNumber,
  form: v.string(),
  lastPlayedOn: nullableString,
});

const matchAthleteSchema = v.object({
  id: nullableString,
  name: nullableString,
  ratingBefore: nullableNumber,
  ratingChange: nullableNumber,
  ratedWeek: nullableString,
});

export const matchSchema: v.GenericSchema<Match> = v.object({
  id: v.string(),
  competitionId: v.string(),
  date: v.string(),
  athleteAId: nullableString,
  athleteBId: nullableString,
  winnerId: nullableString,
  winnerSide: v.nullable(v.picklist(["A", "B"])),
  walkover: v.boolean(),
  setsA: v.number(),
  setsB: v.number(),
  sets: v.array(
    v.object({ matchId: v.string(), setNo: v.number(), pointsA: v.number(), pointsB: v.number() }),
  ),
  flagged: v.boolean(),
  competition: v.object({ id: v.string(), name: v.string() }),
  eventCategory: nullableString,
  phase: nullableString,
  athleteA: matchAthleteSchema,
  athleteB: matchAthleteSchema,
});

export const athleteListSchema: v.GenericSchema<{ athletes: AthleteRow[] }> = v.object({
  athletes: createListSchema(athleteRowSchema),
});

export const searchResultSchema: v.GenericSchema<SearchResult> = v.object({
  athletes: createListSchema(athleteRowSchema),
  truncated: v.boolean(),
});

export const athletePageSchema: v.GenericSchema<AthletePage> = v.object({
  total: v.number(),
  athletes: createListSchema(
    v.object({ ...athleteRowSchema.entries, position: v.number(), positionChange: nullableNumber }),
  ),
});

export const historySchema: v.GenericSchema<AthleteHistory> = v.object({
  athlete: athleteRowSchema,
  absoluteRankings: createListSchema(
    v.object({
      athleteId: v.string(),
      gender: genderSchema,
      division: divisionSchema,
      position: v.number(),
      points: v.number(),
    }),
  ),
  matches: createListSchema(matchSchema),
  snapshots: createListSchema(
    v.object({
      athleteId: v.string(),
      weekStart: v.string(),
      season: v.number(),
      rating: v.number(),
      category: categorySchema,
      change: nullableNumber,
    }),
  ),
});

export const athleteWeekSchema: v.GenericSchema<AthleteWeek> = v.object({
  athlete: athleteRowSchema,
  weekStart: nullableString,
  results: v.array(v.object({ date: v.string(), result: v.picklist(["W", "L"]) })),
  previousCategory: v.nullable(categorySchema),
  previousPeak: nullableNumber,
});

const numberListSchema = createListSchema(v.number());
const stringListSchema = createListSchema(v.string());
const nullableDictionarySchema = v.object({
  values: createListSchema(nullableString),
  indexes: numberListSchema,
});

export const directoryPayloadSchema: v.GenericSchema<DirectoryPayload> = v.object({
  dataVersion: v.string(),
  clubs: createListSchema(clubSchema),
  athletes: v.object({
    id: numberListSchema,
    name: stringListSchema,
    gender: createListSchema(genderSchema),
    clubId: nullableDictionarySchema,
    state: createListSchema(stateSchema),
    category: createListSchema(categorySchema),
    rating: numberListSchema,
    active: createListSchema(v.boolean()),
    updatedAt: v.object({ values: stringListSchema, indexes: numberListSchema }),
    weeklyChange: createListSchema(nullableNumber),
    form: stringListSchema,
    lastPlayedOn: nullableDictionarySchema,
  }),
  absoluteRankings: v.object({
    athleteId: numberListSchema,
    gender: createListSchema(genderSchema),
    division: createListSchema(divisionSchema),
    position: numberListSchema,
    points: numberListSchema,
  }),
});

export const latestSyncSchema: v.GenericSchema<LatestSync | null> = v.nullable(
  v.object({
    id: v.string(),
    startedAt: v.string(),
    finishedAt: nullableString,
    status: createCodeSchema<LatestSync["status"]>(),
    rowsChanged: v.number(),
    error: nullableString,
    dataUpdatedAt: nullableString,
    dataVersion: v.string(),
  }),
);
