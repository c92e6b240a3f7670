import { MAX_COMPARED_COUNT } from "@set-a-set/domain";
import * as v from "valibot";
import { athleteIdParamSchema } from "./param-schemas";

/** Returns the distinct valid ids of the `athletes` parameter, at most MAX_COMPARED_COUNT. */
export function parseComparedIds(parameter: string | string[] = ""): string[] {
  const ids = String(parameter)
    .split(/[\s,]+/)
    .filter((id) => v.is(athleteIdParamSchema, id));
  return [...new Set(ids)].slice(0, MAX_COMPARED_COUNT);
}
