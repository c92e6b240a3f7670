import { router, useLocalSearchParams } from "expo-router";
import * as v from "valibot";
import type { RouteParams } from "./param-schemas";

/**
 * Keeps a screen's view in its link. Every entry of `schema` needs a fallback, because a link can
 * hold anything. Setting a parameter to undefined removes it.
 */
export function useRouteParams<Params extends RouteParams>(
  schema: v.GenericSchema<unknown, Params>,
): [params: Params, setParams: (changes: Partial<Params>) => void] {
  const params = v.parse(schema, useLocalSearchParams());
  return [params, (changes) => router.setParams(changes)];
}
