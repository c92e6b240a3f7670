import type { Rejection } from "../import/records";
import type { RunReport } from "../runs/sync-runs";

export function formatCount(count: number): string {
  return count.toLocaleString("en-US");
}

export function formatRejection({ location, cause }: Rejection): string {
  return `Rejected ${location}: ${cause}`;
}

/** Returns a line that sums up the run, then an indented line per count. */
export function formatReport(report: RunReport): string[] {
  const totals = `rows changed: ${formatCount(report.rowsChanged)}, rejected: ${formatCount(report.rejectedCount)}`;
  return [
    `Run ${report.id} (${report.source}) ${report.status}; ${totals}`,
    ...Object.entries(report.counts).map(([name, count]) => `  ${name}: ${formatCount(count)}`),
  ];
}
