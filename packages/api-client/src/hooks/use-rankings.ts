import {
  findStandingLocation,
  listAbsoluteStandings,
  listRisers,
  listStandings,
  type AbsoluteStandingRow,
  type AbsoluteStandingsQuery,
  type AthletePage,
  type Category,
  type RiserRow,
  type StandingLocation,
  type StandingLocationQuery,
  type StandingRow,
  type StandingsQuery,
} from "@set-a-set/domain";
import * as v from "valibot";
import { createListKey, type DirectoryQuery } from "../directory/directory-query";
import { athletePageSchema, athleteRowSchema, createListSchema } from "../queries/schemas";
import type { Resource } from "./resource";
import { useAthletePages, type AthletePagesResource } from "./use-athlete-pages";
import { useDirectoryQuery } from "./use-directory-query";

/** `offset` is the index of the first row to show. */
export type StandingsFilter = Omit<StandingsQuery, "limit">;
type AbsoluteFilter = Omit<AbsoluteStandingsQuery, "limit">;

const positionEntries = { ...athleteRowSchema.entries, position: v.number() };

const riserPageSchema = v.object({
  total: v.number(),
  athletes: createListSchema(v.object(positionEntries)),
});

const absolutePageSchema = v.object({
  total: v.number(),
  athletes: createListSchema(
    v.object({ ...positionEntries, publishedPosition: v.number(), points: v.number() }),
  ),
});

const locationSchema = v.object({
  location: v.nullable(v.object({ index: v.number(), position: v.number() })),
});

function createStandingsQuery(
  page: StandingsFilter & { offset: number },
): DirectoryQuery<AthletePage> {
  const { category, ...query } = { ...page, offset: String(page.offset) };
  return {
    key: createListKey("standings", page),
    schema: athletePageSchema,
    read: (directory) => listStandings(directory, page),
    send: (api) =>
      category
        ? api.divisions.$get({ query: { ...query, category } })
        : api.ranking.$get({ query }),
  };
}

function createRisersQuery(
  query: StandingsFilter & { offset: number },
): DirectoryQuery<AthletePage<RiserRow>> {
  return {
    key: createListKey("risers", query),
    schema: riserPageSchema,
    read: (directory) => listRisers(directory, query),
    send: (api) => api.ranking.risers.$get({ query: { ...query, offset: String(query.offset) } }),
  };
}

function createAbsoluteQuery(
  query: AbsoluteFilter & { offset: number },
): DirectoryQuery<AthletePage<AbsoluteStandingRow>> {
  return {
    key: createListKey("absolute", query),
    schema: absolutePageSchema,
    read: (directory) => listAbsoluteStandings(directory, query),
    send: (api) => api.ranking.absolute.$get({ query: { ...query, offset: String(query.offset) } }),
  };
}

/** A division or the national ranking. */
export function useStandings(filter: StandingsFilter): AthletePagesResource<StandingRow> {
  return useAthletePages(filter, createStandingsQuery);
}

export function useRisers(filter: StandingsFilter): AthletePagesResource<RiserRow> {
  return useAthletePages(filter, createRisersQuery);
}

export function useAbsoluteStandings(
  filter: AbsoluteFilter,
): AthletePagesResource<AbsoluteStandingRow> {
  return useAthletePages(filter, createAbsoluteQuery);
}

/** Finds one athlete's row in a division or the ranking, without loading the rows above it. */
export function useStandingLocation(
  query: StandingLocationQuery | null,
): Resource<{ location: StandingLocation | null }> {
  return useDirectoryQuery(
    query && {
      key: createListKey("location", query),
      schema: locationSchema,
      read: (directory) => ({ location: findStandingLocation(directory, query) }),
      send: (api) => api.ranking.location.$get({ query }),
    },
  );
}

/** The first `limit` rows of a division in one read. A null `query` requests nothing. */
export function useWholeDivision(
  query: (Omit<StandingsFilter, "offset"> & { category: Category; limit: number }) | null,
): Resource<AthletePage> {
  return useDirectoryQuery(
    query && {
      key: createListKey("division", query),
      schema: athletePageSchema,
      read: (directory) => listStandings(directory, query),
      send: (api) => api.divisions.$get({ query: { ...query, limit: String(query.limit) } }),
    },
    { isTransient: true },
  );
}
