import type { AthleteRow } from "../athletes/athlete";
import type { Category, Gender } from "../athletes/categories";
import type { CalendarDay } from "../calendar/calendar-day";
import { groupBy } from "../collections/group-by";
import { memoizeBySource } from "../collections/memoize";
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

type Athletes = readonly AthleteRow[];

// Clients choose `playedSince`, so its values need a bound. The other filters have few values.
const MAX_CACHED_DAY_FILTERS = 6;

// One pass serves the lists of every state, or of every category.
const groupByState = memoizeBySource((athletes: Athletes) =>
  groupBy(athletes, (athlete) => athlete.state),
);
const groupByCategory = memoizeBySource((athletes: Athletes) => ({
  current: groupBy(athletes, (athlete) => athlete.category),
  previous: groupBy(athletes, getPreviousCategory),
}));

/** A division's members change: last week's include those who have since left it. */
function findMembers(
  candidates: Athletes,
  category?: Category,
): Record<"current" | "previous", Athletes> {
  if (!category) return { current: candidates, previous: candidates };
  const { current, previous } = groupByCategory(candidates);
  return { current: current.get(category) ?? [], previous: previous.get(category) ?? [] };
}

/** Ranks the `candidates` of `category`, or all of them when it is undefined. */
function rankAthletes(candidates: Athletes, category?: Category): RankedList {
  const { current, previous } = findMembers(candidates, category);
  const previousRanks = mapScoresToRanks(
    previous.map(getPreviousRating).filter((rating) => rating !== null),
  );
  const getNextRank = createRankCounter();
  return {
    athletes: current,
    positions: current.map((athlete) => getNextRank(athlete.rating)),
    getPreviousPosition: (athlete) => {
      const wasListed = !category || getPreviousCategory(athlete) === category;
      const previousRating = wasListed ? getPreviousRating(athlete) : null;
      return previousRating === null ? undefined : previousRanks.get(previousRating);
    },
  };
}

const getRankedList = memoizeBySource(rankAthletes);

/** Ranks each list on first use, so that a later page costs only its own rows. */
export class RankedLists {
  /** Keyed by gender and day, in order of last use. An entry's lists are released with it. */
  private readonly recentPlayers = new Map<string, Athletes>();

  constructor(private readonly activeAthletes: Record<Gender, Athletes>) {}

  getList({ gender, category, state, playedSince }: RankedListFilter): RankedList {
    const athletes = playedSince
      ? this.getRecentPlayers(gender, playedSince)
      : this.activeAthletes[gender];
    return getRankedList(state ? (groupByState(athletes).get(state) ?? []) : athletes, category);
  }

  private getRecentPlayers(gender: Gender, playedSince: CalendarDay): Athletes {
    const key = `${gender}/${playedSince}`;
    const filter = { playedSince };
    const athletes =
      this.recentPlayers.get(key) ??
      this.activeAthletes[gender].filter((athlete) => matchesFilter(athlete, filter));
    this.recentPlayers.delete(key);
    this.recentPlayers.set(key, athletes);
    if (this.recentPlayers.size > MAX_CACHED_DAY_FILTERS) {
      const [leastRecentKey = key] = this.recentPlayers.keys();
      this.recentPlayers.delete(leastRecentKey);
    }
    return athletes;
  }
}
