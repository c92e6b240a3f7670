import { expect, test } from "vitest";
import { createMatch } from "../../test/create-match";
import { filterEventCategories, summarizeEventCategories } from "./event-categories";

const categories = summarizeEventCategories([
  createMatch({ eventCategory: "SUB 11", phase: "Final", athleteA: { name: "Ana Conceição" } }),
  createMatch({ eventCategory: "SUB 9", phase: "Final", athleteA: { name: "Bia Lima" } }),
  createMatch({ eventCategory: "SUB 9", phase: "Grupo 01" }),
  createMatch({ eventCategory: null }),
]);

test("categories are ordered by name, with numbers by value", () => {
  expect(categories.map(({ name }) => name)).toEqual(["", "SUB 9", "SUB 11"]);
});

test("each category has its own match count and champion", () => {
  expect(categories.map(({ matchCount, podium }) => [matchCount, podium[0]?.entrant.name])).toEqual(
    [
      [1, undefined],
      [2, "Bia Lima"],
      [1, "Ana Conceição"],
    ],
  );
});

test.each([
  { query: "", expected: ["", "SUB 9", "SUB 11"] },
  { query: "sub 9", expected: ["SUB 9"] },
  { query: "conceicao", expected: ["SUB 11"] },
])("the query '$query' keeps $expected", ({ query, expected }) => {
  expect(filterEventCategories(categories, query).map(({ name }) => name)).toEqual(expected);
});
