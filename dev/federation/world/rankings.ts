import { EVENT_WEIGHTS } from "@set-a-set/domain";
import { RANKING_LISTS, type RankingList } from "../list-codes";
import type { SimulatedEvent } from "./simulate";
import type { WorldRankingRow } from "./types";

const COUNTED_WEEK_COUNT = 52;
const COUNTED_RESULT_COUNT = 8;
/** For the champion, the finalist, the semi-finalists and the quarter-finalists. */
const POINTS_BY_ROUND = [100, 70, 50, 30];
const PARTICIPATION_POINTS = 10;

function getPlacingPoints(placing: number): number {
  return POINTS_BY_ROUND[Math.ceil(Math.log2(placing))] ?? PARTICIPATION_POINTS;
}

function sumBestResults(results: readonly number[]): number {
  return results
    .toSorted((left, right) => right - left)
    .slice(0, COUNTED_RESULT_COUNT)
    .reduce((sum, points) => sum + points, 0);
}

function rankList(
  { code, gender, division }: RankingList,
  events: readonly SimulatedEvent[],
): WorldRankingRow[] {
  const resultsByAthlete = new Map<number, number[]>();
  for (const event of events) {
    const entrants = event.categories.find((category) => category.code === code)?.entrants ?? [];
    for (const [index, { player }] of entrants.entries()) {
      const { id, listed } = player.athlete;
      const points = getPlacingPoints(index + 1) * EVENT_WEIGHTS[event.level];
      if (listed) resultsByAthlete.set(id, [...(resultsByAthlete.get(id) ?? []), points]);
    }
  }
  return [...resultsByAthlete]
    .map(([athleteId, results]) => ({ athleteId, points: sumBestResults(results) }))
    .sort((left, right) => right.points - left.points || left.athleteId - right.athleteId)
    .map((row, index) => ({ ...row, gender, division, position: index + 1 }));
}

/** Returns the rows of the twelve Ranking Absoluto lists in the last of `weekCount` weeks. */
export function calculateRankings(
  events: readonly SimulatedEvent[],
  weekCount: number,
): WorldRankingRow[] {
  const firstWeekIndex = weekCount - 1 - COUNTED_WEEK_COUNT;
  const counted = events.filter((event) => event.ratedOn && event.weekIndex >= firstWeekIndex);
  return RANKING_LISTS.flatMap((list) => rankList(list, counted));
}
