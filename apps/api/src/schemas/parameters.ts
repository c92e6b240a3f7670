import {
  CATEGORIES,
  GENDERS,
  isCategoryOf,
  MAX_QUERY_LENGTH,
  PAGE_SIZE,
  STATE_CODES,
  type Category,
  type Gender,
} from "@set-a-set/domain";
import { z } from "zod";

const MAX_ID_LENGTH = 200;
const MAX_PAGE_SIZE = 200;

type OptionalParameter<Value> = z.ZodOptional<z.ZodType<Value | undefined, string>>;

/** Makes a query parameter optional. An empty value, as in `?state=`, counts as absent. */
export function makeOptional<Value>(
  schema: z.ZodType<Value>,
  description: string,
): OptionalParameter<Value> {
  return z
    .preprocess((value: string) => (value === "" ? undefined : value), schema.optional())
    .optional()
    .meta({ description });
}

export function createIntegerSchema(min: number, max = Number.MAX_SAFE_INTEGER): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === "string" && /^-?\d+$/.test(value) ? Number(value) : value),
    z.int().min(min).max(max),
  );
}

export const genderSchema = z.enum(GENDERS);
export const categorySchema = z.enum(CATEGORIES);
export const stateSchema = z.enum(STATE_CODES);
export const daySchema = z.iso.date();
export const seasonSchema = createIntegerSchema(1, 9999);
export const searchTextSchema = z.string().max(MAX_QUERY_LENGTH);

export const categoryOfGenderCheck = z.refine<{ gender: Gender; category?: Category }>(
  ({ gender, category }) => category === undefined || isCategoryOf(gender, category),
  { path: ["category"], error: "Invalid option: gender F has the categories A to J" },
);

/** Ids are opaque to clients, so an id of any shape is looked up and answered with 404. */
export const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
export const idParamsSchema = z.object({ id: idSchema });

export const stateParameter = makeOptional(stateSchema, "Keeps the athletes of one state.");
export const seasonParameter = makeOptional(
  seasonSchema,
  "A calendar year; every season by default.",
);

export const pageParameters = {
  offset: makeOptional(createIntegerSchema(0), "Rows to skip; 0 by default."),
  limit: makeOptional(
    createIntegerSchema(1, MAX_PAGE_SIZE),
    `Rows to return; ${PAGE_SIZE} by default.`,
  ),
};

export const standingsParameters = {
  gender: genderSchema,
  state: stateParameter,
  playedSince: makeOptional(daySchema, "Keeps the athletes who played on or after this day."),
  ...pageParameters,
};
