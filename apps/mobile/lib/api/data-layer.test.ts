import { expect, onTestFinished, test, vi } from "vitest";
import { FakeApi } from "../../../../packages/api-client/test/fake-api";
import { createMemoryStorage } from "../../../../packages/api-client/test/memory-storage";
import { createRecordActions } from "../records/record-actions";
import { createDataLayer } from "./data-layer";

const athlete = { id: "1", name: "João Silva 1" };
const waitForPoll = () => vi.advanceTimersByTimeAsync(6 * 60 * 1000);

async function startApp() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const api = new FakeApi();
  const storage = createMemoryStorage();
  const { client, recordStore } = createDataLayer({
    baseUrl: "https://server.test/api",
    fetch: api.fetch,
    storage,
    now: Date.now,
  });
  const actions = createRecordActions(recordStore, Date.now);
  actions.followAthlete(athlete);
  actions.saveNote(athlete, "Canhoto");
  client.synchronizer.startPolling();
  client.synchronizer.enableDownloads();
  await waitForPoll();
  return { api, storage, actions, getRecords: () => recordStore.getState().records };
}

test("saves the histories of me, the follows and the group sheet's opponents", async () => {
  const { storage, actions } = await startApp();
  actions.setMe({ id: "2", name: "João Silva 2" });
  actions.updateGroupSheet({ opponentIds: ["3"] });
  await waitForPoll();
  const historyKeys = [...storage.values.keys()].filter((key) => key.includes("info:history"));
  expect(historyKeys.sort()).toEqual(["1", "2", "3"].map((id) => `cache:info:history:${id}`));
});

test("a hidden athlete loses the stored name, and keeps the follow and the note", async () => {
  const { api, getRecords } = await startApp();
  api.hideAthlete(athlete.id);
  api.setFault("status 500", "/directory");
  await waitForPoll();
  expect(getRecords()).toMatchObject({
    follows: [{ athleteId: "1", name: null }],
    notes: [{ athleteId: "1", name: null, text: "Canhoto" }],
  });
});

test("a captive portal's 404 removes no name", async () => {
  const { api, getRecords } = await startApp();
  api.renameAthlete("2", "Bruno Lima");
  api.setFault("portal 404", "/history");
  await waitForPoll();
  expect(getRecords().follows).toMatchObject([{ name: athlete.name }]);
});

test("stored names follow the directory", async () => {
  const { api, getRecords } = await startApp();
  api.renameAthlete(athlete.id, "João Pedro Silva");
  await waitForPoll();
  expect(getRecords().follows).toMatchObject([{ name: "João Pedro Silva" }]);
});

test("records the last import seen", async () => {
  const { getRecords } = await startApp();
  expect(getRecords().prefs.lastSyncSeen).toBe("2025-03-01T00:00:00.000Z");
});

test("saved copies make room for a note", async () => {
  const { storage, actions } = await startApp();
  storage.limits.quota = storage.getSize();
  actions.saveNote({ id: "2", name: "João Silva 2" }, "x".repeat(1000));
  await waitForPoll();
  expect(storage.values.has("user:note:2")).toBe(true);
});
