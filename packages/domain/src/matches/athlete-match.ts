import { isCountedMatch, type Match, type MatchAthlete, type Side } from "./match";

export type MatchResult = "W" | "L";

export interface AthleteSet {
  pointsFor: number;
  pointsAgainst: number;
}

/** A match read from one athlete's side. */
export interface AthleteMatch {
  match: Match;
  athlete: MatchAthlete;
  opponent: MatchAthlete;
  /** Null when the match has no winner. */
  result: MatchResult | null;
  setsFor: number;
  setsAgainst: number;
  sets: AthleteSet[];
}

export interface CountedMatch extends AthleteMatch {
  result: MatchResult;
}

export function getMatchResult(match: Pick<Match, "winnerSide">, side: Side): MatchResult | null {
  if (match.winnerSide === null) return null;
  return match.winnerSide === side ? "W" : "L";
}

export function orientMatch(match: Match, side: Side): AthleteMatch {
  const isSideA = side === "A";
  return {
    match,
    athlete: isSideA ? match.athleteA : match.athleteB,
    opponent: isSideA ? match.athleteB : match.athleteA,
    result: getMatchResult(match, side),
    setsFor: isSideA ? match.setsA : match.setsB,
    setsAgainst: isSideA ? match.setsB : match.setsA,
    sets: match.sets.map(({ pointsA, pointsB }) => ({
      pointsFor: isSideA ? pointsA : pointsB,
      pointsAgainst: isSideA ? pointsB : pointsA,
    })),
  };
}

/** Reads `matches`, all of which `athleteId` played, from that athlete's side. */
export function orientMatches(matches: readonly Match[], athleteId: string): AthleteMatch[] {
  return matches.map((match) => orientMatch(match, match.athleteAId === athleteId ? "A" : "B"));
}

export function selectCountedMatches(matches: readonly AthleteMatch[]): CountedMatch[] {
  return matches.filter((entry): entry is CountedMatch => isCountedMatch(entry.match));
}
