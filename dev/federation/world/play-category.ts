import {
  addCalendarDays,
  countSets,
  getWinnerSide,
  type CalendarDay,
  type SetPoints,
} from "@set-a-set/domain";
import type { Random } from "../generators/random";
import { createWalkoverSets, generateSets, mistypeFirstSet } from "../generators/scores";
import type { ScheduledEvent } from "./calendar";
import type { CategoryRule } from "./category-rules";
import { isKnockoutPhase, playDraw } from "./draw";
import { pickEntrants, type Entrant } from "./entrants";
import type { Player } from "./population";

export interface SimulatedSide {
  entrant: Entrant;
  ratingBefore: number | null;
  ratingChange: number | null;
}

interface Outcome {
  /** Empty for a cancelled match. */
  sets: SetPoints[];
  walkover?: boolean;
  /** A wrong score that the site shows before `correctedOn`. */
  mistake?: { sets: SetPoints[]; correctedOn: CalendarDay };
}

export interface SimulatedMatch extends Outcome {
  phase: string;
  date: CalendarDay;
  a: SimulatedSide;
  b: SimulatedSide;
}

export interface SimulatedCategory {
  code: number;
  /** By final placing. */
  entrants: Entrant[];
  /** In order of play. */
  matches: SimulatedMatch[];
}

const CANCELLATION_PROBABILITY = 0.005;
const WALKOVER_PROBABILITY = 0.08;
const IMPOSSIBLE_SCORE_PROBABILITY = 0.008;
const CORRECTION_PROBABILITY = 0.02;

function generateOutcome(
  random: Random,
  { a, b, phase, date }: Omit<SimulatedMatch, keyof Outcome>,
  rule: CategoryRule,
): Outcome {
  const strengthGap = a.entrant.player.strength - b.entrant.player.strength;
  if (!isKnockoutPhase(phase)) {
    if (random.nextBoolean(CANCELLATION_PROBABILITY)) return { sets: [] };
    if (random.nextBoolean(WALKOVER_PROBABILITY)) {
      return { sets: createWalkoverSets(strengthGap > 0 ? "A" : "B"), walkover: true };
    }
  }
  const isBestOfSeven = phase === "Final" && rule.label.startsWith("ABSOLUTO");
  const sets = generateSets(random, strengthGap, isBestOfSeven ? 4 : 3);
  if (random.nextBoolean(IMPOSSIBLE_SCORE_PROBABILITY)) return { sets: mistypeFirstSet(sets, 10) };
  if (random.nextBoolean(CORRECTION_PROBABILITY)) {
    const correctedOn = addCalendarDays(date, random.nextInteger(7, 14));
    return { sets, mistake: { sets: mistypeFirstSet(sets, 1), correctedOn } };
  }
  return { sets };
}

function createSide(entrant: Entrant): SimulatedSide {
  return { entrant, ratingBefore: null, ratingChange: null };
}

/** Returns the winner and the loser of `match`, or null when it was cancelled. */
export function getResult(
  match: SimulatedMatch,
): { winner: SimulatedSide; loser: SimulatedSide } | null {
  const side = getWinnerSide(countSets(match.sets));
  if (!side) return null;
  return side === "A" ? { winner: match.a, loser: match.b } : { winner: match.b, loser: match.a };
}

/** Picks the entrants of one category of `event` and plays all its matches. */
export function playCategory(
  random: Random,
  players: readonly Player[],
  rule: CategoryRule,
  event: ScheduledEvent,
): SimulatedCategory {
  const knockoutDate = addCalendarDays(event.startDate, 1);
  const matches: SimulatedMatch[] = [];
  const entrants = playDraw(pickEntrants(random, players, rule, event), (first, second, phase) => {
    const [a, b] = random.nextBoolean(0.7) ? [first, second] : [second, first];
    const date = isKnockoutPhase(phase) ? knockoutDate : event.startDate;
    const fixture = { phase, date, a: createSide(a), b: createSide(b) };
    const match = { ...fixture, ...generateOutcome(random, fixture, rule) };
    matches.push(match);
    return getResult(match)?.winner.entrant ?? null;
  });
  return { code: rule.code, entrants, matches };
}
