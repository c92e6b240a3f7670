import { addCalendarDays } from "@set-a-set/domain";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createScore } from "../../test/records";
import { ID, INTEGER } from "./cell-types";
import { DateCellType } from "./date-cell";
import { SCORE } from "./score-cell";

describe("integers", () => {
  test("are read as any locale formats them", () => {
    const locales = fc.constantFrom("pt-BR", "en-US", "fr-FR", "sv-SE");
    fc.assert(
      fc.property(fc.integer(), locales, fc.nat(2), (value, locale, minimumFractionDigits) => {
        expect(INTEGER.parse(value.toLocaleString(locale, { minimumFractionDigits }))).toBe(value);
      }),
    );
  });

  test.each(["1.42", "1420,5", "14.20.0", "1.42E+03", "0x10", "abc", "12 pts"])(
    "do not include %s",
    (text) => {
      expect(INTEGER.parse(text)).toBeUndefined();
    },
  );

  test.each([
    ["1.973.007", "1973007"],
    ["5246.0", "5246"],
    ["5,246E+03", "5246"],
    ["007", "007"],
    ["12-A", "12-A"],
  ])("the id %s is %s", (text, expected) => {
    expect(ID.parse(text)).toBe(expected);
  });
});

describe("scores", () => {
  test.each([
    "11-8 9-11 12-10",
    "11x8, 9X11, 12×10",
    "11 x 8; 9 x 11; 12 x 10",
    "11–8  9–11\n12–10",
    "11/8 9/11 12/10",
    "11-8/9-11/12-10",
    "11:08 09:11 12:10",
    "11 a 8, 9 a 11 e 12 a 10",
    "2x1 (11-8 9-11 12-10)",
    "2x1 11-8 9-11 12-10",
    "11-8 9-11 12-10 (2x1)",
    "11-8 9-11 12-10 0-0 0-0",
  ])("include %j", (text) => {
    const { sets } = createScore("11-8 9-11 12-10");
    expect(SCORE.parse(text)).toMatchObject({ sets, outcome: "completed" });
  });

  test.each(["W.O.", "wo", "W.O", "w/o", "WxO", "W. O.", "Walkover"])(
    "read %s as a walkover",
    (text) => {
      expect(SCORE.parse(text)).toMatchObject({ outcome: "walkover", sets: [] });
    },
  );

  test.each(["11-8 9", "11-8-9", "11-89-11", "11/ago", "8,-9,6", "1111-8", "11-8 ok"])(
    "do not include %s",
    (text) => {
      expect(SCORE.parse(text)).toBeUndefined();
    },
  );
});

describe("dates", () => {
  const parseDate = (text: string) => new DateCellType("2025-03-12").parse(text);

  test.each([
    "2025-03-10",
    "2025/3/10",
    "20250310",
    "2025-03-10T23:30:00-03:00",
    "10/03/2025",
    "10/3/25",
    "10.03.2025",
    "10-03-2025 00:00",
    "10/mar/25",
    "10 de março de 2025",
    "March 10, 2025",
  ])("include %s", (text) => {
    expect(parseDate(text)).toBe("2025-03-10");
  });

  test.each(["31/02/2025", "03/25/2025", "10/03", "45726", "10/03/202"])(
    "do not include %s",
    (text) => {
      expect(parseDate(text)).toBeUndefined();
    },
  );

  test("are the same day in ISO and day first", () => {
    fc.assert(
      fc.property(fc.nat(9000), (dayCount) => {
        const day = addCalendarDays("2000-01-01", dayCount);
        expect([day, day.split("-").reverse().join("/")].map(parseDate)).toEqual([day, day]);
      }),
    );
  });
});
