import type { AthleteRow } from "../athletes/athlete";
import type { Directory } from "../directory/directory";
import { createRankCounter } from "../directory/rank-counter";
import { PAGE_SIZE, type AthletePage, type StandingsQuery } from "../directory/standings";

export interface Mover extends AthleteRow {
  weeklyChange: number;
}

export interface RiserRow extends AthleteRow {
  /** Rank by `weeklyChange` within the filtered list. */
  position: number;
}

/** Returns the active `athletes` whose rating changed this week, largest gain first. */
export function listMovers(athletes: readonly AthleteRow[]): Mover[] {
  return athletes
    .filter((athlete): athlete is Mover => athlete.active && Boolean(athlete.weeklyChange))
    .sort((left, right) => right.weeklyChange - left.weeklyChange);
}

/** Lists the athletes who gained points this week. Equal gains stay in rating order. */
export function listRisers(directory: Directory, query: StandingsQuery): AthletePage<RiserRow> {
  const { offset = 0, limit = PAGE_SIZE } = query;
  const movers = listMovers(directory.rankedLists.getList(query).athletes);
  const risers = movers.filter((athlete) => athlete.weeklyChange > 0);
  const getNextRank = createRankCounter();
  return {
    total: risers.length,
    athletes: risers
      .map((athlete) => ({ athlete, position: getNextRank(athlete.weeklyChange) }))
      .slice(offset, offset + limit)
      .map(({ athlete, position }) => ({ position, ...athlete })),
  };
}
