import { sql } from "kysely";
import { MAX_RATING_DELAY_DAYS } from "../../staging/rating-order";
import { mergeRows } from "../merge-rows";
import { executeStatement, type PublishContext, type Sql } from "../publish-context";
import { selectBandCategory } from "../rating-bands";

const MAX_DELAY_DAYS = sql.lit(MAX_RATING_DELAY_DAYS);

/** A profile is read after the list, so its newest events may have moved on from the first snapshot. */
const FIRST_LATER_EVENT_DATE = sql`(
  select case when rating_after_event <> earliest.rating then event_date end
  from staged_profile_events
  where athlete_id = profile.athlete_id and unit_id = profile.unit_id
    and earliest.rating in (rating_before, rating_after_event)
    and event_date >= earliest.week_start - ${MAX_DELAY_DAYS}
  order by row_order limit 1
)`;

/**
 * `profile_reads` has each staged profile with the athlete's first snapshot. `rating_changes` has
 * the snapshots in which the rating moved since the previous read of that profile.
 */
const CREATE_HISTORY_TABLES = sql`
  create temporary table profile_reads on commit drop as
  select profile.athlete_id, athletes.gender, listed.profile_week as previous_read_week,
    earliest.week_start as first_week, earliest.rating as first_rating,
    earliest.category as first_category,
    least(${FIRST_LATER_EVENT_DATE}, earliest.week_start + 7) as backfill_end_date
  from staged_profiles as profile
  join athletes on athletes.id = profile.athlete_id
  left join listed_athletes as listed using (athlete_id)
  join lateral (
    select * from rating_snapshots where athlete_id = profile.athlete_id order by week_start limit 1
  ) as earliest on true;

  create temporary table rating_changes on commit drop as
  select athlete_id, week_start, rating from profile_reads
  join lateral (
    select week_start, rating, lag(rating) over (order by week_start) as previous_rating
    from rating_snapshots
    where athlete_id = profile_reads.athlete_id
      and week_start >= coalesce(previous_read_week, first_week)
  ) as snapshot on rating <> previous_rating;

  create index on rating_changes (athlete_id);
  analyze profile_reads, rating_changes;
`;

/**
 * The week of the first snapshot that includes an event's points, for a staged row named `staged`
 * joined to `profile_reads`. In order of preference: the week in which the rating moved to the
 * event's result; for history that precedes the first snapshot, the Monday after the event; the
 * next week in which the rating moved; the current week.
 */
export function selectRatedWeek({ weekStart }: PublishContext): Sql {
  const laterChanges = sql`
    select min(week_start) from rating_changes
    where athlete_id = staged.athlete_id and week_start + 7 > staged.event_date
  `;
  return sql`coalesce(
    (
      ${laterChanges} and rating = staged.rating_after_event
        and week_start <= staged.event_date + ${MAX_DELAY_DAYS}
    ),
    case when previous_read_week is null
      and (staged.event_date < backfill_end_date or staged.rating_after_event = first_rating)
      then least(date_trunc('week', staged.event_date::timestamp)::date + 7, first_week) end,
    (${laterChanges}),
    ${weekStart}::date
  )`;
}

/** Fills the weeks before the first snapshot, only the first time that a profile is read. */
export async function backfillSnapshots(context: PublishContext): Promise<number> {
  await executeStatement(context, CREATE_HISTORY_TABLES);
  // Profiles list the newest event first, so on one day a lower `row_order` is a later event.
  return mergeRows(context, {
    table: "rating_snapshots",
    rows: sql`
      with starting_ratings as (
        select distinct on (athlete_id)
          athlete_id, date_trunc('week', event_date::timestamp)::date as week_start,
          rating_before as rating
        from staged_profile_events order by athlete_id, event_date, row_order desc
      ), rated_events as (
        select staged.*, ${selectRatedWeek(context)} as week_start
        from staged_profile_events as staged join profile_reads using (athlete_id)
      ), results as (
        select distinct on (athlete_id, week_start) athlete_id, week_start, rating_after_event
        from rated_events order by athlete_id, week_start, event_date desc, row_order
      )
      select athlete_id, week_start, rating,
        case when rating = first_rating then first_category
        else ${selectBandCategory(sql`gender`, sql`rating`)} end as category
      from (select * from starting_ratings union all select * from results) as history
      join profile_reads using (athlete_id)
      where previous_read_week is null and week_start < first_week
    `,
    keyColumns: ["athlete_id", "week_start"],
    valueColumns: ["rating", "category"],
  });
}
