import { sql } from "kysely";
import { CARD_SET_COUNT, SIDES, getOppositeSide, type SideColumns } from "../matches/side-columns";
import { updateChangedRows } from "../merge-rows";
import { isCompatibleName } from "../names";
import { executeStatement, hasRows, type PublishContext, type Sql } from "../publish-context";
import { selectRatedWeek } from "./rating-history";

/** A profile may date a match by its event's first day, which can precede the first singles match. */
const MAX_DATE_OFFSET_DAYS = sql.lit(3);

/** Replaces the pending rows of each profile that was read. A row seen before keeps its week. */
function replacePendingRows(context: PublishContext): Sql {
  const key = sql`athlete_id, date, rating_before, rating_change`;
  const values = sql`event_name, opponent_name, flagged, sets_a, sets_b, points_a, points_b`;
  return sql`
    with replaced as (
      delete from pending_profile_matches
      where athlete_id in (select athlete_id from profile_reads)
      returning *
    )
    insert into pending_profile_matches (${key}, ${values}, rated_week)
    select ${key}, ${values}, coalesce(seen.rated_week, ${selectRatedWeek(context)})
    from staged_profile_matches as staged
    join profile_reads using (athlete_id)
    left join (
      select ${key}, min(rated_week) as rated_week from replaced group by ${key}
    ) as seen using (${key})
  `;
}

/** The athletes whose pending rows may fit now: this run read their profile or one of their events. */
const CREATE_DUE_ATHLETES = sql`
  analyze pending_profile_matches;

  create temporary table due_athletes on commit drop as
  select athlete_id as id from pending_profile_matches
  intersect (
    select athlete_id from profile_reads
    union select id from affected_athletes
    union select unnest(array[athlete_a_id, athlete_b_id]) from matches
      where competition_id in (select competition_id from staged_matches)
  );

  analyze due_athletes;
`;

/** The sets that a card shows, as a pair that is the same whichever side comes first. */
function getCardSets(alias: string): Sql {
  const sides = sql.join(
    SIDES.map((side) => sql`${sql.id(alias, side.points)}[1:${CARD_SET_COUNT}]`),
  );
  return sql`(least(${sides}), greatest(${sides}))`;
}

/** Pairs pending rows with the stored matches that have the profile's athlete on `side`. */
function selectCandidates(side: SideColumns): Sql {
  const opponent = getOppositeSide(side);
  const isMirrored = sql`
    pending.points_a[1:${CARD_SET_COUNT}] <> stored.points_a[1:${CARD_SET_COUNT}]
  `;
  return sql`
    select pending.*, stored.id as match_id, ${sql.lit(side.side)} as side,
      ${isMirrored} as is_mirrored, abs(pending.date - stored.date) as day_distance,
      pending.event_name = competitions.name as has_same_event_name
    from pending_profile_matches as pending
    join matches as stored on ${sql.id("stored", side.athleteId)} = pending.athlete_id
      and ${getCardSets("stored")} = ${getCardSets("pending")}
    join competitions on competitions.id = stored.competition_id
    where pending.athlete_id in (select id from due_athletes)
      and pending.date between start_date - ${MAX_DATE_OFFSET_DAYS}
        and end_date + ${MAX_DATE_OFFSET_DAYS}
      and (stored.walkover or array[stored.sets_a, stored.sets_b] = case when ${isMirrored}
        then array[pending.sets_b, pending.sets_a] else array[pending.sets_a, pending.sets_b] end)
      and (rating_change = 0 or winner_side is null
        or (rating_change > 0) = (winner_side = ${sql.lit(side.side)}))
      and (
        ${isCompatibleName(sql`opponent_name`, sql.id("stored", opponent.name))}
        or (
          select ${isCompatibleName(sql`opponent_name`, sql`athletes.name`)}
          from athletes where athletes.id = ${sql.id("stored", opponent.athleteId)}
        )
      )
  `;
}

/** A fit is a row with one best match, whose side no other row claims. Anything else stays pending. */
const CREATE_FITS = sql`
  create temporary table profile_fits on commit drop as
  with ranked as (
    select *, rank() over (partition by id order by day_distance, has_same_event_name desc)
    from (${sql.join(SIDES.map(selectCandidates), sql` union all `)}) as candidates
  ), counted as (
    select *, count(*) over (partition by id) as match_count,
      count(*) over (partition by match_id, side) as row_count
    from ranked where rank = 1
  )
  select * from counted where match_count = 1 and row_count = 1;

  analyze profile_fits;

  delete from pending_profile_matches
  where (athlete_id, id) in (select athlete_id, id from profile_fits);
`;

/** One row per fitted match, with each side's points and, if it is longer, the profile's score. */
const FITTED_MATCHES = sql`
  select match_id as id, score.points_a, score.points_b, score.flagged,
    a.rating_before as rating_before_a, a.rating_change as rating_change_a,
    b.rating_before as rating_before_b, b.rating_change as rating_change_b,
    a.rated_week as rated_week_a, b.rated_week as rated_week_b
  from (select * from profile_fits where side = 'A') as a
  full join (select * from profile_fits where side = 'B') as b using (match_id)
  left join (
    select distinct on (match_id) match_id, flagged,
      case when is_mirrored then points_b else points_a end as points_a,
      case when is_mirrored then points_a else points_b end as points_b
    from profile_fits where cardinality(points_a) > ${CARD_SET_COUNT}
    order by match_id, flagged, side
  ) as score using (match_id)
`;

const ADDED_COLUMNS = [
  ...SIDES.flatMap((side) => [side.points, side.ratingBefore, side.ratingChange]),
  "flagged" as const,
];

function preferIncoming(column: string): [string, Sql] {
  return [column, sql`coalesce(${sql.id("incoming", column)}, ${sql.id("stored", column)})`];
}

/** Points keep the week in which they first counted, until the federation changes them. */
function keepFirstRatedWeek({ ratedWeek, ratingChange }: SideColumns): [string, Sql] {
  const [stored, incoming] = [sql.id("stored", ratedWeek), sql.id("incoming", ratedWeek)];
  const week = sql`
    case when ${sql.id("incoming", ratingChange)} <> ${sql.id("stored", ratingChange)}
    then ${incoming} else coalesce(${stored}, ${incoming}) end
  `;
  return [ratedWeek, week];
}

/** Adds each profile row's rating, points and sets 6 and 7 to the one stored match that it fits. */
export async function fitProfileMatches(context: PublishContext): Promise<number> {
  await executeStatement(context, replacePendingRows(context));
  if (!(await hasRows(context, sql`select from pending_profile_matches`))) return 0;
  await executeStatement(context, CREATE_DUE_ATHLETES);
  await executeStatement(context, CREATE_FITS);
  return updateChangedRows(context, {
    table: "matches",
    rows: FITTED_MATCHES,
    keyColumns: ["id"],
    valueColumns: [...ADDED_COLUMNS, ...SIDES.map((side) => side.ratedWeek)],
    onUpdate: Object.fromEntries([
      ...ADDED_COLUMNS.map(preferIncoming),
      ...SIDES.map(keepFirstRatedWeek),
    ]),
  });
}
