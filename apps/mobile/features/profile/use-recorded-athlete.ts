import { useState } from "react";
import { useFollows, useMe, useNote, type NamedAthlete } from "@/lib/records";

/**
 * Returns the athlete if the user had a record of them when the screen opened. Removing the last
 * record does not end that, so that clearing a note leaves its field in place.
 */
export function useRecordedAthlete(athleteId: string | undefined): NamedAthlete | undefined {
  const records = [...useFollows(), useNote(athleteId ?? ""), useMe()];
  const record = records.find((candidate) => candidate && candidate.athleteId === athleteId);
  const [hadRecord] = useState(Boolean(record));
  return athleteId && hadRecord ? { id: athleteId, name: record?.name ?? null } : undefined;
}
