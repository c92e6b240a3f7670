import { useLatestSync } from "@set-a-set/api-client";
import { usePrefs } from "../records";

/** The end of the last successful import. The preferences keep it after "Clear cache". */
export function useDataUpdatedAt(): string | null {
  const { lastSyncSeen } = usePrefs();
  return useLatestSync().data?.dataUpdatedAt ?? lastSyncSeen;
}
