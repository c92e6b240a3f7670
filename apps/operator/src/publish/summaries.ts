import { RECENT_MATCH_COUNT } from "@set-a-set/domain";
import { sql } from "kysely";
import { updateChangedRows } from "./merge-rows";
import type { PublishContext } from "./publish-context";

/** Sets each athlete's rating, category and weekly change from their newest two snapshots. */
export async function updateRatingSummaries(context: PublishContext): Promise<void> {
  await updateChangedRows(context, {
    table: "athletes",
    rows: sql`
      select id, newest.rating, newest.category, newest.rating - previous.rating as weekly_change,
        ${context.now}::timestamptz as updated_at
      from athletes
      join lateral (
        select * from rating_snapshots where athlete_id = id order by week_start desc limit 1
      ) as newest on true
      left join lateral (
        select rating from rating_snapshots where athlete_id = id and week_start < newest.week_start
        order by week_start desc limit 1
      ) as previous on true
    `,
    keyColumns: ["id"],
    valueColumns: ["rating", "category", "weekly_change"],
    timestampColumns: ["updated_at"],
  });
}

/** One row per side of each match that the domain's `isCountedMatch` accepts. */
const COUNTED_RESULTS = sql`
  select side.athlete_id, date, play_order, id as match_id,
    case when winner_side = side.name then 'W' else 'L' end as result
  from matches, lateral (values ('A', athlete_a_id), ('B', athlete_b_id)) as side (name, athlete_id)
  where not walkover and winner_side is not null and side.athlete_id is not null
`;

/** Sets each athlete's form and last day played from their counted matches. */
export async function updateMatchSummaries(context: PublishContext): Promise<void> {
  await updateChangedRows(context, {
    table: "athletes",
    rows: sql`
      select id, coalesce(left(results, ${RECENT_MATCH_COUNT}), '') as form,
        last_date as last_played_on, ${context.now}::timestamptz as updated_at
      from athletes left join (
        select athlete_id, max(date) as last_date,
          string_agg(result, '' order by date desc, play_order desc, match_id desc) as results
        from (${COUNTED_RESULTS}) as counted group by athlete_id
      ) as summary on athlete_id = id
    `,
    keyColumns: ["id"],
    valueColumns: ["form", "last_played_on"],
    timestampColumns: ["updated_at"],
  });
}
