import { sql } from "kysely";
import { mergeRows, updateChangedRows } from "../merge-rows";
import { foldWords } from "../names";
import { executeStatement, hasRows, type PublishContext, type Sql } from "../publish-context";

/** The id of a competition with no event number: its season and a hash of its folded name. */
export function deriveCompetitionId(name: Sql, date: Sql): Sql {
  return sql`(extract(year from ${date}) || '-' || left(md5(${foldWords(name)}), 12))`;
}

/** A correction that leaves out `event_id` stays in the competition of the match that it corrects. */
const KEEP_STORED_COMPETITIONS = sql`
  update staged_matches as staged set competition_id = competitions.id
  from matches join competitions on competitions.id = matches.competition_id
  where staged.competition_id is null and matches.id = staged.id
    and extract(year from matches.date) = extract(year from staged.date)
    and (
      competitions.name = staged.competition_name
      or ${foldWords(sql`competitions.name`)} = ${foldWords(sql`staged.competition_name`)}
    )
`;

/** A name and season mean the one known competition that has them, else one of their own. */
const RESOLVE_NAMED_COMPETITIONS = sql`
  with named as materialized (
    select *, ${deriveCompetitionId(sql`competition_name`, sql`date`)} as derived_id
    from (
      select distinct competition_name, date from staged_matches where competition_id is null
    ) as unresolved
  ), known as materialized (
    select ${deriveCompetitionId(sql`name`, sql`start_date`)} as derived_id, min(id) as id
    from (
      select id, name, start_date from competitions
      union select competition_id, competition_name, date from staged_matches
      where competition_id is not null
    ) as identified
    group by derived_id having count(distinct id) = 1
  )
  update staged_matches as staged set competition_id = coalesce(known.id, derived_id)
  from named left join known using (derived_id)
  where staged.competition_id is null
    and (named.competition_name, named.date) = (staged.competition_name, staged.date)
`;

export async function resolveCompetitionIds(context: PublishContext): Promise<void> {
  if (!(await hasRows(context, sql`select from staged_matches where competition_id is null`)))
    return;
  await executeStatement(context, KEEP_STORED_COMPETITIONS);
  await executeStatement(context, RESOLVE_NAMED_COMPETITIONS);
  await executeStatement(context, sql`analyze staged_matches (competition_id)`);
}

const INCOMING_COMPETITIONS = sql`
  select competition_id as id, min(start_date) as start_date, max(end_date) as end_date,
    extract(year from min(start_date))::integer as season,
    (array_agg(competition_name order by last_row_order desc))[1] as name,
    coalesce((array_agg(level order by level is null, last_row_order desc))[1], '') as level
  from (
    select competition_id, competition_name, level,
      min(date) as start_date, max(date) as end_date, max(row_order) as last_row_order
    from staged_matches group by competition_id, competition_name, level
  ) as spellings
  group by competition_id
`;

/** Runs before the matches are merged; `updateCompetitionDates` runs after. */
export function publishCompetitions(context: PublishContext): Promise<number> {
  return mergeRows(context, {
    table: "competitions",
    rows: INCOMING_COMPETITIONS,
    keyColumns: ["id"],
    valueColumns: ["name", "level", "start_date", "end_date", "season"],
    onUpdate: {
      level: sql`coalesce(nullif(incoming.level, ''), stored.level)`,
      start_date: sql`stored.start_date`,
      end_date: sql`stored.end_date`,
      season: sql`stored.season`,
    },
  });
}

/** A competition spans its matches, and is deleted once corrections have moved them all away. */
export async function updateCompetitionDates(context: PublishContext): Promise<void> {
  await updateChangedRows(context, {
    table: "competitions",
    rows: sql`
      select competition_id as id, min(date) as start_date, max(date) as end_date,
        extract(year from min(date))::integer as season
      from matches where competition_id in (select id from affected_competitions)
      group by competition_id
    `,
    keyColumns: ["id"],
    valueColumns: ["start_date", "end_date", "season"],
  });
  await executeStatement(
    context,
    sql`
      delete from competitions
      where id in (select id from affected_competitions)
        and not exists (select from matches where competition_id = competitions.id)
    `,
  );
}
