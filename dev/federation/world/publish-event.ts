import { addCalendarDays, countSets, type CalendarDay, type SetPoints } from "@set-a-set/domain";
import { isKnockoutPhase } from "./draw";
import type { Entrant } from "./entrants";
import type { SimulatedCategory, SimulatedMatch, SimulatedSide } from "./play-category";
import type { SimulatedEvent } from "./simulate";
import type { WorldEvent, WorldMatch, WorldMatchSide } from "./types";

const DRAW_NOTICE_DAYS = 2;
const FIRST_MATCH_KEY = 1_000_000;
const KEYS_PER_EVENT = 1000;
const KEYS_PER_CATEGORY = 100;

function publishSets(match: SimulatedMatch, date: CalendarDay): SetPoints[] {
  if (date <= match.date) return [];
  return match.mistake && date < match.mistake.correctedOn ? match.mistake.sets : match.sets;
}

function publishSide(
  { entrant, ratingBefore, ratingChange }: SimulatedSide,
  entrants: readonly Entrant[],
): WorldMatchSide {
  const { cardName, entry } = entrant;
  const ambiguous = entrants.some((other) => other !== entrant && other.cardName === cardName);
  return { athleteId: entry.athleteId, cardName, ambiguous, ratingBefore, ratingChange };
}

function createUndecidedSide(cardName: string): WorldMatchSide {
  return { athleteId: null, cardName, ambiguous: false, ratingBefore: null, ratingChange: null };
}

function publishMatches(
  { matches, entrants }: SimulatedCategory,
  firstKey: number,
  date: CalendarDay,
): WorldMatch[] {
  return matches.map((match, index) => {
    const sets = publishSets(match, date);
    const played = sets.length > 0;
    const isDecided = played || !isKnockoutPhase(match.phase);
    return {
      key: firstKey + index,
      phase: match.phase,
      date: match.date,
      played,
      walkover: played && match.walkover === true,
      sets,
      ...countSets(sets),
      a: isDecided ? publishSide(match.a, entrants) : createUndecidedSide("1-2"),
      b: isDecided ? publishSide(match.b, entrants) : createUndecidedSide(`V${index}`),
    };
  });
}

/** Returns the part of `event` that is public on `date`. A result is public from the next day. */
export function publishEvent(event: SimulatedEvent, date: CalendarDay): WorldEvent {
  const { id, name, level, state, doubles, announcedOn, startDate, ratedOn } = event;
  const isDrawn = date >= addCalendarDays(startDate, -DRAW_NOTICE_DAYS);
  const categories = event.rules.map(({ code, label }, index) => {
    const category = event.categories[index];
    if (!category || !isDrawn) return { code, label, entries: [], matches: [] };
    const entries = category.entrants
      .map((entrant) => entrant.entry)
      .sort((left, right) => left.name.localeCompare(right.name, "pt-BR"));
    const firstKey = FIRST_MATCH_KEY + id * KEYS_PER_EVENT + index * KEYS_PER_CATEGORY;
    return { code, label, entries, matches: publishMatches(category, firstKey, date) };
  });
  return { id, name, level, state, doubles, announcedOn, startDate, ratedOn, categories };
}
