import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createMatch, type MatchOptions } from "../../test/create-match";
import { orientMatch, type MatchResult } from "../matches/athlete-match";
import { findCommonOpponents } from "./common-opponents";

function createResult(result: MatchResult, opponentId: string | null, options?: MatchOptions) {
  const score = result === "W" ? "11-5 11-5 11-5" : "5-11 5-11 5-11";
  return orientMatch(createMatch({ score, athleteB: { id: opponentId }, ...options }), "A");
}

describe("findCommonOpponents", () => {
  const firstMatches = [createResult("W", "7"), createResult("L", "7"), createResult("W", "8")];
  const secondMatches = [createResult("L", "7"), createResult("W", "9")];

  it("lists the opponents of both athletes with each one's record", () => {
    expect(findCommonOpponents(firstMatches, secondMatches).opponents).toMatchObject([
      { id: "7", first: { wins: 1, losses: 1 }, second: { wins: 0, losses: 1 } },
    ]);
  });

  it("totals only the matches against common opponents", () => {
    expect(findCommonOpponents(firstMatches, secondMatches)).toMatchObject({
      firstTotal: { wins: 1, losses: 1 },
      secondTotal: { wins: 0, losses: 1 },
    });
  });

  it("ignores an opponent met only in a walkover", () => {
    const walkover = createResult("W", "7", { walkover: true });
    expect(findCommonOpponents([walkover], secondMatches).opponents).toEqual([]);
  });

  it("never joins name-only opponents", () => {
    const matches = [createResult("W", null)];
    expect(findCommonOpponents(matches, matches).opponents).toEqual([]);
  });

  it("swaps the totals when the athletes are swapped", () => {
    const matches = fc.array(
      fc
        .tuple(fc.constantFrom<MatchResult>("W", "L"), fc.constantFrom("5", "6", "7", "8", null))
        .map(([result, opponentId]) => createResult(result, opponentId)),
    );
    fc.assert(
      fc.property(matches, matches, (left, right) => {
        expect(findCommonOpponents(left, right).firstTotal).toEqual(
          findCommonOpponents(right, left).secondTotal,
        );
      }),
    );
  });
});
