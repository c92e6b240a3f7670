import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

/** A `YYYY-MM-DD` date with no time zone. Values sort chronologically as strings. */
export type CalendarDay = string;

/** Returns the day on which `date` falls in its own time zone. */
export function toCalendarDay(date: Date): CalendarDay {
  return formatISO(date, { representation: "date" });
}

/** Returns local midnight of `day`; `new Date(day)` would be the previous day west of UTC. */
export function toLocalDate(day: CalendarDay): Date {
  return parseISO(day);
}

export function addCalendarDays(day: CalendarDay, dayCount: number): CalendarDay {
  return toCalendarDay(addDays(toLocalDate(day), dayCount));
}

export function countDaysBetween(start: CalendarDay, end: CalendarDay): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

/** Returns the Monday of the week that contains `day`. */
export function getWeekStart(day: CalendarDay): CalendarDay {
  return toCalendarDay(startOfISOWeek(toLocalDate(day)));
}

export function getSeason(day: CalendarDay): number {
  return Number(day.slice(0, 4));
}
