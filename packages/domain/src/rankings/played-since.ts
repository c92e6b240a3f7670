import { subMonths } from "date-fns/subMonths";
import { toCalendarDay, toLocalDate, type CalendarDay } from "../calendar/calendar-day";

const RECENT_PLAY_MONTHS = 12;

/** Returns the `playedSince` filter that keeps the athletes who played in the last 12 months. */
export function getRecentPlayStart(today: CalendarDay): CalendarDay {
  return toCalendarDay(subMonths(toLocalDate(today), RECENT_PLAY_MONTHS));
}
