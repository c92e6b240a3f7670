import { MAX_COMPARED_COUNT } from "@set-a-set/domain";
import * as v from "valibot";

const athleteIdSchema = v.pipe(v.string(), v.regex(/^[1-9]\d{0,8}$/));

/** Returns the distinct valid ids of the `athletes` parameter, at most MAX_COMPARED_COUNT. */
export function parseComparedIds(parameter: string | string[] = ""): string[] {
  const ids = String(parameter)
    .split(/[\s,]+/)
    .filter((id) => v.is(athleteIdSchema, id));
  return [...new Set(ids)].slice(0, MAX_COMPARED_COUNT);
}

export function getCompareHref(athleteIds: readonly string[]): string {
  return `/compare?athletes=${athleteIds.join(",")}`;
}

export function getComparePickerHref(athleteIds: readonly string[]): string {
  return `/compare/choose?athletes=${athleteIds.join(",")}`;
}
