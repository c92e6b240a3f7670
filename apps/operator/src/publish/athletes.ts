import { sql } from "kysely";
import { mergeRows } from "./merge-rows";
import { isFirstAndLastName, isFullerName, isShortForm } from "./names";
import type { PublishContext, Sql } from "./publish-context";
import { rejectRepeatedRows } from "./reject-rows";

/** A profile read in an earlier run stands until the list shows another name. */
const PROFILE_NAME = sql`coalesce(
  profile.name,
  case when listed.listed_name = staged.name
    or ${isShortForm(sql`staged.name`, sql`listed.profile_name`)} then listed.profile_name end,
  staged.name
)`;

const FEDERATION_NAME = sql`(
  select case when ${isFullerName(sql`staged.name`, sql`chosen.name`)}
    then staged.name else chosen.name end
  from (select ${PROFILE_NAME} as name) as chosen
)`;

/** A file may list an athlete in several weeks; the newest week describes the athlete. */
function selectIncomingAthletes({ sourceName, now }: PublishContext): Sql {
  const isFederation = sourceName === "federation";
  return sql`
    select staged.id, staged.gender, staged.club_id, staged.category, staged.rating,
      ${isFederation ? FEDERATION_NAME : sql`staged.name`} as name,
      coalesce(
        staged.state,
        case when profile.athlete_id is null then listed.profile_state else profile.state end,
        staged.club_state
      ) as state,
      coalesce(staged.active, true) as active,
      ${isFederation} or staged.active is not null as carries_active,
      staged.week_start < (
        select max(week_start) from rating_snapshots where athlete_id = staged.id
      ) as is_past_week,
      ${now}::timestamptz as updated_at
    from (select distinct on (id) * from staged_athletes order by id, week_start desc) as staged
    left join staged_profiles as profile on profile.athlete_id = staged.id
    left join listed_athletes as listed on listed.athlete_id = staged.id
  `;
}

export async function publishAthletes(context: PublishContext): Promise<number> {
  await rejectRepeatedRows(context, "staged_athletes", ["id", "week_start"], "athlete and week");
  // A file corrects names, so it may drop a word; the site only ever shortens them.
  const keepsStoredName =
    context.sourceName === "federation"
      ? isFullerName(sql`stored.name`, sql`incoming.name`)
      : isFirstAndLastName(sql`incoming.name`, sql`stored.name`);
  return mergeRows(context, {
    table: "athletes",
    rows: selectIncomingAthletes(context),
    keyColumns: ["id"],
    valueColumns: ["name", "gender", "club_id", "state", "category", "rating", "active"],
    timestampColumns: ["updated_at"],
    onUpdate: {
      name: sql`case when ${keepsStoredName} then stored.name else incoming.name end`,
      active: sql`case when carries_active then incoming.active else stored.active end`,
      rating: sql`case when is_past_week then stored.rating else incoming.rating end`,
      category: sql`
        case when is_past_week and stored.gender = incoming.gender
        then stored.category else incoming.category end
      `,
    },
  });
}
