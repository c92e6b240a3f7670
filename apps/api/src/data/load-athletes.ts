import type { Database } from "@set-a-set/database";
import type { CalendarDay, Category, DirectoryRecord, Gender, StateCode } from "@set-a-set/domain";
import { sql } from "kysely";
import { aggregateRows } from "./json-rows";

// Keeps each statement far below the query timeout at any table size.
const BATCH_SIZE = 2000;

type AthleteTuple = [
  id: number,
  name: string,
  gender: Gender,
  clubId: string | null,
  state: StateCode | null,
  category: Category,
  rating: number,
  active: boolean,
  updatedAt: string,
  weeklyChange: number | null,
  form: string,
  lastPlayedOn: CalendarDay | null,
];

const ATHLETE_TUPLE = sql<AthleteTuple>`json_build_array(
  id, name, gender, club_id, state, category, rating, active,
  to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  weekly_change, form, last_played_on
)`;

// prettier-ignore
function toRecord([
  id, name, gender, clubId, state, category, rating, active,
  updatedAt, weeklyChange, form, lastPlayedOn,
]: AthleteTuple): DirectoryRecord {
  return {
    id: String(id), name, gender, clubId, state, category, rating, active,
    updatedAt, weeklyChange, form, lastPlayedOn,
  };
}

async function loadBatch(database: Database, afterId: number): Promise<DirectoryRecord[]> {
  const query = database
    .selectFrom("athletes")
    .selectAll()
    .where("id", ">", afterId)
    .where("id", "not in", database.selectFrom("hidden_athletes").select("athlete_id"))
    .orderBy("id")
    .limit(BATCH_SIZE);
  const { rows } = await database
    .selectNoFrom(aggregateRows(query, ATHLETE_TUPLE).as("rows"))
    .executeTakeFirstOrThrow();
  return rows.map(toRecord);
}

/** Loads every athlete who is not hidden. */
export async function loadAthletes(database: Database): Promise<DirectoryRecord[]> {
  const athletes: DirectoryRecord[] = [];
  for (;;) {
    const batch = await loadBatch(database, Number(athletes.at(-1)?.id ?? 0));
    athletes.push(...batch);
    if (batch.length < BATCH_SIZE) return athletes;
  }
}
