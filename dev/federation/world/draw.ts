/** Plays one match and returns its winner, or null when the match is cancelled. */
export type PlayMatch<Entrant> = (a: Entrant, b: Entrant, phase: string) => Entrant | null;

const SINGLE_GROUP_PHASE = "Única 01";

/** By the number of entrants left. */
const KNOCKOUT_PHASES = new Map([
  [16, "Oitavas de Final"],
  [8, "Quartas de Final"],
  [4, "Semi Final"],
  [2, "Final"],
]);

export const MAX_ENTRANT_COUNT = 26;
export const MIN_GROUP_SIZE = 3;

export function isKnockoutPhase(phase: string): boolean {
  return phase.endsWith("Final");
}

/** Plays a round robin and returns `entrants` by descending number of wins. */
function playGroup<Entrant>(
  entrants: readonly Entrant[],
  phase: string,
  playMatch: PlayMatch<Entrant>,
): Entrant[] {
  const winners = entrants.flatMap((a, index) =>
    entrants.slice(index + 1).map((b) => playMatch(a, b, phase)),
  );
  const countWins = (entrant: Entrant): number =>
    winners.filter((winner) => winner === entrant).length;
  return entrants.toSorted((left, right) => countWins(right) - countWins(left));
}

/** Pairs the first seed with the last in each round, and returns `seeds` by final placing. */
function playKnockout<Entrant>(
  seeds: readonly Entrant[],
  playMatch: PlayMatch<Entrant>,
): Entrant[] {
  const phase = KNOCKOUT_PHASES.get(seeds.length);
  if (!phase) return [...seeds];
  const winners = seeds.slice(0, seeds.length / 2).map((a, index) => {
    const b = seeds.at(-1 - index);
    return (b && playMatch(a, b, phase)) ?? a;
  });
  const losers = seeds.filter((seed) => !winners.includes(seed));
  return [...playKnockout(winners, playMatch), ...losers];
}

/**
 * Plays a single group for up to five `seeds`, else groups whose top two enter a knockout.
 * Returns `seeds` by final placing.
 */
export function playDraw<Entrant>(
  seeds: readonly Entrant[],
  playMatch: PlayMatch<Entrant>,
): Entrant[] {
  const groupCount = 2 ** Math.floor(Math.log2(seeds.length / MIN_GROUP_SIZE));
  if (groupCount < 2) return playGroup(seeds, SINGLE_GROUP_PHASE, playMatch);

  const groups = Array.from({ length: groupCount }, (_, groupIndex) => {
    const members = seeds.filter((_seed, index) => index % groupCount === groupIndex);
    return playGroup(members, `Grupo 0${groupIndex + 1}`, playMatch);
  });
  const qualifiers = [
    ...groups.flatMap((group) => group.slice(0, 1)),
    ...groups.flatMap((group) => group.slice(1, 2)),
  ];
  return [...playKnockout(qualifiers, playMatch), ...groups.flatMap((group) => group.slice(2))];
}
