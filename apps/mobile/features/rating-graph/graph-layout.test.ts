import { addCalendarDays, createSnapshots, getRatingBands } from "@set-a-set/domain";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  createGraphLayout,
  findWeekAt,
  GRAPH_PADDING,
  listBandsInRange,
  listDateTicks,
  listGraphWeeks,
  listVisibleBands,
} from "./graph-layout";

const WIDTH = 302;

function createGraph(...ratingsByWeekList: Record<string, number>[]) {
  const seriesList = ratingsByWeekList.map((ratingsByWeek) =>
    createSnapshots(
      "1",
      Object.entries(ratingsByWeek).map(([weekStart, rating]) => ({
        weekStart,
        rating,
        category: "G",
      })),
    ),
  );
  const weeks = listGraphWeeks(seriesList);
  return { seriesList, weeks, layout: createGraphLayout(seriesList, weeks, WIDTH) };
}

test("the y-axis spans the lowest and highest rating of all series, ±20", () => {
  const { layout } = createGraph({ "2025-03-03": 1000, "2025-03-10": 1100 }, { "2025-03-03": 900 });
  expect(layout.domain.y).toEqual([880, 1120]);
});

test("weeks are placed by date, not by index", () => {
  const { weeks } = createGraph({ "2025-03-03": 1000, "2025-03-10": 1010, "2025-04-07": 1020 });
  expect(weeks.map((week) => week.dayOffset)).toEqual([0, 7, 35]);
});

test("the weeks of several series are merged", () => {
  const { weeks } = createGraph({ "2025-03-10": 1000 }, { "2025-03-03": 900, "2025-03-10": 900 });
  expect(weeks.map((week) => week.weekStart)).toEqual(["2025-03-03", "2025-03-10"]);
});

test("a single point is centred", () => {
  const { layout } = createGraph({ "2025-03-03": 1000 });
  expect(layout.getX(0)).toBe((GRAPH_PADDING.left + WIDTH - GRAPH_PADDING.right) / 2);
});

const SEASON = {
  "2025-01-06": 1000,
  "2025-06-02": 1000,
  "2025-06-09": 980,
  "2025-08-04": 980,
  "2025-12-29": 980,
};

test.each([
  ["next to a change selects the week of the change", 1, "2025-06-09"],
  ["far from a change selects the nearest week", 3, "2025-08-04"],
])("a touch %s", (_description, touchedIndex, expected) => {
  const { weeks, layout } = createGraph(SEASON);
  const x = layout.getX(weeks[touchedIndex]!.dayOffset);
  expect(findWeekAt(weeks, layout, x)?.weekStart).toBe(expected);
});

test("a drag past the edge stays on the last week", () => {
  const { weeks, layout } = createGraph(SEASON);
  expect(findWeekAt(weeks, layout, WIDTH + 100)?.weekStart).toBe("2025-12-29");
});

test.each([
  ["2025-01-06", ["2025-01-06"]],
  ["2025-02-10", ["2025-01-06", "2025-01-20", "2025-02-03"]],
  ["2025-12-29", ["2025-03-01", "2025-05-01", "2025-07-01", "2025-09-01", "2025-11-01"]],
  ["2028-12-25", ["2026-01-01", "2027-01-01", "2028-01-01"]],
])("the ticks from 2025-01-06 to %s are %j", (lastWeekStart, expected) => {
  const { weeks } = createGraph({ "2025-01-06": 1000, [lastWeekStart]: 1000 });
  expect(listDateTicks(weeks, WIDTH).map((tick) => tick.day)).toEqual(expected);
});

test("any span has between one and six ticks on a phone", () => {
  fc.assert(
    fc.property(fc.nat(52), fc.nat(1500), (firstWeekIndex, weekCount) => {
      const start = addCalendarDays("2025-01-06", firstWeekIndex * 7);
      const { weeks } = createGraph({
        [start]: 1000,
        [addCalendarDays(start, weekCount * 7)]: 1000,
      });
      const tickCount = listDateTicks(weeks, WIDTH).length;
      expect(tickCount).toBeGreaterThanOrEqual(1);
      expect(tickCount).toBeLessThanOrEqual(6);
    }),
  );
});

test("only the thresholds on the y-axis are drawn", () => {
  const { seriesList } = createGraph({ "2025-03-03": 900, "2025-03-10": 1290 });
  const bands = listBandsInRange(getRatingBands("M"), seriesList);
  expect(bands.map((band) => band.category)).toEqual(["F", "G"]);
});

test("a threshold whose label would overlap the one above is left out", () => {
  const { layout } = createGraph({ "2025-03-03": 250, "2025-03-10": 1200 });
  const bands = getRatingBands("M").filter(({ category }) => ["L", "M", "N"].includes(category));
  expect(listVisibleBands(bands, layout).map((band) => band.category)).toEqual(["L", "N"]);
});
