import { expect, test } from "vitest";
import {
  createAthlete,
  createMatch,
  createProfile,
  createProfileEvent,
  createProfileMatch,
  createScore,
} from "../test/records";
import { createRecordValidator } from "./validate-record";

const validateRecord = createRecordValidator("2025-03-12");

test.each([
  ["category must be A to J for gender F, received K", createAthlete(1, { category: "K" })],
  ["rating must be an integer from 0 to 99999, received -1", createAthlete(1, { rating: -1 })],
  ["federation number must be an integer from 1 to 2147483647", createAthlete(2 ** 31)],
  ["name is empty", createAthlete(1, { name: " \u200b" })],
  ["name is longer than 300 characters", createAthlete(1, { name: "a".repeat(301) })],
  ["week 2025-03-17 is in the future", createAthlete(1, { week: "2025-03-17" })],
  ["date 2025-02-30 is not a calendar day", createMatch({ date: "2025-02-30" })],
  ["both sides are the same athlete", createMatch({ athleteB: { id: 1 } })],
  ["at most 7 sets", createMatch(createScore("11-1 1-11 ".repeat(4).trim()))],
  ["no sets and no winner", createMatch({ sets: [], setsA: 0, setsB: 0, winnerSide: null })],
])("rejects a record because %s", (cause, record) => {
  expect(validateRecord(record)).toMatchObject([
    { kind: "rejection", location: record.location, cause: expect.stringContaining(cause) },
  ]);
});

test("normalizes spacing, case, composition and invisible characters", () => {
  const record = createAthlete(1, { name: " JOA\u0303O\u00a0\nDA\0 SIL\u200bVA\ud800" });
  expect(validateRecord(record)).toMatchObject([{ name: "João da Silva" }]);
});

test("rejects only the bad rows of a profile", () => {
  const events = [createProfileEvent("2052-03-08", 1, 2), createProfileEvent("2025-03-08", 1, 2)];
  const matches = [createProfileMatch(), createProfileMatch({ ratingBefore: -1 })];
  expect(validateRecord(createProfile(1, { events, matches }))).toMatchObject([
    { kind: "rejection", location: "profile, events row 1" },
    { kind: "rejection", location: "profile, matches row 2" },
    { kind: "profile", events: [events[1]], matches: [{ ratingBefore: 1400 }] },
  ]);
});
