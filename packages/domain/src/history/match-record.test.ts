import fc from "fast-check";
import { expect, test } from "vitest";
import {
  createAthleteMatches,
  LOSS,
  NO_WINNER,
  WALKOVER_LOSS,
  WIN,
} from "../../test/athlete-matches";
import {
  calculateWinRate,
  countRecord,
  parseForm,
  summarizeRecord,
  sumRatingChanges,
} from "./match-record";

test("9 wins and 3 losses, one of them a walkover, is 81.8 %", () => {
  const matches = createAthleteMatches(...Array(9).fill(WIN), LOSS, LOSS, WALKOVER_LOSS);
  expect(summarizeRecord(matches)).toMatchObject({ wins: 9, losses: 2, winRate: 81.8 });
});

test("the win rate is null without a counted match", () => {
  expect(summarizeRecord(createAthleteMatches(WALKOVER_LOSS, NO_WINNER)).winRate).toBeNull();
});

test("an exact half rounds up: 23 of 80 is 28.8 %", () => {
  expect(calculateWinRate({ wins: 23, losses: 57 })).toBe(28.8);
});

test("the win rate agrees with integer arithmetic", () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.integer({ min: 1, max: 2000 }), (wins, losses) => {
      const total = BigInt(wins + losses);
      const expectedTenths = (BigInt(wins) * 2000n + total) / (2n * total);
      expect(calculateWinRate({ wins, losses })).toBe(Number(expectedTenths) / 10);
    }),
  );
});

test("a flagged match with a winner counts", () => {
  expect(countRecord(createAthleteMatches({ score: "11-5 7-3" }))).toEqual({ wins: 1, losses: 0 });
});

test("a loss to a hidden athlete counts", () => {
  const matches = createAthleteMatches({ ...LOSS, athleteB: { id: null, name: null } });
  expect(countRecord(matches)).toEqual({ wins: 0, losses: 1 });
});

test("the recent record is the first ten counted matches", () => {
  const matches = createAthleteMatches(WALKOVER_LOSS, LOSS, ...Array(9).fill(WIN), LOSS);
  expect(summarizeRecord(matches).recent).toEqual(parseForm("LWWWWWWWWW"));
});

test("the recent record of a short history has all its matches", () => {
  expect(summarizeRecord(createAthleteMatches(WIN, LOSS)).recent).toEqual({
    wins: 1,
    losses: 1,
    results: ["W", "L"],
  });
});

test("the sum of points skips unrated matches", () => {
  const matches = createAthleteMatches({ athleteA: { ratingChange: 30 } }, WIN, {
    athleteA: { ratingChange: -36 },
  });
  expect(sumRatingChanges(matches)).toBe(-6);
});

test("the sum of points is null, not 0, when no match is rated", () => {
  expect(sumRatingChanges(createAthleteMatches(WIN))).toBeNull();
});
