import * as v from "valibot";
import { addFollow } from "./record-changes";
import { followSchema, meSchema, noteSchema, type Note, type UserRecords } from "./user-records";

const BACKUP_FORMAT = "set-a-set-backup";
const BACKUP_VERSION = 1;
/** A backup within both limits fits a browser's storage. One that did not would block later writes. */
export const MAX_BACKUP_BYTE_COUNT = 4_000_000;
const MAX_BACKUP_NOTE_COUNT = 5000;
/** A record becomes one storage value, and Android fails a whole read over one oversized value. */
const MAX_RECORD_LENGTH = 100_000;

const headerSchema = v.pipe(
  v.string(),
  // Also removes the byte order mark that some text editors add.
  v.trim(),
  v.parseJson(),
  v.looseObject({ format: v.literal(BACKUP_FORMAT), version: v.number() }),
);

const backupSchema = v.pipe(
  v.object({
    me: v.nullable(meSchema),
    follows: v.array(followSchema),
    notes: v.array(noteSchema),
  }),
  v.check(({ me, follows, notes }) =>
    [me, ...follows, ...notes].every(
      (record) => JSON.stringify(record).length <= MAX_RECORD_LENGTH,
    ),
  ),
);

export type Backup = v.InferOutput<typeof backupSchema>;

export type ParsedBackup =
  | { status: "valid"; backup: Backup }
  | { status: "not-a-backup" | "newer-version" | "damaged" | "too-large" };

export function serializeBackup({ me, follows, notes }: UserRecords): string {
  const file = { format: BACKUP_FORMAT, version: BACKUP_VERSION, me, follows, notes };
  return JSON.stringify(file, null, 2);
}

export function parseBackup(text: string): ParsedBackup {
  const header = v.safeParse(headerSchema, text);
  if (!header.success) return { status: text.includes(BACKUP_FORMAT) ? "damaged" : "not-a-backup" };
  if (header.output.version > BACKUP_VERSION) return { status: "newer-version" };
  const backup = v.safeParse(backupSchema, header.output);
  if (!backup.success) return { status: "damaged" };
  if (backup.output.notes.length > MAX_BACKUP_NOTE_COUNT) return { status: "too-large" };
  return { status: "valid", backup: backup.output };
}

function mergeNoteTexts(current: string, restored: string): string {
  if (current.includes(restored)) return current;
  return restored.includes(current) ? restored : `${current}\n\n${restored}`;
}

function mergeNotes(current: Note, restored: Note): Note {
  const newer = Date.parse(restored.updatedAt) > Date.parse(current.updatedAt) ? restored : current;
  const text = mergeNoteTexts(current.text, restored.text);
  return { ...current, text, updatedAt: newer.updatedAt };
}

/** Adds `backup` to `records` and removes nothing. Two notes on one athlete keep both texts. */
export function mergeBackup(records: UserRecords, backup: Backup): UserRecords {
  const notesByAthleteId = new Map(records.notes.map((note) => [note.athleteId, note]));
  for (const note of backup.notes.filter(({ text }) => text.trim() !== "")) {
    const current = notesByAthleteId.get(note.athleteId);
    notesByAthleteId.set(note.athleteId, current ? mergeNotes(current, note) : note);
  }
  return {
    ...backup.follows.reduce(addFollow, records),
    notes: [...notesByAthleteId.values()],
    me: records.me ?? backup.me,
  };
}
