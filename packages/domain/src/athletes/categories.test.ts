import fc from "fast-check";
import { expect, test } from "vitest";
import { getCategories, getCategoryForRating, getRatingBands } from "./categories";

test("men have categories A to O and women A to J", () => {
  expect(getCategories("M").join("")).toBe("ABCDEFGHIJKLMNO");
  expect(getCategories("F").join("")).toBe("ABCDEFGHIJ");
});

test.each([
  ["M", 3300, "A"],
  ["M", 3299, "B"],
  ["M", 549, "L"],
  ["M", 250, "O"],
  ["F", 251, "I"],
  ["F", 0, "J"],
] as const)("gender %s with rating %i is in band %s", (gender, rating, expected) => {
  expect(getCategoryForRating(gender, rating)).toBe(expected);
});

test("there are 24 bands", () => {
  expect([...getRatingBands("M"), ...getRatingBands("F")]).toHaveLength(24);
});

test("no rating is in category K", () => {
  fc.assert(
    fc.property(fc.nat(1000), (rating) => {
      expect(getCategoryForRating("M", rating)).not.toBe("K");
    }),
  );
});
