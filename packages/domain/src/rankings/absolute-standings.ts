import type { AbsoluteDivision, AbsoluteRankingEntry } from "../athletes/absolute-ranking";
import type { AthleteRow } from "../athletes/athlete";
import type { Gender } from "../athletes/categories";
import type { StateCode } from "../athletes/states";
import { memoizeBySource } from "../collections/memoize";
import { matchesFilter } from "../directory/athlete-filter";
import type { Directory } from "../directory/directory";
import { createRankCounter } from "../directory/rank-counter";
import { PAGE_SIZE, type AthletePage, type PageQuery } from "../directory/standings";

export interface AbsoluteStandingsQuery extends PageQuery {
  gender: Gender;
  division: AbsoluteDivision;
  state?: StateCode;
}

export interface AbsoluteStandingRow extends AthleteRow {
  /** The position in the state when the list has a state filter, else `publishedPosition`. */
  position: number;
  publishedPosition: number;
  points: number;
}

interface AbsoluteStanding {
  athlete: AthleteRow;
  entry: AbsoluteRankingEntry;
  position: number;
}

function rankDivision(
  directory: Directory,
  gender: Gender,
  division: AbsoluteDivision,
  state?: StateCode,
): AbsoluteStanding[] {
  const getNextRank = createRankCounter();
  return directory.absoluteRankings
    .filter((entry) => entry.gender === gender && entry.division === division)
    .flatMap((entry) => {
      const athlete = directory.athletesById.get(entry.athleteId);
      if (!athlete || !matchesFilter(athlete, { state })) return [];
      // Ranking by published position, not by points, keeps the federation's own tie-break.
      return { athlete, entry, position: state ? getNextRank(-entry.position) : entry.position };
    });
}

const getDivisionStandings = memoizeBySource(rankDivision);

/** Lists one division of the Ranking Absoluto in the federation's order. */
export function listAbsoluteStandings(
  directory: Directory,
  query: AbsoluteStandingsQuery,
): AthletePage<AbsoluteStandingRow> {
  const { gender, division, state, offset = 0, limit = PAGE_SIZE } = query;
  const standings = getDivisionStandings(directory, gender, division, state);
  return {
    total: standings.length,
    athletes: standings.slice(offset, offset + limit).map(({ athlete, entry, position }) => ({
      position,
      publishedPosition: entry.position,
      points: entry.points,
      ...athlete,
    })),
  };
}
