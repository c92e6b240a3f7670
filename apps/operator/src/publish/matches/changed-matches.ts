// Competitions' dates and athletes' form are derived from matches. `changed_matches` has the ids in
// the old and the new version of each match that a run changes, so that only those are recomputed.
import { sql } from "kysely";
import { executeStatement, type PublishContext, type Sql } from "../publish-context";

const ID_COLUMNS = sql`matches.competition_id, matches.athlete_a_id, matches.athlete_b_id`;

/** The `recordChanges` statement of a merge into `matches`. */
export const RECORD_MERGED_MATCHES = sql`
  insert into changed_matches
  select ${ID_COLUMNS} from changes as matches
  union all
  select ${ID_COLUMNS} from (select (previous).* from changes where not is_new) as matches
`;

export async function createChangedMatches(context: PublishContext): Promise<void> {
  await executeStatement(
    context,
    sql`
      create temporary table changed_matches on commit drop as
      select ${ID_COLUMNS} from matches with no data
    `,
  );
}

/**
 * Runs `statement`, records the matches that it changes and returns their number. It must delete
 * from `matches`, or update it without replacing a competition or an athlete.
 */
export function changeMatches(context: PublishContext, statement: Sql): Promise<number> {
  return executeStatement(
    context,
    sql`
      with changed as (${statement} returning ${ID_COLUMNS})
      insert into changed_matches select * from changed
    `,
  );
}

/** Creates `affected_competitions` and `affected_athletes`, with the ids in `changed_matches`. */
export async function collectAffectedIds(context: PublishContext): Promise<void> {
  await executeStatement(
    context,
    sql`
      create temporary table affected_competitions on commit drop as
      select distinct competition_id as id from changed_matches;

      create temporary table affected_athletes on commit drop as
      select athlete_a_id as id from changed_matches where athlete_a_id is not null
      union select athlete_b_id from changed_matches where athlete_b_id is not null;

      analyze affected_competitions, affected_athletes;
    `,
  );
}
