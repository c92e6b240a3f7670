import { expect, test } from "vitest";
import { createDirectory } from "../directory/test/directory-builders";
import { listAbsoluteStandings } from "./absolute-standings";

const LIST = { gender: "M", division: "E" } as const;

const directory = await createDirectory(
  [
    { id: "1", rating: 1500, state: "RJ" },
    { id: "2", rating: 900 },
    { id: "3", rating: 1200, state: "RJ" },
  ],
  {
    absoluteRankings: [
      { ...LIST, athleteId: "1", position: 4, points: 300 },
      { ...LIST, athleteId: "2", position: 1, points: 900 },
      { ...LIST, athleteId: "3", position: 3, points: 300 },
      { ...LIST, division: "D", athleteId: "1", position: 1, points: 50 },
    ],
  },
);

test("a division keeps the federation's order and positions, whatever the ratings", () => {
  expect(listAbsoluteStandings(directory, LIST).athletes).toMatchObject([
    { id: "2", position: 1, points: 900 },
    { id: "3", position: 3, points: 300 },
    { id: "1", position: 4, points: 300 },
  ]);
});

test("a state's positions follow the published ones, also on equal points", () => {
  expect(listAbsoluteStandings(directory, { ...LIST, state: "RJ" }).athletes).toMatchObject([
    { id: "3", position: 1, publishedPosition: 3 },
    { id: "1", position: 2, publishedPosition: 4 },
  ]);
});

test("a page reports the size of the whole division", () => {
  expect(listAbsoluteStandings(directory, { ...LIST, offset: 1, limit: 1 })).toMatchObject({
    total: 3,
    athletes: [{ id: "3" }],
  });
});
