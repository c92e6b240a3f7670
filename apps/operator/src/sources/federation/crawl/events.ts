import { createHash } from "node:crypto";
import type { CalendarDay } from "@set-a-set/domain";
import { openEvent } from "../site/event-reader";
import type { CrawlContext } from "./crawl-context";
import type { EventState } from "./crawl-state";
import { readEventResults, type EventResults } from "./event-results";
import { canSampleCategories, isEventDue } from "./event-schedule";
import { getFirstEventId, searchEvents } from "./event-search";
import {
  createEventUnit,
  getPreviousState,
  getResumedState,
  isEventFound,
  stageEvent,
  stageEventStatus,
} from "./event-units";
import { SkipTracker, type ReadOutcome } from "./skip-tracker";

export interface EventSelection {
  /** Replaces the search. These events are read even if their results have settled. */
  eventIds?: readonly number[];
  /** Where the search starts; by default after the last event that it found, else at 1. */
  fromEventId?: number;
}

function createEventState(
  eventId: number,
  previous: EventState | undefined,
  { status, records }: EventResults,
  today: CalendarDay,
): EventState {
  const resultsHash =
    records.length === 0
      ? null
      : createHash("sha256").update(JSON.stringify(records)).digest("hex");
  const state = { eventId, status, resultsHash, checkedOn: today };
  if (previous?.status === status && previous.resultsHash === resultsHash) {
    return { ...state, changedOn: previous.changedOn };
  }
  if (previous?.resultsHash || previous?.status === "announced") {
    return { ...state, changedOn: today };
  }
  // With nothing to compare, the last match dates the results, so an old event settles at once.
  const matchDates = records.flatMap((record) => (record.kind === "match" ? [record.date] : []));
  const lastMatchDate = matchDates.sort().at(-1) ?? today;
  return { ...state, changedOn: lastMatchDate < today ? lastMatchDate : today };
}

function getDueStates(context: CrawlContext): EventState[] {
  const { published, resumed, today } = context;
  const lastEventId = published.search?.lastEventId ?? 0;
  return [...new Set([...published.events.keys(), ...resumed.events.keys()])]
    .filter((eventId) => getResumedState(context, eventId)?.checkedOn !== today)
    .flatMap((eventId) => getPreviousState(context, eventId) ?? [])
    .filter((state) => isEventDue(state, today, lastEventId));
}

async function readAndStageEvent(
  context: CrawlContext,
  eventId: number,
  isRequested: boolean,
): Promise<ReadOutcome> {
  const { client, today } = context;
  const event = await openEvent(client, eventId);
  const previous = getPreviousState(context, eventId);
  if (event) {
    const canSample = !isRequested && canSampleCategories(previous, today);
    const results = await readEventResults(event, today, canSample);
    await stageEvent(context, createEventState(eventId, previous, results, today), results.records);
    return results.records.length > 0 ? "read" : "empty";
  }
  if (isRequested || (previous && isEventFound(previous.status))) {
    await context.reject({
      location: `Event ${eventId}`,
      cause: "the site has no event with this number",
    });
  }
  await stageEventStatus(context, eventId, "unused");
  return "empty";
}

/** Stages the new or requested events, and the known ones whose results may still change. */
export async function stageEvents(
  context: CrawlContext,
  { eventIds: requestedIds, fromEventId }: EventSelection,
): Promise<void> {
  const newIds = requestedIds ?? (await searchEvents(context, fromEventId));
  const firstEventId = getFirstEventId(context, fromEventId);
  const dueStates = getDueStates(context).filter(({ eventId, status }) => {
    const belongsToSearch = status === "unused" || status === "unread";
    return !belongsToSearch || (!requestedIds && eventId >= firstEventId);
  });
  const eventIds = [...new Set([...dueStates.map((state) => state.eventId), ...newIds])];

  const resumedResults = [...context.resumed.events.values()].filter((state) => state.resultsHash);
  const tracker = new SkipTracker(context, "events", resumedResults.length);
  for (const [index, eventId] of eventIds.entries()) {
    const isRequested = requestedIds?.includes(eventId) ?? false;
    await tracker.readUnit(createEventUnit(context, eventId), () =>
      readAndStageEvent(context, eventId, isRequested),
    );
    context.reportProgress({
      phase: "Events",
      completedCount: index + 1,
      totalCount: eventIds.length,
    });
  }
  tracker.assertFewSkipped();
}
