import { expect, test } from "vitest";
import { createDirectory } from "../directory/test/directory-builders";
import { rankClubs } from "./club-ranking";
import { createMembers, createTeam } from "./test/create-members";

test("a club is rated by the mean of its best five", async () => {
  const directory = await createDirectory(createMembers("ace", [250, 1001, 900, 800, 700, 600]));
  expect(rankClubs(directory, { gender: "M" })).toMatchObject([
    { meanRating: 800.2, athleteCount: 6, position: 1 },
  ]);
});

test("inactive athletes and those of the other gender do not count", async () => {
  const directory = await createDirectory([
    ...createTeam("ace", 500),
    ...createMembers("ace", [3000], { active: false }),
    ...createMembers("ace", [3000], { gender: "F" }),
  ]);
  expect(rankClubs(directory, { gender: "M" })).toMatchObject([
    { meanRating: 500, athleteCount: 5 },
  ]);
});

test("a club with four athletes comes last, unranked, however strong they are", async () => {
  const directory = await createDirectory([
    ...createMembers("ace", [3000, 3000, 3000, 3000]),
    ...createTeam("santos-sp", 250),
  ]);
  expect(rankClubs(directory, { gender: "M" })).toMatchObject([
    { club: { id: "santos-sp" }, position: 1 },
    { club: { id: "ace" }, position: null, meanRating: null },
  ]);
});

test("a club with no athlete of the gender is not listed", async () => {
  const directory = await createDirectory(createTeam("ace", 500));
  expect(rankClubs(directory, { gender: "F" })).toEqual([]);
});

test("clubs with the same mean share a position", async () => {
  const directory = await createDirectory([
    ...createTeam("silva-rj", 900),
    ...createTeam("santos-sp", 900),
    ...createTeam("ace", 500),
  ]);
  expect(rankClubs(directory, { gender: "M" }).map(({ position }) => position)).toEqual([1, 1, 3]);
});

test("a state's ranking goes by the club's state, not by its athletes'", async () => {
  const directory = await createDirectory([
    ...createTeam("santos-sp", 900, { state: "RJ" }),
    ...createTeam("silva-rj", 500, { state: "SP" }),
  ]);
  expect(rankClubs(directory, { gender: "M", state: "RJ" })).toMatchObject([
    { club: { id: "silva-rj" }, position: 1 },
  ]);
});
