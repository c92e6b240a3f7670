import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { ResultCard } from "../parsers/event-replies";
import { createDrawRecords, type Draw } from "./match-records";

const TODAY = "2026-03-16";
const ANA = { id: 1, name: "ANA DE LIMA" };
const BIA = { id: 2, name: "BIA DOS REIS" };

/** `score` is the sets won, then the points of each set. */
function createCard({
  nameA = "ANA LIMA",
  nameB = "BIA REIS",
  score = "3-0 11-4 11-9 12-10",
  ...fields
} = {}): ResultCard {
  const pairs = score.split(" ").map((pair) => pair.split("-"));
  const createSide = (name: string, index: number) => {
    const [setsWon = "", ...points] = Array.from(
      { length: 6 },
      (_, cell) => pairs[cell]?.[index] ?? "",
    );
    return { name, setsWon, points };
  };
  return {
    key: 900,
    title: "ROM - Grupo 01",
    date: "14/03/2026",
    sideA: createSide(nameA, 0),
    sideB: createSide(nameB, 1),
    ...fields,
  };
}

function convertCards(cards: ResultCard[], fields: Partial<Draw> = {}) {
  return createDrawRecords(
    {
      eventId: 12,
      eventName: "COPA SOL",
      categoryName: "ROM",
      entrants: [ANA, BIA],
      cards,
      ...fields,
    },
    TODAY,
  );
}

function convertCard(cardFields = {}, drawFields: Partial<Draw> = {}) {
  return convertCards([createCard(cardFields)], drawFields).records[0];
}

test("converts a card to a match", () => {
  expect(convertCard()).toEqual({
    kind: "match",
    location: "Event 12, match 900",
    id: "900",
    playOrder: 900,
    eventId: "12",
    competitionName: "COPA SOL",
    eventCategory: "ROM",
    phase: "Grupo 01",
    date: "2026-03-14",
    athleteA: ANA,
    athleteB: BIA,
    winnerSide: "A",
    walkover: false,
    setsA: 3,
    setsB: 0,
    sets: [
      { pointsA: 11, pointsB: 4 },
      { pointsA: 11, pointsB: 9 },
      { pointsA: 12, pointsB: 10 },
    ],
  });
});

describe("scores", () => {
  test.each(["0-3 0-11 0-11 0-11", "0-3 -11 -11 -11", "0-3"])("%j is a walkover", (score) => {
    expect(convertCard({ score })).toMatchObject({ walkover: true, winnerSide: "B", sets: [] });
  });

  test("one point for the loser makes a played match", () => {
    expect(convertCard({ score: "3-0 11-0 11-1 11-0" })).toMatchObject({ walkover: false });
  });

  test("0-0 sets are dropped", () => {
    expect(convertCard({ score: "3-0 11-4 11-9 12-10 0-0 0-0" })).toEqual(convertCard());
  });

  test("a retirement keeps its winner and its unfinished set", () => {
    expect(convertCard({ score: "1-3 11-8 3-5" })).toMatchObject({
      winnerSide: "B",
      walkover: false,
      sets: [
        { pointsA: 11, pointsB: 8 },
        { pointsA: 3, pointsB: 5 },
      ],
    });
  });

  test("level sets give no winner", () => {
    expect(convertCard({ score: "1-1 11-8 8-11" })).toMatchObject({ winnerSide: null });
  });

  test.each([{ score: "3-0 11-x 11-2 11-3" }, { date: "31/02/2026" }])(
    "%j is rejected",
    (fields) => {
      expect(convertCard(fields)).toMatchObject({
        kind: "rejection",
        location: "Event 12, match 900",
      });
    },
  );
});

describe("cards that are not imported", () => {
  test.each([
    { score: "" },
    { score: "0-0 0-0 0-0 0-0" },
    { score: "", nameA: "1-2", nameB: "V22" },
    { nameB: "V22" },
    { score: "1-0 11-6 4-2", date: "16/03/2026" },
  ])("%j is pending", (fields) => {
    expect(convertCards([createCard(fields)])).toEqual({ records: [], pendingCount: 1 });
  });

  test.each(["BYE", "Bye Bye", "", "BIA REIS # CIDA MELO", "BIA - CIDA", "BIA/CIDA"])(
    "the opponent %j makes no singles match",
    (nameB) => {
      expect(convertCards([createCard(), createCard({ nameB })])).toEqual(
        convertCards([createCard()]),
      );
    },
  );

  test("a draw of team ties yields nothing, even for teams named like people", () => {
    const ties = ["CLUBE SOL - PE", "CLUBE MAR - PE", "BIA REIS"].map((nameB) =>
      createCard({ nameB }),
    );
    expect(convertCards(ties).records).toEqual([]);
  });
});

describe("sides", () => {
  test.each(["IRACEMA", "IRACEMA IRACEMA"])("%j resolves to a one-word name", (nameA) => {
    const iracema = { id: 3, name: "IRACEMA" };
    expect(convertCard({ nameA }, { entrants: [iracema, BIA] })).toMatchObject({
      athleteA: iracema,
    });
  });

  test("a hyphenated surname is one word", () => {
    const entrants = [ANA, { id: 3, name: "ANA VILA-LIMA" }, BIA];
    expect(convertCard({}, { entrants })).toMatchObject({ athleteA: ANA });
  });

  test("a name on both sides of one card is ambiguous on every card", () => {
    const { records } = convertCards([createCard(), createCard({ nameB: "ANA LIMA" })]);
    expect(records[0]).toHaveProperty("athleteA", { name: "ANA LIMA" });
  });

  test("a side has a number exactly when one entrant has its first and last word", () => {
    const words = fc.constantFrom("ANA", "EVA", "LIMA");
    const names = fc.array(fc.array(words, { minLength: 1, maxLength: 4 }), { maxLength: 12 });
    fc.assert(
      fc.property(names, (wordLists) => {
        const entrants = wordLists.map((list, index) => ({ id: index + 1, name: list.join(" ") }));
        const candidates = entrants.filter(({ name }) => /^ANA .*LIMA$/.test(name));
        const expected = candidates.length === 1 ? candidates[0] : { name: "ANA LIMA" };
        expect(convertCard({}, { entrants })).toHaveProperty("athleteA", expected);
      }),
    );
  });
});

describe("titles", () => {
  test.each([
    ["SUB - 13", "SUB - 13 - Final", "SUB - 13", "Final"],
    ["ROM", "ROM - 3º - 4º lugar", "ROM", "3º - 4º lugar"],
    ["ROM", "RATING O - Final", "RATING O", "Final"],
  ])("category %j splits %j", (categoryName, title, eventCategory, phase) => {
    expect(convertCard({ title }, { categoryName })).toMatchObject({ eventCategory, phase });
  });

  test.each([
    { categoryName: "CLASSE 7 (MAS)" },
    { categoryName: "S7", eventName: "COPA SOL PARALÍMPICA" },
  ])("a disability class is left out: %j", (fields) => {
    const record = convertCard({ title: `${fields.categoryName} - Final` }, fields);
    expect(record).toMatchObject({ eventCategory: undefined, phase: "Final" });
  });
});
