import { splitWords, toCalendarDay, toLocalDate, type CalendarDay } from "@set-a-set/domain";
import { enUS } from "date-fns/locale/en-US";
import { ptBR } from "date-fns/locale/pt-BR";
import { parse } from "date-fns/parse";
import type { CellType } from "./cell-types";

const TIME_OF_DAY = /[T\s]\d{1,2}:\d{2}.*$/;
const DAY_FIRST_FORMATS = ["d M yy", "d M yyyy"];
const MONTH_FIRST_FORMATS = ["M d yy", "M d yyyy"];
const UNAMBIGUOUS_FORMATS = ["yyyy M d", "d MMM yy", "d MMM yyyy", "MMM d yyyy"];

/** Reads the dates of one file: ISO or day first, with any separator or a month name. */
export class DateCellType implements CellType<CalendarDay> {
  readonly expected = "a date such as 2025-03-10 or 10/03/2025";
  readonly #today: Date;
  readonly #daysByText = new Map<string, CalendarDay>();
  #hasDayFirstDate = false;
  #hasAmbiguousDate = false;
  #monthFirstExample: string | undefined;

  constructor(today: CalendarDay) {
    this.#today = toLocalDate(today);
  }

  parse(cell: string): CalendarDay | undefined {
    const text = cell.includes(":") ? cell.replace(TIME_OF_DAY, "") : cell;
    const cachedDay = this.#daysByText.get(text);
    if (cachedDay) return cachedDay;
    const day = this.#parseNumericDate(text) ?? this.#parseWithFormats(text, UNAMBIGUOUS_FORMATS);
    if (day) this.#daysByText.set(text, day);
    return day;
  }

  /** Throws if the file seems to be month first, so that dates such as 03/04/2025 were misread. */
  assertDayFirst(): void {
    if (this.#monthFirstExample && this.#hasAmbiguousDate && !this.#hasDayFirstDate) {
      throw new Error(
        `its dates seem to be month first, such as ${this.#monthFirstExample}: write them day first or as YYYY-MM-DD.`,
      );
    }
  }

  #parseNumericDate(text: string): CalendarDay | undefined {
    const dayFirst = this.#parseWithFormats(text, DAY_FIRST_FORMATS);
    const monthFirst = this.#parseWithFormats(text, MONTH_FIRST_FORMATS);
    if (dayFirst && !monthFirst) this.#hasDayFirstDate = true;
    if (monthFirst && !dayFirst) this.#monthFirstExample ??= text;
    if (dayFirst && monthFirst && dayFirst !== monthFirst) this.#hasAmbiguousDate = true;
    return dayFirst;
  }

  #parseWithFormats(text: string, formats: readonly string[]): CalendarDay | undefined {
    // "10 de março de 2025" becomes "10 mar 2025", and "20250310" becomes "2025 03 10".
    const normalizedText = splitWords(text)
      .filter((word) => word !== "de")
      .join(" ")
      .replace(/([a-z]{3})[a-z]+/, "$1")
      .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1 $2 $3");
    const date = formats
      .flatMap((format) =>
        [ptBR, enUS].map((locale) => parse(normalizedText, format, this.#today, { locale })),
      )
      // "yyyy" also accepts fewer than four digits.
      .find((candidate) => candidate.getFullYear() >= 1000);
    return date && toCalendarDay(date);
  }
}
