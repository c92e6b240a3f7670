import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { calculateRatingPoints, EVENT_WEIGHTS } from "./rating-points";

const rating = fc.integer({ min: 0, max: 5000 });

describe("calculateRatingPoints", () => {
  it.each([
    [24, 10, -8],
    [25, 9, -7],
    [499, 3, -1],
    [500, 2, 0],
    [750, 1, 0],
  ])("gives a favourite by %i who wins %i, and the loser %i", (gap, winner, loser) => {
    const result = { winnerRating: 1000 + gap, loserRating: 1000, weight: 1 };
    expect(calculateRatingPoints(result)).toEqual({ winner, loser });
  });

  it.each([
    [1, 11, -9],
    [199, 18, -14],
    [200, 20, -16],
    [2000, 30, -22],
  ])("gives an upset across a gap of %i the points %i and %i", (gap, winner, loser) => {
    const result = { winnerRating: 1000, loserRating: 1000 + gap, weight: 1 };
    expect(calculateRatingPoints(result)).toEqual({ winner, loser });
  });

  it("treats equal ratings as a win by the favourite", () => {
    const result = { winnerRating: 250, loserRating: 250, weight: 1 };
    expect(calculateRatingPoints(result)).toEqual({ winner: 10, loser: -8 });
  });

  it("multiplies both changes by the event's weight", () => {
    const result = { winnerRating: 1500, loserRating: 1440, weight: EVENT_WEIGHTS.brasileirao };
    expect(calculateRatingPoints(result)).toEqual({ winner: 144, loser: -108 });
  });

  it("never gives fewer points for beating a stronger opponent", () => {
    fc.assert(
      fc.property(rating, rating, fc.nat(1000), (winnerRating, loserRating, increase) => {
        const weaker = { winnerRating, loserRating, weight: 1 };
        const stronger = { ...weaker, loserRating: loserRating + increase };
        expect(calculateRatingPoints(stronger).winner).toBeGreaterThanOrEqual(
          calculateRatingPoints(weaker).winner,
        );
      }),
    );
  });

  it("rejects a rating that is NaN", () => {
    const result = { winnerRating: NaN, loserRating: 250, weight: 1 };
    expect(() => calculateRatingPoints(result)).toThrow(RangeError);
  });
});
