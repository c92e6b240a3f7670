import {
  findClubProfile,
  GENDERS,
  MAX_QUERY_LENGTH,
  rankClubs,
  searchClubs,
  type ClubProfile,
  type ClubRankingQuery,
  type ClubSearchQuery,
  type ClubSearchResult,
  type ClubStanding,
  type Match,
} from "@set-a-set/domain";
import * as v from "valibot";
import { createListKey } from "../directory/directory-query";
import { athleteRowSchema, clubSchema, createListSchema, matchSchema } from "../queries/schemas";
import type { Resource } from "./resource";
import { useDirectoryQuery } from "./use-directory-query";
import { useSavedQuery } from "./use-saved-query";

const summaryEntries = { club: clubSchema, athleteCount: v.number() };

const clubRankingSchema = v.object({
  clubs: createListSchema(
    v.object({
      ...summaryEntries,
      meanRating: v.nullable(v.number()),
      position: v.nullable(v.number()),
    }),
  ),
});

const clubSearchSchema = v.object({
  clubs: createListSchema(v.object(summaryEntries)),
  truncated: v.boolean(),
});

const clubProfileSchema = v.object({
  club: clubSchema,
  athletes: createListSchema(athleteRowSchema),
  ranks: v.array(
    v.object({
      gender: v.picklist(GENDERS),
      meanRating: v.number(),
      nationalPosition: v.number(),
      statePosition: v.nullable(v.number()),
    }),
  ),
});

const matchListSchema = v.object({ matches: createListSchema(matchSchema) });

export function useClubRanking(query: ClubRankingQuery): Resource<{ clubs: ClubStanding[] }> {
  return useDirectoryQuery({
    key: createListKey("club-ranking", query),
    schema: clubRankingSchema,
    read: (directory) => ({ clubs: rankClubs(directory, query) }),
    send: (api) => api.ranking.clubs.$get({ query }),
  });
}

/** A null `search` is `not-found`, and requests nothing. */
export function useClubSearch(search: ClubSearchQuery | null): Resource<ClubSearchResult> {
  const query = search && { ...search, q: search.q.slice(0, MAX_QUERY_LENGTH) };
  return useDirectoryQuery(
    query && {
      key: createListKey("club-search", query),
      schema: clubSearchSchema,
      read: (directory) => searchClubs(directory, query),
      send: (api) => api.clubs.$get({ query }),
    },
    { isTransient: true },
  );
}

export function useClub(clubId: string): Resource<ClubProfile> {
  return useDirectoryQuery({
    key: createListKey("club", clubId),
    schema: clubProfileSchema,
    read: (directory) => findClubProfile(directory, clubId),
    send: (api) => api.clubs[":id"].$get({ param: { id: encodeURIComponent(clubId) } }),
  });
}

/** The newest matches of a club's athletes. */
export function useClubMatches(clubId: string): Resource<{ matches: Match[] }> {
  return useSavedQuery({
    key: `club-matches:${clubId}`,
    schema: matchListSchema,
    send: (api) => api.clubs[":id"].matches.$get({ param: { id: encodeURIComponent(clubId) } }),
  });
}
