import { describe, expect, test } from "vitest";
import { useAthleteHistory, useCacheUsage, useClearCache, useStandings } from ".";
import { runAction, TestDevice, waitForDownloads } from "../test/test-device";

const useProfile = () => useAthleteHistory("1");
const useOpponentProfile = () => useAthleteHistory("2");
const useRanking = () => useStandings({ gender: "M" });
const useSettings = () => ({ usage: useCacheUsage(), clearCache: useClearCache() });

async function createUsedDevice() {
  const device = new TestDevice();
  await device.openScreen(useRanking);
  await waitForDownloads();
  await device.openScreen(useProfile);
  await device.restartApp();
  return device;
}

describe("a hidden athlete", () => {
  async function receiveOnlyNotFound() {
    const device = await createUsedDevice();
    device.api.hideAthlete("1");
    device.api.setFault("network failure", "/directory");
    const screen = await device.openScreen(useProfile);
    await waitForDownloads();
    return { device, screen };
  }

  test("is not found, although a recent copy was saved", async () => {
    const { screen } = await receiveOnlyNotFound();
    expect(screen.result.status).toBe("not-found");
  });

  test("loses the saved history on a 404", async () => {
    const { device } = await receiveOnlyNotFound();
    await device.restartInAirplaneMode();
    expect((await device.openScreen(useProfile)).result.status).toBe("offline");
  });

  test("leaves the saved lists and the directory on a 404", async () => {
    const { device } = await receiveOnlyNotFound();
    await device.restartInAirplaneMode();
    const { results } = await device.openScreen(useRanking);
    const shownLeaderIds = new Set(results.flatMap(({ data }) => data?.athletes[0].id ?? []));
    expect([...shownLeaderIds]).toEqual(["2"]);
  });

  test("leaves the device with the next directory, without being opened", async () => {
    const device = await createUsedDevice();
    device.api.hideAthlete("1");
    await device.openScreen(useOpponentProfile);
    await waitForDownloads();
    expect((await device.listSavedKeys()).sort()).toEqual(["directory", "history:2", "sync"]);
  });

  test.each([
    ["a 404", useProfile, "/directory"],
    ["the next directory", useRanking, "/history"],
  ])("is unnamed in an opponent's saved history after %s", async (_name, useData, faultPath) => {
    const device = await createUsedDevice();
    await device.openScreen(useOpponentProfile);
    device.api.hideAthlete("1");
    device.api.setFault("network failure", faultPath);
    await device.restartApp();
    await device.openScreen(useData);
    await waitForDownloads();
    await device.restartInAirplaneMode();
    const { result } = await device.openScreen(useOpponentProfile);
    expect(result.data?.matches).toMatchObject([
      { athleteA: { id: null, name: null }, athleteB: { name: "João Silva 2" } },
    ]);
  });

  test("does not remove the saved lists again on a later 404", async () => {
    const device = new TestDevice();
    device.api.hideAthlete("1");
    await device.openScreen(useRanking);
    await waitForDownloads();
    const expectedKeys = await device.listSavedKeys();
    await device.openScreen(useProfile);
    expect(await device.listSavedKeys()).toEqual(expectedKeys);
  });
});

describe("clearing the cache", () => {
  test("removes every saved copy and no other key", async () => {
    const device = await createUsedDevice();
    device.storage.values.set("user:note:1", "kept");
    const settings = await device.openScreen(useSettings);
    await runAction(settings.result.clearCache);
    expect([...device.storage.values]).toEqual([["user:note:1", "kept"]]);
  });

  test("downloads the directory again when the screen closes", async () => {
    const device = await createUsedDevice();
    await device.openScreen(useRanking);
    await waitForDownloads();
    await runAction((await device.openScreen(useSettings)).result.clearCache);
    await device.closeScreen();
    await waitForDownloads();
    expect(await device.listSavedKeys()).toContain("directory");
  });

  test("updates the reported usage", async () => {
    const settings = await (await createUsedDevice()).openScreen(useSettings);
    expect(settings.result.usage.histories.count).toBe(1);
    await runAction(settings.result.clearCache);
    expect(settings.result.usage.totalSize).toBe(0);
  });

  test.each([useProfile, useRanking])(
    "empties an open screen that calls $name",
    async (useData) => {
      const device = await createUsedDevice();
      const screen = await device.openScreen(useData);
      await waitForDownloads();
      await device.setAirplaneMode(true);
      await runAction((await device.openScreen(useSettings)).result.clearCache);
      expect(screen.result.status).toBe("offline");
    },
  );
});
