import type { AthleteHistory, AthleteRow } from "@set-a-set/domain";
import { useMemo } from "react";
import { createAthleteQuery, createAthletesQuery } from "../directory/directory-queries";
import { createHistoryQuery } from "../queries/definitions";
import { createStaticResource, type Resource } from "./resource";
import { useDirectoryQuery } from "./use-directory";
import { useSavedQueries, useSavedQuery } from "./use-saved-query";

const NO_ATHLETES = createStaticResource<AthleteRow[]>({ status: "ready", data: [] });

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
