import { describe, expect, onTestFinished, test, vi } from "vitest";
import { useAthleteHistories, useAthleteHistory } from "..";
import { FAULTS } from "../../test/fake-api";
import {
  advanceTime,
  HOUR_MS,
  runAction,
  START_TIME,
  TestDevice,
  waitForDownloads,
  waitForTimeout,
} from "../../test/test-device";
import { createHistoryQuery } from "../queries/definitions";

const useProfile = () => useAthleteHistory("1");
const listStatuses = (screen) => [...new Set(screen.results.map(({ status }) => status))];

async function createDeviceWithSavedProfile() {
  const device = new TestDevice();
  await waitForDownloads();
  await device.openScreen(useProfile);
  return { device, savedAt: device.client.queries.getCopy(createHistoryQuery("1"))!.savedAt };
}

function silencePersisterLogs() {
  vi.spyOn(console, "error").mockReturnValue();
  vi.spyOn(console, "warn").mockReturnValue();
  onTestFinished(() => void vi.restoreAllMocks());
}

describe("without a saved copy", () => {
  test("loads from the API", async () => {
    const screen = await new TestDevice().openScreen(useProfile);
    expect(screen.result.data?.athlete.name).toBe("João Silva 1");
  });

  test.each(FAULTS)("fails within 10 s on a %s", async (fault) => {
    const device = new TestDevice();
    device.api.setFault(fault);
    const screen = await device.openScreen(useProfile);
    await waitForTimeout();
    expect(screen.result.status).toBe("failed");
  });

  test("is offline at once when the device reports no network", async () => {
    const device = new TestDevice();
    await device.setAirplaneMode(true);
    expect((await device.openScreen(useProfile)).result.status).toBe("offline");
  });

  test("loads by itself when the network returns", async () => {
    const device = new TestDevice();
    await device.setAirplaneMode(true);
    const screen = await device.openScreen(useProfile);
    await device.setAirplaneMode(false);
    expect(screen.result.status).toBe("ready");
  });

  test("retries a request that fails once", async () => {
    const device = new TestDevice();
    device.api.setFault("status 500", "/history");
    const screen = await device.openScreen(useProfile);
    device.api.setFault();
    await waitForDownloads();
    expect(listStatuses(screen)).toEqual(["restoring", "loading", "ready"]);
  });

  test("loads by itself after a failure, although a later request succeeded", async () => {
    const device = new TestDevice();
    device.api.setFault("status 500", "/athletes/1/");
    const screen = await device.openScreen(useProfile);
    await waitForDownloads();
    await runAction(() => device.client.queries.requestEntry(createHistoryQuery("2")));
    device.api.setFault();
    await advanceTime(10_000);
    expect(screen.result.status).toBe("ready");
  });

  test("escapes an athlete id from a link", async () => {
    const device = new TestDevice();
    await device.openScreen(function useLinkedProfile() {
      return useAthleteHistory("../directory?");
    });
    expect(device.api.requestedPaths).toContain("/api/athletes/..%2Fdirectory%3F/history");
  });
});

