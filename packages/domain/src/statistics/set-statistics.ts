import { countResults } from "../history/match-record";
import {
  selectCountedMatches,
  type AthleteMatch,
  type AthleteSet,
  type MatchResult,
} from "../matches/athlete-match";
import { POINTS_TO_WIN_SET } from "../matches/score";
import { createMatchStatistic, type Statistic } from "./statistic";

const DEUCE_POINTS = POINTS_TO_WIN_SET - 1;

/** Returns the counted matches whose sets are reliable. */
function selectScoredMatches(matches: readonly AthleteMatch[]): AthleteMatch[] {
  return selectCountedMatches(matches).filter(
    ({ match, sets }) => !match.flagged && sets.length > 0,
  );
}

function getSetResult({ pointsFor, pointsAgainst }: AthleteSet): MatchResult {
  return pointsFor > pointsAgainst ? "W" : "L";
}

function isDeuceSet({ pointsFor, pointsAgainst }: AthleteSet): boolean {
  return Math.min(pointsFor, pointsAgainst) >= DEUCE_POINTS;
}

function hasDecidingSet({ result, setsFor, setsAgainst }: AthleteMatch): boolean {
  const winnerLead = result === "W" ? setsFor - setsAgainst : setsAgainst - setsFor;
  return winnerLead === 1 && setsFor > 0 && setsAgainst > 0;
}

/** The last set is left out: no comeback is possible from the final score. */
function getMaxSetDeficit({ sets }: AthleteMatch): number {
  let deficit = 0;
  let maxDeficit = 0;
  for (const set of sets.slice(0, -1)) {
    deficit += getSetResult(set) === "L" ? 1 : -1;
    maxDeficit = Math.max(maxDeficit, deficit);
  }
  return maxDeficit;
}

export function countAllSets(matches: readonly AthleteMatch[]): Statistic {
  const scoredMatches = selectScoredMatches(matches);
  const sets = scoredMatches.flatMap((match) => match.sets);
  return { ...countResults(sets.map(getSetResult)), matches: scoredMatches };
}

export function countPoints(matches: readonly AthleteMatch[]): Statistic {
  const scoredMatches = selectScoredMatches(matches);
  const sets = scoredMatches.flatMap((match) => match.sets);
  return {
    wins: sets.reduce((sum, set) => sum + set.pointsFor, 0),
    losses: sets.reduce((sum, set) => sum + set.pointsAgainst, 0),
    matches: scoredMatches,
  };
}

export function countDeuceSets(matches: readonly AthleteMatch[]): Statistic {
  const deuceMatches = selectScoredMatches(matches).filter(({ sets }) => sets.some(isDeuceSet));
  const deuceSets = deuceMatches.flatMap(({ sets }) => sets.filter(isDeuceSet));
  return { ...countResults(deuceSets.map(getSetResult)), matches: deuceMatches };
}

export function countDecidingSets(matches: readonly AthleteMatch[]): Statistic {
  return createMatchStatistic(selectScoredMatches(matches).filter(hasDecidingSet));
}

export function countFirstSetComebacks(matches: readonly AthleteMatch[]): Statistic {
  return createMatchStatistic(
    selectScoredMatches(matches).filter(
      ({ sets: [firstSet] }) => firstSet && getSetResult(firstSet) === "L",
    ),
  );
}

export function countTwoSetComebacks(matches: readonly AthleteMatch[]): Statistic {
  return createMatchStatistic(
    selectScoredMatches(matches).filter((match) => getMaxSetDeficit(match) >= 2),
  );
}
