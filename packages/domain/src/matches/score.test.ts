import fc from "fast-check";
import { expect, test } from "vitest";
import { findScoreError, getWinnerSide, isValidSet } from "./score";

test.each([
  [11, 0],
  [11, 9],
  [12, 10],
  [16, 18],
])("%i–%i is a valid set", (pointsA, pointsB) => {
  expect(isValidSet({ pointsA, pointsB })).toBe(true);
});

test.each([
  [11, 10],
  [10, 8],
  [12, 9],
  [13, 12],
  [11, 11],
  [0, 0],
])("%i–%i is an invalid set", (pointsA, pointsB) => {
  expect(isValidSet({ pointsA, pointsB })).toBe(false);
});

test("a set played point by point is valid at its last point and at no earlier one", () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.boolean()), (rallies) => {
      const set = { pointsA: 0, pointsB: 0 };
      while (Math.max(set.pointsA, set.pointsB) < 11 || Math.abs(set.pointsA - set.pointsB) < 2) {
        expect(isValidSet(set)).toBe(false);
        set[rallies.next().value ? "pointsA" : "pointsB"] += 1;
      }
      expect(isValidSet(set)).toBe(true);
    }),
  );
});

test("set counts that differ from the sets are an error", () => {
  const score = { sets: [{ pointsA: 11, pointsB: 4 }], setsA: 3, setsB: 0, walkover: false };
  expect(findScoreError(score)).toBe("set-count-mismatch");
});

test("an unfinished set is an error", () => {
  const score = { sets: [{ pointsA: 5, pointsB: 4 }], setsA: 1, setsB: 0, walkover: false };
  expect(findScoreError(score)).toBe("invalid-set");
});

test("a walkover needs no sets", () => {
  expect(findScoreError({ sets: [], setsA: 3, setsB: 0, walkover: true })).toBeNull();
});

test("equal set counts have no winner", () => {
  expect(getWinnerSide({ setsA: 1, setsB: 1 })).toBeNull();
});
