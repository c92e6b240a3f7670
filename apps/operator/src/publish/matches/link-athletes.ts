import { sql } from "kysely";
import { updateChangedRows } from "../merge-rows";
import { isCompatibleName, isFullerName } from "../names";
import { executeStatement, type PublishContext } from "../publish-context";
import { rejectUnknownAthletes } from "../reject-rows";
import { changeMatches } from "./changed-matches";
import { SIDES, type SideColumns } from "./side-columns";

async function unlinkUnverifiedSide(context: PublishContext, side: SideColumns): Promise<void> {
  const athleteId = sql.id(side.athleteId);
  await executeStatement(
    context,
    sql`
      update staged_matches
      set ${athleteId} = null, ${sql.id(side.unlistedId)} = ${athleteId}
      where ${athleteId} is not null and not exists (
        select from athletes
        where id = ${athleteId} and ${isCompatibleName(sql`athletes.name`, sql.id(side.name))}
      )
    `,
  );
}

/**
 * An event's athlete number is accepted only if the name on record agrees; otherwise the side keeps
 * the name alone. A file's number is the operator's word, so an unknown one rejects the row.
 */
export async function verifyStagedAthletes(context: PublishContext): Promise<void> {
  for (const side of SIDES) {
    if (context.sourceName === "federation") await unlinkUnverifiedSide(context, side);
    else await rejectUnknownAthletes(context, "staged_matches", side.athleteId);
  }
}

/** A newcomer reaches the lists weeks after their first event, whose matches are linked then. */
export async function linkNewlyListedAthletes(context: PublishContext): Promise<number> {
  let linkedCount = 0;
  for (const side of SIDES) {
    linkedCount += await changeMatches(
      context,
      sql`
        update matches set ${sql.id(side.athleteId)} = athletes.id, ${sql.id(side.unlistedId)} = null
        from athletes
        where ${sql.id(side.unlistedId)} is not null and athletes.id = ${sql.id(side.unlistedId)}
          and athletes.id is distinct from coalesce(athlete_a_id, athlete_b_id)
          and ${isCompatibleName(sql`athletes.name`, sql.id(side.name))}
      `,
    );
  }
  return linkedCount;
}

/** Events give full names, which matters while an athlete's profile cannot be read. */
export async function completeNamesFromEvents(context: PublishContext): Promise<number> {
  if (context.sourceName !== "federation") return 0;
  return updateChangedRows(context, {
    table: "athletes",
    rows: sql`
      select distinct on (id) id, side.name, ${context.now}::timestamptz as updated_at
      from (
        select athlete_a_id, name_a from staged_matches
        union select athlete_b_id, name_b from staged_matches
      ) as side (athlete_id, name)
      join athletes on id = athlete_id and ${isFullerName(sql`side.name`, sql`athletes.name`)}
      order by id, length(side.name) desc, side.name
    `,
    keyColumns: ["id"],
    valueColumns: ["name"],
    timestampColumns: ["updated_at"],
  });
}
