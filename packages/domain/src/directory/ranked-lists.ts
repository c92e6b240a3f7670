import type { AthleteRow } from "../athletes/athlete";
import type { Gender } from "../athletes/categories";
import type { CalendarDay } from "../calendar/calendar-day";
import { matchesFilter, type AthleteFilter } from "./athlete-filter";
import { createRankCounter, mapScoresToRanks } from "./rank-counter";

/** The active athletes that fit one filter, in directory order. */
export interface RankedList {
  athletes: readonly AthleteRow[];
  /** `positions[n]` is the position of `athletes[n]`. */
  positions: readonly number[];
  /** Returns last week's position among the same athletes, or undefined for a new athlete. */
  getPreviousPosition: (athlete: AthleteRow) => number | undefined;
}

export interface RankedListFilter extends AthleteFilter {
  gender: Gender;
}

// Clients choose `playedSince`, so its values need a bound. The other filters have few values.
const MAX_CACHED_DAYS = 4;

function getPreviousRating({ rating, weeklyChange }: AthleteRow): number | null {
  return weeklyChange === null ? null : rating - weeklyChange;
}

function rankAthletes(athletes: readonly AthleteRow[]): RankedList {
  const getNextRank = createRankCounter();
  const previousRanks = mapScoresToRanks(
    athletes.map(getPreviousRating).filter((rating) => rating !== null),
  );
  return {
    athletes,
    positions: athletes.map((athlete) => getNextRank(athlete.rating)),
    getPreviousPosition: (athlete) => {
      const previousRating = getPreviousRating(athlete);
      return previousRating === null ? undefined : previousRanks.get(previousRating);
    },
  };
}

/** Ranks each list on first use, so that a later page costs only its own rows. */
export class RankedLists {
  /** In order of last use. */
  private readonly listsByDay = new Map<CalendarDay | undefined, Map<string, RankedList>>();

  constructor(private readonly activeAthletes: Record<Gender, readonly AthleteRow[]>) {}

  getList({ gender, category, state, playedSince }: RankedListFilter): RankedList {
    const lists = this.getListsOfDay(playedSince);
    const key = `${gender}/${category}/${state}`;
    let list = lists.get(key);
    if (!list) {
      const filter = { category, state, playedSince };
      const candidates =
        state && category
          ? this.getList({ gender, state, playedSince }).athletes
          : this.activeAthletes[gender];
      list = rankAthletes(candidates.filter((athlete) => matchesFilter(athlete, filter)));
      lists.set(key, list);
    }
    return list;
  }

  private getListsOfDay(playedSince: CalendarDay | undefined): Map<string, RankedList> {
    const lists = this.listsByDay.get(playedSince) ?? new Map<string, RankedList>();
    this.listsByDay.delete(playedSince);
    this.listsByDay.set(playedSince, lists);
    if (this.listsByDay.size > MAX_CACHED_DAYS) {
      const [leastRecentDay] = this.listsByDay.keys();
      this.listsByDay.delete(leastRecentDay);
    }
    return lists;
  }
}
