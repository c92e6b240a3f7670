import { useGroupSheet, useMe } from "@/lib/records";

/** Returns the stored opponents, less "me": the user can mark one of them as "me" afterwards. */
export function useOpponentIds(): string[] {
  const myId = useMe()?.athleteId;
  return useGroupSheet().opponentIds.filter((id) => id !== myId);
}
