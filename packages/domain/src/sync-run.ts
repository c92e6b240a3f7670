export interface SyncRun {
  id: string;
  startedAt: string;
  finishedAt: string | null;
  status: "running" | "ok" | "failed";
  rowsChanged: number;
  error: string | null;
}

export interface LatestSync extends SyncRun {
  /** End of the last successful import. */
  dataUpdatedAt: string | null;
  /** Opaque token that changes whenever published data changes, `hide` and `unhide` included. */
  dataVersion: string;
}
