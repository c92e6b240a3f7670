import { listOpponents, type OpponentRecord } from "../history/head-to-head";
import type { WinLossRecord } from "../history/match-record";
import { selectCountedMatches, type AthleteMatch } from "../matches/athlete-match";
import { createMatchStatistic, type Statistic } from "./statistic";

/** The largest rating gap at which an opponent counts as similar. */
export const SIMILAR_RATING_GAP = 100;
const MIN_RIVAL_MEETING_COUNT = 2;

type OpponentStrength = "stronger" | "similar" | "weaker";

/** Returns null unless both ratings at the time of the match are published. */
function getOpponentStrength({ athlete, opponent }: AthleteMatch): OpponentStrength | null {
  if (athlete.ratingBefore === null || opponent.ratingBefore === null) return null;
  const gap = opponent.ratingBefore - athlete.ratingBefore;
  if (Math.abs(gap) <= SIMILAR_RATING_GAP) return "similar";
  return gap > 0 ? "stronger" : "weaker";
}

export function countByOpponentStrength(
  matches: readonly AthleteMatch[],
  strength: OpponentStrength,
): Statistic {
  return createMatchStatistic(
    selectCountedMatches(matches).filter((match) => getOpponentStrength(match) === strength),
  );
}

/** Returns the wins over a rated opponent, by that opponent's rating at the time. */
export function listBestWins(matches: readonly AthleteMatch[]): AthleteMatch[] {
  return selectCountedMatches(matches)
    .filter(({ result, opponent }) => result === "W" && opponent.ratingBefore !== null)
    .sort((left, right) => (right.opponent.ratingBefore ?? 0) - (left.opponent.ratingBefore ?? 0));
}

function countMeetings({ wins, losses }: WinLossRecord): number {
  return wins + losses;
}

/** Returns the opponents of more than one counted match, most frequent first. */
export function listRivals(matches: readonly AthleteMatch[]): OpponentRecord[] {
  return listOpponents(selectCountedMatches(matches))
    .filter((rival) => countMeetings(rival) >= MIN_RIVAL_MEETING_COUNT)
    .sort((left, right) => countMeetings(right) - countMeetings(left));
}
