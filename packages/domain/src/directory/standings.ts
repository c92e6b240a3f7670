import type { AthleteRow } from "../athletes/athlete";
import { readCell } from "./columns";
import type { Directory } from "./directory";
import type { RankedListFilter } from "./ranked-lists";

export const PAGE_SIZE = 50;

export interface PageQuery {
  offset?: number;
  limit?: number;
}

/** A division when `category` is set, else the national ranking. */
export interface StandingsQuery extends RankedListFilter, PageQuery {}

export interface StandingRow extends AthleteRow {
  /** Rank within the filtered list. */
  position: number;
  /** Positions gained since last week; null for an athlete who is new to the list. */
  positionChange: number | null;
}

export interface AthletePage<Row = StandingRow> {
  total: number;
  athletes: Row[];
}

export function listStandings(directory: Directory, query: StandingsQuery): AthletePage {
  const { offset = 0, limit = PAGE_SIZE } = query;
  const { athletes, positions, getPreviousPosition } = directory.rankedLists.getList(query);
  return {
    total: athletes.length,
    athletes: athletes.slice(offset, offset + limit).map((athlete, index) => {
      const position = readCell(positions, offset + index);
      const previousPosition = getPreviousPosition(athlete);
      const positionChange = previousPosition === undefined ? null : previousPosition - position;
      return { position, positionChange, ...athlete };
    }),
  };
}
