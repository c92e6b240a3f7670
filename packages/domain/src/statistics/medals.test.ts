import { expect, test } from "vitest";
import { createAthleteMatches, LOSS, WIN } from "../../test/athlete-matches";
import { countMedals } from "./medals";

test("a medal belongs to the season of the match that settled it", () => {
  const matches = createAthleteMatches(
    { date: "2026-01-03", phase: "Final" },
    { date: "2025-12-27", phase: "Semi Final" },
  );
  const counts = [2025, 2026, undefined].map((season) => countMedals(matches, season).gold.count);
  expect(counts).toEqual([0, 1, 1]);
});

test("a season does not turn part of a single group into a title", () => {
  const matches = createAthleteMatches(
    { ...WIN, date: "2026-01-03", phase: "Única 01" },
    { ...LOSS, date: "2025-12-27", phase: "Única 01" },
  );
  expect(countMedals(matches, 2026).gold.count).toBe(0);
});
