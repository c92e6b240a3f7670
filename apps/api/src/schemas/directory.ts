import { ABSOLUTE_DIVISIONS, type DirectoryPayload } from "@set-a-set/domain";
import { z } from "zod";
import { athleteRowShape as row, clubSchema } from "./athletes";

function createDictionarySchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<{ values: Value[]; indexes: number[] }> {
  return z
    .object({ values: z.array(valueSchema), indexes: z.array(z.int()) })
    .describe("The value of row n is values[indexes[n]].");
}

export const directorySchema: z.ZodType<DirectoryPayload> = z.object({
  dataVersion: z.string(),
  clubs: z.array(clubSchema),
  athletes: z
    .object({
      id: z.array(z.int()),
      name: z.array(row.name),
      gender: z.array(row.gender),
      clubId: createDictionarySchema(row.clubId),
      state: z.array(row.state),
      category: z.array(row.category),
      rating: z.array(row.rating),
      active: z.array(row.active),
      updatedAt: createDictionarySchema(row.updatedAt),
      weeklyChange: z.array(row.weeklyChange),
      form: z.array(row.form),
      lastPlayedOn: createDictionarySchema(row.lastPlayedOn),
    })
    .describe("Columns of equal length, ordered by rating, name and id."),
  absoluteRankings: z
    .object({
      athleteId: z.array(z.int()),
      gender: z.array(row.gender),
      division: z.array(z.enum(ABSOLUTE_DIVISIONS)),
      position: z.array(z.int()),
      points: z.array(z.int()),
    })
    .describe("Columns of equal length, ordered by position."),
});
