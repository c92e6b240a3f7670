import fc from "fast-check";
import { orientMatches, type AthleteMatch } from "../src";
import { createMatch, type MatchOptions } from "./create-match";

export const WIN: MatchOptions = { score: "11-5 11-5 11-5" };
export const LOSS: MatchOptions = { score: "5-11 5-11 5-11" };
export const WALKOVER_WIN: MatchOptions = { ...WIN, walkover: true };
export const WALKOVER_LOSS: MatchOptions = { ...LOSS, walkover: true };
export const NO_WINNER: MatchOptions = { score: "11-5 5-11" };

/** Builds one match for each of `optionsList`, read from side A. Each id is the match's index. */
export function createAthleteMatches(...optionsList: MatchOptions[]): AthleteMatch[] {
  const matches = optionsList.map((options, index) =>
    createMatch({ id: String(index), ...options }),
  );
  return orientMatches(matches, "1");
}

export function listMatchIds(matches: readonly AthleteMatch[]): string[] {
  return matches.map(({ match }) => match.id);
}

const validSetArbitrary = fc.tuple(fc.nat(14), fc.boolean()).map(([loserPoints, isWon]) => {
  const winnerPoints = Math.max(11, loserPoints + 2);
  return isWon ? `${winnerPoints}-${loserPoints}` : `${loserPoints}-${winnerPoints}`;
});

const setArbitrary = fc.oneof(
  { arbitrary: validSetArbitrary, weight: 20 },
  { arbitrary: fc.constant("7-3"), weight: 1 },
);

const sideArbitrary = fc.record({ ratingBefore: fc.option(fc.integer({ min: 800, max: 1200 })) });

/** Matches between athletes "1" and "2", with walkovers, flagged scores and missing winners. */
export const matchListArbitrary = fc
  .array(
    fc.record({
      score: fc.array(setArbitrary, { minLength: 1, maxLength: 7 }).map((sets) => sets.join(" ")),
      walkover: fc.nat(5).map((value) => value === 0),
      athleteA: sideArbitrary,
      athleteB: sideArbitrary,
    }),
    { maxLength: 30 },
  )
  .map((optionsList) =>
    optionsList.map((options, index) => createMatch({ id: String(index), ...options })),
  );
