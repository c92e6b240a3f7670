import type { AthleteRow } from "../athletes/athlete";
import { memoizeBySource } from "../collections/memoize";
import { readCell } from "../directory/columns";
import type { Directory } from "../directory/directory";
import { createRankCounter } from "../directory/rank-counter";
import type { RankedList } from "../directory/ranked-lists";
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

function rankRisers(list: RankedList): Pick<RankedList, "athletes" | "positions"> {
  const athletes = listMovers(list.athletes).filter((athlete) => athlete.weeklyChange > 0);
  const getNextRank = createRankCounter();
  return { athletes, positions: athletes.map((athlete) => getNextRank(athlete.weeklyChange)) };
}

const getRisers = memoizeBySource(rankRisers);

/** Lists the athletes who gained points this week. Equal gains stay in rating order. */
export function listRisers(directory: Directory, query: StandingsQuery): AthletePage<RiserRow> {
  const { offset = 0, limit = PAGE_SIZE } = query;
  const { athletes, positions } = getRisers(directory.rankedLists.getList(query));
  return {
    total: athletes.length,
    athletes: athletes
      .slice(offset, offset + limit)
      .map((athlete, index) => ({ position: readCell(positions, offset + index), ...athlete })),
  };
}
