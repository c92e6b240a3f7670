import { useAthleteHistories, useAthletes, type Resource } from "@set-a-set/api-client";
import type { AthleteRow } from "@set-a-set/domain";

export type AthleteLookup = Resource<AthleteRow> & { id: string };

/**
 * Returns one resource for each of `athleteIds`. A list that changed offline has no saved copy of
 * its own, so without the directory each row comes from that athlete's saved history.
 */
export function useAthleteLookups(athleteIds: readonly string[]): AthleteLookup[] {
  const { status, data: rows, refresh } = useAthletes(athleteIds);
  const needsHistories = status === "offline" || status === "failed";
  const histories = useAthleteHistories(needsHistories ? athleteIds : []);

  return athleteIds.map((id, index) => {
    const data = rows?.find((row) => row.id === id) ?? histories[index]?.data?.athlete;
    if (data) return { id, status: "ready", data, refresh };
    return { id, status: status === "ready" ? "not-found" : status, refresh };
  });
}
