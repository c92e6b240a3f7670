import { replaceEqualDeep } from "@tanstack/react-query";

/** The fields in which a match or a podium refers to an athlete. */
const ATHLETE_FIELDS = new Set(["athleteA", "athleteB", "entrant"]);
const ATHLETE_ID_FIELDS = new Set(["athleteAId", "athleteBId", "winnerId"]);

function hasId(value: unknown): value is { id: unknown } {
  return typeof value === "object" && value !== null && "id" in value;
}

/**
 * Sets everything about `hiddenIds` in the JSON `value` to null, as the API does. Returns `value`
 * itself when it refers to none of them.
 */
export function maskHiddenAthletes(value: unknown, hiddenIds: ReadonlySet<unknown>): unknown {
  const json = JSON.stringify(value, (field, child: unknown) => {
    if (ATHLETE_ID_FIELDS.has(field) && hiddenIds.has(child)) return null;
    if (ATHLETE_FIELDS.has(field) && hasId(child) && hiddenIds.has(child.id)) {
      return Object.fromEntries(Object.keys(child).map((name) => [name, null]));
    }
    return child;
  });
  return replaceEqualDeep(value, JSON.parse(json));
}
