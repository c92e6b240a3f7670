import { addCalendarDays, getWeekStart } from "@set-a-set/domain";
import { getToday } from "@set-a-set/operator";

/** Returns the day that is `dayCount` days before this week's Monday in São Paulo. */
export function getDayBeforeMonday(dayCount: number) {
  return addCalendarDays(getWeekStart(getToday(new Date())), -dayCount);
}

/** Replaces `{monday}` with this week's Monday, and `{monday-9}` with the day nine days before. */
export function resolveDates(text: string) {
  return text.replace(/\{monday(?:-(\d+))?\}/g, (_, dayCount = 0) =>
    getDayBeforeMonday(Number(dayCount)),
  );
}
