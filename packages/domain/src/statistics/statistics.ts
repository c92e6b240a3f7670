import { selectCountedMatches, type AthleteMatch } from "../matches/athlete-match";
import { countByOpponentStrength } from "./opponent-statistics";
import {
  countAllSets,
  countDecidingSets,
  countDeuceSets,
  countFirstSetComebacks,
  countPoints,
  countTwoSetComebacks,
} from "./set-statistics";
import { createMatchStatistic, type Statistic } from "./statistic";
import { findLatestStreak, findLongestStreak } from "./streaks";

/** The names appear in links, so they must stay stable. */
const CALCULATORS = {
  matches: (matches) => createMatchStatistic(selectCountedMatches(matches)),
  sets: countAllSets,
  points: countPoints,
  "deciding-sets": countDecidingSets,
  "deuce-sets": countDeuceSets,
  "first-set-lost": countFirstSetComebacks,
  "two-sets-down": countTwoSetComebacks,
  stronger: (matches) => countByOpponentStrength(matches, "stronger"),
  similar: (matches) => countByOpponentStrength(matches, "similar"),
  weaker: (matches) => countByOpponentStrength(matches, "weaker"),
  "latest-streak": findLatestStreak,
  "win-streak": (matches) => findLongestStreak(matches, "W"),
  "loss-streak": (matches) => findLongestStreak(matches, "L"),
} satisfies Record<string, (matches: readonly AthleteMatch[]) => Statistic>;

export type StatisticName = keyof typeof CALCULATORS;

export function isStatisticName(value: unknown): value is StatisticName {
  return Object.keys(CALCULATORS).some((name) => name === value);
}

/** `matches` must be ordered newest first. */
export function calculateStatistic(
  name: StatisticName,
  matches: readonly AthleteMatch[],
): Statistic {
  return CALCULATORS[name](matches);
}
