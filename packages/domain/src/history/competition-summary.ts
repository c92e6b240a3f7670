import { getSeason } from "../calendar/calendar-day";
import { groupBy } from "../collections/group-by";
import type { AthleteMatch } from "../matches/athlete-match";
import type { Match } from "../matches/match";
import {
  FINAL_ENTRANT_COUNT,
  isKnockoutRound,
  parsePhase,
  SEMI_FINAL_ENTRANT_COUNT,
} from "../matches/phase";
import { countRecord, sumRatingChanges, type WinLossRecord } from "./match-record";

export const MEDALS = ["gold", "silver", "bronze"] as const;
export type Medal = (typeof MEDALS)[number];

/** One athlete's matches in one event category of a competition. */
export interface Participation {
  eventCategory: string | null;
  /** The season of the last match. */
  season: number;
  /** The furthest phase reached, as published. */
  lastPhase: string | null;
  /** Null unless the athlete's own results settle it. */
  medal: Medal | null;
  matches: AthleteMatch[];
}

export interface CompetitionSummary extends WinLossRecord {
  competition: Match["competition"];
  /** The sum of the published points; null when none are published. */
  netPoints: number | null;
  participations: Participation[];
  matches: AthleteMatch[];
}

type MatchGroup = [AthleteMatch, ...AthleteMatch[]];

function getPhaseOrder({ match }: AthleteMatch): number {
  return parsePhase(match.phase).order;
}

function findMedal(lastMatch: AthleteMatch, matches: MatchGroup): Medal | null {
  const phase = parsePhase(lastMatch.match.phase);
  const { result } = lastMatch;
  if (result === null) return null;
  if (isKnockoutRound(phase, FINAL_ENTRANT_COUNT)) return result === "W" ? "gold" : "silver";
  if (isKnockoutRound(phase, SEMI_FINAL_ENTRANT_COUNT)) return result === "L" ? "bronze" : null;
  if (phase.kind === "third-place") return result === "W" ? "bronze" : null;
  // Any other placing in a single group depends on the matches of the other entrants.
  const isUnbeaten = matches.every((entry) => entry.result === "W");
  return phase.kind === "single-group" && isUnbeaten ? "gold" : null;
}

function createParticipation(matches: MatchGroup): Participation {
  const orders = matches.map(getPhaseOrder);
  const lastMatch = matches[orders.indexOf(Math.max(...orders))] ?? matches[0];
  return {
    eventCategory: lastMatch.match.eventCategory,
    season: getSeason(lastMatch.match.date),
    lastPhase: lastMatch.match.phase,
    medal: findMedal(lastMatch, matches),
    matches,
  };
}

/** Groups `matches` by competition, in order of first appearance. */
export function summarizeCompetitions(matches: readonly AthleteMatch[]): CompetitionSummary[] {
  return [...groupBy(matches, ({ match }) => match.competitionId).values()].map((group) => {
    const categoryGroups = groupBy(group, ({ match }) => match.eventCategory);
    return {
      ...countRecord(group),
      competition: group[0].match.competition,
      netPoints: sumRatingChanges(group),
      participations: [...categoryGroups.values()].map(createParticipation),
      matches: group,
    };
  });
}
