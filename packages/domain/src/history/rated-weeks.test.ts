import { expect, test } from "vitest";
import { createAthleteMatches, listMatchIds } from "../../test/athlete-matches";
import { createHistory } from "../../test/create-history";
import { listRatedWeeks } from "./rated-weeks";

const LAST_WEEK = "2025-03-17";

function findLastWeek(ratings: number[], matchPoints: number[] = []) {
  const { snapshots } = createHistory({ ratings, lastWeekStart: LAST_WEEK });
  const matches = createAthleteMatches(
    ...matchPoints.map((ratingChange) => ({ athleteA: { ratingChange, ratedWeek: LAST_WEEK } })),
  );
  return listRatedWeeks(snapshots, matches).at(-1);
}

test("a match belongs to the week in which it was rated, not the one in which it was played", () => {
  const { snapshots } = createHistory({ ratings: [1000, 1000, 1012], lastWeekStart: LAST_WEEK });
  const matches = createAthleteMatches({
    date: "2025-03-04",
    athleteA: { ratingChange: 12, ratedWeek: LAST_WEEK },
  });
  const weeks = listRatedWeeks(snapshots, matches);
  expect(weeks.map((week) => listMatchIds(week.matches))).toEqual([[], [], ["0"]]);
});

test("points with no rated week belong to the first change after the match", () => {
  const { snapshots } = createHistory({ ratings: [1000, 1000, 1012], lastWeekStart: LAST_WEEK });
  const matches = createAthleteMatches({ date: "2025-03-04", athleteA: { ratingChange: 12 } });
  expect(listRatedWeeks(snapshots, matches).at(-1)?.matches).toEqual(matches);
});

test("a match with no points belongs to no week", () => {
  const { snapshots } = createHistory({ ratings: [1000, 1012], lastWeekStart: LAST_WEEK });
  const weeks = listRatedWeeks(snapshots, createAthleteMatches({ date: "2025-03-15" }));
  expect(weeks.flatMap((week) => week.matches)).toEqual([]);
});

test.each([
  ["explained", [1100, 1079], [15, -36]],
  ["explained", [1100, 1100], [15, -15]],
  ["mismatch", [1100, 1070], [15, -36]],
  ["mismatch", [1100, 1100], [15]],
  ["unexplained", [1100, 1079], []],
  ["unchanged", [1100, 1100], []],
  ["first", [1100], [15]],
])("the week is %s for ratings %j and match points %j", (expected, ratings, matchPoints) => {
  expect(findLastWeek(ratings, matchPoints)?.explanation).toBe(expected);
});

test.each([
  [true, [990, 1010]],
  [false, [1010, 1020]],
  [false, [1010]],
])("hasNewCategory is %s for ratings %j", (expected, ratings) => {
  expect(findLastWeek(ratings)?.hasNewCategory).toBe(expected);
});
