import { expect, test } from "vitest";
import { createAthleteMatches, listMatchIds } from "../../test/athlete-matches";
import { selectMatches, type MatchSelection } from "./match-selection";

const DECIDING_SET = "11-5 5-11 11-5";
const matches = createAthleteMatches(
  {
    date: "2026-02-01",
    score: DECIDING_SET,
    competition: { id: "2", name: "COPA" },
    phase: "Final",
  },
  { date: "2026-02-01", competition: { id: "2", name: "COPA" }, athleteB: { id: "3" } },
  {
    date: "2025-12-06",
    score: DECIDING_SET,
    athleteA: { ratingChange: 12, ratedWeek: "2026-01-05" },
  },
);

test.each<[MatchSelection, string[]]>([
  [{}, ["0", "1", "2"]],
  [{ season: 2025 }, ["2"]],
  [{ statistic: "deciding-sets" }, ["0", "2"]],
  [{ statistic: "deciding-sets", season: 2026 }, ["0"]],
  [{ medal: "gold" }, ["0", "1"]],
  [{ opponent: "2", season: 2026 }, ["0"]],
  [{ week: "2026-01-05" }, ["2"]],
])("%j selects the matches %j", (selection, expected) => {
  expect(listMatchIds(selectMatches(matches, [], selection))).toEqual(expected);
});
