import { useState } from "react";
import { describe, expect, test, vi } from "vitest";
import {
  useAthlete,
  useAthleteHistory,
  useAthletes,
  useLatestSync,
  useSearch,
  useStandings,
} from "..";
import {
  HOUR_MS,
  runAction,
  START_TIME,
  TestDevice,
  waitForDownloads,
  waitForTimeout,
} from "../../test/test-device";

const useRanking = () => useStandings({ gender: "M" });
const useNumberSearch = () => useSearch({ q: "joao 77" });
const listIds = (page) => page.athletes.map((athlete) => Number(athlete.id));

async function createDeviceWithDirectory() {
  const device = new TestDevice();
  await device.openScreen(useLatestSync);
  await waitForDownloads();
  return device;
}

describe("the directory", () => {
  test("is not requested before the first screen has its rows", async () => {
    const device = new TestDevice();
    device.api.setFault("timeout", "/ranking");
    await device.openScreen(useRanking);
    await waitForDownloads();
    expect(device.api.countRequests("/directory")).toBe(0);
  });

  test("is not downloaded again while the data version is the same", async () => {
    const device = await createDeviceWithDirectory();
    await device.restartApp({ afterMs: 100 * HOUR_MS });
    await runAction((await device.openScreen(useRanking)).pullToRefresh);
    await waitForDownloads();
    expect(device.api.countRequests("/directory")).toBe(0);
  });

  test("is downloaded again when the data version changes", async () => {
    const device = await createDeviceWithDirectory();
    const screen = await device.openScreen(useRanking);
    device.api.renameAthlete("1", "João Pedro Silva");
    await runAction(screen.pullToRefresh);
    expect(screen.result.data?.athletes[0].name).toBe("João Pedro Silva");
    expect(device.api.countRequests("/directory")).toBe(2);
  });

  test("is kept when the download of a newer one fails", async () => {
    const device = await createDeviceWithDirectory();
    device.api.renameAthlete("1", "João Pedro Silva");
    device.api.setFault("portal JSON", "/directory");
    await device.openScreen(useRanking);
    await waitForDownloads();
    await device.restartInAirplaneMode();
    expect(listIds((await device.openScreen(useNumberSearch)).result.data)).toEqual([77]);
  });

  test("counts as saved when the server last confirmed its version", async () => {
    const device = await createDeviceWithDirectory();
    await device.restartApp({ afterMs: 100 * HOUR_MS });
    await waitForDownloads();
    await device.restartInAirplaneMode();
    const { notice } = await device.openScreen(useNumberSearch);
    expect(notice.savedAt).toBeGreaterThan(START_TIME + 100 * HOUR_MS);
  });

  test("does not keep pull to refresh waiting for its download", async () => {
    const device = await createDeviceWithDirectory();
    const screen = await device.openScreen(useRanking);
    device.api.renameAthlete("1", "João Pedro Silva");
    device.api.setFault("timeout", "/directory");
    const onRefreshEnd = vi.fn<() => void>();
    await runAction(() => screen.pullToRefresh().then(onRefreshEnd));
    expect(onRefreshEnd).toHaveBeenCalled();
  });
});

describe("while the download of a newer directory is pending", () => {
  async function createOutdatedDevice() {
    const device = await createDeviceWithDirectory();
    const newcomer = { ...device.api.athletes[119], id: "500", name: "Caio Novo", rating: 1 };
    device.api.publishAthletes([...device.api.athletes, newcomer]);
    device.api.setFault("timeout", "/directory");
    return device;
  }

  test("a search finds a new athlete", async () => {
    const device = await createOutdatedDevice();
    const screen = await device.openScreen(function useNewcomerSearch() {
      return useSearch({ q: "caio" });
    });
    expect(listIds(screen.result.data)).toEqual([500]);
  });

  test("a new athlete's row comes from the API", async () => {
    const device = await createOutdatedDevice();
    const screen = await device.openScreen(function useFollowedRows() {
      return useAthletes(["1", "500"]);
    });
    expect(screen.result.data).toHaveLength(2);
  });

  test("a viewed list still loads its later pages offline", async () => {
    const device = await createOutdatedDevice();
    await device.openScreen(useRanking);
    await device.restartInAirplaneMode();
    const screen = await device.openScreen(useRanking);
    await waitForDownloads();
    await runAction(screen.result.loadMore);
    expect(screen.result.data?.athletes).toHaveLength(100);
  });
});

