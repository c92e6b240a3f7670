import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { Match } from "../matches/match";
import { buildGroupTable } from "./group-table";
import { createResult, formatPositions, HIDDEN, NAME_ONLY } from "./test/create-result";

const THREE_ONE = { score: "11-5 5-11 11-5 11-5" };
const THREE_TWO = { score: "11-5 5-11 11-5 5-11 11-5" };

const listPositions = (...matches: Match[]) => formatPositions(buildGroupTable(matches));

describe("match points", () => {
  test("are 2 for a win and 1 for a played loss", () => {
    expect(buildGroupTable([createResult("A", "B", THREE_ONE)])).toMatchObject([
      { entrant: { id: "A" }, wins: 1, losses: 0, matchPoints: 2, sets: { won: 3, lost: 1 } },
      { entrant: { id: "B" }, wins: 0, losses: 1, matchPoints: 1, sets: { won: 1, lost: 3 } },
    ]);
  });

  test("are 0 for a walkover loss, which ranks below a played one", () => {
    const walkover = createResult("C", "A", { walkover: true });
    expect(listPositions(createResult("A", "B"), createResult("B", "C"), walkover)).toEqual([
      "1 B",
      "2 C",
      "3 A",
    ]);
  });

  test.each([
    ["a retirement between sets", 0, "11-5 5-11"],
    ["a retirement during a set", 0, "11-5 11-5 7-3"],
    ["a loss with a mistyped set", 1, "11-5 1-0 11-10"],
  ])("for %s are %i", (_description, expected, score) => {
    const rows = buildGroupTable([
      createResult("A", "B"),
      createResult("A", "C", { score, winnerSide: "A" }),
    ]);
    expect(rows.find(({ entrant }) => entrant.id === "C")?.matchPoints).toBe(expected);
  });
});

test("a flagged score with an extra set does not lengthen the group's other matches", () => {
  const [winner] = buildGroupTable([
    createResult("A", "B"),
    createResult("C", "D", { score: "11-5 11-5 11-5 1-0" }),
  ]);
  expect(winner).toMatchObject({ entrant: { id: "A" }, sets: { won: 3, lost: 0 } });
});

test("a walkover counts as many sets as the group's played matches need", () => {
  const [winner] = buildGroupTable([
    createResult("A", "B", { score: "11-5 11-5" }),
    createResult("A", "C", { score: "", walkover: true, winnerSide: "A" }),
  ]);
  expect(winner?.sets).toEqual({ won: 4, lost: 0 });
});

describe("a tie", () => {
  test("of two goes to their match, whatever their sets against the others", () => {
    expect(
      listPositions(
        createResult("A", "C"),
        createResult("A", "D"),
        createResult("B", "A", THREE_TWO),
        createResult("B", "C", THREE_TWO),
        createResult("D", "B"),
        createResult("C", "D", THREE_TWO),
      ),
    ).toEqual(["1 B", "2 A", "3 C", "4 D"]);
  });

  test("of three goes to the set ratio among them, not to the difference", () => {
    // Among the three, C has 4–5 and B has 3–4. The matches against D would favour B.
    expect(
      listPositions(
        createResult("A", "B"),
        createResult("B", "C", THREE_ONE),
        createResult("C", "A", THREE_TWO),
        createResult("A", "D"),
        createResult("B", "D"),
        createResult("C", "D", THREE_TWO),
      ),
    ).toEqual(["1 A", "2 C", "3 B", "4 D"]);
  });

  test("on sets goes to the point ratio", () => {
    // A has 54–48, C has 60–54 and B has 48–60.
    expect(
      listPositions(
        createResult("A", "B", { score: "11-5 11-5 11-5" }),
        createResult("B", "C", { score: "11-9 11-9 11-9" }),
        createResult("C", "A", { score: "11-7 11-7 11-7" }),
      ),
    ).toEqual(["1 A", "2 C", "3 B"]);
  });

  test("starts again among those who are still level", () => {
    // A's 36–42 equals B's 42–49, so their own match decides.
    expect(
      listPositions(
        createResult("B", "C", { score: "11-5 11-5 11-6" }),
        createResult("A", "B", { score: "11-3 11-3 11-3" }),
        createResult("C", "A", { score: "11-1 11-1 11-1" }),
      ),
    ).toEqual(["1 C", "2 A", "3 B"]);
  });

  test("that nothing breaks leaves only the tied without a position", () => {
    expect(
      listPositions(
        createResult("A", "B"),
        createResult("B", "C"),
        createResult("C", "A"),
        ...["A", "B", "C"].map((id) => createResult(id, "D")),
      ),
    ).toEqual(["- A", "- B", "- C", "4 D"]);
  });

  test("is not broken by the points of a flagged score", () => {
    const flagged = createResult("A", "B", { score: "11-5 11-5 71-5" });
    expect(listPositions(flagged, createResult("B", "C"), createResult("C", "A"))).toEqual([
      "- A",
      "- B",
      "- C",
    ]);
  });
});

describe("there is no position", () => {
  const playedMatches = [createResult("A", "B"), createResult("A", "C")];

  test("while a match is missing", () => {
    expect(listPositions(...playedMatches)).toEqual(["- A", "- B", "- C"]);
  });

  test("while a match has no winner", () => {
    const undecided = createResult("B", "C", { score: "11-5 5-11" });
    expect(listPositions(...playedMatches, undecided)).toEqual(["- A", "- B", "- C"]);
  });
});

describe.each([
  { kind: "hidden", entrant: HIDDEN, label: "hidden" },
  { kind: "name-only", entrant: NAME_ONLY, label: "João Silva" },
])("a $kind entrant", ({ entrant, label }) => {
  test("holds a position when there is only one", () => {
    expect(
      listPositions(createResult("A", entrant), createResult(entrant, "B"), createResult("A", "B")),
    ).toEqual(["1 A", `2 ${label}`, "3 B"]);
  });

  test("who meets an opponent twice may be two people, so there is no table", () => {
    expect(listPositions(createResult("A", entrant), createResult(entrant, "A"))).toEqual([]);
  });

  test("who is on both sides of a match is two people, so there is no table", () => {
    expect(listPositions(createResult(entrant, entrant))).toEqual([]);
  });
});

describe("in any complete group", () => {
  const ids = ["A", "B", "C", "D", "E"];
  const outcomeArbitrary = fc.constantFrom({}, THREE_ONE, THREE_TWO, { walkover: true });
  const groupArbitrary = fc.tuple(
    ...ids.flatMap((left, index) =>
      ids
        .slice(index + 1)
        .map((right) =>
          fc
            .tuple(fc.boolean(), outcomeArbitrary)
            .map(([leftWins, outcome]) =>
              leftWins ? createResult(left, right, outcome) : createResult(right, left, outcome),
            ),
        ),
    ),
  );

  test("positions do not depend on the order of the matches", () => {
    fc.assert(
      fc.property(groupArbitrary, (matches) => {
        const reversed = [...matches].reverse();
        expect(new Set(listPositions(...reversed))).toEqual(new Set(listPositions(...matches)));
      }),
    );
  });

  test("match points never rise down the table", () => {
    fc.assert(
      fc.property(groupArbitrary, (matches) => {
        const matchPoints = buildGroupTable(matches).map((row) => row.matchPoints);
        expect(matchPoints).toHaveLength(ids.length);
        expect(matchPoints).toEqual([...matchPoints].sort((left, right) => right - left));
      }),
    );
  });
});
