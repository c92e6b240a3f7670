import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { mergeBackup, parseBackup, serializeBackup } from "./backup";
import backupV1 from "./test/backup-v1.json";
import { EMPTY_RECORDS } from "./user-records";

const timestamp = fc.nat().map((seconds) => new Date(seconds * 1000).toISOString());
const name = fc.option(fc.string({ unit: "grapheme" }));
const athleteId = fc.nat(5).map(String);
const text = fc.string({ unit: "grapheme" }).filter((value) => value.trim() !== "");
const byAthlete = { selector: (record: { athleteId: string }) => record.athleteId };
const arbitraryRecords = fc
  .record({
    me: fc.option(fc.record({ athleteId, name })),
    follows: fc.uniqueArray(fc.record({ athleteId, name, addedAt: timestamp }), byAthlete),
    notes: fc.uniqueArray(fc.record({ athleteId, name, text, updatedAt: timestamp }), byAthlete),
  })
  .map((fields) => ({ ...EMPTY_RECORDS, ...fields }));

describe("parseBackup", () => {
  const fileText = JSON.stringify(backupV1);
  const { me, follows, notes } = backupV1;

  test("reads a file of format version 1", () => {
    expect(parseBackup(fileText)).toEqual({ status: "valid", backup: { me, follows, notes } });
  });

  test("reads a file that starts with a byte order mark", () => {
    expect(parseBackup(`\uFEFF${fileText}`).status).toBe("valid");
  });

  test("reads back any backup that the app writes", () => {
    fc.assert(
      fc.property(arbitraryRecords, (records) => {
        const backup = { me: records.me, follows: records.follows, notes: records.notes };
        expect(parseBackup(serializeBackup(records))).toEqual({ status: "valid", backup });
      }),
    );
  });

  test.each([
    ["an empty file", "not-a-backup", ""],
    ["a CSV file", "not-a-backup", "date;opponent\n10/03/2025;Ana"],
    ["another app's JSON", "not-a-backup", '{"version":1,"notes":[]}'],
    ["a truncated backup", "damaged", fileText.slice(0, 100)],
    [
      "a note without text",
      "damaged",
      JSON.stringify({ ...backupV1, notes: [{ athleteId: "1" }] }),
    ],
    ["an oversized note", "damaged", fileText.replace("Saque", "x".repeat(200_000))],
    [
      "5001 notes",
      "too-large",
      JSON.stringify({ ...backupV1, notes: Array.from({ length: 5001 }, () => notes[0]) }),
    ],
    ["a later format", "newer-version", JSON.stringify({ ...backupV1, version: 2 })],
  ])("reports %s as %s", (_description, status, input) => {
    expect(parseBackup(input)).toEqual({ status });
  });
});

describe("mergeBackup", () => {
  test("loses no note's text from either side", () => {
    fc.assert(
      fc.property(arbitraryRecords, arbitraryRecords, (records, backup) => {
        const { notes } = mergeBackup(records, backup);
        for (const note of [...records.notes, ...backup.notes]) {
          const mergedNote = notes.find((candidate) => candidate.athleteId === note.athleteId);
          expect(mergedNote?.text).toContain(note.text);
        }
      }),
    );
  });

  test("changes nothing when the same backup is restored again", () => {
    fc.assert(
      fc.property(arbitraryRecords, arbitraryRecords, (records, backup) => {
        const merged = mergeBackup(records, backup);
        expect(mergeBackup(merged, backup)).toEqual(merged);
      }),
    );
  });

  test("keeps this device's choice of me", () => {
    const me = { athleteId: "1", name: "Bruno Lima" };
    expect(mergeBackup({ ...EMPTY_RECORDS, me }, backupV1).me).toEqual(me);
  });

  test("adds no follow past the limit", () => {
    const follows = Array.from({ length: 50 }, (_, index) => ({
      ...backupV1.follows[0],
      athleteId: String(index),
    }));
    expect(mergeBackup({ ...EMPTY_RECORDS, follows }, backupV1).follows).toEqual(follows);
  });
});
