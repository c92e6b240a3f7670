import type { AthleteRow } from "../athletes/athlete";
import type { Gender } from "../athletes/categories";
import { matchesFilter, type AthleteFilter } from "./athlete-filter";
import type { Directory } from "./directory";
import { createRankCounter } from "./rank-counter";

export const PAGE_SIZE = 50;

export interface PageQuery {
  offset?: number;
  limit?: number;
}

/** A division when `category` is set, else the national ranking. */
export interface StandingsQuery extends AthleteFilter, PageQuery {
  gender: Gender;
}

export interface StandingRow extends AthleteRow {
  /** Rank within the filtered list. */
  position: number;
  /** Positions gained since last week among the same athletes; null for a new athlete. */
  positionChange: number | null;
}

export interface AthletePage<Row extends AthleteRow = StandingRow> {
  total: number;
  athletes: Row[];
}

function getPreviousRating({ rating, weeklyChange }: AthleteRow): number | null {
  return weeklyChange === null ? null : rating - weeklyChange;
}

function mapRatingsToRanks(ratings: readonly number[]): Map<number | null, number> {
  const getNextRank = createRankCounter();
  const descending = Int32Array.from(ratings).sort().reverse();
  return new Map(Array.from(descending, (rating) => [rating, getNextRank(rating)]));
}

export function listStandings(directory: Directory, query: StandingsQuery): AthletePage {
  const { offset = 0, limit = PAGE_SIZE } = query;
  const athletes = directory.activeAthletes[query.gender].filter((athlete) =>
    matchesFilter(athlete, query),
  );
  const previousRanks = mapRatingsToRanks(
    athletes.flatMap((athlete) => getPreviousRating(athlete) ?? []),
  );
  const getNextRank = createRankCounter();
  const ranked = athletes.map((athlete) => ({ athlete, position: getNextRank(athlete.rating) }));
  return {
    total: athletes.length,
    athletes: ranked.slice(offset, offset + limit).map(({ athlete, position }) => {
      const previousPosition = previousRanks.get(getPreviousRating(athlete));
      const positionChange = previousPosition === undefined ? null : previousPosition - position;
      return { ...athlete, position, positionChange };
    }),
  };
}
