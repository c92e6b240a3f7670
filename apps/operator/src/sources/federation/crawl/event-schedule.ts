import { countDaysBetween, type CalendarDay } from "@set-a-set/domain";
import type { EventState } from "./crawl-state";

const EVERY_RUN = 0;
const EVERY_THREE_WEEKS = 21;
const NEVER = Infinity;

const DAYS_PER_YEAR = 365;
const EVENT_IDS_PER_YEAR = 1000;
const RECENT_EVENT_ID_COUNT = 100;
const CORRECTION_PERIOD_DAYS = 21;
// Events are rated up to two months late, and a score may be corrected until then.
const SETTLING_PERIOD_DAYS = 63;

function getIntervalDays(state: EventState, lastEventId: number): number {
  const unchangedDays = countDaysBetween(state.changedOn, state.checkedOn);
  // A page shows no date before the draw, so the distance from the newest number stands for age.
  const idDistance = lastEventId - state.eventId;
  switch (state.status) {
    case "unread":
    case "skipped":
      return EVERY_RUN;
    case "unused":
      // The search itself covers the numbers above `lastEventId`.
      if (idDistance < 0 || idDistance > EVENT_IDS_PER_YEAR) return NEVER;
      return idDistance <= RECENT_EVENT_ID_COUNT ? EVERY_RUN : EVERY_THREE_WEEKS;
    case "announced": {
      const ageInYears = Math.max(unchangedDays / DAYS_PER_YEAR, idDistance / EVENT_IDS_PER_YEAR);
      if (ageInYears < 1) return EVERY_RUN;
      return ageInYears < 2 ? EVERY_THREE_WEEKS : NEVER;
    }
    case "unfinished":
    case "finished": {
      if (unchangedDays < CORRECTION_PERIOD_DAYS) return EVERY_RUN;
      const settlingDays = state.status === "finished" ? SETTLING_PERIOD_DAYS : DAYS_PER_YEAR / 2;
      return unchangedDays < settlingDays ? EVERY_THREE_WEEKS : NEVER;
    }
    case "ignored":
      return NEVER;
  }
}

/** Returns whether a run on `today` must read the event again. */
export function isEventDue(state: EventState, today: CalendarDay, lastEventId: number): boolean {
  return countDaysBetween(state.checkedOn, today) >= getIntervalDays(state, lastEventId);
}

/**
 * Returns whether the largest categories suffice to tell that the event has still not started.
 * They may have been cancelled, so every category is read once in each period of three weeks.
 */
export function canSampleCategories(state: EventState | undefined, today: CalendarDay): boolean {
  if (state?.status !== "announced") return false;
  const getPeriodIndex = (day: CalendarDay): number =>
    Math.floor(countDaysBetween(state.changedOn, day) / EVERY_THREE_WEEKS);
  return getPeriodIndex(state.checkedOn) === getPeriodIndex(today);
}
