import { describe, expect, test, vi } from "vitest";
import { useAthleteHistories, useHistoryDownload, useLatestSync } from "..";
import { advanceTime, runAction, TestDevice, waitForDownloads } from "../../test/test-device";

const athleteIds = Array.from({ length: 12 }, (_, index) => String(index + 1));
const useDownload = () => useHistoryDownload(athleteIds);
const useHistories = () => useAthleteHistories(athleteIds);

describe("pinned athletes", () => {
  async function openHomeWithPins(device: TestDevice, pinnedIds: string[]) {
    device.client.synchronizer.setPinnedAthletes(pinnedIds);
    await device.openScreen(useLatestSync);
    await waitForDownloads();
  }

  test("are saved without being opened", async () => {
    const device = new TestDevice();
    await openHomeWithPins(device, ["1"]);
    expect(await device.listSavedKeys()).toContain("history:1");
  });

  test("do not wait for the directory", async () => {
    const device = new TestDevice();
    device.api.setFault("timeout", "/directory");
    await openHomeWithPins(device, ["1"]);
    expect(await device.listSavedKeys()).toContain("history:1");
  });

  test("are saved as soon as they are pinned", async () => {
    const device = new TestDevice();
    await openHomeWithPins(device, []);
    await runAction(() => device.client.synchronizer.setPinnedAthletes(["2"]));
    expect(await device.listSavedKeys()).toContain("history:2");
  });

  test("are not requested again at the same data version", async () => {
    const device = new TestDevice();
    await openHomeWithPins(device, ["1"]);
    await device.restartApp();
    await openHomeWithPins(device, ["1"]);
    expect(device.api.countRequests("/history")).toBe(0);
  });

  test("are requested again after an import", async () => {
    const device = new TestDevice();
    await openHomeWithPins(device, ["1"]);
    device.api.renameAthlete("1", "João Pedro Silva");
    await advanceTime(6 * 60 * 1000);
    expect(device.api.countRequests("/history")).toBe(2);
  });

  test("are requested once per data version when the API does not know them", async () => {
    const device = new TestDevice();
    await openHomeWithPins(device, ["999"]);
    await advanceTime(20 * 60 * 1000);
    expect(device.api.countRequests("/history")).toBe(1);
  });

  test("stay saved when other histories fill the storage", async () => {
    const device = new TestDevice();
    await openHomeWithPins(device, ["100"]);
    device.storage.limits.quota = device.storage.getSize() + 3000;
    await device.openScreen(useHistories);
    expect(await device.listSavedKeys()).toEqual(
      expect.arrayContaining(["directory", "history:100", "history:12"]),
    );
  });
});

describe("a screen that shows many pinned histories", () => {
  async function openHome() {
    const device = new TestDevice();
    device.client.synchronizer.setPinnedAthletes(athleteIds);
    await waitForDownloads();
    const screen = await device.openScreen(useHistories);
    await waitForDownloads();
    device.api.requestedPaths = [];
    return { device, screen };
  }

  test("requests each one once after an import", async () => {
    const { device } = await openHome();
    device.api.renameAthlete("1", "João Pedro Silva");
    device.api.latencyMs = 1000;
    await advanceTime(6 * 60 * 1000);
    expect(device.api.countRequests("/history")).toBe(athleteIds.length);
  });

  test("ends pull to refresh within 10 s when the API does not respond", async () => {
    const { device, screen } = await openHome();
    device.api.setFault("timeout");
    const onRefreshEnd = vi.fn<() => void>();
    await runAction(() => screen.pullToRefresh().then(onRefreshEnd));
    await advanceTime(10_000);
    expect(onRefreshEnd).toHaveBeenCalled();
  });
});

describe("useHistoryDownload", () => {
  async function startDownload(prepareDevice?: (device: TestDevice) => void) {
    const device = new TestDevice();
    const screen = await device.openScreen(useDownload);
    prepareDevice?.(device);
    let download!: ReturnType<typeof screen.result.startDownload>;
    await runAction(() => (download = screen.result.startDownload()));
    return { device, screen, download };
  }

  test("makes every history available offline", async () => {
    const { device } = await startDownload();
    await device.restartInAirplaneMode();
    const { result } = await device.openScreen(useHistories);
    expect(result.map((history) => history.data?.athlete.id)).toEqual(athleteIds);
  });

  test("counts the saved histories", async () => {
    const { screen } = await startDownload();
    expect(screen.result).toMatchObject({ savedCount: 12, progress: null });
  });

  test("reports its progress", async () => {
    const { screen } = await startDownload(({ api }) => api.setFault("timeout", "/12/"));
    expect(screen.result.progress).toMatchObject({ completedCount: 11, totalCount: 12 });
  });

  test("starts no request after it is cancelled", async () => {
    const { device, screen } = await startDownload(({ api }) =>
      api.setFault("status 500", "/history"),
    );
    await runAction(screen.result.cancelDownload);
    device.api.setFault();
    await waitForDownloads();
    expect(screen.result).toMatchObject({ savedCount: 4, progress: null });
  });

  test("continues past one history that fails", async () => {
    const { download } = await startDownload(({ api }) => api.setFault("status 500", "/2/"));
    await waitForDownloads();
    expect(await download).toEqual({ completedCount: 11, outcome: "request-failed" });
  });

  test("stops early when every request fails", async () => {
    const { device } = await startDownload(({ api }) => api.setFault("status 500", "/history"));
    await advanceTime(9000);
    expect(device.api.countRequests("/12/")).toBe(0);
  });

  test("keeps the first histories and says so when the rest do not fit", async () => {
    const { device, download } = await startDownload(
      ({ storage }) => (storage.limits.quota = 6000),
    );
    expect((await download).outcome).toBe("storage-full");
    expect(await device.listSavedKeys()).toContain("history:1");
  });
});
