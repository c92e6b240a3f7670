import { Command } from "commander";
import { exportCsv } from "../export/export-csv";
import type { CommandContext } from "./command-context";
import { runWithDatabase } from "./with-database";

export function createExportCommand(context: CommandContext): Command {
  return new Command("export")
    .description("write the published data as four CSV files, without hidden athletes")
    .argument("<directory>", "created if it does not exist")
    .action((outputDirectory: string) =>
      runWithDatabase(context, async (_database, pool) => {
        const paths = await exportCsv(pool, outputDirectory, context.signal);
        for (const path of paths) context.stdout.write(`Wrote ${path}\n`);
      }),
    );
}
