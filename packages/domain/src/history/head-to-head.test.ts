import { expect, test } from "vitest";
import {
  createAthleteMatches,
  listMatchIds,
  LOSS,
  WALKOVER_WIN,
  WIN,
} from "../../test/athlete-matches";
import { getHeadToHead, listOpponents } from "./head-to-head";

test("a head-to-head holds only the matches against that opponent", () => {
  const matches = createAthleteMatches(WIN, { athleteB: { id: "3" } }, LOSS);
  expect(listMatchIds(getHeadToHead(matches, "2").matches)).toEqual(["0", "2"]);
});

test("a walkover is listed but not counted", () => {
  const matches = createAthleteMatches(WALKOVER_WIN, LOSS);
  expect(getHeadToHead(matches, "2")).toEqual({ wins: 0, losses: 1, matches });
});

test("athletes who never met have an empty head-to-head", () => {
  expect(getHeadToHead(createAthleteMatches(WIN), "3")).toEqual({
    wins: 0,
    losses: 0,
    matches: [],
  });
});

test("namesakes are separate opponents", () => {
  const matches = createAthleteMatches(
    { athleteB: { id: "3", name: "Ana Lima" } },
    { athleteB: { id: "2", name: "Ana Lima" } },
  );
  expect(listOpponents(matches).map(({ opponentId }) => opponentId)).toEqual(["3", "2"]);
});

test("hidden and name-only athletes are not listed as opponents", () => {
  const matches = createAthleteMatches(
    { athleteB: { id: null, name: null } },
    { athleteB: { id: null, name: "Ana Lima" } },
  );
  expect(listOpponents(matches)).toEqual([]);
});
