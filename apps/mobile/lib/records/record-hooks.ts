import { createContext, use, useMemo } from "react";
import { useStore } from "zustand";
import { createRecordActions, type RecordActions } from "./record-actions";
import { isFollowed } from "./record-changes";
import type { RecordStore } from "./record-store";
import type { Follow, GroupSheet, Me, Note, Prefs, UserRecords } from "./user-records";

export const RecordStoreContext = createContext<RecordStore | null>(null);

export function useRecordStore(): RecordStore {
  const store = use(RecordStoreContext);
  if (!store) throw new Error("useRecordStore requires a DataProvider ancestor");
  return store;
}

function useRecords<Selection>(select: (records: UserRecords) => Selection): Selection {
  return useStore(useRecordStore(), (state) => select(state.records));
}

/** Oldest first. */
export function useFollows(): Follow[] {
  return useRecords((records) => records.follows);
}

export function useIsFollowed(athleteId: string): boolean {
  return useRecords((records) => isFollowed(records, athleteId));
}

/** Most recently edited first. */
export function useNotes(): Note[] {
  return useRecords((records) => records.notes);
}

export function useNote(athleteId: string): Note | undefined {
  return useRecords((records) => records.notes.find((note) => note.athleteId === athleteId));
}

export function useMe(): Me | null {
  return useRecords((records) => records.me);
}

export function usePrefs(): Prefs {
  return useRecords((records) => records.prefs);
}

export function useGroupSheet(): GroupSheet {
  return useRecords((records) => records.groupSheet);
}

export function useRecordActions(): RecordActions {
  const store = useRecordStore();
  return useMemo(() => createRecordActions(store, Date.now), [store]);
}

export function useWriteFailure(): { hasWriteFailed: boolean; retryWrite: () => Promise<void> } {
  const store = useRecordStore();
  const hasWriteFailed = useStore(store, (state) => state.hasWriteFailed);
  return { hasWriteFailed, retryWrite: store.getState().syncWithStorage };
}
