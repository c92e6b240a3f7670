import { useAthlete, useAthleteHistory, type Resource } from "@set-a-set/api-client";
import type { AthleteHistory, AthleteRow } from "@set-a-set/domain";

export interface AthleteProfile {
  history: Resource<AthleteHistory>;
  /** From the history, or from the directory while the history is loading or unreachable. */
  athlete: AthleteRow | undefined;
}

export function useAthleteProfile(athleteId: string | undefined): AthleteProfile {
  const history = useAthleteHistory(athleteId);
  const needsDirectory = ["loading", "offline", "failed"].includes(history.status);
  const directoryRow = useAthlete(needsDirectory ? athleteId : undefined);
  return { history, athlete: history.data?.athlete ?? directoryRow.data };
}
