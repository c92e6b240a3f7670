import type { AthleteWeek } from "@set-a-set/domain";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useDebounce } from "use-debounce";
import type { DerivedWeek, HistoryVersion } from "../histories/athlete-week-reader";
import { getHistoryAthleteId } from "../queries/definitions";
import type { CacheEntryInfo } from "../storage/cache-layout";
import { useDataClient } from "./client-context";
import { useScopeParts, type QueryPart } from "./saved-data-scope";
import { useCacheEntries } from "./use-cache-entries";
import { useDataVersion } from "./use-data-version";

/** Lets a burst of history downloads end in one update. */
const UPDATE_DEBOUNCE_MS = 400;

function listHistoryVersions(
  entries: readonly CacheEntryInfo[],
  athleteIds: readonly string[],
): HistoryVersion[] {
  const writeIds = new Map(entries.map(({ key, writeId }) => [getHistoryAthleteId(key), writeId]));
  return athleteIds.flatMap((athleteId) => {
    const writeId = writeIds.get(athleteId);
    return writeId === undefined ? [] : { athleteId, writeId };
  });
}

/** A week of the current `dataVersion` is as recent as the last sync, whenever it was saved. */
function listOutdatedParts(derivedWeeks: DerivedWeek[], dataVersion: string | null): QueryPart[] {
  return derivedWeeks
    .filter((derivedWeek) => derivedWeek.dataVersion !== dataVersion)
    .map(({ savedAt }) => ({ savedAt, hasFailed: false, refresh: () => Promise.resolve() }));
}

/**
 * The newest week of each of `athleteIds` whose history is saved, or undefined while storage is
 * being read. It requests nothing, so only the weeks of pinned athletes stay current.
 */
export function useAthleteWeeks(athleteIds: readonly string[]): AthleteWeek[] | undefined {
  const { athleteWeeks } = useDataClient();
  const [entries] = useDebounce(useCacheEntries(), UPDATE_DEBOUNCE_MS, { leading: true });
  const versions = entries && listHistoryVersions(entries, athleteIds);
  const { data: derivedWeeks, isError } = useQuery({
    queryKey: ["athlete-weeks", versions],
    queryFn: versions ? () => athleteWeeks.readWeeks(versions) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const dataVersion = useDataVersion();
  useScopeParts(
    useMemo(() => listOutdatedParts(derivedWeeks ?? [], dataVersion), [derivedWeeks, dataVersion]),
  );
  return useMemo(
    () => (isError ? [] : derivedWeeks?.map(({ week }) => week)),
    [isError, derivedWeeks],
  );
}
