import { groupBy } from "../collections/group-by";
import type { Competition } from "../matches/match";
import { compareText } from "../text/fold";

export interface SeasonCalendar {
  /** Every season that has a competition, newest first. */
  seasons: number[];
  /** The competitions of one season, newest first. */
  competitions: Competition[];
}

/** Selects the `competitions` of `season`, or of the latest season when it is undefined. */
export function createSeasonCalendar(
  competitions: Iterable<Competition>,
  season?: number,
): SeasonCalendar {
  const competitionsBySeason = groupBy(competitions, (competition) => competition.season);
  const seasons = [...competitionsBySeason.keys()].sort((left, right) => right - left);
  const selected: Competition[] = competitionsBySeason.get(season ?? Math.max(...seasons)) ?? [];
  return {
    seasons,
    competitions: selected.sort(
      (left, right) =>
        compareText(right.endDate, left.endDate) ||
        compareText(left.name, right.name) ||
        compareText(left.id, right.id),
    ),
  };
}
