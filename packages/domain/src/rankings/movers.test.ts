import { expect, test } from "vitest";
import { createDirectory } from "../directory/test/directory-builders";
import { listMovers, listRisers } from "./movers";

const directory = await createDirectory([
  { id: "1", weeklyChange: 12, rating: 900, state: "RJ" },
  { id: "2", weeklyChange: 90 },
  { id: "3", weeklyChange: 12, rating: 1200 },
  { id: "4", weeklyChange: -30 },
  { id: "5", weeklyChange: 0 },
  { id: "6", weeklyChange: null },
  { id: "7", weeklyChange: 200, active: false },
]);

test("movers leave out unchanged, new and inactive athletes", () => {
  expect(listMovers(directory.athletes).map(({ id }) => id)).toEqual(["2", "3", "1", "4"]);
});

test("risers with the same gain share a position, higher rating first", () => {
  expect(listRisers(directory, { gender: "M" }).athletes).toMatchObject([
    { id: "2", position: 1 },
    { id: "3", position: 2 },
    { id: "1", position: 2 },
  ]);
});

test("a later page of risers keeps the positions of the whole list", () => {
  expect(listRisers(directory, { gender: "M", offset: 2 })).toMatchObject({
    total: 3,
    athletes: [{ id: "1", position: 2 }],
  });
});

test("a state's risers are ranked among themselves", () => {
  expect(listRisers(directory, { gender: "M", state: "RJ" }).athletes).toMatchObject([
    { id: "1", position: 1 },
  ]);
});
