import type { Database } from "@set-a-set/database";
import { getWeekStart } from "@set-a-set/domain";
import { publishStagedRows, sumChangeCounts } from "../publish/publish";
import { runWithImportLock } from "../runs/import-lock";
import {
  createRejectionFlusher,
  deleteOldRejectedRows,
  insertRejections,
} from "../runs/rejected-rows";
import {
  failKilledRuns,
  finishRun,
  listRunReports,
  startRun,
  type RunReport,
} from "../runs/sync-runs";
import { stageUnit, type StagingContext } from "../staging/stage-unit";
import {
  clearStaging,
  createTemporaryStaging,
  discardExpiredUnits,
  getStagedRatings,
  listStagedUnits,
} from "../staging/staging-tables";
import { createRecordValidator } from "../validate/validate-record";
import { describeFailure, discardSuspectStaging } from "./failure";
import type { Rejection } from "./records";
import type { ImportSource, Progress } from "./source";
import { getToday } from "./today";

export interface Reporter {
  reportProgress: (progress: Progress) => void;
  reportRejection: (rejection: Rejection) => void;
}

export interface ImportOptions {
  database: Database;
  source: ImportSource;
  getNow?: () => Date;
  signal?: AbortSignal;
  reporter?: Reporter;
  /** Publishes even if over 5 % of the active athletes are missing from the rating lists. */
  acceptVanished?: boolean;
}

interface Run extends Required<ImportOptions>, StagingContext {
  counts: Record<string, number>;
  flushRejections: () => Promise<void>;
}

const SILENT_REPORTER: Reporter = {
  reportProgress: () => undefined,
  reportRejection: () => undefined,
};

async function createRun(connection: Database, options: ImportOptions): Promise<Run> {
  const { getNow = (): Date => new Date(), reporter = SILENT_REPORTER } = options;
  const startedAt = getNow();
  await failKilledRuns(connection, startedAt);
  const runId = await startRun(connection, options.source.name, startedAt);
  await deleteOldRejectedRows(connection, runId);
  const today = getToday(startedAt);
  return {
    ...options,
    getNow,
    reporter,
    signal: options.signal ?? new AbortController().signal,
    acceptVanished: options.acceptVanished ?? false,
    connection,
    runId,
    today,
    validateRecord: createRecordValidator(today),
    counts: {},
    flushRejections: createRejectionFlusher(connection, runId, reporter.reportRejection),
  };
}

async function stageRun(run: Run): Promise<void> {
  const { connection, counts, source, signal } = run;
  if (source.name === "csv") await createTemporaryStaging(connection);
  await discardExpiredUnits(connection, run.today);
  const resumedUnits = await listStagedUnits(connection);
  if (resumedUnits.length > 0) counts["units resumed"] = resumedUnits.length;
  await source.stage({
    database: run.database,
    today: run.today,
    signal,
    resumedUnits: new Map(resumedUnits.map((unit) => [unit.key, unit])),
    stageUnit: async (unit) => {
      const rejectedCount = await stageUnit(run, unit);
      if (rejectedCount > 0) await run.flushRejections();
      signal.throwIfAborted();
    },
    getStagedRatings: () => getStagedRatings(connection),
    reject: async (rejection) => {
      await insertRejections(connection, run.runId, [rejection]);
      await run.flushRejections();
    },
    reportProgress: run.reporter.reportProgress,
    addCount: (name, amount = 1) => {
      counts[name] = (counts[name] ?? 0) + amount;
    },
  });
}

function publishRun(run: Run): Promise<void> {
  return run.connection.transaction().execute(async (transaction) => {
    const changeCounts = await publishStagedRows({
      transaction,
      runId: run.runId,
      sourceName: run.source.name,
      now: run.getNow(),
      weekStart: getWeekStart(run.today),
      acceptVanished: run.acceptVanished,
      signal: run.signal,
      reportProgress: run.reporter.reportProgress,
    });
    await run.source.publishState?.(transaction, await listStagedUnits(transaction));
    await clearStaging(transaction);
    await finishRun(transaction, run.runId, {
      finishedAt: run.getNow(),
      counts: { ...run.counts, ...changeCounts },
      rowsChanged: sumChangeCounts(changeCounts),
    });
  });
}

async function failRun(run: Run, error: unknown): Promise<void> {
  if (!run.signal.aborted) await discardSuspectStaging(run.connection, error);
  await finishRun(run.connection, run.runId, {
    finishedAt: run.getNow(),
    counts: run.counts,
    rowsChanged: 0,
    failure: describeFailure(error, run.signal),
  });
}

/**
 * Stages the source's records and publishes them in one transaction. Returns the report of a failed
 * run too; throws if another import is running or the database is unreachable.
 */
export function runImport(options: ImportOptions): Promise<RunReport> {
  return runWithImportLock(options.database, async (connection) => {
    const run = await createRun(connection, options);
    try {
      await stageRun(run);
      await publishRun(run);
    } catch (error) {
      await failRun(run, error).catch(() => {
        const message = "The connection to PostgreSQL was lost: run the same command again.";
        throw new Error(message, { cause: error });
      });
    }
    await run.flushRejections();
    const [report] = await listRunReports(connection, 1);
    if (!report) throw new Error(`sync run ${run.runId} has no report`);
    return report;
  });
}
