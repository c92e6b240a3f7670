import { expect, test } from "vitest";
import { createDirectory } from "../directory/test/directory-builders";
import { findClubProfile, listRosterDivisions } from "./club-profile";
import { createTeam } from "./test/create-members";

const directory = await createDirectory([
  ...createTeam("ace", 900),
  ...createTeam("silva-rj", 500),
]);

test("a profile has the club's national and state position in each gender that is ranked", () => {
  expect(findClubProfile(directory, "silva-rj")?.ranks).toEqual([
    { gender: "M", meanRating: 500, nationalPosition: 2, statePosition: 1 },
  ]);
});

test("a club with no state has no state position", () => {
  expect(findClubProfile(directory, "ace")?.ranks).toMatchObject([{ statePosition: null }]);
});

test("a club with no visible athlete has no profile", () => {
  expect(findClubProfile(directory, "santos-sp")).toBeUndefined();
});

test("a roster groups the active athletes by gender, then by published category", async () => {
  const { athletes } = await createDirectory([
    { id: "1", gender: "F", category: "A", rating: 2600 },
    { id: "2", category: "G", rating: 1310 },
    { id: "3", category: "F", rating: 1290 },
    { id: "4", category: "G", rating: 1000 },
    { id: "5", category: "A", active: false },
  ]);
  expect(listRosterDivisions(athletes)).toMatchObject([
    { gender: "M", category: "F", athletes: [{ id: "3" }] },
    { gender: "M", category: "G", athletes: [{ id: "2" }, { id: "4" }] },
    { gender: "F", category: "A", athletes: [{ id: "1" }] },
  ]);
});
