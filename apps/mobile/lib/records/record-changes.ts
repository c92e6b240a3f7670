import {
  MAX_FOLLOW_COUNT,
  type Follow,
  type Me,
  type Note,
  type UserRecords,
} from "./user-records";

export function isFollowed(records: UserRecords, athleteId: string): boolean {
  return records.follows.some((follow) => follow.athleteId === athleteId);
}

/** Returns `records` unchanged when the athlete is already followed or the list is full. */
export function addFollow(records: UserRecords, follow: Follow): UserRecords {
  const isFull = records.follows.length >= MAX_FOLLOW_COUNT;
  if (isFull || isFollowed(records, follow.athleteId)) return records;
  return { ...records, follows: [...records.follows, follow] };
}

export function removeFollow(records: UserRecords, athleteId: string): UserRecords {
  return {
    ...records,
    follows: records.follows.filter((follow) => follow.athleteId !== athleteId),
  };
}

/** Replaces the athlete's note, or deletes it when `note.text` is only whitespace. */
export function replaceNote(records: UserRecords, note: Note): UserRecords {
  const otherNotes = records.notes.filter(({ athleteId }) => athleteId !== note.athleteId);
  return { ...records, notes: note.text.trim() === "" ? otherNotes : [note, ...otherNotes] };
}

/** Replaces the athlete's name in every record with the result of `getName`. */
export function replaceNames(
  records: UserRecords,
  getName: (athlete: Me) => string | null,
): UserRecords {
  const renameAthlete = <Item extends Me>(item: Item): Item => ({ ...item, name: getName(item) });
  return {
    ...records,
    follows: records.follows.map(renameAthlete),
    notes: records.notes.map(renameAthlete),
    me: records.me && renameAthlete(records.me),
  };
}
