import { PassThrough } from "node:stream";
import { expect, test } from "vitest";
import { createProgressPrinter } from "./progress-printer";

/** Reports one more completed profile each second, and returns the printed lines. */
function printProgress(startCount: number, endCount: number, totalCount: number) {
  const stdout = new PassThrough();
  let completedCount = startCount;
  const reportProgress = createProgressPrinter({
    stdout,
    getNow: () => new Date(completedCount * 1000),
  });
  for (; completedCount <= endCount; completedCount++) {
    reportProgress({ phase: "Profiles", completedCount, totalCount });
  }
  return String(stdout.read()).trim().split("\n");
}

test("estimates the time left from the work of this run alone", () => {
  expect(printProgress(30_000, 30_002, 42_000)).toEqual([
    "Profiles: 30,000 of 42,000",
    "Profiles: 30,002 of 42,000, about 3 hours left",
  ]);
});

test("prints about a line a minute in a long phase, and its end", () => {
  const lines = printProgress(0, 3600, 3600);
  expect(lines.length).toBeLessThan(90);
  expect(lines.at(-1)).toBe("Profiles: 3,600 of 3,600");
});
