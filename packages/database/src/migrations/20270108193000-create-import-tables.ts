import { sql, type Kysely } from "kysely";

const STAGING_TABLE_COLUMNS = {
  staged_clubs: 'id text collate "C", name text, state text, city text',
  staged_athletes: `
    id integer, name text, gender text, club_id text collate "C", club_name text, club_state text,
    state text, category text, rating integer, active boolean, week_start date`,
  staged_rejections: 'athlete_id integer, match_id text collate "C"',
  staged_ratings: "athlete_id integer, week_start date, rating integer, category text",
  staged_matches: `
    id text collate "C", play_order bigint, date date, event_category text, phase text,
    competition_id text collate "C", competition_name text, level text,
    athlete_a_id integer, unlisted_id_a integer, name_a text,
    athlete_b_id integer, unlisted_id_b integer, name_b text,
    winner_side text, walkover boolean, flagged boolean,
    is_winner_derived boolean, is_set_count_derived boolean,
    sets_a smallint, sets_b smallint, points_a smallint[], points_b smallint[],
    rating_before_a integer, rating_change_a integer, rated_week_a date,
    rating_before_b integer, rating_change_b integer, rated_week_b date`,
  staged_profiles: "athlete_id integer, name text, state text",
  staged_profile_events:
    "athlete_id integer, event_date date, rating_before integer, rating_after_event integer",
  staged_profile_matches: `
    athlete_id integer, date date, opponent_name text,
    event_name text, event_date date, rating_after_event integer,
    rating_before integer, rating_change integer, flagged boolean,
    sets_a smallint, sets_b smallint, points_a smallint[], points_b smallint[]`,
  staged_absolute_lists: "gender text, division text",
  staged_absolute_entries:
    "athlete_id integer, gender text, division text, position integer, points integer",
};

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table run_reports (
      sync_run_id integer primary key references sync_runs on delete cascade,
      source text not null check (source in ('federation', 'csv')),
      error_detail text,
      counts json not null default '{}',
      rejected_count integer not null default 0
    );

    create table rejected_rows (
      sync_run_id integer not null references sync_runs on delete cascade,
      id bigint generated always as identity,
      location text not null,
      cause text not null,
      primary key (sync_run_id, id)
    );

    -- Everyone who was ever on a rating list, and what their profile said when last read.
    create table listed_athletes (
      athlete_id integer primary key references athletes,
      profile_week date,
      profile_name text,
      profile_state state_code,
      -- The name on the rating list when the profile was read.
      listed_name text
    );

    -- Match rows of profiles that fit no stored match yet.
    create table pending_profile_matches (
      athlete_id integer not null references athletes,
      id bigint generated always as identity,
      date date not null,
      event_name text,
      opponent_name text,
      rating_before integer not null,
      rating_change integer not null,
      rated_week date not null,
      flagged boolean not null,
      sets_a smallint not null,
      sets_b smallint not null,
      points_a smallint[] not null,
      points_b smallint[] not null,
      primary key (athlete_id, id)
    );

    -- Salts the hashed match ids of hidden athletes in exports.
    create table export_secret (secret text not null default gen_random_uuid());
    create unique index export_secret_has_one_row on export_secret ((true));
    insert into export_secret default values;

    create table staged_units (
      id integer generated always as identity primary key,
      key text not null unique,
      is_list boolean not null,
      state json not null,
      staged_on date not null
    );
  `.execute(database);

  for (const [table, columns] of Object.entries(STAGING_TABLE_COLUMNS)) {
    await sql`
      create table ${sql.table(table)} (
        row_order bigint generated always as identity,
        unit_id integer not null references staged_units on delete cascade,
        ${sql.raw(columns)},
        location text
      );
      create index on ${sql.table(table)} (unit_id);
    `.execute(database);
  }
}
