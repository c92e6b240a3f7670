import type { Database } from "@set-a-set/database";
import type { LatestSync } from "@set-a-set/domain";

export interface SyncStatus {
  dataVersion: string;
  latestSync: LatestSync | null;
}

export async function loadSyncStatus(database: Database): Promise<SyncStatus> {
  const runs = database.selectFrom("sync_runs").orderBy("id", "desc").limit(1);
  const latestRun = runs.select([
    "id",
    "started_at",
    "finished_at",
    "status",
    "rows_changed",
    "error",
  ]);
  const row = await database
    .selectFrom("data_version")
    .leftJoin(latestRun.as("run"), (join) => join.onTrue())
    .selectAll("run")
    .select([
      "version",
      runs.where("status", "=", "ok").select("finished_at").as("data_updated_at"),
    ])
    .executeTakeFirstOrThrow();

  const dataVersion = row.version;
  if (row.started_at === null || row.status === null) return { dataVersion, latestSync: null };
  return {
    dataVersion,
    latestSync: {
      id: String(row.id),
      startedAt: row.started_at.toISOString(),
      finishedAt: row.finished_at?.toISOString() ?? null,
      status: row.status,
      rowsChanged: row.rows_changed ?? 0,
      error: row.error,
      dataUpdatedAt: row.data_updated_at?.toISOString() ?? null,
      dataVersion,
    },
  };
}
