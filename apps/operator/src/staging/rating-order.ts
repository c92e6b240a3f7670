import { countDaysBetween } from "@set-a-set/domain";
import type { ProfileEvent } from "../import/records";

/** The federation rates an event up to two months late; the rest is margin. */
export const MAX_RATING_DELAY_DAYS = 91;

function isChain(events: readonly ProfileEvent[]): boolean {
  return events.slice(1).every((event, index) => event.ratingBefore === events[index]?.ratingAfter);
}

/** The starting rating is the one that more events start from than end on. */
function findFirstEvent(events: readonly ProfileEvent[]): ProfileEvent | undefined {
  const startsChain = ({ ratingBefore: rating }: ProfileEvent): boolean =>
    events.filter((event) => event.ratingBefore === rating).length >
    events.filter((event) => event.ratingAfter === rating).length;
  return events.find(startsChain) ?? events[0];
}

/** Finds an Eulerian path (Hierholzer's algorithm), with ratings as vertices and events as edges. */
function chainEvents(events: readonly ProfileEvent[]): ProfileEvent[] {
  const unusedEvents = new Set(events);
  const chain: ProfileEvent[] = [];
  const followRating = (rating: number | undefined): void => {
    for (const event of unusedEvents) {
      if (event.ratingBefore !== rating) continue;
      unusedEvents.delete(event);
      followRating(event.ratingAfter);
      chain.unshift(event);
    }
  };
  followRating(findFirstEvent(events)?.ratingBefore);
  return chain;
}

/**
 * Orders a profile's `events` as they were rated, newest first. An event that was rated after a
 * later one takes that one's date, so that the rating never seems to move back and forth. Where the
 * ratings do not form one chain, the order of play stands.
 */
export function sortByRatingOrder(events: readonly ProfileEvent[]): readonly ProfileEvent[] {
  const oldestFirst = events.toReversed();
  if (isChain(oldestFirst)) return events;
  const chain = chainEvents(oldestFirst);
  if (chain.length < events.length || !isChain(chain)) return events;

  const newestFirst: ProfileEvent[] = [];
  for (const event of chain) {
    const previousDate = newestFirst[0]?.date ?? event.date;
    if (countDaysBetween(event.date, previousDate) > MAX_RATING_DELAY_DAYS) return events;
    newestFirst.unshift(event.date < previousDate ? { ...event, date: previousDate } : event);
  }
  return newestFirst;
}
