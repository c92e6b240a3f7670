import { addCalendarDays } from "@set-a-set/domain";
import { expect, test } from "vitest";
import type { EventState } from "./crawl-state";
import { canSampleCategories, isEventDue } from "./event-schedule";

const START = "2026-03-16";
const LAST_EVENT_ID = 5000;

function createState(status: EventState["status"], fields: Partial<EventState> = {}): EventState {
  return {
    eventId: LAST_EVENT_ID - 1,
    status,
    resultsHash: null,
    changedOn: START,
    checkedOn: START,
    ...fields,
  };
}

/** Returns the weeks, over three years of weekly runs, in which an unchanging event is read. */
function listReadWeeks(initialState: EventState) {
  const state = { ...initialState };
  const weeks = [];
  for (let week = 1; week <= 156; week++) {
    const today = addCalendarDays(START, week * 7);
    if (!isEventDue(state, today, LAST_EVENT_ID)) continue;
    state.checkedOn = today;
    weeks.push(week);
  }
  return weeks;
}

test("a finished event is read less and less often, and settles after nine weeks", () => {
  expect(listReadWeeks(createState("finished"))).toEqual([1, 2, 3, 6, 9]);
});

test("an event that was long over when first read is settled", () => {
  expect(listReadWeeks(createState("finished", { changedOn: "2025-11-30" }))).toEqual([]);
});

test("an unsettled event is read once more after any pause in the runs", () => {
  expect(isEventDue(createState("finished"), "2029-01-01", LAST_EVENT_ID)).toBe(true);
});

test("an event with matches left to play is followed for half a year", () => {
  expect(listReadWeeks(createState("unfinished")).at(-1)).toBe(27);
});

test("an announced event is read in every week of a year", () => {
  expect(listReadWeeks(createState("announced"))[51]).toBe(52);
});

test("an event that is never played is given up after two years", () => {
  expect(listReadWeeks(createState("announced")).at(-1)).toBe(107);
});

test.each(["announced", "unused"] as const)("an old %s number is not read again", (status) => {
  expect(listReadWeeks(createState(status, { eventId: 1 }))).toEqual([]);
});

test("a skipped event is due in the next run, however old", () => {
  expect(isEventDue(createState("skipped", { eventId: 1 }), START, LAST_EVENT_ID)).toBe(true);
});

test("every third weekly read of an announced event covers all categories", () => {
  const sampledWeeks = [1, 2, 3, 4, 5, 6].filter((week) => {
    const state = createState("announced", { checkedOn: addCalendarDays(START, (week - 1) * 7) });
    return canSampleCategories(state, addCalendarDays(START, week * 7));
  });
  expect(sampledWeeks).toEqual([1, 2, 4, 5]);
});
