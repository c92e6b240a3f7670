import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  createAthleteMatches,
  listMatchIds,
  LOSS,
  matchListArbitrary,
  NO_WINNER,
  WALKOVER_LOSS,
  WALKOVER_WIN,
  WIN,
} from "../../test/athlete-matches";
import type { MatchOptions } from "../../test/create-match";
import { orientMatches, selectCountedMatches } from "../matches/athlete-match";
import { listBestWins, listRivals } from "./opponent-statistics";
import { calculateStatistic, type StatisticName } from "./statistics";

function summarizeStatistic(name: StatisticName, ...optionsList: MatchOptions[]) {
  const { wins, losses, matches } = calculateStatistic(name, createAthleteMatches(...optionsList));
  return { wins, losses, ids: listMatchIds(matches) };
}

function createRatings(rating: number | null, opponentRating: number | null): MatchOptions {
  return { athleteA: { ratingBefore: rating }, athleteB: { ratingBefore: opponentRating } };
}

describe("set statistics", () => {
  test("sets are counted from the athlete's side", () => {
    expect(summarizeStatistic("sets", { score: "11-8 9-11 11-6 11-4" }, LOSS)).toMatchObject({
      wins: 3,
      losses: 4,
    });
  });

  test("points are summed over every set", () => {
    expect(summarizeStatistic("points", { score: "11-8 9-11 12-10" })).toMatchObject({
      wins: 32,
      losses: 29,
    });
  });

  test("a deuce set is one that reached 10–10", () => {
    const statistic = summarizeStatistic("deuce-sets", { score: "12-10 11-9 14-16 13-11" }, WIN);
    expect(statistic).toEqual({ wins: 2, losses: 1, ids: ["0"] });
  });

  test.each([
    [true, "11-5 5-11 11-5"],
    [true, "11-5 5-11 11-5 5-11 5-11"],
    [true, "11-5 5-11 11-5 5-11 11-5 5-11 11-5"],
    [false, "11-5 5-11 11-5 11-5 11-5"],
    [false, "11-5 5-11 11-5 11-5"],
    [false, "11-5"],
  ])("having a deciding set is %s for %s", (expected, score) => {
    expect(summarizeStatistic("deciding-sets", { score }).ids.length === 1).toBe(expected);
  });

  test("the record after losing the first set includes the failed comebacks", () => {
    const statistic = summarizeStatistic(
      "first-set-lost",
      { score: "5-11 11-5 11-5 11-5" },
      LOSS,
      WIN,
    );
    expect(statistic).toEqual({ wins: 1, losses: 1, ids: ["0", "1"] });
  });

  test.each([
    [true, "5-11 5-11 11-5 11-5 11-5"],
    [true, "5-11 5-11 5-11"],
    [true, "11-5 5-11 5-11 5-11 11-5 11-5 11-5"],
    [false, "5-11 11-5 5-11 11-5 11-5"],
    [false, "11-5 5-11 5-11 5-11"],
    [false, "5-11 5-11"],
  ])("playing on from two sets down is %s for %s", (expected, score) => {
    expect(summarizeStatistic("two-sets-down", { score }).ids.length === 1).toBe(expected);
  });

  test.each<StatisticName>([
    "sets",
    "points",
    "deciding-sets",
    "deuce-sets",
    "first-set-lost",
    "two-sets-down",
  ])("%s leaves out flagged and uncounted matches", (name) => {
    const flagged = { score: "10-12 5-11 11-5 11-5 7-3" };
    expect(summarizeStatistic(name, flagged, WALKOVER_LOSS, NO_WINNER)).toEqual({
      wins: 0,
      losses: 0,
      ids: [],
    });
  });
});

describe("streaks", () => {
  test("the latest streak ends at the first different result", () => {
    expect(summarizeStatistic("latest-streak", LOSS, LOSS, WIN, LOSS)).toEqual({
      wins: 0,
      losses: 2,
      ids: ["0", "1"],
    });
  });

  test("a walkover neither extends nor interrupts a streak", () => {
    expect(summarizeStatistic("win-streak", WIN, WALKOVER_LOSS, WIN, WALKOVER_WIN).ids).toEqual([
      "0",
      "2",
    ]);
  });

  test("the longest streak is the newest of those with the same length", () => {
    const statistic = summarizeStatistic("loss-streak", LOSS, WIN, LOSS, LOSS, WIN, LOSS, LOSS);
    expect(statistic.ids).toEqual(["2", "3"]);
  });

  test("an athlete with no win has no win streak", () => {
    expect(summarizeStatistic("win-streak", LOSS).ids).toEqual([]);
  });
});

describe("opponents", () => {
  test.each<[number, StatisticName]>([
    [1101, "stronger"],
    [1100, "similar"],
    [900, "similar"],
    [899, "weaker"],
  ])("to an athlete rated 1000, an opponent rated %i is %s", (opponentRating, name) => {
    expect(summarizeStatistic(name, createRatings(1000, opponentRating)).wins).toBe(1);
  });

  test("best wins are ordered by the opponent's rating at the time", () => {
    const matches = createAthleteMatches(createRatings(1000, 900), createRatings(null, 1300));
    expect(listMatchIds(listBestWins(matches))).toEqual(["1", "0"]);
  });

  test("best wins leave out losses, walkovers and unrated opponents", () => {
    const ratings = createRatings(1000, 2000);
    const matches = createAthleteMatches(
      { ...LOSS, ...ratings },
      { ...WALKOVER_WIN, ...ratings },
      WIN,
    );
    expect(listBestWins(matches)).toEqual([]);
  });

  test("rivals are ordered by their number of counted meetings", () => {
    const other = { athleteB: { id: "3" } };
    const matches = createAthleteMatches(
      WIN,
      LOSS,
      WALKOVER_WIN,
      WALKOVER_WIN,
      other,
      other,
      other,
    );
    expect(listRivals(matches)).toMatchObject([
      { opponentId: "3", wins: 3, losses: 0 },
      { opponentId: "2", wins: 1, losses: 1 },
    ]);
  });

  test("one meeting makes no rival", () => {
    expect(listRivals(createAthleteMatches(WIN, WALKOVER_WIN))).toEqual([]);
  });
});

describe("for any matches between two athletes", () => {
  test.each<[StatisticName, StatisticName]>([
    ["matches", "matches"],
    ["sets", "sets"],
    ["points", "points"],
    ["deciding-sets", "deciding-sets"],
    ["deuce-sets", "deuce-sets"],
    ["stronger", "weaker"],
    ["similar", "similar"],
    ["win-streak", "loss-streak"],
  ])("%s mirrors the opponent's %s", (name, opponentName) => {
    fc.assert(
      fc.property(matchListArbitrary, (matches) => {
        const { wins, losses } = calculateStatistic(name, orientMatches(matches, "1"));
        const opposite = calculateStatistic(opponentName, orientMatches(matches, "2"));
        expect([opposite.losses, opposite.wins]).toEqual([wins, losses]);
      }),
    );
  });

  test("each counted match with both ratings has exactly one opponent strength", () => {
    fc.assert(
      fc.property(matchListArbitrary, (matchList) => {
        const matches = orientMatches(matchList, "1");
        const expected = selectCountedMatches(matches).filter(
          ({ athlete, opponent }) => athlete.ratingBefore && opponent.ratingBefore,
        );
        const grouped = (["stronger", "similar", "weaker"] as const).flatMap(
          (name) => calculateStatistic(name, matches).matches,
        );
        expect(listMatchIds(grouped).sort()).toEqual(listMatchIds(expected).sort());
      }),
    );
  });
});
