import type { LatestSync } from "@set-a-set/domain";
import { latestSyncQuery } from "../queries/definitions";
import type { Resource } from "./resource";
import { useSavedQuery } from "./use-saved-query";

/** The latest import. Its data is null before the first one. */
export function useLatestSync(): Resource<LatestSync | null> {
  return useSavedQuery(latestSyncQuery);
}
