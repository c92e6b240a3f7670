import { RECENT_MATCH_COUNT } from "@set-a-set/domain";
import { sql } from "kysely";
import { SIDES, type SideColumns } from "./matches/side-columns";
import { updateChangedRows } from "./merge-rows";
import type { PublishContext, Sql } from "./publish-context";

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

/** Selects the results on `side` of the matches that the domain's `isCountedMatch` accepts. */
function selectCountedResults({ side, athleteId }: SideColumns): Sql {
  return sql`
    select ${sql.id(athleteId)} as athlete_id, date, play_order, id as match_id,
      case when winner_side = ${sql.lit(side)} then 'W' else 'L' end as result
    from matches
    where not walkover and winner_side is not null
      and ${sql.id(athleteId)} in (select id from affected_athletes)
  `;
}

/** Sets each affected athlete's form and last day played from their counted matches. */
export async function updateMatchSummaries(context: PublishContext): Promise<void> {
  await updateChangedRows(context, {
    table: "athletes",
    rows: sql`
      select id, coalesce(left(results, ${RECENT_MATCH_COUNT}), '') as form,
        last_date as last_played_on, ${context.now}::timestamptz as updated_at
      from affected_athletes left join (
        select athlete_id, max(date) as last_date,
          string_agg(result, '' order by date desc, play_order desc, match_id desc) as results
        from (${sql.join(SIDES.map(selectCountedResults), sql` union all `)}) as counted
        group by athlete_id
      ) as summary on athlete_id = id
    `,
    keyColumns: ["id"],
    valueColumns: ["form", "last_played_on"],
    timestampColumns: ["updated_at"],
  });
}
