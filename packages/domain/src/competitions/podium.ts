import { orientMatch, type AthleteMatch } from "../matches/athlete-match";
import type { Match } from "../matches/match";
import {
  FINAL_ENTRANT_COUNT,
  isKnockoutRound,
  SEMI_FINAL_ENTRANT_COUNT,
  type Phase,
} from "../matches/phase";
import { toEntrant, type Entrant } from "./entrant";
import { buildGroupTable } from "./group-table";
import { listStages, type Stage } from "./stages";

export interface Placing {
  /** 1, 2 or 3. Two entrants can share 3. */
  position: number;
  entrant: Entrant;
}

export const PODIUM_SIZE = 3;
const SEMI_FINAL_COUNT = 2;

function findMatches(stages: readonly Stage[], isPhase: (phase: Phase) => boolean): Match[] {
  return stages.find((stage) => isPhase(stage.phase))?.matches ?? [];
}

/** Reads the decided `matches` from their winners' side. A walkover decides a match too. */
function listWins(matches: readonly Match[]): AthleteMatch[] {
  return matches.flatMap((match) => (match.winnerSide ? orientMatch(match, match.winnerSide) : []));
}

function createPlacing(position: number, entrant: Entrant): Placing {
  return { position, entrant: toEntrant(entrant) };
}

function findKnockoutPodium(stages: readonly Stage[]): Placing[] {
  const finals = findMatches(stages, (phase) => isKnockoutRound(phase, FINAL_ENTRANT_COUNT));
  const semiFinals = findMatches(stages, (phase) =>
    isKnockoutRound(phase, SEMI_FINAL_ENTRANT_COUNT),
  );
  const thirdPlaceMatches = findMatches(stages, (phase) => phase.kind === "third-place");
  const hasSeveralBrackets =
    finals.length > 1 || semiFinals.length > SEMI_FINAL_COUNT || thirdPlaceMatches.length > 1;
  if (hasSeveralBrackets) return [];

  const bronzeEntrants =
    thirdPlaceMatches.length > 0
      ? listWins(thirdPlaceMatches).map((win) => win.athlete)
      : listWins(semiFinals).map((win) => win.opponent);
  return [
    ...listWins(finals).flatMap((win) => [
      createPlacing(1, win.athlete),
      createPlacing(2, win.opponent),
    ]),
    ...bronzeEntrants.map((entrant) => createPlacing(3, entrant)),
  ];
}

function findGroupPodium(matches: readonly Match[]): Placing[] {
  return buildGroupTable(matches)
    .slice(0, PODIUM_SIZE)
    .flatMap(({ position, entrant }) => (position === null ? [] : { position, entrant }));
}

/** Returns the placings that one category's `matches` settle, best first. */
export function findPodium(matches: readonly Match[]): Placing[] {
  const stages = listStages(matches);
  // A lone "Grupo 01" can be part of a larger draw, so only a single group's table gives medals.
  const isSingleGroup = stages.length === 1 && stages[0]?.phase.kind === "single-group";
  return isSingleGroup ? findGroupPodium(matches) : findKnockoutPodium(stages);
}
