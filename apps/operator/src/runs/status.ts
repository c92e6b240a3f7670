import type { Database } from "@set-a-set/database";
import { millisecondsInDay } from "date-fns/constants";
import { sql } from "kysely";
import type { Rejection } from "../import/records";
import { listRejectedRows } from "./rejected-rows";
import { listRunReports, type RunReport } from "./sync-runs";

const MAX_DATA_AGE_DAYS = 8;
const LISTED_RUN_COUNT = 5;
const LISTED_REJECTION_COUNT = 100;

export interface RunStatus extends RunReport {
  /** The first of the run's `rejectedCount` rows. */
  rejectedRows: Rejection[];
}

export interface Status {
  /** Empty when all is well. */
  problems: string[];
  dataUpdatedAt: string | null;
  /** Units of an unfinished crawl, which the next `import federation` resumes. */
  stagedUnitCount: number;
  hiddenAthleteCount: number;
  /** Newest first. */
  runs: RunStatus[];
}

function listProblems(runs: readonly RunReport[], dataUpdatedAt: Date | null, now: Date): string[] {
  const problems: string[] = [];
  if (runs[0]?.status === "failed") problems.push("The last run failed.");
  if (dataUpdatedAt === null) {
    problems.push("No import has succeeded yet.");
  } else if (now.getTime() - dataUpdatedAt.getTime() > MAX_DATA_AGE_DAYS * millisecondsInDay) {
    problems.push(`The data is over ${MAX_DATA_AGE_DAYS} days old.`);
  }
  return problems;
}

async function addRejectedRows(database: Database, report: RunReport): Promise<RunStatus> {
  const rows = await listRejectedRows(database, Number(report.id), {
    limit: LISTED_REJECTION_COUNT,
  });
  return { ...report, rejectedRows: rows.map(({ location, cause }) => ({ location, cause })) };
}

export async function getStatus(database: Database, now: Date): Promise<Status> {
  const reports = await listRunReports(database, LISTED_RUN_COUNT);
  const { dataUpdatedAt, ...counts } = await database
    .selectNoFrom([
      sql<Date | null>`(select max(finished_at) from sync_runs where status = 'ok')`.as(
        "dataUpdatedAt",
      ),
      sql<number>`(select count(*) from staged_units)`.as("stagedUnitCount"),
      sql<number>`(select count(*) from hidden_athletes)`.as("hiddenAthleteCount"),
    ])
    .executeTakeFirstOrThrow();
  return {
    problems: listProblems(reports, dataUpdatedAt, now),
    dataUpdatedAt: dataUpdatedAt?.toISOString() ?? null,
    ...counts,
    runs: await Promise.all(reports.map((report) => addRejectedRows(database, report))),
  };
}
