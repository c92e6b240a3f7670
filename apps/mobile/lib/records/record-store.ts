import type { KeyValueStorage } from "@set-a-set/api-client";
import { replaceEqualDeep } from "@tanstack/react-query";
import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { readRecords, writeRecords } from "./record-storage";
import { EMPTY_RECORDS, sortRecords, type UserRecords } from "./user-records";

/** Must be pure and idempotent: it is applied in memory, then to the stored records, until written. */
export type RecordChange = (records: UserRecords) => UserRecords;

export interface RecordState {
  records: UserRecords;
  /** True while a change is in memory only, because storage refused it. */
  hasWriteFailed: boolean;
  /** Shows `change` at once and writes it. Resolves when the write has succeeded or failed. */
  applyChange: (change: RecordChange) => Promise<void>;
  /** Reads storage, and writes the pending changes on top of it. Never rejects. */
  syncWithStorage: () => Promise<void>;
}

export type RecordStore = StoreApi<RecordState>;

function applyChanges(records: UserRecords, changes: readonly RecordChange[]): UserRecords {
  return changes.reduce((result, change) => change(result), records);
}

/**
 * A write replays the change on freshly read records instead of saving the state in memory, so it
 * cannot overwrite what another browser tab stored, or what a failed read left out.
 */
export function createRecordStore(storage: KeyValueStorage): RecordStore {
  const runExclusive = pLimit(1);
  const pendingChanges: RecordChange[] = [];

  return createStore<RecordState>((set, get) => {
    function showRecords(records: UserRecords): void {
      set({ records: replaceEqualDeep(get().records, sortRecords(records)) });
    }

    async function writePendingChanges(): Promise<void> {
      try {
        const stored = await readRecords(storage);
        const changeCount = pendingChanges.length;
        const records = applyChanges(stored.records, pendingChanges);
        if (changeCount > 0) await writeRecords(storage, stored, records);
        pendingChanges.splice(0, changeCount);
        showRecords(applyChanges(records, pendingChanges));
        set({ hasWriteFailed: false });
      } catch {
        set({ hasWriteFailed: pendingChanges.length > 0 });
      }
    }

    return {
      records: EMPTY_RECORDS,
      hasWriteFailed: false,
      syncWithStorage: () => runExclusive(writePendingChanges),
      applyChange: (change) => {
        pendingChanges.push(change);
        showRecords(change(get().records));
        return runExclusive(async () => {
          // While the user types faster than storage writes, one write carries several changes.
          if (pendingChanges.includes(change)) await writePendingChanges();
        });
      },
    };
  });
}
