import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createHistory } from "../../test/create-history";
import { createMatch } from "../../test/create-match";
import type { AthleteHistory } from "../history/history";
import { compareAthletes, type FigureRow } from "./comparison";

function findRow(name: FigureRow["name"], histories: AthleteHistory[], available = histories) {
  const athletes = histories.map(({ athlete }) => athlete);
  return compareAthletes(athletes, available).figureRows.find((row) => row.name === name)!;
}

const listValues = (row: FigureRow) => row.figures.map((figure) => figure?.value ?? null);

describe("compareAthletes", () => {
  const matches = [createMatch(), createMatch({ id: "2", walkover: true })];
  const winner = createHistory({ id: "1", ratings: [1200, 1100], matches });
  const loser = createHistory({ id: "2", ratings: [1090, 1100], matches });

  it("marks the highest value as the best", () => {
    expect(findRow("peak", [winner, loser]).bestValue).toBe(1200);
  });

  it("marks nothing when all values are equal", () => {
    expect(findRow("rating", [winner, loser]).bestValue).toBeNull();
  });

  it("leaves walkovers out of the meetings", () => {
    expect(listValues(findRow("meetings", [winner, loser]))).toEqual([1, -1]);
  });

  it("measures the trend from twelve weeks before the newest snapshot", () => {
    const ratings = [500, 1000, ...Array<number>(11).fill(1010), 1030];
    expect(listValues(findRow("trend", [createHistory({ ratings })]))).toEqual([30]);
  });

  it("measures a shorter history's trend from its first snapshot", () => {
    expect(listValues(findRow("trend", [winner, createHistory({ id: "3" })]))).toEqual([
      -100,
      null,
    ]);
  });

  it("shows no weekly change for an inactive athlete", () => {
    const inactive = createHistory({ ratings: [1000, 1050], active: false });
    expect(listValues(findRow("weeklyChange", [inactive]))).toEqual([null]);
  });

  it("has no win rate for an athlete whose history is unavailable", () => {
    expect(listValues(findRow("winRate", [winner, loser], [winner]))).toEqual([100, null]);
  });

  it("totals the meetings of an athlete from the opponent's history alone", () => {
    expect(listValues(findRow("meetings", [winner, loser], [winner]))).toEqual([1, -1]);
  });

  it("has no total of meetings while those with one opponent are unknown", () => {
    const histories = [winner, loser, createHistory({ id: "3" })];
    expect(listValues(findRow("meetings", histories, [winner]))).toEqual([1, null, null]);
  });

  it("mirrors the grid of meetings", () => {
    const ids = ["1", "2", "3"];
    const pairs = fc.array(fc.shuffledSubarray(ids, { minLength: 2, maxLength: 2 }));
    fc.assert(
      fc.property(pairs, (results) => {
        const histories = ids.map((id) =>
          createHistory({
            id,
            matches: results
              .filter((pair) => pair.includes(id))
              .map(([winnerId, loserId]) =>
                createMatch({ athleteA: { id: winnerId }, athleteB: { id: loserId } }),
              ),
          }),
        );
        const athletes = histories.map(({ athlete }) => athlete);
        const { meetingsRows } = compareAthletes(athletes, histories);
        const wins = meetingsRows.map((row) => row.map((cell) => cell?.wins));
        const transposedLosses = ids.map((_, index) =>
          meetingsRows.map((row) => row[index]?.losses),
        );
        expect(wins).toEqual(transposedLosses);
      }),
    );
  });
});