describe("with a saved copy", () => {
  test("opens after a restart with no loading state and no request", async () => {
    const { device } = await createDeviceWithSavedProfile();
    await device.restartApp({ afterMs: 5 * HOUR_MS });
    const screen = await device.openScreen(useProfile);
    expect(listStatuses(screen)).toEqual(["restoring", "ready"]);
    expect(device.api.countRequests("/history")).toBe(0);
  });

  test.each([
    ["older than 6 hours", 6 * HOUR_MS],
    ["saved before the clock was set back", -HOUR_MS],
  ])("refreshes a copy %s in the background", async (_description, afterMs) => {
    const { device } = await createDeviceWithSavedProfile();
    await device.restartApp({ afterMs });
    const screen = await device.openScreen(useProfile);
    expect(listStatuses(screen)).toEqual(["restoring", "ready"]);
    expect(device.api.countRequests("/history")).toBe(1);
  });

  test("refreshes a screen that stays open for over 6 hours", async () => {
    const { device } = await createDeviceWithSavedProfile();
    await advanceTime(6.5 * HOUR_MS);
    expect(device.api.countRequests("/history")).toBe(2);
  });

  test("refreshes a recent copy when the data version has changed", async () => {
    const { device } = await createDeviceWithSavedProfile();
    device.api.renameAthlete("1", "João Pedro Silva");
    await device.restartApp();
    const screen = await device.openScreen(useProfile);
    expect(screen.result.data?.athlete.name).toBe("João Pedro Silva");
  });

  test("requests a recent copy again on pull to refresh", async () => {
    const { device } = await createDeviceWithSavedProfile();
    await device.restartApp();
    await runAction((await device.openScreen(useProfile)).pullToRefresh);
    expect(device.api.countRequests("/history")).toBe(1);
  });

  test.each(FAULTS)("shows a month-old copy at once, then the banner, on a %s", async (fault) => {
    const { device, savedAt } = await createDeviceWithSavedProfile();
    device.api.setFault(fault);
    await device.restartApp({ afterMs: 31 * 24 * HOUR_MS });
    const screen = await device.openScreen(useProfile);
    expect(screen.result.status).toBe("ready");
    await waitForTimeout();
    expect(screen.notice).toEqual({ isOffline: true, savedAt });
  });

  test.each(FAULTS)("keeps the copy in storage after a %s", async (fault) => {
    const { device } = await createDeviceWithSavedProfile();
    device.api.setFault(fault);
    await runAction((await device.openScreen(useProfile)).pullToRefresh);
    await waitForTimeout();
    await device.restartInAirplaneMode();
    expect((await device.openScreen(useProfile)).result.status).toBe("ready");
  });

  test("drops a copy in an older shape without rendering it", async () => {
    silencePersisterLogs();
    const device = new TestDevice();
    const copy = { kind: "found", data: { games: [] }, savedAt: START_TIME, dataVersion: null };
    await runAction(() => device.client.persister.saveCopy(createHistoryQuery("1"), copy));
    await device.restartInAirplaneMode();
    const screen = await device.openScreen(useProfile);
    expect(listStatuses(screen)).not.toContain("ready");
    expect(await device.listSavedKeys()).not.toContain("history:1");
  });

  test("replaces a damaged copy", async () => {
    silencePersisterLogs();
    const { device } = await createDeviceWithSavedProfile();
    const { values } = device.storage;
    values.set("cache:part0:history:1", values.get("cache:part0:history:1")!.slice(0, 61));
    await device.restartApp();
    expect((await device.openScreen(useProfile)).result.data?.athlete.id).toBe("1");
  });
});

describe("the offline notice", () => {
  test("has the date of the oldest part on the screen", async () => {
    const { device, savedAt } = await createDeviceWithSavedProfile();
    await device.restartApp({ afterMs: HOUR_MS });
    const screen = await device.openScreen(function useComparison() {
      return useAthleteHistories(["2", "1"]);
    });
    await device.setAirplaneMode(true);
    expect(screen.notice).toEqual({ isOffline: true, savedAt });
  });

  test("ends by itself when the API responds again", async () => {
    const { device } = await createDeviceWithSavedProfile();
    device.api.setFault("portal page");
    const screen = await device.openScreen(useProfile);
    await waitForDownloads();
    expect(screen.notice.isOffline).toBe(true);
    device.api.setFault();
    await advanceTime(10_000);
    expect(screen.notice.isOffline).toBe(false);
  });

  test("ends on a valid response even if the device still reports no network", async () => {
    const device = new TestDevice();
    await device.setAirplaneMode(true);
    device.api.setFault();
    expect((await device.openScreen(useProfile)).notice.isOffline).toBe(false);
  });

  test("stays while the screen's own refresh fails and other requests succeed", async () => {
    const { device } = await createDeviceWithSavedProfile();
    const screen = await device.openScreen(useProfile);
    device.api.setFault("status 500", "/history");
    await runAction(screen.pullToRefresh);
    await waitForDownloads();
    await runAction(() => device.client.synchronizer.checkForUpdates());
    expect(screen.notice.isOffline).toBe(true);
  });
});

test("shows data when storage refuses every write", async () => {
  const device = new TestDevice();
  device.storage.limits.quota = 0;
  expect((await device.openScreen(useProfile)).result.status).toBe("ready");
});
