import { countDaysBetween, type CalendarDay } from "@set-a-set/domain";
import { openEvent } from "../site/event-reader";
import type { CrawlContext } from "./crawl-context";
import type { EventState, SearchState } from "./crawl-state";
import {
  createEventTask,
  getPreviousState,
  getResumedState,
  stageEventStatus,
} from "./event-units";
import { SkipTracker } from "./skip-tracker";

const FIRST_SEARCH_GAP_LENGTH = 200;
const GAP_LENGTH_PER_WEEK = 50;
const MAX_GAP_LENGTH = 1000;

/**
 * Returns how many consecutive unused numbers end the search. It grows with each week that brings
 * no new event, so that a long gap delays the search and does not end it for good.
 */
export function getGapLength(previous: SearchState | undefined, today: CalendarDay): number {
  if (!previous) return FIRST_SEARCH_GAP_LENGTH;
  const weekCount = Math.max(1, Math.round(countDaysBetween(previous.advancedOn, today) / 7));
  return Math.min(weekCount * GAP_LENGTH_PER_WEEK, MAX_GAP_LENGTH);
}

async function checkEventId(
  context: CrawlContext,
  tracker: SkipTracker,
  eventId: number,
): Promise<EventState["status"]> {
  const previous = getPreviousState(context, eventId);
  const isCheckedToday = getResumedState(context, eventId)?.checkedOn === context.today;
  if (previous && (previous.status !== "unused" || isCheckedToday)) return previous.status;

  let status: EventState["status"] = "skipped";
  await tracker.runTask(
    createEventTask(context, eventId, async () => {
      status = (await openEvent(context.client, eventId)) ? "unread" : "unused";
      await stageEventStatus(context, eventId, status);
    }),
  );
  return status;
}

/** Counts event numbers up, one request each, and returns those of the events not yet read. */
export async function searchEvents(context: CrawlContext, fromEventId?: number): Promise<number[]> {
  const {
    today,
    published: { search: previous },
  } = context;
  const firstEventId = fromEventId ?? previous?.firstEventId ?? 1;
  const search: SearchState = { lastEventId: null, advancedOn: today, ...previous, firstEventId };
  const startId =
    fromEventId ?? (search.lastEventId === null ? firstEventId : search.lastEventId + 1);
  const gapLength = getGapLength(
    firstEventId === previous?.firstEventId ? previous : undefined,
    today,
  );
  const resumedStates = [...context.resumed.events.values()].filter(
    ({ status }) => status !== "skipped",
  );
  const tracker = new SkipTracker(context, "event pages", resumedStates.length);

  const unreadIds: number[] = [];
  let endId = startId + gapLength - 1;
  for (let eventId = startId; eventId <= endId; eventId++) {
    const status = await checkEventId(context, tracker, eventId);
    context.reportProgress({ phase: "Event search", completedCount: eventId - startId + 1 });
    if (status === "unused" || status === "skipped") continue;
    if (status === "unread") unreadIds.push(eventId);
    endId = eventId + gapLength;
    if (eventId > (search.lastEventId ?? 0)) {
      search.lastEventId = eventId;
      search.advancedOn = today;
    }
  }
  tracker.assertFewSkipped();

  if (search.lastEventId === null) {
    const cause = `no event has a number from ${startId} to ${endId}; set the start with --from-event`;
    await context.reject({ location: "Event search", cause });
  }
  await context.stageUnit({ key: "event-search", records: [], state: { search } });
  return unreadIds;
}
