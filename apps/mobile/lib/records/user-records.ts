import { compareText, EVENT_WEIGHTS, type EventLevel } from "@set-a-set/domain";
import * as v from "valibot";

export const MAX_FOLLOW_COUNT = 50;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_GROUP_OPPONENT_COUNT = 5;
export const THEME_CHOICES = ["system", "light", "dark"] as const;
export const LANGUAGE_CHOICES = ["system", "en", "pt-BR"] as const;

const athleteIdSchema = v.pipe(v.string(), v.digits());
/** Null once the API has reported the athlete as hidden. */
const athleteNameSchema = v.nullable(v.string());
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const followSchema = v.object({
  athleteId: athleteIdSchema,
  name: athleteNameSchema,
  addedAt: timestampSchema,
});

export const noteSchema = v.object({
  athleteId: athleteIdSchema,
  name: athleteNameSchema,
  /** Can exceed MAX_NOTE_LENGTH after a restore joined two notes. */
  text: v.string(),
  updatedAt: timestampSchema,
});

export const meSchema = v.object({ athleteId: athleteIdSchema, name: athleteNameSchema });

export const prefsSchema = v.object({
  theme: v.picklist(THEME_CHOICES),
  language: v.picklist(LANGUAGE_CHOICES),
  /** The end of the newest successful import that this device has seen. */
  lastSyncSeen: v.nullable(v.string()),
});

export const groupSheetSchema = v.object({
  opponentIds: v.array(athleteIdSchema),
  eventLevel: v.custom<EventLevel>((input) => Object.hasOwn(EVENT_WEIGHTS, String(input))),
});

export type Follow = v.InferOutput<typeof followSchema>;
export type Note = v.InferOutput<typeof noteSchema>;
export type Me = v.InferOutput<typeof meSchema>;
export type Prefs = v.InferOutput<typeof prefsSchema>;
export type GroupSheet = v.InferOutput<typeof groupSheetSchema>;

/** Everything that the user owns on this device. */
export interface UserRecords {
  /** Oldest first. */
  follows: Follow[];
  /** Most recently edited first. */
  notes: Note[];
  me: Me | null;
  prefs: Prefs;
  groupSheet: GroupSheet;
}

export const EMPTY_RECORDS: UserRecords = {
  follows: [],
  notes: [],
  me: null,
  prefs: { theme: "system", language: "system", lastSyncSeen: null },
  groupSheet: { opponentIds: [], eventLevel: "estadual" },
};

export function sortRecords(records: UserRecords): UserRecords {
  const compareIds = (left: Me, right: Me): number =>
    Number(left.athleteId) - Number(right.athleteId);
  return {
    ...records,
    follows: [...records.follows].sort(
      (left, right) => compareText(left.addedAt, right.addedAt) || compareIds(left, right),
    ),
    notes: [...records.notes].sort(
      (left, right) => compareText(right.updatedAt, left.updatedAt) || compareIds(left, right),
    ),
  };
}

/** Returns the athletes whose histories are saved ahead, the most important first. */
export function listPinnedAthleteIds({ me, groupSheet, follows }: UserRecords): string[] {
  const followedIds = follows.map((follow) => follow.athleteId);
  return [...(me ? [me.athleteId] : []), ...groupSheet.opponentIds, ...followedIds];
}

/** A restore can join two notes into a longer `savedText`, which an edit must not truncate. */
export function getNoteLengthLimit(savedText: string): number {
  return Math.max(MAX_NOTE_LENGTH, savedText.length);
}
