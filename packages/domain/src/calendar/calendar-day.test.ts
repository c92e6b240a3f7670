import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { addCalendarDays, countDaysBetween, getSeason, getWeekStart } from "./calendar-day";

afterEach(() => vi.unstubAllEnvs());

test("a Sunday belongs to the week of the Monday before it", () => {
  expect(getWeekStart("2025-03-16")).toBe("2025-03-10");
});

test("a week belongs to the season of its Monday", () => {
  expect(getSeason(getWeekStart("2026-01-02"))).toBe(2025);
});

test.each(["America/Sao_Paulo", "Pacific/Auckland"])(
  "day arithmetic is exact in %s, daylight saving included",
  (timeZone) => {
    vi.stubEnv("TZ", timeZone);
    fc.assert(
      fc.property(fc.nat(4000), (dayCount) => {
        const expected = new Date(Date.UTC(2015, 0, 1 + dayCount)).toISOString().slice(0, 10);
        expect(addCalendarDays("2015-01-01", dayCount)).toBe(expected);
        expect(countDaysBetween("2015-01-01", expected)).toBe(dayCount);
      }),
    );
  },
);
