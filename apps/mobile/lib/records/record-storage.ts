import type { KeyValueStorage } from "@set-a-set/api-client";
import * as v from "valibot";
import {
  EMPTY_RECORDS,
  followSchema,
  groupSheetSchema,
  meSchema,
  noteSchema,
  prefsSchema,
  type UserRecords,
} from "./user-records";

const FORMAT_VERSION = 1;
export const RECORD_KEY_PREFIX = "user:";
const FOLLOW_KEY_PREFIX = "user:follow:";
const NOTE_KEY_PREFIX = "user:note:";
const ME_KEY = "user:me";
/** The web page's inline script reads `data.theme` from this key before the first paint. */
const PREFS_KEY = "user:prefs";
const GROUP_SHEET_KEY = "user:group-sheet";
/** Appended to a key that holds an unreadable value, which is never overwritten. */
const FALLBACK_KEY_SUFFIX = "+";

export interface StoredRecords {
  records: UserRecords;
  /** Keys whose values are damaged, or were written by a newer release. */
  unreadableKeys: ReadonlySet<string>;
}

export async function readRecords(storage: KeyValueStorage): Promise<StoredRecords> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(RECORD_KEY_PREFIX));
  const pairs = await storage.multiGet(keys);
  const unreadableKeys = new Set<string>();

  function parseValues<Data>(keyPrefix: string, dataSchema: v.GenericSchema<Data>): Data[] {
    const envelopeSchema = v.object({ version: v.literal(FORMAT_VERSION), data: dataSchema });
    const schema = v.pipe(v.string(), v.parseJson(), envelopeSchema);
    return pairs.flatMap(([key, value]) => {
      if (!key.startsWith(keyPrefix) || value === null) return [];
      const result = v.safeParse(schema, value);
      if (!result.success) unreadableKeys.add(key);
      return result.success ? [result.output.data] : [];
    });
  }

  const records = {
    follows: parseValues(FOLLOW_KEY_PREFIX, followSchema),
    notes: parseValues(NOTE_KEY_PREFIX, noteSchema),
    me: parseValues(ME_KEY, meSchema)[0] ?? null,
    prefs: parseValues(PREFS_KEY, prefsSchema)[0] ?? EMPTY_RECORDS.prefs,
    groupSheet: parseValues(GROUP_SHEET_KEY, groupSheetSchema)[0] ?? EMPTY_RECORDS.groupSheet,
  };
  return { records, unreadableKeys };
}

function serializeRecords({ records, unreadableKeys }: StoredRecords): Map<string, string> {
  const values = new Map<string, string>();
  function addValue(preferredKey: string, data: object): void {
    let key = preferredKey;
    while (unreadableKeys.has(key)) key += FALLBACK_KEY_SUFFIX;
    values.set(key, JSON.stringify({ version: FORMAT_VERSION, data }));
  }

  for (const follow of records.follows) addValue(FOLLOW_KEY_PREFIX + follow.athleteId, follow);
  for (const note of records.notes) addValue(NOTE_KEY_PREFIX + note.athleteId, note);
  if (records.me) addValue(ME_KEY, records.me);
  addValue(PREFS_KEY, records.prefs);
  addValue(GROUP_SHEET_KEY, records.groupSheet);
  return values;
}

/** Writes only the keys in which `records` differs from `stored`: each record has its own key. */
export async function writeRecords(
  storage: KeyValueStorage,
  stored: StoredRecords,
  records: UserRecords,
): Promise<void> {
  const previousValues = serializeRecords(stored);
  const nextValues = serializeRecords({ ...stored, records });
  const removedKeys = [...previousValues.keys()].filter((key) => !nextValues.has(key));
  const changedPairs = [...nextValues].filter(([key, value]) => previousValues.get(key) !== value);
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  if (changedPairs.length > 0) await storage.multiSet(changedPairs);
}
