import { groupBy } from "../collections/group-by";
import { memoizeBySource } from "../collections/memoize";
import type { Competition } from "../matches/match";
import { compareText } from "../text/fold";

export interface SeasonCalendar {
  /** Every season that has a competition, newest first. */
  seasons: number[];
  /** The competitions of one season, newest first. */
  competitions: Competition[];
}

function groupBySeason(competitions: readonly Competition[]): Map<number, Competition[]> {
  const newestFirst = [...competitions].sort(
    (left, right) =>
      compareText(right.endDate, left.endDate) ||
      compareText(left.name, right.name) ||
      compareText(left.id, right.id),
  );
  return groupBy(newestFirst, (competition) => competition.season);
}

const getCompetitionsBySeason = memoizeBySource(groupBySeason);

/** Selects the `competitions` of `season`, or of the latest season when it is undefined. */
export function createSeasonCalendar(
  competitions: readonly Competition[],
  season?: number,
): SeasonCalendar {
  const competitionsBySeason = getCompetitionsBySeason(competitions);
  const seasons = [...competitionsBySeason.keys()].sort((left, right) => right - left);
  return { seasons, competitions: competitionsBySeason.get(season ?? Math.max(...seasons)) ?? [] };
}
