import {
  findAthletes,
  listStandings,
  MAX_QUERY_LENGTH,
  PAGE_SIZE,
  searchAthletes,
  type AthletePage,
  type AthleteRow,
  type Directory,
  type SearchQuery,
  type SearchResult,
  type StandingsQuery,
} from "@set-a-set/domain";
import { hashKey } from "@tanstack/react-query";
import type { SavedQuery } from "../queries/saved-query";
import { athleteListSchema, athletePageSchema, searchResultSchema } from "../queries/schemas";

/** A read that the server computes from its directory, and the phone from its own once it has one. */
export interface DirectoryQuery<Data> extends SavedQuery<Data> {
  /** Returns undefined when only the API can tell. */
  read: (directory: Directory) => Data | undefined;
}

/** `offset` is the index of the first row to show. */
export type StandingsFilter = Omit<StandingsQuery, "limit">;

export const LIST_KEY_PREFIX = "list:";

/** Returns the `key` of a directory query. The order of the fields in `parameters` is ignored. */
export function createListKey(name: string, parameters: unknown): string {
  return `${LIST_KEY_PREFIX}${name}:${hashKey([parameters])}`;
}

export function createStandingsQuery(
  filter: StandingsFilter,
  pageIndex: number,
): DirectoryQuery<AthletePage> {
  const offset = (filter.offset ?? 0) + pageIndex * PAGE_SIZE;
  return {
    key: createListKey("standings", { ...filter, offset }),
    schema: athletePageSchema,
    read: (directory) => listStandings(directory, { ...filter, offset }),
    send: (api) => {
      const { category, ...query } = { ...filter, offset: String(offset) };
      return category
        ? api.divisions.$get({ query: { ...query, category } })
        : api.ranking.$get({ query });
    },
  };
}

export function createSearchQuery(search: SearchQuery): DirectoryQuery<SearchResult> {
  const query = { ...search, q: search.q?.slice(0, MAX_QUERY_LENGTH) };
  return {
    key: createListKey("search", query),
    schema: searchResultSchema,
    read: (directory) => searchAthletes(directory, query),
    send: (api) => api.search.$get({ query: { ...query, limit: query.limit?.toString() } }),
  };
}

export function createAthletesQuery(
  athleteIds: readonly string[],
): DirectoryQuery<{ athletes: AthleteRow[] }> {
  const ids = athleteIds.join(",");
  return {
    key: createListKey("athletes", ids),
    schema: athleteListSchema,
    read: (directory) => ({ athletes: findAthletes(directory, athleteIds) }),
    send: (api) => api.athletes.$get({ query: { ids } }),
  };
}

export function createAthleteQuery(athleteId: string): DirectoryQuery<{ athletes: AthleteRow[] }> {
  const query = createAthletesQuery([athleteId]);
  return {
    ...query,
    // The athlete may have joined after the saved directory was published.
    read: (directory) =>
      directory.athletesById.has(athleteId) ? query.read(directory) : undefined,
  };
}
