import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table crawled_events (
      event_id integer primary key check (event_id > 0),
      status text not null check (
        status in ('unused', 'unread', 'skipped', 'announced', 'unfinished', 'finished', 'ignored')
      ),
      results_hash text,
      changed_on date not null,
      checked_on date not null
    );

    create table crawled_profiles (
      athlete_id integer primary key check (athlete_id > 0),
      rating integer
    );

    create table event_search (
      id boolean primary key default true check (id),
      first_event_id integer not null check (first_event_id > 0),
      last_event_id integer,
      advanced_on date not null
    );
  `.execute(database);
}
