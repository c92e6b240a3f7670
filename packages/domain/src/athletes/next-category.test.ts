import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { GENDERS, getCategoryForRating } from "./categories";
import { findNextCategory } from "./next-category";

describe("findNextCategory", () => {
  it("measures the distance to the band above", () => {
    expect(findNextCategory({ gender: "M", category: "F", rating: 1525 })).toEqual({
      category: "E",
      minRating: 1600,
      missingPoints: 75,
      progress: 0.75,
    });
  });

  it("returns null for Rating A", () => {
    expect(findNextCategory({ gender: "F", category: "A", rating: 2600 })).toBeNull();
  });

  it.each(["K", "L"] as const)("leads from %s to J, because K has no band", (category) => {
    expect(findNextCategory({ gender: "M", category, rating: 500 })?.category).toBe("J");
  });

  it("needs no points when the rating is ahead of the published category", () => {
    expect(findNextCategory({ gender: "F", category: "D", rating: 1450 })).toMatchObject({
      category: "C",
      missingPoints: 0,
      progress: 1,
    });
  });

  it("has no progress when the rating is below the published category", () => {
    expect(findNextCategory({ gender: "F", category: "D", rating: 900 })).toMatchObject({
      missingPoints: 500,
      progress: 0,
    });
  });

  it("counts exactly the points that reach the next band", () => {
    fc.assert(
      fc.property(fc.constantFrom(...GENDERS), fc.nat(2499), (gender, rating) => {
        const category = getCategoryForRating(gender, rating);
        const next = findNextCategory({ gender, category, rating })!;
        expect(getCategoryForRating(gender, rating + next.missingPoints)).toBe(next.category);
        expect(getCategoryForRating(gender, rating + next.missingPoints - 1)).toBe(category);
      }),
    );
  });
});
