import { sql } from "kysely";
import { ANONYMOUS_ID_PREFIX, anonymizeMatchId } from "../../hiding/anonymous-match-id";
import { foldWords } from "../names";
import { executeStatement, hasRows, type PublishContext, type Sql } from "../publish-context";
import { changeMatches } from "./changed-matches";
import { deriveCompetitionId } from "./competitions";
import { CARD_SET_COUNT, SIDES } from "./side-columns";
import { WITHDRAWN_MATCH_IDS } from "./withdrawn-matches";

const DERIVED_ID_PREFIX = sql.lit("csv-");

/**
 * Describes a match by its date, phase, athletes and sets, whichever side each athlete is on.
 * Sets 6 and 7 are left out, so that a result card and the complete score are one match.
 */
function describeMatch(alias: string): Sql {
  const sides = sql.join(
    SIDES.map((side) => {
      const name = foldWords(sql.id(alias, side.name));
      const athlete = sql`coalesce(${sql.id(alias, side.athleteId)}::text, ${name})`;
      return sql`concat(${athlete}, ${sql.id(alias, side.points)}[1:${CARD_SET_COUNT}]) collate "C"`;
    }),
  );
  const date = sql`to_char(${sql.id(alias, "date")}, 'YYYY-MM-DD')`;
  const phase = foldWords(sql.id(alias, "phase"));
  return sql`concat_ws('|', ${date}, ${phase}, least(${sides}), greatest(${sides}))`;
}

const ANONYMIZED_COMPETITIONS = sql`
  select competition_id from staged_matches where starts_with(id, ${ANONYMOUS_ID_PREFIX})
`;

/** An export of this database names a hidden athlete's matches by hashed ids. */
const RESTORE_ANONYMIZED_IDS = sql`
  update staged_matches as staged set id = stored.id
  from matches as stored
  where staged.id = ${anonymizeMatchId(sql`stored.id`)}
    and stored.competition_id in (${ANONYMIZED_COMPETITIONS})
`;

/** The stored matches that may now arrive under another id: derived ids and withdrawn keys. */
const OUTDATED_IDS = sql`
  (
    select id from matches
    where id like ${DERIVED_ID_PREFIX} || '%'
      and date in (select date from staged_matches where id is not null)
    except select id from staged_matches
  ) union all (${WITHDRAWN_MATCH_IDS})
`;

/** Analyzed tables, because the planner would underestimate subqueries and join them row by row. */
const CREATE_REPLACEMENT_TABLES = sql`
  create temporary table outdated_matches on commit drop as
  select id, competition_id, date, ${describeMatch("stored")} as content
  from matches as stored where id in (${OUTDATED_IDS});
  analyze outdated_matches;

  create temporary table new_matches on commit drop as
  select id, competition_id, competition_name, date, ${describeMatch("staged")} as content
  from staged_matches as staged
  where id is not null and date in (select date from outdated_matches)
    and not exists (select from matches where id = staged.id);
  analyze new_matches;
`;

/** A derived id goes before a withdrawn one, whose match is then deleted instead of left as a duplicate. */
const REPLACE_OUTDATED_IDS = sql`
  update matches set id = replacement.new_id
  from (
    select distinct on (staged.id) staged.id as new_id, stored.id as old_id
    from new_matches as staged join outdated_matches as stored using (content)
    where stored.competition_id in (
      staged.competition_id, ${deriveCompetitionId(sql`staged.competition_name`, sql`staged.date`)}
    )
    order by staged.id, starts_with(stored.id, ${DERIVED_ID_PREFIX}) desc, stored.id
  ) as replacement
  where matches.id = replacement.old_id
`;

/**
 * A row with no id is the known match with the same content, else a new match. Where several events
 * share a name and season, the row has the derived competition id and fits any of them.
 */
const FILL_MISSING_IDS = sql`
  with unidentified as materialized (
    select row_order, competition_id, date, event_category, ${describeMatch("staged")} as content
    from staged_matches as staged where id is null
  ), identified as materialized (
    select stored.id, competition_id, competitions.name, event_category,
      ${describeMatch("stored")} as known_content
    from matches as stored join competitions on competitions.id = competition_id
    where date in (select date from unidentified)
    union all
    select id, competition_id, competition_name, event_category, ${describeMatch("staged")}
    from staged_matches as staged
    where id is not null and date in (select date from unidentified)
  ), resolved as (
    select distinct on (row_order) row_order, content, known.id, known.competition_id
    from unidentified left join identified as known
      on known_content = content and (
        unidentified.competition_id = known.competition_id
        or unidentified.competition_id = ${deriveCompetitionId(sql`known.name`, sql`date`)}
      )
    order by row_order, known.event_category is distinct from unidentified.event_category, known.id
  )
  update staged_matches as staged
  set competition_id = coalesce(resolved.competition_id, staged.competition_id),
    id = coalesce(
      resolved.id, ${DERIVED_ID_PREFIX} || left(md5(staged.competition_id || content), 20)
    )
  from resolved where resolved.row_order = staged.row_order
`;

/** Returns the number of stored matches that took the id of a staged one. */
export async function replaceOutdatedIds(context: PublishContext): Promise<number> {
  if (!(await hasRows(context, OUTDATED_IDS))) return 0;
  await executeStatement(context, CREATE_REPLACEMENT_TABLES);
  return changeMatches(context, REPLACE_OUTDATED_IDS);
}

/** Gives every staged match the id of the stored match that it repeats, or a new one. */
export async function resolveMatchIds(context: PublishContext): Promise<void> {
  if (await hasRows(context, ANONYMIZED_COMPETITIONS)) {
    await executeStatement(context, RESTORE_ANONYMIZED_IDS);
  }
  if (await hasRows(context, sql`select from staged_matches where id is null`)) {
    await executeStatement(context, FILL_MISSING_IDS);
    await executeStatement(context, sql`analyze staged_matches (id)`);
  }
}
