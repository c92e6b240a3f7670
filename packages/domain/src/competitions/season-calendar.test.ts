import { expect, test } from "vitest";
import { getSeason } from "../calendar/calendar-day";
import { createSeasonCalendar } from "./season-calendar";

const COMPETITIONS = ["2025-03-09", "2026-02-01", "2025-11-30"].map((day) => ({
  id: day,
  name: "COPA",
  startDate: day,
  endDate: day,
  season: getSeason(day),
  level: "",
}));

const listIds = (season?: number) =>
  createSeasonCalendar(COMPETITIONS, season).competitions.map(({ id }) => id);

test("the default season is the latest", () => {
  expect(listIds()).toEqual(["2026-02-01"]);
});

test("a season's competitions are newest first", () => {
  expect(listIds(2025)).toEqual(["2025-11-30", "2025-03-09"]);
});

test("a season with no competition still lists the other seasons", () => {
  expect(createSeasonCalendar(COMPETITIONS, 2020)).toEqual({
    seasons: [2026, 2025],
    competitions: [],
  });
});

test("no competitions give an empty calendar", () => {
  expect(createSeasonCalendar([])).toEqual({ seasons: [], competitions: [] });
});
