import { expect, test } from "vitest";
import {
  createAthleteMatches,
  listMatchIds,
  LOSS,
  NO_WINNER,
  WALKOVER_LOSS,
  WALKOVER_WIN,
  WIN,
} from "../../test/athlete-matches";
import type { MatchOptions } from "../../test/create-match";
import { summarizeCompetitions } from "./competition-summary";

function summarizeCompetition(...optionsList: MatchOptions[]) {
  return summarizeCompetitions(createAthleteMatches(...optionsList))[0]!;
}

function findMedal(...optionsList: MatchOptions[]) {
  return summarizeCompetition(...optionsList).participations[0]?.medal;
}

test("competitions that overlap in time are still one group each", () => {
  const league = { competition: { id: "1", name: "LIGA" } };
  const cup = { competition: { id: "2", name: "COPA" } };
  const summaries = summarizeCompetitions(createAthleteMatches(league, cup, league));
  expect(summaries.map(({ matches }) => listMatchIds(matches))).toEqual([["0", "2"], ["1"]]);
});

test("a summary has the record and the net points", () => {
  const summary = summarizeCompetition(
    { ...LOSS, athleteA: { ratingChange: -36 } },
    { ...WIN, athleteA: { ratingChange: 15 } },
    WALKOVER_WIN,
  );
  expect(summary).toMatchObject({ wins: 1, losses: 1, netPoints: -21 });
});

test("the round reached is the furthest phase, whatever the order of the matches", () => {
  const summary = summarizeCompetition(
    { phase: "Grupo 01" },
    { phase: "Quartas de Final" },
    { phase: "Oitavas de Final" },
  );
  expect(summary.participations[0]?.lastPhase).toBe("Quartas de Final");
});

test("each event category has its own result", () => {
  const summary = summarizeCompetition(
    { ...WIN, eventCategory: "SUB-15", phase: "Final" },
    { ...LOSS, eventCategory: "ABSOLUTO C", phase: "Grupo 02" },
  );
  expect(summary.participations).toMatchObject([
    { eventCategory: "SUB-15", medal: "gold" },
    { eventCategory: "ABSOLUTO C", medal: null },
  ]);
});

test.each([
  ["a won final", "gold", "Final", WIN],
  ["a final won by walkover", "gold", "Final", WALKOVER_WIN],
  ["a lost final", "silver", "Final", LOSS],
  ["a final with no winner", null, "Final", NO_WINNER],
  ["a lost semi-final", "bronze", "Semi Final", LOSS],
  ["a won semi-final whose final is not published", null, "Semi Final", WIN],
  ["a lost quarter-final", null, "Quartas de Final", LOSS],
  ["an unbeaten group before a knockout", null, "Grupo 01", WIN],
  ["a win in an unknown phase", null, "Final da consolação", WIN],
])("the medal for %s is %s", (_description, expected, phase, result) => {
  expect(findMedal({ ...result, phase })).toBe(expected);
});

test.each([
  ["won", "bronze", WIN],
  ["lost", null, LOSS],
])("the medal after a %s third-place match is %s", (_description, expected, result) => {
  expect(findMedal({ ...result, phase: "3º lugar" }, { ...LOSS, phase: "Semi Final" })).toBe(
    expected,
  );
});

test("winning every match of a single group is a title", () => {
  expect(findMedal({ ...WIN, phase: "Única 01" }, { ...WIN, phase: "Única 01" })).toBe("gold");
});

test.each([LOSS, WALKOVER_LOSS])(
  "a loss in a single group leaves the placing unsettled",
  (loss) => {
    expect(findMedal({ ...WIN, phase: "Única 01" }, { ...loss, phase: "Única 01" })).toBeNull();
  },
);
