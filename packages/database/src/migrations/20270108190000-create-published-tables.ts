import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain gender as text check (value in ('M', 'F'));
    create domain category as text check (
      value in ('A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J', 'K', 'L', 'M', 'N', 'O')
    );
    create domain state_code as text check (
      value in (
        'AC', 'AL', 'AM', 'AP', 'BA', 'CE', 'DF', 'ES', 'GO', 'MA', 'MG', 'MS', 'MT', 'PA',
        'PB', 'PE', 'PI', 'PR', 'RJ', 'RN', 'RO', 'RR', 'RS', 'SC', 'SE', 'SP', 'TO'
      )
    );

    create table clubs (
      id text collate "C" primary key check (id <> ''),
      name text not null check (name <> ''),
      city text not null default '',
      state state_code
    );

    create table athletes (
      id integer primary key check (id > 0),
      name text not null check (name <> ''),
      gender gender not null,
      club_id text collate "C" references clubs,
      state state_code,
      category category not null,
      rating integer not null check (rating >= 0),
      active boolean not null,
      updated_at timestamptz not null,
      weekly_change integer,
      form text not null default '' check (form ~ '^[WL]{0,10}$'),
      last_played_on date,
      constraint category_fits_gender check (gender = 'M' or category <= 'J')
    );

    create table hidden_athletes (
      athlete_id integer primary key check (athlete_id > 0),
      hidden_at timestamptz not null default now()
    );

    create table competitions (
      id text collate "C" primary key check (id <> ''),
      name text not null check (name <> ''),
      start_date date not null,
      end_date date not null check (end_date >= start_date),
      season integer not null,
      level text not null default ''
    );

    create table matches (
      id text collate "C" primary key check (id <> ''),
      competition_id text collate "C" not null references competitions,
      date date not null,
      play_order bigint not null,
      event_category text,
      phase text,
      athlete_a_id integer references athletes,
      athlete_b_id integer references athletes,
      unlisted_id_a integer,
      unlisted_id_b integer,
      name_a text,
      name_b text,
      winner_side text check (winner_side in ('A', 'B')),
      walkover boolean not null,
      flagged boolean not null,
      sets_a smallint not null check (sets_a between 0 and 7),
      sets_b smallint not null check (sets_b between 0 and 7),
      points_a smallint[] not null check (0 <= all (points_a)),
      points_b smallint[] not null check (0 <= all (points_b)),
      rating_before_a integer,
      rating_before_b integer,
      rating_change_a integer,
      rating_change_b integer,
      rated_week_a date,
      rated_week_b date,
      constraint sides_differ check (athlete_a_id <> athlete_b_id),
      constraint sets_have_both_sides check (cardinality(points_a) = cardinality(points_b)),
      constraint at_most_seven_sets check (cardinality(points_a) <= 7),
      constraint walkover_has_no_sets check (not walkover or cardinality(points_a) = 0)
    );
    create index on matches (athlete_a_id);
    create index on matches (athlete_b_id);
    create index on matches (competition_id);
    create index on matches (date);
    create index on matches (unlisted_id_a) where unlisted_id_a is not null;
    create index on matches (unlisted_id_b) where unlisted_id_b is not null;

    create table rating_snapshots (
      athlete_id integer not null references athletes,
      week_start date not null check (date_part('isodow', week_start) = 1),
      rating integer not null check (rating >= 0),
      category category not null,
      primary key (athlete_id, week_start)
    );

    create table absolute_rankings (
      athlete_id integer not null references athletes,
      gender gender not null,
      division category not null check (division <= case gender when 'M' then 'G' else 'E' end),
      position integer not null check (position > 0),
      points integer not null check (points >= 0),
      primary key (athlete_id, gender, division)
    );

    create table sync_runs (
      id integer generated always as identity primary key,
      started_at timestamptz not null,
      finished_at timestamptz,
      status text not null check (status in ('running', 'ok', 'failed')),
      rows_changed integer not null default 0,
      error text,
      constraint finished_unless_running check ((status = 'running') = (finished_at is null))
    );

    create table data_version (version uuid not null default gen_random_uuid());
    create unique index data_version_has_one_row on data_version ((true));
    insert into data_version default values;
  `.execute(database);
}
