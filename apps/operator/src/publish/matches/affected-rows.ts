import { sql } from "kysely";
import { executeStatement, type PublishContext } from "../publish-context";

/**
 * Creates `affected_competitions` and `affected_athletes`: the ids of all that this run's matches
 * and profiles can change. Later steps read only those, so a small import stays quick in a large
 * database. Call it before any stored match changes.
 */
export async function collectAffectedRows(context: PublishContext): Promise<void> {
  await executeStatement(
    context,
    sql`
      create temporary table affected_competitions on commit drop as
      select competition_id as id from staged_matches
      union select matches.competition_id from matches join staged_matches using (id);

      analyze affected_competitions;

      create temporary table affected_athletes on commit drop as
      select id from athletes where id in (
        select unnest(array[athlete_a_id, athlete_b_id]) from staged_matches
        union select unnest(array[athlete_a_id, athlete_b_id]) from matches
          where competition_id in (select id from affected_competitions)
        union select unlisted_id_a from matches where unlisted_id_a is not null
        union select unlisted_id_b from matches where unlisted_id_b is not null
        union select athlete_id from staged_profiles
      );

      analyze affected_athletes;
    `,
  );
}
