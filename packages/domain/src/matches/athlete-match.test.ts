import { expect, test } from "vitest";
import { createMatch } from "../../test/create-match";
import { orientMatches, selectCountedMatches } from "./athlete-match";

test("side B reads the result and the sets from its own side", () => {
  const [match] = orientMatches([createMatch({ score: "11-8 9-11 11-6" })], "2");
  expect(match).toMatchObject({ result: "L", setsFor: 1, setsAgainst: 2, opponent: { id: "1" } });
  expect(match?.sets[0]).toEqual({ pointsFor: 8, pointsAgainst: 11 });
});

test("a loss to an athlete with no id is still a loss", () => {
  const matches = orientMatches([createMatch({ athleteA: { id: null, name: null } })], "2");
  expect(selectCountedMatches(matches)).toMatchObject([{ result: "L" }]);
});

test.each([
  ["a walkover", createMatch({ walkover: true }), 0],
  ["a match with no winner", createMatch({ score: "11-5 5-11" }), 0],
  ["a flagged match with a winner", createMatch({ score: "11-5 4-2" }), 1],
])("%s is counted the expected number of times", (_name, match, expectedCount) => {
  expect(selectCountedMatches(orientMatches([match], "1"))).toHaveLength(expectedCount);
});
