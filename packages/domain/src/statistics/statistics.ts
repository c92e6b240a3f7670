import { summarizeCompetitions, type Medal } from "../history/competition-summary";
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

export { listBestWins, listRivals, SIMILAR_RATING_GAP } from "./opponent-statistics";
export type { Statistic };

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

export interface MedalCount {
  count: number;
  /** Every match of the event categories in which the medals were won. */
  matches: AthleteMatch[];
}

/** Counts the medals of `season`, or of all seasons. `careerMatches` must be unfiltered. */
export function countMedals(
  careerMatches: readonly AthleteMatch[],
  season?: number,
): Record<Medal, MedalCount> {
  // Filtering the matches first would turn half of a group played over the new year into a title.
  const participations = summarizeCompetitions(careerMatches)
    .flatMap((summary) => summary.participations)
    .filter((participation) => season === undefined || participation.season === season);

  function countMedal(medal: Medal): MedalCount {
    const winning = participations.filter((participation) => participation.medal === medal);
    return { count: winning.length, matches: winning.flatMap(({ matches }) => matches) };
  }

  return { gold: countMedal("gold"), silver: countMedal("silver"), bronze: countMedal("bronze") };
}
