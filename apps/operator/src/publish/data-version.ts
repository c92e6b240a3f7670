import { randomUUID } from "node:crypto";
import type { Database } from "@set-a-set/database";

/** Tells servers and phones that their copies are stale. Call it in the changing transaction. */
export async function replaceDataVersion(transaction: Database): Promise<void> {
  await transaction.updateTable("data_version").set({ version: randomUUID() }).execute();
}