test("a list fails within 10 s when there is no directory and the API does not respond", async () => {
  const device = new TestDevice();
  device.api.setFault("timeout");
  const screen = await device.openScreen(useRanking);
  await waitForTimeout();
  expect(screen.result.status).toBe("failed");
});

describe("offline, with only the directory saved", () => {
  test.each([
    ["a ranking", useRanking, { total: 120 }],
    ["a search", useNumberSearch, { athletes: [{ id: "77" }] }],
    [
      "an athlete",
      function useRow() {
        return useAthlete("77");
      },
      { nationalRank: 77 },
    ],
  ])(
    "%s that was never visited is ready, and never shows as offline",
    async (_name, useData, expected) => {
      const device = await createDeviceWithDirectory();
      await device.restartInAirplaneMode();
      const screen = await device.openScreen(useData);
      expect(screen.result.data).toMatchObject(expected);
      expect(screen.results.map(({ status }) => status)).not.toContain("offline");
    },
  );
});

test("a viewed list opens after a restart before the directory is restored", async () => {
  const device = await createDeviceWithDirectory();
  await device.openScreen(useRanking);
  await device.restartInAirplaneMode();
  const screen = await device.openScreen(useRanking);
  expect(screen.result.data?.athletes).toHaveLength(50);
  expect(device.client.directory.store.getState().directory).toBeNull();
});

test("a refreshed list does not go back to the rows of last week's directory", async () => {
  const device = await createDeviceWithDirectory();
  await device.openScreen(useRanking);
  device.api.renameAthlete("1", "João Pedro Silva");
  device.api.setFault("timeout", "/directory");
  await device.restartApp({ afterMs: 100 * HOUR_MS });
  const screen = await device.openScreen(useRanking);
  await waitForDownloads();
  expect(screen.result.data?.athletes[0].name).toBe("João Pedro Silva");
});

test("a valid response on one screen ends the offline notice of a list", async () => {
  const device = await createDeviceWithDirectory();
  device.api.setFault("status 500");
  const ranking = await device.openScreen(useRanking);
  const profile = await device.openScreen(function useProfile() {
    return useAthleteHistory("1");
  });
  await waitForDownloads();
  device.api.setFault();
  await runAction(profile.result.refresh);
  expect(ranking.notice.isOffline).toBe(false);
});

describe("useStandings", () => {
  const allIds = Array.from({ length: 120 }, (_, index) => index + 1);

  test.each(["API", "directory"])("accumulates every row once from the %s", async (source) => {
    const device = source === "API" ? new TestDevice() : await createDeviceWithDirectory();
    device.api.setFault("timeout", source === "API" ? "/directory" : "/ranking");
    const screen = await device.openScreen(useRanking);
    for (let count = 0; count < 4; count += 1) await runAction(screen.result.loadMore);
    expect(listIds(screen.result.data)).toEqual(allIds);
  });

  test("keeps its loaded pages when the directory arrives", async () => {
    const screen = await new TestDevice().openScreen(useRanking);
    await runAction(screen.result.loadMore);
    await waitForDownloads();
    expect(listIds(screen.result.data)).toEqual(allIds.slice(0, 100));
  });
});

test("useSearch keeps the previous result while the next one loads", async () => {
  const device = new TestDevice();
  const screen = await device.openScreen(function useSearchBox() {
    const [q, setText] = useState("77");
    return { search: useSearch({ q }), setText };
  });
  device.api.setFault("timeout");
  await runAction(() => screen.result.setText("78"));
  expect(listIds(screen.result.search.data)).toEqual([77]);
});
