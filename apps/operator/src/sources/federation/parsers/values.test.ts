import fc from "fast-check";
import { expect, test } from "vitest";
import { parseInteger, parseSiteDate } from "./values";

test("reads any date day first, with or without a time", () => {
  const dates = fc.date({
    min: new Date("2000-01-01"),
    max: new Date("2099-12-31"),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, fc.constantFrom("", " 23:59", " 00:00:00"), (date, time) => {
      const day = date.toISOString().slice(0, 10);
      expect(parseSiteDate(day.split("-").reverse().join("/") + time)).toBe(day);
    }),
  );
});

test.each(["", "31/04/2026", "29/02/2026", "03/14/2026", "2026-03-14", "14/03/26", "01/01/0001"])(
  "rejects the date %j",
  (text) => {
    expect(parseSiteDate(text)).toBeNull();
  },
);

test.each(["", "2.000", "1,5", "1e3", "0x10", "-"])("rejects the integer %j", (text) => {
  expect(parseInteger(text)).toBeNull();
});
