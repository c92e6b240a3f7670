import { sql } from "kysely";
import { ImportError } from "../import/import-error";
import { executeStatement, type PublishContext } from "./publish-context";

const MAX_VANISHED_PERCENT = 5;

const WAS_LISTED = sql`active and id in (select athlete_id from listed_athletes)`;
const HAS_VANISHED = sql`
  ${WAS_LISTED} and not exists (select from staged_athletes where staged_athletes.id = athletes.id)
    and not exists (select from staged_rejections where athlete_id = athletes.id)
`;

async function assertFewVanished({ transaction }: PublishContext): Promise<void> {
  const { activeCount, vanishedCount } = await transaction
    .selectNoFrom([
      sql<number>`(select count(*) from athletes where ${WAS_LISTED})`.as("activeCount"),
      sql<number>`(select count(*) from athletes where ${HAS_VANISHED})`.as("vanishedCount"),
    ])
    .executeTakeFirstOrThrow();
  if (vanishedCount * 100 > activeCount * MAX_VANISHED_PERCENT) {
    throw new ImportError(
      `${vanishedCount} of ${activeCount} active athletes, over ${MAX_VANISHED_PERCENT} %, are missing from the rating lists. If the lists are right, run again with --accept-vanished.`,
    );
  }
}

/** Deactivates the athletes who left the rating lists. One known only from a file stays as is. */
export async function deactivateVanishedAthletes(context: PublishContext): Promise<number> {
  if (context.sourceName !== "federation") return 0;
  if (!context.acceptVanished) await assertFewVanished(context);
  return executeStatement(
    context,
    sql`update athletes set active = false, updated_at = ${context.now} where ${HAS_VANISHED}`,
  );
}

/** Records what later runs need to know about this run's lists and profiles. */
export async function recordListedAthletes(context: PublishContext): Promise<void> {
  if (context.sourceName !== "federation") return;
  await executeStatement(
    context,
    sql`
      insert into listed_athletes (athlete_id) select id from staged_athletes on conflict do nothing
    `,
  );
  await executeStatement(
    context,
    sql`
      update listed_athletes as listed
      set profile_week = ${context.weekStart}, profile_name = profile.name,
        profile_state = profile.state, listed_name = staged.name
      from staged_profiles as profile
      left join staged_athletes as staged on staged.id = profile.athlete_id
      where listed.athlete_id = profile.athlete_id
    `,
  );
}
