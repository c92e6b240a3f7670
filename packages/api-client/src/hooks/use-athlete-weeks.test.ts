import { expect, test, vi } from "vitest";
import {
  MAX_CACHE_SIZE,
  useAthleteHistory,
  useAthleteWeeks,
  useClearCache,
  useLatestSync,
} from "..";
import {
  advanceTime,
  HOUR_MS,
  runAction,
  START_TIME,
  TestDevice,
  waitForDownloads,
} from "../../test/test-device";

// React Native defines `window`, and use-debounce does nothing without it.
vi.stubGlobal("window", globalThis);

const FOLLOWED_IDS = ["3", "4"];
const waitForNextPoll = () => advanceTime(6 * 60 * 1000).then(waitForDownloads);

/** Opens a screen whose result is the name in each week of `athleteIds`. */
async function openHome(device: TestDevice, athleteIds = FOLLOWED_IDS) {
  device.client.synchronizer.setPinnedAthletes(athleteIds);
  const screen = await device.openScreen(function useHome() {
    useLatestSync();
    return useAthleteWeeks(athleteIds)?.map(({ athlete }) => athlete.name);
  });
  await waitForDownloads();
  return screen;
}

async function createUsedDevice() {
  const device = new TestDevice();
  await openHome(device);
  return device;
}

/** Returns a function that lists the histories read from storage since this call. */
function trackHistoryReads(device: TestDevice) {
  const readValue = vi.spyOn(device.client.cacheStore, "readValue");
  return () => readValue.mock.calls.flat().filter((key) => key.startsWith("history:"));
}

test("has the weeks of the pinned athletes once their histories are saved", async () => {
  const screen = await openHome(new TestDevice());
  expect(screen.result).toEqual(["João Silva 3", "João Silva 4"]);
});

test("has the weeks after a restart with no network", async () => {
  const device = await createUsedDevice();
  await device.restartInAirplaneMode();
  expect((await openHome(device)).result).toEqual(["João Silva 3", "João Silva 4"]);
});

test("reads no history after a restart", async () => {
  const device = await createUsedDevice();
  await device.restartApp();
  const listHistoryReads = trackHistoryReads(device);
  await openHome(device);
  expect(listHistoryReads()).toEqual([]);
});

test("reads no history after a restart that follows an import", async () => {
  const device = await createUsedDevice();
  device.api.renameAthlete("3", "João Pedro Silva");
  await waitForNextPoll();
  await device.restartApp();
  const listHistoryReads = trackHistoryReads(device);
  await openHome(device);
  expect(listHistoryReads()).toEqual([]);
});

test("saves the weeks only at the ends of a burst of downloads", async () => {
  const device = new TestDevice();
  device.api.latencyMs = 150;
  const writeValue = vi.spyOn(device.client.cacheStore, "writeValue");
  await openHome(
    device,
    Array.from({ length: 20 }, (_, index) => String(index + 1)),
  );
  const writes = writeValue.mock.calls.filter(([key]) => key === "list:athlete-weeks");
  expect(writes.length).toBeOneOf([1, 2]);
});

test("keeps the saved weeks when viewed copies fill the cache", async () => {
  const device = await createUsedDevice();
  for (const key of ["first", "second"]) {
    await device.client.cacheStore.writeValue(key, "x".repeat(MAX_CACHE_SIZE / 2), null);
  }
  expect(await device.listSavedKeys()).toContain("list:athlete-weeks");
});

test("reads only the history of an added athlete", async () => {
  const device = await createUsedDevice();
  await device.restartApp();
  const listHistoryReads = trackHistoryReads(device);
  await openHome(device, [...FOLLOWED_IDS, "5"]);
  expect(listHistoryReads()).toEqual(["history:5"]);
});

test("derives a week offline from a history that was saved without one", async () => {
  const device = new TestDevice();
  await device.openScreen(() => useAthleteHistory("4"));
  await device.restartInAirplaneMode();
  expect((await openHome(device)).result).toEqual(["João Silva 4"]);
});

test("follows an import", async () => {
  const device = new TestDevice();
  const screen = await openHome(device);
  device.api.renameAthlete("3", "João Pedro Silva");
  await waitForNextPoll();
  expect(screen.result).toEqual(["João Pedro Silva", "João Silva 4"]);
});

test("drops a hidden athlete", async () => {
  const device = new TestDevice();
  const screen = await openHome(device);
  device.api.hideAthlete("3");
  await waitForNextPoll();
  expect(screen.result).toEqual(["João Silva 4"]);
});

test("deletes the saved weeks when an athlete is hidden while no screen shows them", async () => {
  const device = await createUsedDevice();
  expect(await device.listSavedKeys()).toContain("list:athlete-weeks");
  device.api.hideAthlete("3");
  await device.restartApp();
  await device.openScreen(useLatestSync);
  await waitForDownloads();
  expect(await device.listSavedKeys()).not.toContain("list:athlete-weeks");
});

test("downloads a damaged history again", async () => {
  const device = new TestDevice();
  await device.client.cacheStore.writeValue("history:3", "damaged", "version-1");
  expect((await openHome(device)).result).toEqual(["João Silva 3", "João Silva 4"]);
});

test("leaves nothing in storage after the cache is cleared", async () => {
  const device = new TestDevice();
  await openHome(device);
  await runAction((await device.openScreen(useClearCache)).result);
  expect(await device.listSavedKeys()).toEqual([]);
});

test("dates the offline banner by a week of an earlier data version", async () => {
  const device = await createUsedDevice();
  device.api.renameAthlete("3", "João Pedro Silva");
  device.api.setFault("network failure", "/history");
  await device.restartApp({ afterMs: 48 * HOUR_MS });
  const screen = await openHome(device);
  await device.setAirplaneMode(true);
  expect(screen.notice.savedAt).toBeLessThan(START_TIME + HOUR_MS);
});

test("dates the offline banner by the last sync while the weeks are current", async () => {
  const device = await createUsedDevice();
  await device.restartApp({ afterMs: 48 * HOUR_MS });
  const screen = await openHome(device);
  await device.setAirplaneMode(true);
  expect(screen.notice.savedAt).toBeGreaterThanOrEqual(START_TIME + 48 * HOUR_MS);
});
