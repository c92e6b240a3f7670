import type { Database } from "@set-a-set/database";
import type { SyncRun } from "@set-a-set/domain";
import { sql } from "kysely";
import type { SourceName } from "../import/source";
import { IS_LOCKED_BY_ANOTHER_SESSION } from "./import-lock";

/** A SyncRun with the details that only the operator sees. */
export interface RunReport extends SyncRun {
  source: SourceName;
  errorDetail: string | null;
  counts: Record<string, number>;
  rejectedCount: number;
}

export interface RunOutcome {
  finishedAt: Date;
  counts: Record<string, number>;
  rowsChanged: number;
  failure?: { publicMessage: string; detail: string };
}

const KILLED_RUN_ERROR = "The import was killed before it finished.";

export function startRun(database: Database, source: SourceName, now: Date): Promise<number> {
  return database
    .with("run", (query) =>
      query.insertInto("sync_runs").values({ started_at: now, status: "running" }).returning("id"),
    )
    .insertInto("run_reports")
    .values((query) => ({ sync_run_id: query.selectFrom("run").select("id"), source }))
    .returning("sync_run_id")
    .executeTakeFirstOrThrow()
    .then((report) => report.sync_run_id);
}

/** Records `outcome`, unless the run has already finished. */
export async function finishRun(
  database: Database,
  runId: number,
  { finishedAt, counts, rowsChanged, failure }: RunOutcome,
): Promise<void> {
  await sql`
    with run as (
      update sync_runs
      set status = ${failure ? "failed" : "ok"}, finished_at = ${finishedAt},
        rows_changed = ${rowsChanged}, error = ${failure?.publicMessage ?? null}
      where id = ${runId} and status = 'running'
      returning id
    )
    update run_reports
    set counts = ${JSON.stringify(counts)}, error_detail = ${failure?.detail ?? null},
      rejected_count = (select count(*) from rejected_rows where sync_run_id = run.id)
    from run where sync_run_id = run.id
  `.execute(database);
}

/** Marks as failed the runs whose process ended without recording an outcome. */
export async function failKilledRuns(database: Database, now: Date): Promise<void> {
  const runs = await database
    .selectFrom("sync_runs")
    .select("id")
    .where("status", "=", "running")
    .where((query) => query.not(IS_LOCKED_BY_ANOTHER_SESSION))
    .execute();
  const failure = { publicMessage: KILLED_RUN_ERROR, detail: KILLED_RUN_ERROR };
  for (const { id } of runs) {
    await finishRun(database, id, { finishedAt: now, counts: {}, rowsChanged: 0, failure });
  }
}

/** Returns the latest `limit` runs, newest first. */
export async function listRunReports(database: Database, limit: number): Promise<RunReport[]> {
  const rows = await database
    .selectFrom("sync_runs")
    .innerJoin("run_reports", "sync_run_id", "id")
    .selectAll()
    .orderBy("id", "desc")
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    id: String(row.id),
    source: row.source,
    status: row.status,
    startedAt: row.started_at.toISOString(),
    finishedAt: row.finished_at?.toISOString() ?? null,
    rowsChanged: row.rows_changed,
    error: row.error,
    errorDetail: row.error_detail,
    counts: row.counts,
    rejectedCount: row.rejected_count,
  }));
}
