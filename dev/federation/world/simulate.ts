import { addCalendarDays, EVENT_WEIGHTS, type CalendarDay } from "@set-a-set/domain";
import { Random } from "../generators/random";
import { scheduleEvents, type CalendarOptions, type ScheduledEvent } from "./calendar";
import { playCategory, type SimulatedCategory } from "./play-category";
import { Population, type Founder } from "./population";
import { rateMatch, updateRatingLists } from "./rate-matches";

export interface SimulatedEvent extends ScheduledEvent {
  /** Empty before the event's week. */
  categories: SimulatedCategory[];
  ratedOn: CalendarDay | null;
}

export interface Simulation {
  population: Population;
  events: SimulatedEvent[];
}

/**
 * Plays whole weeks in order. No week's random values depend on `weekCount`, so a larger count
 * extends the same history.
 */
export function simulateWeeks(
  seed: number,
  options: CalendarOptions,
  founders: readonly Founder[],
): Simulation {
  const { firstWeek, weekCount, size } = options;
  const random = new Random(seed, "seasons");
  const population = new Population(random, size, firstWeek, founders);
  const events = scheduleEvents(new Random(seed, "calendar"), options).map(
    (event): SimulatedEvent => ({ ...event, categories: [], ratedOn: null }),
  );

  for (let weekIndex = 0; weekIndex < weekCount; weekIndex++) {
    const weekStart = addCalendarDays(firstWeek, weekIndex * 7);
    population.advanceWeek(weekIndex, weekStart);

    const dueEvents = events.filter(
      (event) => event.weekIndex + event.ratingDelayWeeks === weekIndex,
    );
    for (const event of dueEvents) {
      const matches = event.categories.flatMap((category) => category.matches);
      for (const match of matches) rateMatch(match, EVENT_WEIGHTS[event.level]);
      event.ratedOn = weekStart;
    }
    updateRatingLists(population.players, weekStart);

    const weekendEvents = events.filter((event) => event.weekIndex === weekIndex);
    for (const event of weekendEvents) {
      event.categories = event.rules.map((rule) =>
        playCategory(random, population.players, rule, event),
      );
    }
  }
  return { population, events };
}
