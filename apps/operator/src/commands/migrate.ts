import { migrateDatabase } from "@set-a-set/database";
import { Command } from "commander";
import { failKilledRuns } from "../runs/sync-runs";
import type { CommandContext } from "./command-context";
import { runWithConnection } from "./with-database";

export function createMigrateCommand(context: CommandContext): Command {
  return new Command("migrate").description("bring the database schema up to date").action(() =>
    runWithConnection(context, async (database) => {
      for (const name of await migrateDatabase(database)) context.stdout.write(`Applied ${name}\n`);
      await failKilledRuns(database, context.getNow());
      context.stdout.write("The schema is up to date.\n");
    }),
  );
}
