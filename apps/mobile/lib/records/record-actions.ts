import { addFollow, isFollowed, removeFollow, replaceNote } from "./record-changes";
import type { RecordChange, RecordStore } from "./record-store";
import {
  getNoteLengthLimit,
  MAX_GROUP_OPPONENT_COUNT,
  type GroupSheet,
  type Prefs,
  type UserRecords,
} from "./user-records";

export interface NamedAthlete {
  id: string;
  name: string | null;
}

/** Each action takes effect at once. A failed write is reported through `useWriteFailure`. */
export interface RecordActions {
  followAthlete: (athlete: NamedAthlete) => "followed" | "limit-reached";
  unfollowAthlete: (athleteId: string) => void;
  /** Deletes the note when `text` is only whitespace. */
  saveNote: (athlete: NamedAthlete, text: string) => void;
  setMe: (athlete: NamedAthlete | null) => void;
  updatePrefs: (changes: Partial<Prefs>) => void;
  updateGroupSheet: (changes: Partial<GroupSheet>) => void;
}

export function createRecordActions(store: RecordStore, now: () => number): RecordActions {
  const getRecords = (): UserRecords => store.getState().records;
  const getTimestamp = (): string => new Date(now()).toISOString();
  const applyChange = (change: RecordChange): void => void store.getState().applyChange(change);

  return {
    followAthlete: ({ id, name }) => {
      const follow = { athleteId: id, name, addedAt: getTimestamp() };
      if (!isFollowed(addFollow(getRecords(), follow), id)) return "limit-reached";
      applyChange((records) => addFollow(records, follow));
      return "followed";
    },

    unfollowAthlete: (athleteId) => applyChange((records) => removeFollow(records, athleteId)),

    saveNote: ({ id, name }, typedText) => {
      const savedText = getRecords().notes.find((note) => note.athleteId === id)?.text ?? "";
      const text = typedText.slice(0, getNoteLengthLimit(savedText));
      if (text === savedText) return;
      const note = { athleteId: id, name, text, updatedAt: getTimestamp() };
      applyChange((records) => replaceNote(records, note));
    },

    setMe: (athlete) => {
      const me = athlete && { athleteId: athlete.id, name: athlete.name };
      applyChange((records) => ({ ...records, me }));
    },

    updatePrefs: (changes) =>
      applyChange((records) => ({ ...records, prefs: { ...records.prefs, ...changes } })),

    updateGroupSheet: (changes) =>
      applyChange((records) => {
        const sheet = { ...records.groupSheet, ...changes };
        const opponentIds = [...new Set(sheet.opponentIds)].slice(0, MAX_GROUP_OPPONENT_COUNT);
        return { ...records, groupSheet: { ...sheet, opponentIds } };
      }),
  };
}
