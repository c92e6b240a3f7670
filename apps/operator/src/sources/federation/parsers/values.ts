import type { CalendarDay } from "@set-a-set/domain";
import { isExists } from "date-fns/isExists";

const SITE_DATE = /^(\d{2})\/(\d{2})\/(\d{4})(?!\d)/;

/** Parses plain digits with an optional sign. `Number` would read "2.000" as 2 and "" as 0. */
export function parseInteger(text: string): number | null {
  return /^[+-]?\d{1,9}$/.test(text) ? Number(text) : null;
}

/** Parses `dd/MM/yyyy` and ignores a time after it. */
export function parseSiteDate(text: string): CalendarDay | null {
  const [, day, month, year] = SITE_DATE.exec(text) ?? [];
  const isValid = isExists(Number(year), Number(month) - 1, Number(day));
  return isValid ? `${year}-${month}-${day}` : null;
}
