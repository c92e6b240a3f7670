import { Command } from "commander";
import { getStatus, type RunStatus, type Status } from "../runs/status";
import type { CommandContext } from "./command-context";
import { formatCount, formatRejection, formatReport } from "./format-report";
import { runWithDatabase } from "./with-database";

const PRINTED_REJECTION_COUNT = 20;

function formatRun(run: RunStatus): string[] {
  const rejections = run.rejectedRows.slice(0, PRINTED_REJECTION_COUNT);
  const details = [`started ${run.startedAt}, finished ${run.finishedAt ?? "not yet"}`];
  if (run.errorDetail) details.push(`error: ${run.errorDetail}`);
  details.push(...rejections.map(formatRejection));
  if (run.rejectedCount > rejections.length) {
    details.push(`and ${formatCount(run.rejectedCount - rejections.length)} more`);
  }
  return ["", ...formatReport(run), ...details.map((line) => `  ${line}`)];
}

function formatStatus(status: Status): string {
  return [
    `Data updated: ${status.dataUpdatedAt ?? "never"}`,
    `Staged and not yet published: ${formatCount(status.stagedUnitCount)} lists, events and profiles`,
    `Hidden athletes: ${formatCount(status.hiddenAthleteCount)}`,
    ...status.runs.flatMap(formatRun),
  ].join("\n");
}

export function createStatusCommand(context: CommandContext): Command {
  return new Command("status")
    .description("show the latest runs; exit 1 if the last failed or the data is over 8 days old")
    .option("--json", "print one JSON object")
    .action(({ json }: { json?: boolean }) =>
      runWithDatabase(context, async (database) => {
        const status = await getStatus(database, context.getNow());
        context.stdout.write(`${json ? JSON.stringify(status, null, 2) : formatStatus(status)}\n`);
        if (status.problems.length > 0) throw new Error(status.problems.join(" "));
      }),
    );
}
