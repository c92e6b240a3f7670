import type { CompetitionOverview, EventCategoryResults, SeasonCalendar } from "@set-a-set/domain";
import * as v from "valibot";
import type { SavedQuery } from "../queries/saved-query";
import { createListSchema, matchSchema } from "../queries/schemas";
import type { Resource } from "./resource";
import { useSavedQueries, useSavedQuery } from "./use-saved-query";

const competitionSchema = v.object({
  id: v.string(),
  name: v.string(),
  startDate: v.string(),
  endDate: v.string(),
  season: v.number(),
  level: v.string(),
});

const calendarSchema = v.object({
  seasons: v.array(v.number()),
  competitions: createListSchema(competitionSchema),
});

const placingSchema = v.object({
  position: v.number(),
  entrant: v.object({ id: v.nullable(v.string()), name: v.nullable(v.string()) }),
});

const overviewSchema = v.object({
  competition: competitionSchema,
  categories: createListSchema(
    v.object({ name: v.string(), matchCount: v.number(), podium: v.array(placingSchema) }),
  ),
});

const categoryResultsSchema = v.object({
  competition: competitionSchema,
  matches: createListSchema(matchSchema),
});

function createCalendarQuery(season: number | undefined): SavedQuery<SeasonCalendar> {
  return {
    key: `competitions:${season ?? "latest"}`,
    schema: calendarSchema,
    send: (api) => api.competitions.$get({ query: { season: season?.toString() } }),
  };
}

export function useLatestCalendar(): Resource<SeasonCalendar> {
  return useSavedQuery(createCalendarQuery(undefined));
}

export function useSeasonCalendars(seasons: readonly number[]): Resource<SeasonCalendar>[] {
  return useSavedQueries(seasons.map(createCalendarQuery));
}

export function useCompetition(competitionId: string): Resource<CompetitionOverview> {
  const id = encodeURIComponent(competitionId);
  return useSavedQuery({
    key: `competition:${id}`,
    schema: overviewSchema,
    send: (api) => api.competitions[":id"].$get({ param: { id } }),
  });
}

/** An empty `category` selects the matches that have none. */
export function useEventCategory(
  competitionId: string,
  category: string,
): Resource<EventCategoryResults> {
  const id = encodeURIComponent(competitionId);
  return useSavedQuery({
    key: `competition:${id}:${category}`,
    schema: categoryResultsSchema,
    send: (api) => api.competitions[":id"].matches.$get({ param: { id }, query: { category } }),
  });
}
