import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { estimateWinChance } from "./win-chance";

const rating = fc.integer({ min: 0, max: 5000 });

describe("estimateWinChance", () => {
  it.each([
    [0, 50],
    [100, 60],
    [241, 73],
    [650, 94],
    [-100, 40],
  ])("gives a lead of %i a chance of %i", (lead, expected) => {
    expect(estimateWinChance(1000 + lead, 1000)).toBe(expected);
  });

  it("never claims certainty", () => {
    expect([estimateWinChance(4888, 113), estimateWinChance(113, 4888)]).toEqual([99, 1]);
  });

  it("gives both sides chances that add up to 100", () => {
    fc.assert(
      fc.property(rating, rating, (left, right) => {
        expect(estimateWinChance(left, right) + estimateWinChance(right, left)).toBe(100);
      }),
    );
  });

  it("never falls when the rating rises", () => {
    fc.assert(
      fc.property(rating, rating, fc.nat(1000), (ownRating, opponentRating, increase) => {
        expect(estimateWinChance(ownRating + increase, opponentRating)).toBeGreaterThanOrEqual(
          estimateWinChance(ownRating, opponentRating),
        );
      }),
    );
  });
});
