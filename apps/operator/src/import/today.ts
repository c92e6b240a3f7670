import { TZDate } from "@date-fns/tz";
import { toCalendarDay, type CalendarDay } from "@set-a-set/domain";

/** Returns the day in São Paulo at the instant `now`. */
export function getToday(now: Date): CalendarDay {
  return toCalendarDay(new TZDate(now, "America/Sao_Paulo"));
}
