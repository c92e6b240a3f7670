import { expect, test } from "vitest";
import { renderProfilePage } from "../test/markup";
import { parseProfilePage } from "./profile-page";

const WIN = "(11,11,11,0,0,0,0) 3 X 0(1,2,3,0,0,0,0)";

function createEventCells(change = 12) {
  return [
    "14/03/2026 10:00",
    "COPA SOL",
    "inicial: 500",
    `Pts:: ${change}`,
    `Pontos final: ${500 + change}`,
  ];
}

function parseMatch(score: string, change: number) {
  const html = renderProfilePage({ matches: [[...createEventCells(change), score, "BIA REIS"]] });
  return parseProfilePage(html).matches[0];
}

test("reads the name and state, and not the age", () => {
  expect(parseProfilePage(renderProfilePage())).toEqual({
    name: "ANA LIMA",
    state: "PE",
    events: [],
    matches: [],
    unreadableRows: [],
  });
});

test.each(["/flags/BR.jpg", "/flags/.jpg", "/flags/semfoto.jpg", ""])(
  "gives no state for the flag %j",
  (flag) => {
    expect(parseProfilePage(renderProfilePage({ flag })).state).toBeNull();
  },
);

test("reads an event row whatever precedes its labels", () => {
  expect(parseProfilePage(renderProfilePage({ events: [createEventCells(-8)] })).events).toEqual([
    {
      date: "2026-03-14",
      eventName: "COPA SOL",
      ratingBefore: 500,
      ratingChange: -8,
      ratingAfter: 492,
    },
  ]);
});

test("drops the 0-0 sets that pad a score", () => {
  expect(parseMatch(WIN, 12)?.sets).toEqual([1, 2, 3].map((pointsB) => ({ pointsA: 11, pointsB })));
});

test("reads all seven sets", () => {
  expect(parseMatch("(11,5,11,5,11,5,13) 4 X 3(5,11,5,11,5,11,11)", 9)?.sets[6]).toEqual({
    pointsA: 13,
    pointsB: 11,
  });
});

test("reports one unreadable row and keeps the others", () => {
  const events = [createEventCells(), ["?"], createEventCells()];
  const profile = parseProfilePage(renderProfilePage({ events }));
  expect(profile.events).toHaveLength(2);
  expect(profile.unreadableRows).toEqual(["event row 2"]);
});

test("refuses a table whose rows are mostly unreadable", () => {
  const events = [createEventCells().reverse(), createEventCells().reverse()];
  expect(() => parseProfilePage(renderProfilePage({ events }))).toThrow("2 of 2 event rows");
});

test("refuses a table whose row ids have changed", () => {
  const html = renderProfilePage({ events: [createEventCells()] }).replaceAll("DXDataRow", "Row");
  expect(() => parseProfilePage(html)).toThrow("outside its data rows");
});

test("refuses a profile with no name", () => {
  expect(() => parseProfilePage(renderProfilePage({ name: " " }))).toThrow("empty name");
});
