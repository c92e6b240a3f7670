import type { Directory } from "@set-a-set/domain";
import type { QueryClient } from "@tanstack/react-query";
import { LIST_KEY_PREFIX } from "./directory/directory-queries";
import type { LocalDirectory } from "./directory/local-directory";
import { getHistoryAthleteId, latestSyncQuery } from "./queries/definitions";
import { SAVED_QUERIES_KEY, type CopyStamp } from "./queries/saved-query";
import type { CacheStore } from "./storage/cache-store";

interface CopyHolders {
  queryClient: QueryClient;
  cacheStore: CacheStore;
  directory: LocalDirectory;
}

type CopyPredicate = (key: string, dataVersion: string | null | undefined) => boolean;

/** Removes the matching copies from storage, and from memory unless a screen shows them. */
async function removeCopies(holders: CopyHolders, predicate: CopyPredicate): Promise<void> {
  const { queryClient, cacheStore } = holders;
  queryClient.removeQueries({
    queryKey: SAVED_QUERIES_KEY,
    type: "inactive",
    predicate: ({ queryKey }) =>
      predicate(String(queryKey[1]), queryClient.getQueryData<CopyStamp>(queryKey)?.dataVersion),
  });
  // A copy that storage fails to remove is stale, so opening it online removes it then.
  await cacheStore
    .removeEntries((entry) => predicate(entry.key, entry.dataVersion))
    .catch(() => undefined);
}

/** Handles the API's 404 for `notFoundKey`. Any saved list can name a withdrawn `athleteId`. */
export async function removeNotFoundCopies(
  holders: CopyHolders,
  notFoundKey: string,
  athleteId: string | undefined,
): Promise<void> {
  await removeCopies(holders, (key) => key === notFoundKey);
  if (athleteId === undefined) return;
  await holders.directory.removeAthlete(athleteId);
  await removeCopies(holders, (key) => key.startsWith(LIST_KEY_PREFIX));
}

/** Removes the lists older than `directory`, and the histories of athletes who are not in it. */
export function removeOutdatedCopies(holders: CopyHolders, directory: Directory): Promise<void> {
  return removeCopies(holders, (key, dataVersion) => {
    const athleteId = getHistoryAthleteId(key);
    if (athleteId !== undefined) return !directory.athletesById.has(athleteId);
    return key.startsWith(LIST_KEY_PREFIX) && dataVersion !== directory.dataVersion;
  });
}

/** Removes every copy from storage and from memory. Open screens request theirs again. */
export async function removeAllCopies(holders: CopyHolders): Promise<void> {
  const { queryClient, cacheStore, directory } = holders;
  // A restore in progress would bring the directory back.
  await directory.restoreDirectory();
  const removal = cacheStore.removeEntries(() => true);
  // Refetching the sync query would start the directory's download at once.
  void queryClient.resetQueries({
    queryKey: SAVED_QUERIES_KEY,
    predicate: ({ queryKey }) => queryKey[1] !== latestSyncQuery.key,
  });
  directory.clearDirectory();
  await removal;
}
