import { runImport } from "../import/run-import";
import type { ImportSource } from "../import/source";
import type { CommandContext } from "./command-context";
import { formatRejection, formatReport } from "./format-report";
import { createProgressPrinter } from "./progress-printer";
import { runWithDatabase } from "./with-database";

/** Imports `source`, with progress and counts on stdout and rejected rows on stderr. */
export function runImportCommand(
  context: CommandContext,
  source: ImportSource,
  { acceptVanished }: { acceptVanished?: boolean } = {},
): Promise<void> {
  return runWithDatabase(context, async (database) => {
    const report = await runImport({
      database,
      source,
      acceptVanished,
      getNow: context.getNow,
      signal: context.signal,
      reporter: {
        reportProgress: createProgressPrinter(context),
        reportRejection: (rejection) => context.stderr.write(`${formatRejection(rejection)}\n`),
      },
    });
    context.stdout.write(`${formatReport(report).join("\n")}\n`);
    if (report.status === "failed") throw new Error(`Nothing was published. ${report.errorDetail}`);
  });
}
