import { expect, test } from "vitest";
import { createHistory } from "../../test/create-history";
import { createMatch } from "../../test/create-match";
import { filterMatches, listSeasons } from "./history";

const stateCup = createMatch({
  date: "2026-01-01",
  competition: { id: "2", name: "TAÇA SÃO PAULO" },
});
const nationalCup = createMatch({
  date: "2025-12-31",
  competition: { id: "1", name: "COPA BRASIL" },
});
const matches = [stateCup, nationalCup];

test("an empty filter keeps every match", () => {
  expect(filterMatches(matches, { competition: " " })).toEqual(matches);
});

test("the season filter uses the year of the match's date", () => {
  expect(filterMatches(matches, { season: 2025 })).toEqual([nationalCup]);
});

test("the competition filter matches word prefixes in any order, without accents", () => {
  expect(filterMatches(matches, { competition: "pau taca" })).toEqual([stateCup]);
});

test("a wildcard in the competition filter is only text", () => {
  expect(filterMatches(matches, { competition: "%" })).toEqual([]);
});

test("both filters must match", () => {
  expect(filterMatches(matches, { season: 2026, competition: "copa" })).toEqual([]);
});

test("seasons come from matches and snapshots, newest first", () => {
  const history = createHistory({ matches, lastWeekStart: "2023-05-01" });
  expect(listSeasons(history)).toEqual([2026, 2025, 2023]);
});

test("the seasons of several histories are merged", () => {
  const histories = ["2024-05-06", "2025-05-05", "2024-06-03"].map((lastWeekStart) =>
    createHistory({ lastWeekStart }),
  );
  expect(listSeasons(...histories)).toEqual([2025, 2024]);
});
