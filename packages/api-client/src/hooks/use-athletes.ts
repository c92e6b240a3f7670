import { findAthletes, type AthleteHistory, type AthleteRow } from "@set-a-set/domain";
import { useMemo } from "react";
import { createListKey, type DirectoryQuery } from "../directory/directory-query";
import { createHistoryQuery } from "../queries/definitions";
import { athleteListSchema } from "../queries/schemas";
import { createStaticResource, type Resource } from "./resource";
import { useDirectoryQuery } from "./use-directory-query";
import { useSavedQueries, useSavedQuery } from "./use-saved-query";

const NO_ATHLETES = createStaticResource<AthleteRow[]>({ status: "ready", data: [] });

function createAthletesQuery(
  athleteIds: readonly string[],
): DirectoryQuery<{ athletes: AthleteRow[] }> {
  const ids = athleteIds.join(",");
  return {
    key: createListKey("athletes", ids),
    schema: athleteListSchema,
    read: (directory) => ({ athletes: findAthletes(directory, athleteIds) }),
    send: (api) => api.athletes.$get({ query: { ids } }),
  };
}

function createAthleteQuery(athleteId: string): DirectoryQuery<{ athletes: AthleteRow[] }> {
  const query = createAthletesQuery([athleteId]);
  return {
    ...query,
    // The athlete may have joined after the saved directory was published.
    read: (directory) =>
      directory.athletesById.has(athleteId) ? query.read(directory) : undefined,
  };
}

/** The rows of `athleteIds` in the same order, without the unknown and hidden athletes. */
export function useAthletes(athleteIds: readonly string[]): Resource<AthleteRow[]> {
  const isEmpty = athleteIds.length === 0;
  const list = useDirectoryQuery(isEmpty ? null : createAthletesQuery(athleteIds));
  return useMemo(() => {
    if (isEmpty) return NO_ATHLETES;
    return list.status === "ready" ? { ...list, data: list.data.athletes } : list;
  }, [isEmpty, list]);
}

/** An undefined `athleteId` is `not-found`, and requests nothing. */
export function useAthlete(athleteId: string | undefined): Resource<AthleteRow> {
  const list = useDirectoryQuery(athleteId ? createAthleteQuery(athleteId) : null, {
    isTransient: true,
  });
  return useMemo(() => {
    if (list.status !== "ready") return list;
    const [athlete] = list.data.athletes;
    return athlete ? { ...list, data: athlete } : { status: "not-found", refresh: list.refresh };
  }, [list]);
}

/** An undefined `athleteId` is `not-found`, and requests nothing. */
export function useAthleteHistory(athleteId: string | undefined): Resource<AthleteHistory> {
  return useSavedQuery(athleteId ? createHistoryQuery(athleteId) : null);
}

export function useAthleteHistories(athleteIds: readonly string[]): Resource<AthleteHistory>[] {
  return useSavedQueries(athleteIds.map(createHistoryQuery));
}
