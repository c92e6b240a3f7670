import { describe, expect, it } from "vitest";
import { estimateMatch } from "./match-estimate";

describe("estimateMatch", () => {
  it("gives a favourite little to win and much to lose", () => {
    expect(estimateMatch(1500, 1250, "estadual")).toEqual({
      winChance: 74,
      pointsForWin: 15,
      pointsForLoss: -48,
    });
  });

  it("gives the lower-rated athlete much to win and little to lose", () => {
    expect(estimateMatch(1250, 1500, "estadual")).toEqual({
      winChance: 26,
      pointsForWin: 60,
      pointsForLoss: -9,
    });
  });

  it("applies the event's weight to the points only", () => {
    expect(estimateMatch(1250, 1500, "brasileirao")).toEqual({
      winChance: 26,
      pointsForWin: 360,
      pointsForLoss: -54,
    });
  });
});
