import { countDaysBetween, getWeekStart, type CalendarDay } from "@set-a-set/domain";
import type { Founder } from "./population";
import { publishEvent } from "./publish-event";
import { calculateRankings } from "./rankings";
import { simulateWeeks } from "./simulate";
import type { World } from "./types";

export interface WorldOptions {
  date: CalendarDay;
  seed?: number;
  /** The approximate number of listed athletes. */
  size?: number;
  /** The history starts on this year's first Monday. */
  firstSeason?: number;
  /** A Monday that replaces `firstSeason`. It shifts the dates, and leaves the results the same. */
  firstWeek?: CalendarDay;
  /** Replace generated athletes, so that the world can continue an existing database. */
  founders?: readonly Founder[];
  /** No event has a lower number. */
  firstEventId?: number;
}

/** Returns the made-up federation as it stands on `date`. A later date extends the same history. */
export function createWorld({
  date,
  seed = 1,
  size = 2000,
  firstSeason = 2024,
  firstWeek = getWeekStart(`${firstSeason}-01-07`),
  founders = [],
  firstEventId = 1,
}: WorldOptions): World {
  if (date < firstWeek)
    throw new RangeError(`date must be ${firstWeek} or later, received ${date}`);
  const weekCount = Math.floor(countDaysBetween(firstWeek, date) / 7) + 1;
  const { population, events } = simulateWeeks(
    seed,
    { firstWeek, weekCount, size, firstEventId },
    founders,
  );
  return {
    date,
    clubs: population.clubs,
    athletes: population.players.map((player) => player.athlete),
    events: events.map((event) => publishEvent(event, date)),
    rankings: calculateRankings(events, weekCount),
  };
}
