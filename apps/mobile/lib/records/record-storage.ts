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
  /** Every key in use, also by values that are damaged or were written by a newer release. */
  usedKeys: ReadonlySet<string>;
  /** The key from which each record was read, by its key without the fallback suffix. */
  sourceKeys: ReadonlyMap<string, string>;
}

export async function readRecords(storage: KeyValueStorage): Promise<StoredRecords> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(RECORD_KEY_PREFIX));
  // Sorted, so that a fallback key, which was written later, overrides the key before it.
  const pairs = await storage.multiGet(keys.sort());
  const sourceKeys = new Map<string, string>();

  function parseValues<Data>(keyPrefix: string, dataSchema: v.GenericSchema<Data>): Data[] {
    const envelopeSchema = v.object({ version: v.literal(FORMAT_VERSION), data: dataSchema });
    const schema = v.pipe(v.string(), v.parseJson(), envelopeSchema);
    const dataByBaseKey = new Map<string, Data>();
    for (const [key, value] of pairs.filter(([key]) => key.startsWith(keyPrefix))) {
      const result = v.safeParse(schema, value);
      if (!result.success) continue;
      const baseKey = key.replaceAll(FALLBACK_KEY_SUFFIX, "");
      dataByBaseKey.set(baseKey, result.output.data);
      sourceKeys.set(baseKey, key);
    }
    return [...dataByBaseKey.values()];
  }

  const records = {
    follows: parseValues(FOLLOW_KEY_PREFIX, followSchema),
    notes: parseValues(NOTE_KEY_PREFIX, noteSchema),
    me: parseValues(ME_KEY, meSchema)[0] ?? null,
    prefs: parseValues(PREFS_KEY, prefsSchema)[0] ?? EMPTY_RECORDS.prefs,
    groupSheet: parseValues(GROUP_SHEET_KEY, groupSheetSchema)[0] ?? EMPTY_RECORDS.groupSheet,
  };
  return { records, usedKeys: new Set(keys), sourceKeys };
}

function serializeRecords({ records, usedKeys, sourceKeys }: StoredRecords): Map<string, string> {
  const values = new Map<string, string>();
  function addValue(baseKey: string, data: object): void {
    let freeKey = baseKey;
    while (usedKeys.has(freeKey)) freeKey += FALLBACK_KEY_SUFFIX;
    const key = sourceKeys.get(baseKey) ?? freeKey;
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
