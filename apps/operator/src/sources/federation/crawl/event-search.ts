import { countDaysBetween, type CalendarDay } from "@set-a-set/domain";
import { openEvent } from "../site/event-reader";
import type { CrawlContext } from "./crawl-context";
import type { EventState, SearchState } from "./crawl-state";
import {
  createEventUnit,
  getPreviousState,
  getResumedState,
  isEventFound,
  stageEventStatus,
} from "./event-units";
import { SkipTracker } from "./skip-tracker";

type EventStatus = EventState["status"];

const FIRST_SEARCH_GAP_LENGTH = 200;
const GAP_LENGTH_PER_WEEK = 50;
const MAX_GAP_LENGTH = 1000;

interface SearchResult {
  unreadIds: number[];
  lastFoundId: number | null;
}

/**
 * Returns how many consecutive unused numbers end a later search. It grows with each week that
 * brings no new event, so that a long gap delays the search and does not end it for good.
 */
function getGapLength(previous: SearchState, today: CalendarDay): number {
  const weekCount = Math.max(1, Math.round(countDaysBetween(previous.advancedOn, today) / 7));
  return Math.min(weekCount * GAP_LENGTH_PER_WEEK, MAX_GAP_LENGTH);
}

async function checkEventId(
  context: CrawlContext,
  tracker: SkipTracker,
  eventId: number,
): Promise<EventStatus> {
  const previous = getPreviousState(context, eventId);
  const isCheckedToday = getResumedState(context, eventId)?.checkedOn === context.today;
  if (previous && (previous.status !== "unused" || isCheckedToday)) return previous.status;

  const outcome = await tracker.readUnit(createEventUnit(context, eventId), async () => {
    if (!(await openEvent(context.client, eventId))) return "empty";
    await stageEventStatus(context, eventId, "unread");
    return "read";
  });
  if (outcome === "skipped") return "skipped";
  return outcome === "read" ? "unread" : "unused";
}

async function scanEventIds(
  context: CrawlContext,
  startId: number,
  gapLength: number,
): Promise<SearchResult> {
  const resumedStates = [...context.resumed.events.values()].filter(({ status }) =>
    isEventFound(status),
  );
  const tracker = new SkipTracker(context, "event pages", resumedStates.length);
  const result: SearchResult = { unreadIds: [], lastFoundId: null };
  let gapIds: number[] = [];
  let endId = startId + gapLength - 1;
  for (let eventId = startId; eventId <= endId; eventId++) {
    const status = await checkEventId(context, tracker, eventId);
    context.reportProgress({ phase: "Event search", completedCount: eventId - startId + 1 });
    if (status === "unused") gapIds.push(eventId);
    if (status === "unread") result.unreadIds.push(eventId);
    if (!isEventFound(status)) continue;
    // Later searches start above this event, so the gap below it needs a schedule of its own.
    for (const gapId of gapIds) await stageEventStatus(context, gapId, "unused");
    gapIds = [];
    result.lastFoundId = eventId;
    endId = eventId + gapLength;
  }
  tracker.assertFewSkipped();
  return result;
}

/** Returns the lowest number of interest: the latest `fromEventId` that any run was given, else 1. */
export function getFirstEventId(
  { resumed, published }: CrawlContext,
  fromEventId?: number,
): number {
  return fromEventId ?? (resumed.search ?? published.search)?.firstEventId ?? 1;
}

/** Counts event numbers up, one request each, and returns those of the events not yet read. */
export async function searchEvents(context: CrawlContext, fromEventId?: number): Promise<number[]> {
  const { today } = context;
  const previous = context.published.search;
  const previousLastId = previous?.lastEventId ?? null;
  const firstEventId = getFirstEventId(context, fromEventId);
  const isContinuation = firstEventId === previous?.firstEventId;
  const startId =
    fromEventId ?? (isContinuation && previousLastId !== null ? previousLastId + 1 : firstEventId);
  const gapLength = isContinuation ? getGapLength(previous, today) : FIRST_SEARCH_GAP_LENGTH;

  const { unreadIds, lastFoundId } = await scanEventIds(context, startId, gapLength);

  const hasAdvanced = (lastFoundId ?? 0) > (previousLastId ?? 0);
  const search =
    previous && !hasAdvanced
      ? { ...previous, firstEventId }
      : { firstEventId, lastEventId: lastFoundId, advancedOn: today };
  await context.stageUnit({ key: "event-search", records: [], state: { search } });
  if (search.lastEventId === null) {
    const cause = `the ${gapLength} numbers from ${startId} are unused; set the start with --from-event`;
    await context.reject({ location: "Event search", cause });
  }
  return unreadIds;
}
