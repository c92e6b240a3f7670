import type { Directory } from "@set-a-set/domain";
import type { QueryClient } from "@tanstack/react-query";
import { LIST_KEY_PREFIX } from "./directory/directory-query";
import type { LocalDirectory } from "./directory/local-directory";
import { maskHiddenAthletes } from "./hidden-athletes";
import type { CopyPersister } from "./queries/copy-persister";
import { directoryPayloadQuery, getHistoryAthleteId, latestSyncQuery } from "./queries/definitions";
import { SAVED_QUERIES_KEY, type CopyStamp } from "./queries/saved-query";
import type { CacheStore } from "./storage/cache-store";

interface CopyHolders {
  queryClient: QueryClient;
  cacheStore: CacheStore;
  persister: CopyPersister;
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

/** Masks `hiddenIds` in the saved matches and podiums, which opponents still need offline. */
async function maskCopies(holders: CopyHolders, hiddenIds: ReadonlySet<string>): Promise<void> {
  if (hiddenIds.size === 0) return;
  // A copy that storage fails to rewrite is stale, so opening it online replaces it.
  for (const { key } of await holders.cacheStore.listEntries().catch(() => [])) {
    if (key === directoryPayloadQuery.key) continue;
    await holders.persister
      .transformCopy(key, (value) => maskHiddenAthletes(value, hiddenIds))
      .catch(() => undefined);
  }
}

/** Handles the API's 404 for `notFoundKey`, which is about `athleteId` if that is defined. */
export async function removeNotFoundCopies(
  holders: CopyHolders,
  notFoundKey: string,
  athleteId: string | undefined,
): Promise<void> {
  await removeCopies(holders, (key) => key === notFoundKey);
  if (athleteId === undefined) return;
  await holders.directory.restoreDirectory();
  const { directory } = holders.directory.store.getState();
  const isAlreadyRemoved = directory !== null && !directory.athletesById.has(athleteId);
  if (isAlreadyRemoved) return;
  await holders.directory.removeAthlete(athleteId);
  await removeCopies(holders, (key) => key.startsWith(LIST_KEY_PREFIX));
  await maskCopies(holders, new Set([athleteId]));
}

/** Removes the lists older than `directory`, and the athletes who are no longer in it. */
export async function removeOutdatedCopies(
  holders: CopyHolders,
  directory: Directory,
  previousDirectory: Directory | null,
): Promise<void> {
  const isHidden = (athleteId: string): boolean => !directory.athletesById.has(athleteId);
  await removeCopies(holders, (key, dataVersion) => {
    const athleteId = getHistoryAthleteId(key);
    if (athleteId !== undefined) return isHidden(athleteId);
    return key.startsWith(LIST_KEY_PREFIX) && dataVersion !== directory.dataVersion;
  });
  const previousIds = [...(previousDirectory?.athletesById.keys() ?? [])];
  await maskCopies(holders, new Set(previousIds.filter(isHidden)));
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
