import { describe, expect, test } from "vitest";
import type { Match } from "../matches/match";
import { findPodium } from "./podium";
import { createResult, formatPositions, HIDDEN } from "./test/create-result";

const listPlacings = (...matches: Match[]) => formatPositions(findPodium(matches));

const FINAL = createResult("A", "B", { phase: "Final" });
const SEMI_FINALS = [
  createResult("B", "D", { phase: "Semi Final" }),
  createResult("A", "C", { phase: "Semi Final" }),
];

/** A round robin that finishes in the order of `ids`. */
function createGroup(phase: string | null, ids: string[]) {
  return ids.flatMap((winner, index) =>
    ids.slice(index + 1).map((loser) => createResult(winner, loser, { phase })),
  );
}

describe("in a knockout", () => {
  test("both losing semi-finalists take bronze", () => {
    expect(listPlacings(FINAL, ...SEMI_FINALS)).toEqual(["1 A", "2 B", "3 C", "3 D"]);
  });

  test("the champion can be on side B", () => {
    const final = createResult("A", "B", { phase: "Final", score: "5-11 5-11 5-11" });
    expect(listPlacings(final)).toEqual(["1 B", "2 A"]);
  });

  test("a third-place match decides the only bronze", () => {
    const thirdPlace = createResult("D", "C", { phase: "3º Lugar" });
    expect(listPlacings(FINAL, thirdPlace, ...SEMI_FINALS)).toEqual(["1 A", "2 B", "3 D"]);
  });

  test("an undecided third-place match gives no bronze", () => {
    const thirdPlace = createResult("D", "C", { phase: "3º Lugar", score: "11-5 5-11" });
    expect(listPlacings(FINAL, thirdPlace, ...SEMI_FINALS)).toEqual(["1 A", "2 B"]);
  });

  test("a walkover settles the final", () => {
    const final = createResult("A", "B", { phase: "Final", walkover: true });
    expect(listPlacings(final)).toEqual(["1 A", "2 B"]);
  });

  test("a missing final leaves only the bronzes", () => {
    expect(listPlacings(...SEMI_FINALS)).toEqual(["3 C", "3 D"]);
  });

  test("two finals settle nothing", () => {
    const otherFinal = createResult("E", "F", { phase: "Final" });
    expect(listPlacings(FINAL, otherFinal, ...SEMI_FINALS)).toEqual([]);
  });

  test("a hidden champion keeps the title, with no id and no name", () => {
    const [champion] = findPodium([createResult(HIDDEN, "B", { phase: "Final" })]);
    expect(champion).toEqual({ position: 1, entrant: { id: null, name: null } });
  });
});

describe("a single group", () => {
  const group = createGroup("Única 01", ["B", "A", "C", "D"]);

  test("gives medals to the first three of its table", () => {
    expect(listPlacings(...group)).toEqual(["1 B", "2 A", "3 C"]);
  });

  test("with a missing match gives none", () => {
    expect(listPlacings(...group.slice(1))).toEqual([]);
  });

  test("gives only the title when the other three tie to the end", () => {
    const pairings = ["AB", "AC", "AD", "BC", "CD", "DB"];
    const matches = pairings.map((ids) => createResult(ids[0]!, ids[1]!, { phase: "Única 01" }));
    expect(listPlacings(...matches)).toEqual(["1 A"]);
  });

  test("gives way to a final played after it", () => {
    expect(listPlacings(FINAL, ...group)).toEqual(["1 A", "2 B"]);
  });
});

test.each(["Grupo 01", "Quartas de Final", "Final de Consolação", null])(
  "matches of the phase %s alone settle no podium",
  (phase) => {
    expect(listPlacings(...createGroup(phase, ["A", "B"]))).toEqual([]);
  },
);
