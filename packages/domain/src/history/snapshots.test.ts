import { expect, test } from "vitest";
import {
  createSnapshots,
  filterSnapshots,
  findDefaultGraphSeason,
  findPeakSnapshot,
  findSnapshotInEffect,
} from "./snapshots";

function createSeries(ratingsByWeek: Record<string, number>) {
  return createSnapshots(
    "1",
    Object.entries(ratingsByWeek).map(([weekStart, rating]) => ({
      weekStart,
      rating,
      category: "G",
    })),
  );
}

test("the first snapshot has no change", () => {
  expect(createSeries({ "2025-03-03": 1000 })[0]?.change).toBeNull();
});

test("the first snapshot of a season keeps its change from the season before", () => {
  const snapshots = createSeries({ "2025-12-29": 1000, "2026-01-05": 988 });
  expect(filterSnapshots(snapshots, 2026)).toMatchObject([
    { weekStart: "2026-01-05", change: -12 },
  ]);
});

test("the graph opens on the latest season with two different ratings", () => {
  const snapshots = createSeries({
    "2025-03-03": 1000,
    "2025-03-10": 1020,
    "2026-01-05": 1040,
    "2026-01-12": 1040,
  });
  expect(findDefaultGraphSeason(snapshots)).toBe(2025);
});

test("the graph opens on the latest season when no season has two different ratings", () => {
  expect(findDefaultGraphSeason(createSeries({ "2025-03-03": 1000, "2026-01-05": 1040 }))).toBe(
    2026,
  );
});

test("a graph of several athletes opens on the latest season in which one of them moved", () => {
  const moving = createSeries({ "2025-03-03": 1000, "2025-03-10": 1020 });
  const newcomer = createSeries({ "2026-01-05": 250 });
  expect(findDefaultGraphSeason(newcomer, moving)).toBe(2025);
});

test("there is no default season without snapshots", () => {
  expect(findDefaultGraphSeason([])).toBeUndefined();
});

test("the peak is the week in which the highest rating was first reached", () => {
  const snapshots = createSeries({ "2025-03-03": 1000, "2025-03-10": 1020, "2025-03-17": 1020 });
  expect(findPeakSnapshot(snapshots)?.weekStart).toBe("2025-03-10");
});

test("a missing week keeps the rating of the week before", () => {
  const snapshots = createSeries({ "2025-03-03": 1000, "2025-03-17": 1020 });
  expect(findSnapshotInEffect(snapshots, "2025-03-10")?.rating).toBe(1000);
});

test("no rating is in effect before the first snapshot", () => {
  expect(findSnapshotInEffect(createSeries({ "2025-03-10": 1000 }), "2025-03-03")).toBeUndefined();
});
