import { expect, test } from "vitest";
import { createResultCells, renderCallbackReply, renderCardsReply } from "../test/markup";
import { assertCategorySelected, parseAthleteOptions, parseResultCards } from "./event-replies";

const cells = createResultCells();

test("reads a result card", () => {
  expect(parseResultCards(renderCardsReply([cells]), 58)).toEqual([
    {
      key: 100,
      title: "SUB-13 FEM - Final",
      date: "14/03/2026",
      sideA: { name: "ANA LIMA", setsWon: "3", points: ["11", "11", "12", "", ""] },
      sideB: { name: "BIA REIS", setsWon: "0", points: ["4", "9", "10", "", ""] },
    },
  ]);
});

test("reads a category before its draw", () => {
  expect(parseResultCards(renderCardsReply([]), 58)).toEqual([]);
});

test("accepts a pageCount above 1 when all cards are shown", () => {
  const script = "{'pageRowCount':2,'pageRowSize':1,'pageIndex':-1,'pageCount':2}";
  expect(parseResultCards(renderCardsReply([cells, cells], { script }), 58)).toHaveLength(2);
});

test.each([
  ["category 59, expected 58", renderCardsReply([cells], { code: 59 })],
  [
    "1 cards, 1 keys and pageRowCount 2",
    renderCardsReply([cells], { script: "{'pageRowCount':2}" }),
  ],
  ["1 cards, 2 keys", renderCardsReply([cells], { keys: ["1", "2"] })],
  ["repeats a card key", renderCardsReply([cells, cells], { keys: ["1", "1"] })],
  ["one of 3 pages", renderCardsReply([cells], { script: "{'pageIndex':0,'pageCount':3}" })],
  ["19 cells, expected 18", renderCardsReply([[...cells, "11"]])],
])("refuses a reply with the cause %j", (expectedMessage, body) => {
  expect(() => parseResultCards(body, 58)).toThrow(expectedMessage);
});

test("refuses the confirmation of another category", () => {
  const body = renderCallbackReply({ result: { data: null, parameter: "59" } });
  expect(() => assertCategorySelected(body, 58)).toThrow("category 59");
});

test("trims the names in the athlete drop-down", () => {
  const body = renderCallbackReply({ result: { i: [{ value: "31", text: "ANA  DE LIMA " }] } });
  expect(parseAthleteOptions(body)).toEqual([{ id: 31, name: "ANA DE LIMA" }]);
});

test("lists a repeated drop-down item once", () => {
  const item = { value: "31", text: "ANA DE LIMA" };
  expect(parseAthleteOptions(renderCallbackReply({ result: { i: [item, item] } }))).toHaveLength(1);
});
