import {
  selectCountedMatches,
  type AthleteMatch,
  type MatchResult,
} from "../matches/athlete-match";
import { createMatchStatistic, type Statistic } from "./statistic";

/** Splits the counted matches into sequences of one result, in the order of `matches`. */
function listStreaks(matches: readonly AthleteMatch[]): AthleteMatch[][] {
  const streaks: AthleteMatch[][] = [];
  for (const match of selectCountedMatches(matches)) {
    const streak = streaks.at(-1);
    if (streak?.[0]?.result === match.result) streak.push(match);
    else streaks.push([match]);
  }
  return streaks;
}

/** `matches` must be ordered newest first. */
export function findLatestStreak(matches: readonly AthleteMatch[]): Statistic {
  return createMatchStatistic(listStreaks(matches)[0] ?? []);
}

/** Of two streaks of the same length, returns the one that comes first in `matches`. */
export function findLongestStreak(
  matches: readonly AthleteMatch[],
  result: MatchResult,
): Statistic {
  const [longestStreak = []] = listStreaks(matches)
    .filter((streak) => streak[0]?.result === result)
    .sort((left, right) => right.length - left.length);
  return createMatchStatistic(longestStreak);
}
