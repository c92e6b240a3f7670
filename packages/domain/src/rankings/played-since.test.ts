import { expect, test } from "vitest";
import { getRecentPlayStart } from "./played-since";

test.each([
  { today: "2027-01-08", expected: "2026-01-08" },
  { today: "2028-02-29", expected: "2027-02-28" },
])("the 12 months up to $today start on $expected", ({ today, expected }) => {
  expect(getRecentPlayStart(today)).toBe(expected);
});
