import type { Database } from "@set-a-set/database";
import { addCalendarDays, getWeekStart, type CalendarDay } from "@set-a-set/domain";
import { sql } from "kysely";
import type { StagedUnit } from "../import/source";

const STAGING_TABLES = [
  "staged_units",
  "staged_clubs",
  "staged_athletes",
  "staged_rejections",
  "staged_ratings",
  "staged_matches",
  "staged_profiles",
  "staged_profile_events",
  "staged_profile_matches",
  "staged_absolute_lists",
  "staged_absolute_entries",
] as const;

export type StagingTable = (typeof STAGING_TABLES)[number];

const ALL_TABLES = sql.join(STAGING_TABLES.map((table) => sql.table(table)));
const MAX_UNIT_AGE_DAYS = 28;

/**
 * Shadows each staging table with an empty temporary one of the same name. A run on `connection`
 * then neither publishes nor clears an interrupted crawl, and leaves nothing behind if it is killed.
 */
export async function createTemporaryStaging(connection: Database): Promise<void> {
  for (const table of STAGING_TABLES) {
    await sql`
      create temporary table ${sql.table(table)} (like ${sql.table(table)} including identity)
    `.execute(connection);
  }
}

export async function analyzeStaging(connection: Database): Promise<void> {
  await sql`analyze ${ALL_TABLES}`.execute(connection);
}

export async function clearStaging(connection: Database): Promise<void> {
  await sql`truncate ${ALL_TABLES} restart identity`.execute(connection);
}

export async function discardStagedLists(connection: Database): Promise<void> {
  await connection.deleteFrom("staged_units").where("is_list", "=", true).execute();
}

export async function discardExpiredUnits(connection: Database, today: CalendarDay): Promise<void> {
  await sql`
    delete from staged_units
    where staged_on < ${addCalendarDays(today, -MAX_UNIT_AGE_DAYS)}
      or (is_list and staged_on < ${getWeekStart(today)})
  `.execute(connection);
}

export function listStagedUnits(connection: Database): Promise<StagedUnit[]> {
  return connection
    .selectFrom("staged_units")
    .select(["key", "state", "staged_on as stagedOn"])
    .orderBy("id")
    .execute();
}

export async function getStagedRatings(connection: Database): Promise<Map<number, number>> {
  const { rows } = await sql<{ id: number; rating: number }>`
    select id, rating from staged_athletes order by row_order
  `.execute(connection);
  return new Map(rows.map(({ id, rating }) => [id, rating]));
}
