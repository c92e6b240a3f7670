import type { ImportRecord } from "../../../import/records";
import type { CrawlContext } from "./crawl-context";
import type { EventState } from "./crawl-state";
import type { SkippableUnit } from "./skip-tracker";

export function isEventFound(status: EventState["status"]): boolean {
  return status !== "unused" && status !== "skipped";
}

/** Returns the state that an unpublished run staged, unless that run skipped the event. */
export function getResumedState(context: CrawlContext, eventId: number): EventState | undefined {
  const state = context.resumed.events.get(eventId);
  return state?.status === "skipped" ? undefined : state;
}

/** Returns the newest state from before this run. */
export function getPreviousState(context: CrawlContext, eventId: number): EventState | undefined {
  return getResumedState(context, eventId) ?? context.published.events.get(eventId);
}

export function stageEvent(
  context: CrawlContext,
  event: EventState,
  records: readonly ImportRecord[],
): Promise<void> {
  return context.stageUnit({ key: `event:${event.eventId}`, records, state: { event } });
}

export function stageEventStatus(
  context: CrawlContext,
  eventId: number,
  status: "unused" | "unread" | "skipped",
): Promise<void> {
  const { today } = context;
  return stageEvent(
    context,
    { eventId, status, resultsHash: null, changedOn: today, checkedOn: today },
    [],
  );
}

export function createEventUnit(context: CrawlContext, eventId: number): SkippableUnit {
  return {
    location: `Event ${eventId}`,
    isKnownFaulty: context.published.events.get(eventId)?.status === "skipped",
    stageAsSkipped: async () => {
      // Resumed results stay staged. They were due, so the next run reads the event anyway.
      if (getResumedState(context, eventId)?.resultsHash) return;
      await stageEventStatus(context, eventId, "skipped");
    },
  };
}
