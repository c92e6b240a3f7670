import * as v from "valibot";

/** A route parameter that is undefined when it is absent or invalid. */
export function createOptionalParam<Value>(
  schema: v.GenericSchema<string, Value>,
): v.GenericSchema<unknown, Value | undefined> {
  return v.fallback(v.optional(schema), undefined);
}

export const integerParamSchema = v.pipe(v.string(), v.digits(), v.toNumber(), v.safeInteger());
