import { addCalendarDays, type CalendarDay, type EventLevel } from "@set-a-set/domain";
import { pickCity } from "../generators/cities";
import { formatEventName } from "../generators/event-names";
import type { Random } from "../generators/random";
import { DOUBLES_RULES, SINGLES_RULES, type CategoryRule } from "./category-rules";
import type { WorldEvent } from "./types";

export interface ScheduledEvent extends Omit<WorldEvent, "ratedOn" | "categories"> {
  weekIndex: number;
  /** The number of Mondays from the event to its rating; 1 is the day after it ends. */
  ratingDelayWeeks: number;
  rules: CategoryRule[];
}

export interface CalendarOptions {
  firstWeek: CalendarDay;
  weekCount: number;
  size: number;
  firstEventId: number;
}

type EventDraft = Omit<ScheduledEvent, "id"> & { idGap: number };
type EventPlan = Pick<ScheduledEvent, "level" | "doubles" | "ratingDelayWeeks" | "rules">;

const MAX_NOTICE_WEEKS = 26;
const MAX_RATING_DELAY_WEEKS = 9;
const MAX_ID_GAP = 8;
const ATHLETES_PER_WEEKLY_EVENT = 2500;
const ATHLETES_PER_CATEGORY = 500;
const NATIONAL_MIN_RATING = 700;

// prettier-ignore
const NATIONAL_LEVELS_BY_WEEK: Partial<Record<number, EventLevel>> = {
  5: "seletiva", 10: "copaBrasilPrata", 15: "copaBrasilOuro", 20: "copaBrasilPrata", 27: "brasileirao",
  33: "copaBrasilPrata", 38: "copaBrasilOuro", 43: "copaBrasilPrata", 48: "brasileirao",
};

export function isNationalLevel(level: EventLevel): boolean {
  return level !== "regional" && level !== "estadual";
}

function pickRules(random: Random, level: EventLevel, categoryCount: number): CategoryRule[] {
  const minRating = isNationalLevel(level) ? NATIONAL_MIN_RATING : 0;
  const rules = SINGLES_RULES.filter((rule) => rule.minRating >= minRating);
  return random.pickWeighted(rules, categoryCount, (rule) => rule.frequency);
}

/** Every weekend has an event that is rated at once, so that every week has rating changes. */
function planWeekend(random: Random, weekIndex: number, size: number): EventPlan[] {
  const eventCount = Math.ceil(size / ATHLETES_PER_WEEKLY_EVENT);
  const categoryCount = Math.ceil(size / eventCount / ATHLETES_PER_CATEGORY);
  const nationalLevel = NATIONAL_LEVELS_BY_WEEK[weekIndex % 52];
  const plans = Array.from({ length: eventCount }, (_, index): EventPlan => {
    const level = index === 0 && nationalLevel ? nationalLevel : "estadual";
    const rules = pickRules(random, level, categoryCount);
    return { level, doubles: false, ratingDelayWeeks: 1, rules };
  });
  if (weekIndex % 5 === 2) {
    const ratingDelayWeeks = random.nextInteger(2, MAX_RATING_DELAY_WEEKS);
    const rules = pickRules(random, "regional", Math.ceil(categoryCount / 2));
    plans.push({ level: "regional", doubles: false, ratingDelayWeeks, rules });
  }
  if (weekIndex % 13 === 8) {
    plans.push({
      level: "estadual",
      doubles: true,
      ratingDelayWeeks: Infinity,
      rules: DOUBLES_RULES,
    });
  }
  return plans;
}

function draftEvent(
  random: Random,
  plan: EventPlan,
  weekIndex: number,
  firstWeek: CalendarDay,
): EventDraft {
  const host = pickCity(random);
  const startDate = addCalendarDays(firstWeek, weekIndex * 7 + 5);
  const noticeWeeks = isNationalLevel(plan.level)
    ? random.nextInteger(10, MAX_NOTICE_WEEKS)
    : random.nextInteger(1, 5);
  return {
    ...plan,
    name: formatEventName(plan.level, host, startDate) + (plan.doubles ? " - DUPLAS" : ""),
    state: host.state,
    announcedOn: addCalendarDays(firstWeek, (weekIndex - noticeWeeks) * 7),
    startDate,
    weekIndex,
    idGap: random.nextBoolean(0.12) ? random.nextInteger(1, MAX_ID_GAP) : 0,
  };
}

/** Returns the events announced in the first `weekCount` weeks, numbered in order of announcement. */
export function scheduleEvents(
  random: Random,
  { firstWeek, weekCount, size, firstEventId }: CalendarOptions,
): ScheduledEvent[] {
  const drafts = Array.from({ length: weekCount + MAX_NOTICE_WEEKS }, (_, weekIndex) =>
    planWeekend(random, weekIndex, size).map((plan) =>
      draftEvent(random, plan, weekIndex, firstWeek),
    ),
  ).flat();
  const endDate = addCalendarDays(firstWeek, weekCount * 7);
  let id = firstEventId - 1;
  return drafts
    .filter((draft) => draft.announcedOn < endDate)
    .sort((left, right) => left.announcedOn.localeCompare(right.announcedOn))
    .map(({ idGap, ...event }) => {
      id += 1 + idGap;
      return { ...event, id };
    });
}
