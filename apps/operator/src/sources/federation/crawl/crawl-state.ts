import type { Database } from "@set-a-set/database";
import { sql } from "kysely";
import { z } from "zod";
import type { StagedUnit } from "../../../import/source";

const eventStateSchema = z.object({
  eventId: z.int(),
  status: z.enum([
    "unused", // No event has this number.
    "unread", // The search found the event.
    "skipped", // The last attempt failed.
    "announced", // No singles match has a result.
    "unfinished", // Some matches have a result.
    "finished", // Every match has a result.
    "ignored", // Doubles or teams only.
  ]),
  resultsHash: z.string().nullable(),
  /** The day of the last match, or a later day on which a change was seen. */
  changedOn: z.string(),
  checkedOn: z.string(),
});

const profileStateSchema = z.object({
  athleteId: z.int(),
  /** The listed rating when the profile was last read; null if the last attempt failed. */
  rating: z.int().nullable(),
});

const searchStateSchema = z.object({
  firstEventId: z.int(),
  /** The highest number in use that the search has found. */
  lastEventId: z.int().nullable(),
  advancedOn: z.string(),
});

const unitStateSchema = z
  .object({
    event: eventStateSchema,
    profile: profileStateSchema,
    search: searchStateSchema,
    listedAthletes: z.array(z.object({ id: z.number(), name: z.string() })),
  })
  .partial();

export type EventState = z.infer<typeof eventStateSchema>;
export type ProfileState = z.infer<typeof profileStateSchema>;
export type SearchState = z.infer<typeof searchStateSchema>;
/** Staged with each unit, and copied to the crawl tables only when the run is published. */
export type UnitState = z.infer<typeof unitStateSchema>;

export interface CrawlState {
  events: ReadonlyMap<number, EventState>;
  profiles: ReadonlyMap<number, ProfileState>;
  search: SearchState | undefined;
}

export function parseUnitState(unit: StagedUnit): UnitState {
  return unitStateSchema.parse(unit.state ?? {});
}

function createCrawlState(
  events: EventState[],
  profiles: ProfileState[],
  searches: SearchState[],
): CrawlState {
  return {
    events: new Map(events.map((event) => [event.eventId, event])),
    profiles: new Map(profiles.map((profile) => [profile.athleteId, profile])),
    search: searches[0],
  };
}

export function getStagedState(units: Iterable<StagedUnit>): CrawlState {
  const states = Array.from(units, parseUnitState);
  return createCrawlState(
    states.flatMap((state) => state.event ?? []),
    states.flatMap((state) => state.profile ?? []),
    states.flatMap((state) => state.search ?? []),
  );
}

export async function loadPublishedState(database: Database): Promise<CrawlState> {
  const events = await sql<EventState>`
    select event_id as "eventId", status, results_hash as "resultsHash",
      changed_on as "changedOn", checked_on as "checkedOn"
    from crawled_events
  `.execute(database);
  const profiles = await sql<ProfileState>`
    select athlete_id as "athleteId", rating from crawled_profiles
  `.execute(database);
  const searches = await sql<SearchState>`
    select first_event_id as "firstEventId", last_event_id as "lastEventId",
      advanced_on as "advancedOn"
    from event_search
  `.execute(database);
  return createCrawlState(events.rows, profiles.rows, searches.rows);
}

export async function publishCrawlState(
  transaction: Database,
  units: readonly StagedUnit[],
): Promise<void> {
  const { events, profiles, search } = getStagedState(units);
  await sql`
    insert into crawled_events (event_id, status, results_hash, changed_on, checked_on)
    select * from json_to_recordset(${JSON.stringify([...events.values()])})
      as staged("eventId" integer, status text, "resultsHash" text, "changedOn" date, "checkedOn" date)
    on conflict (event_id) do update
    set status = excluded.status, results_hash = excluded.results_hash,
      changed_on = excluded.changed_on, checked_on = excluded.checked_on
    where crawled_events is distinct from excluded
  `.execute(transaction);
  await sql`
    insert into crawled_profiles (athlete_id, rating)
    select * from json_to_recordset(${JSON.stringify([...profiles.values()])})
      as staged("athleteId" integer, rating integer)
    on conflict (athlete_id) do update set rating = excluded.rating
    where crawled_profiles is distinct from excluded
  `.execute(transaction);
  if (!search) return;
  await sql`
    insert into event_search (first_event_id, last_event_id, advanced_on)
    values (${search.firstEventId}, ${search.lastEventId}, ${search.advancedOn})
    on conflict (id) do update
    set first_event_id = excluded.first_event_id, last_event_id = excluded.last_event_id,
      advanced_on = excluded.advanced_on
    where event_search is distinct from excluded
  `.execute(transaction);
}
