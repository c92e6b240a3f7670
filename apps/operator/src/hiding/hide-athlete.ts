import type { Database } from "@set-a-set/database";
import { replaceDataVersion } from "../publish/data-version";

/** Hides `athleteId`, imported yet or not. Returns false if the athlete was already hidden. */
export function hideAthlete(database: Database, athleteId: number): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto("hidden_athletes")
      .values({ athlete_id: athleteId })
      .onConflict((conflict) => conflict.doNothing())
      .returning("athlete_id")
      .executeTakeFirst();
    if (insertedRow) await replaceDataVersion(transaction);
    return insertedRow !== undefined;
  });
}

/** Returns false if the athlete was not hidden. */
export function unhideAthlete(database: Database, athleteId: number): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const deletedRow = await transaction
      .deleteFrom("hidden_athletes")
      .where("athlete_id", "=", athleteId)
      .returning("athlete_id")
      .executeTakeFirst();
    if (deletedRow) await replaceDataVersion(transaction);
    return deletedRow !== undefined;
  });
}
