import * as v from "valibot";

export type RouteParams = Record<string, string | number | undefined>;

/** A route parameter that is undefined when it is absent or invalid. */
export function createOptionalParam<Value>(
  schema: v.GenericSchema<string, Value>,
): v.GenericSchema<unknown, Value | undefined> {
  return v.fallback(v.optional(schema), undefined);
}

export const integerParamSchema = v.pipe(v.string(), v.digits(), v.toNumber(), v.safeInteger());

export const athleteIdParamSchema = v.pipe(v.string(), v.regex(/^[1-9]\d{0,9}$/));
