import { beforeEach, expect, test } from "vitest";
import { shareTestServer } from "../test/test-server";

const api = shareTestServer();

const OK_RUN = {
  started_at: new Date("2026-03-02T04:00:00Z"),
  finished_at: new Date("2026-03-02T05:00:00Z"),
  status: "ok",
  rows_changed: 12,
};
const FAILED_RUN = {
  started_at: new Date("2026-03-09T04:00:00Z"),
  finished_at: new Date("2026-03-09T04:01:00Z"),
  status: "failed",
  error: "A rating list is incomplete",
};

async function recordRuns(...runs) {
  await api.database.insertInto("sync_runs").values(runs).execute();
  await api.refresh();
}

beforeEach(() => api.publish((transaction) => transaction.deleteFrom("sync_runs").execute()));

test("is null before the first run", async () => {
  expect(await api.getJson("/sync/latest")).toBeNull();
});

test("reports a failed run with the end of the last successful one", async () => {
  await recordRuns(OK_RUN, FAILED_RUN);
  expect(await api.getJson("/sync/latest")).toEqual({
    id: expect.any(String),
    startedAt: "2026-03-09T04:00:00.000Z",
    finishedAt: "2026-03-09T04:01:00.000Z",
    status: "failed",
    rowsChanged: 0,
    error: "A rating list is incomplete",
    dataUpdatedAt: "2026-03-02T05:00:00.000Z",
    dataVersion: (await api.getJson("/directory")).dataVersion,
  });
});

test("reports a first run in progress with no end and no data update", async () => {
  await recordRuns({ started_at: OK_RUN.started_at, status: "running" });
  expect(await api.getJson("/sync/latest")).toMatchObject({
    status: "running",
    finishedAt: null,
    dataUpdatedAt: null,
  });
});
