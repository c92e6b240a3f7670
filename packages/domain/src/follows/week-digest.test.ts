import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createHistory, type HistoryOptions } from "../../test/create-history";
import { createMatch } from "../../test/create-match";
import { createAthleteWeek } from "./athlete-week";
import { summarizeWeek } from "./week-digest";

/** Ids count from 1, and the newest week starts on 2025-03-17. */
function createDigest(...options: HistoryOptions[]) {
  const histories = options.map((fields, index) =>
    createHistory({ id: String(index + 1), ...fields }),
  );
  return summarizeWeek(histories.map(createAthleteWeek))!;
}

describe("summarizeWeek", () => {
  it("counts the matches since the previous Monday", () => {
    const matches = ["2025-03-16", "2025-03-10", "2025-03-09"].map((date) => createMatch({ date }));
    expect(createDigest({ matches }).appearances).toMatchObject([
      { record: { wins: 2, losses: 0 } },
    ]);
  });

  it("counts from the same Monday for an athlete whose newest snapshot is older", () => {
    const matches = ["2025-03-10", "2025-03-09"].map((date) => createMatch({ date }));
    expect(createDigest({ matches, lastWeekStart: "2025-03-10" }, {}).appearances).toMatchObject([
      { record: { wins: 1, losses: 0 } },
    ]);
  });

  it("does not count a walkover as an appearance", () => {
    const matches = [createMatch({ date: "2025-03-15", walkover: true })];
    expect(createDigest({ matches }).appearances).toEqual([]);
  });

  it("orders rises and falls by size, without unchanged or new athletes", () => {
    const { moves } = createDigest(
      { ratings: [1000, 1010] },
      { ratings: [1100, 1060] },
      { ratings: [1000, 1000] },
      { ratings: [1000] },
    );
    expect(moves.map(({ change }) => change)).toEqual([-40, 10]);
  });

  it("reports a promotion and not a relegation", () => {
    const { promotions } = createDigest({ ratings: [1290, 1310] }, { ratings: [1310, 1290] });
    expect(promotions).toMatchObject([
      { athlete: { id: "1", category: "F" }, previousCategory: "G" },
    ]);
  });

  it("reports a peak exactly when the rating exceeds every earlier one", () => {
    const rating = fc.integer({ min: 1000, max: 1005 });
    fc.assert(
      fc.property(fc.array(rating, { minLength: 1 }), rating, (earlierRatings, newestRating) => {
        const { peaks } = createDigest({ ratings: [...earlierRatings, newestRating] });
        expect(peaks.length === 1).toBe(earlierRatings.every((earlier) => earlier < newestRating));
      }),
    );
  });

  it("does not report a first rating as a peak", () => {
    expect(createDigest({ ratings: [250] }).peaks).toEqual([]);
  });

  it("leaves out the changes of an earlier week", () => {
    const digest = createDigest({}, { ratings: [1290, 1310], lastWeekStart: "2025-03-10" });
    expect(digest).toMatchObject({ moves: [], promotions: [], peaks: [] });
  });

  it("returns null when every athlete is inactive", () => {
    expect(createDigest({ ratings: [1290, 1310], active: false })).toBeNull();
  });
});
