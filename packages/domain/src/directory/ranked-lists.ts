import type { AthleteRow } from "../athletes/athlete";
import type { Category, Gender } from "../athletes/categories";
import type { CalendarDay } from "../calendar/calendar-day";
import { matchesFilter, type AthleteFilter } from "./athlete-filter";
import { getPreviousCategory, getPreviousRating } from "./previous-week";
import { createRankCounter, mapScoresToRanks } from "./rank-counter";

/** The active athletes that fit one filter, in directory order. */
export interface RankedList {
  athletes: readonly AthleteRow[];
  /** `positions[n]` is the position of `athletes[n]`. */
  positions: readonly number[];
  /** Returns last week's position, or undefined for an athlete who was not in the list then. */
  getPreviousPosition: (athlete: AthleteRow) => number | undefined;
}

export interface RankedListFilter extends AthleteFilter {
  gender: Gender;
}

// Clients choose `playedSince`, so its values need a bound. The other filters have few values.
const MAX_CACHED_DAYS = 4;

/** Ranks the `candidates` of `category`, or all of them when it is undefined. */
function rankAthletes(candidates: readonly AthleteRow[], category?: Category): RankedList {
  // A division's members change: last week's include those who have since left it.
  const getListedPreviousRating = (athlete: AthleteRow): number | null =>
    !category || getPreviousCategory(athlete) === category ? getPreviousRating(athlete) : null;
  const previousRanks = mapScoresToRanks(
    candidates.map(getListedPreviousRating).filter((rating) => rating !== null),
  );

  const athletes = category
    ? candidates.filter((athlete) => athlete.category === category)
    : candidates;
  const getNextRank = createRankCounter();
  return {
    athletes,
    positions: athletes.map((athlete) => getNextRank(athlete.rating)),
    getPreviousPosition: (athlete) => {
      const previousRating = getListedPreviousRating(athlete);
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
      list = rankAthletes(this.findCandidates({ gender, category, state, playedSince }), category);
      lists.set(key, list);
    }
    return list;
  }

  /** Applies every field of `filter` but `category`. */
  private findCandidates({ category, ...filter }: RankedListFilter): readonly AthleteRow[] {
    const athletes = this.activeAthletes[filter.gender];
    if (!filter.state && !filter.playedSince) return athletes;
    // The divisions of one filter share a single scan of the directory.
    if (category) return this.getList(filter).athletes;
    return athletes.filter((athlete) => matchesFilter(athlete, filter));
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
