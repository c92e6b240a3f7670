import { router, useLocalSearchParams } from "expo-router";
import { useDeferredValue } from "react";
import * as v from "valibot";
import type { RouteParams } from "./param-schemas";

/**
 * Keeps a screen's view in its link. Every entry of `schema` needs a fallback, because a link can
 * hold anything. Setting a parameter to undefined removes it.
 */
export function useRouteParams<Params extends RouteParams>(
  schema: v.GenericSchema<unknown, Params>,
): [params: Params, setParams: (changes: Partial<Params>) => void] {
  // A new view renders in the background. The router's object is new in every render; its JSON is not.
  const paramsJson = useDeferredValue(JSON.stringify(useLocalSearchParams()));
  const params = v.parse(schema, JSON.parse(paramsJson));
  return [params, (changes) => router.setParams(changes)];
}
