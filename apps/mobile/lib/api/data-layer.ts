import { DataClient, type DataClientOptions } from "@set-a-set/api-client";
import { replaceEqualDeep } from "@tanstack/react-query";
import { replaceNames } from "../records/record-changes";
import { createRecordStore, type RecordChange, type RecordStore } from "../records/record-store";
import { listPinnedAthleteIds } from "../records/user-records";

export interface DataLayer {
  client: DataClient;
  recordStore: RecordStore;
}

type DataLayerOptions = Pick<DataClientOptions, "baseUrl" | "fetch" | "storage" | "now">;

/** Creates the saved copies and the user's records, and connects what each does to the other. */
export function createDataLayer(options: DataLayerOptions): DataLayer {
  const client: DataClient = new DataClient({
    ...options,
    onSync: ({ dataUpdatedAt }) =>
      applyServerChange((records) => ({
        ...records,
        prefs: { ...records.prefs, lastSyncSeen: dataUpdatedAt },
      })),
    onAthleteNotFound: (removedId) =>
      applyServerChange((records) =>
        replaceNames(records, ({ athleteId, name }) => (athleteId === removedId ? null : name)),
      ),
    onDirectoryDownload: ({ athletesById }) =>
      applyServerChange((records) =>
        replaceNames(records, ({ athleteId }) => athletesById.get(athleteId)?.name ?? null),
      ),
  });

  const recordStore = createRecordStore({
    ...options.storage,
    multiSet: (pairs) => client.cacheStore.writeExternalPairs(pairs),
  });
  recordStore.subscribe(({ records }) => {
    client.synchronizer.setPinnedAthletes(listPinnedAthleteIds(records));
  });

  /** Most responses change no record, and then storage is not read. */
  function applyServerChange(change: RecordChange): void {
    const { records, applyChange } = recordStore.getState();
    if (replaceEqualDeep(records, change(records)) !== records) void applyChange(change);
  }

  return { client, recordStore };
}
