import { describe, expect, test, vi } from "vitest";
import { createMemoryStorage } from "../../../../packages/api-client/test/memory-storage";
import { createRecordActions } from "./record-actions";
import { createRecordStore } from "./record-store";
import recordsV1 from "./test/records-v1.json";

const ana = { id: "4471", name: "Ana Souza" };
const bruno = { id: "980", name: "Bruno Lima" };

async function startApp(storage = createMemoryStorage()) {
  const store = createRecordStore(storage);
  const { syncWithStorage: flushWrites } = store.getState();
  await flushWrites();
  let time = Date.UTC(2025, 2, 10);
  return {
    ...createRecordActions(store, () => (time += 1)),
    store,
    storage,
    flushWrites,
    getRecords: () => store.getState().records,
    readAfterRestart: async () => {
      await flushWrites();
      return (await startApp(storage)).getRecords();
    },
  };
}

test("reads every record of format version 1", async () => {
  const values = Object.entries(recordsV1).map(([key, value]) => [key, JSON.stringify(value)]);
  const app = await startApp(createMemoryStorage(Object.fromEntries(values)));
  expect(app.getRecords()).toEqual({
    follows: [recordsV1["user:follow:4471"].data, recordsV1["user:follow:980"].data],
    notes: [recordsV1["user:note:4471"].data],
    me: recordsV1["user:me"].data,
    prefs: recordsV1["user:prefs"].data,
    groupSheet: recordsV1["user:group-sheet"].data,
  });
});

test("keystrokes that arrive together share one read of storage", async () => {
  const app = await startApp();
  const multiGet = vi.spyOn(app.storage, "multiGet");
  for (const text of ["C", "Ca", "Can"]) app.saveNote(ana, text);
  await vi.waitFor(() => expect(app.storage.values.get("user:note:4471")).toContain('"Can"'));
  expect(multiGet).toHaveBeenCalledOnce();
});

test("every kind of record survives a restart", async () => {
  const app = await startApp();
  app.followAthlete(ana);
  app.saveNote(bruno, "Canhoto");
  app.setMe(bruno);
  app.updatePrefs({ theme: "dark" });
  app.updateGroupSheet({ opponentIds: ["1"] });
  const expected = app.getRecords();
  expect(await app.readAfterRestart()).toEqual(expected);
});

test("stores the theme where the web page's inline script reads it", async () => {
  const app = await startApp();
  app.updatePrefs({ theme: "dark" });
  await app.flushWrites();
  expect(JSON.parse(app.storage.values.get("user:prefs")!).data.theme).toBe("dark");
});

describe("actions", () => {
  test("the 51st follow is refused", async () => {
    const app = await startApp();
    for (let id = 1; id <= 50; id += 1) app.followAthlete({ id: String(id), name: "Athlete" });
    expect(app.followAthlete(ana)).toBe("limit-reached");
    expect((await app.readAfterRestart()).follows).toHaveLength(50);
  });

  test("a note of only whitespace is deleted", async () => {
    const app = await startApp();
    app.saveNote(ana, "Canhota");
    await app.flushWrites();
    app.saveNote(ana, " \n ");
    await app.flushWrites();
    expect(app.storage.values.size).toBe(0);
  });

  test("a note is limited to 1000 characters", async () => {
    const app = await startApp();
    app.saveNote(ana, "x".repeat(1001));
    expect(app.getRecords().notes[0].text).toHaveLength(1000);
  });

  test("a note outlives an unfollow", async () => {
    const app = await startApp();
    app.followAthlete(ana);
    app.saveNote(ana, "Canhota");
    app.unfollowAthlete(ana.id);
    expect(await app.readAfterRestart()).toMatchObject({
      follows: [],
      notes: [{ text: "Canhota" }],
    });
  });

  test("the group sheet keeps five distinct opponents", async () => {
    const app = await startApp();
    app.updateGroupSheet({ opponentIds: ["1", "2", "1", "3", "4", "5", "6"] });
    expect(app.getRecords().groupSheet.opponentIds).toEqual(["1", "2", "3", "4", "5"]);
  });

  test("a change leaves the identity of the other records", async () => {
    const app = await startApp();
    app.followAthlete(ana);
    const { follows } = app.getRecords();
    app.saveNote(bruno, "Canhoto");
    await app.flushWrites();
    expect(app.getRecords().follows).toBe(follows);
  });
});

describe("a second tab that has not seen the first one's change", () => {
  test("keeps its follow", async () => {
    const firstTab = await startApp();
    const secondTab = await startApp(firstTab.storage);
    firstTab.followAthlete(ana);
    await firstTab.flushWrites();
    secondTab.followAthlete(bruno);
    expect((await secondTab.readAfterRestart()).follows).toHaveLength(2);
  });

  test("keeps its preference", async () => {
    const firstTab = await startApp();
    const secondTab = await startApp(firstTab.storage);
    firstTab.updatePrefs({ theme: "dark" });
    await firstTab.flushWrites();
    secondTab.updatePrefs({ language: "en" });
    const { prefs } = await secondTab.readAfterRestart();
    expect(prefs).toMatchObject({ theme: "dark", language: "en" });
  });
});

describe.each([
  ["damaged", '{"version":1,"data":{"athleteId":"4471","text":"Saque cur'],
  ["from a newer release", '{"version":2,"data":{"paragraphs":["Saque curto"]}}'],
])("a record that is %s", (_description, unreadableValue) => {
  const createStorage = () => createMemoryStorage({ "user:note:4471": unreadableValue });

  test("does not prevent a new record for the same athlete", async () => {
    const app = await startApp(createStorage());
    app.saveNote(ana, "Canhota");
    await app.flushWrites();
    app.saveNote(ana, "Canhota, pino longo");
    expect((await app.readAfterRestart()).notes).toMatchObject([{ text: "Canhota, pino longo" }]);
  });

  test("is neither overwritten nor deleted", async () => {
    const app = await startApp(createStorage());
    app.saveNote(ana, "Canhota");
    await app.flushWrites();
    app.saveNote(ana, "");
    await app.flushWrites();
    expect([...app.storage.values]).toEqual([["user:note:4471", unreadableValue]]);
  });
});

describe("when storage fails", () => {
  test("a refused write is reported, and its text stays in memory", async () => {
    const app = await startApp();
    app.storage.limits.quota = 0;
    app.saveNote(ana, "Canhota");
    await app.flushWrites();
    expect(app.store.getState().hasWriteFailed).toBe(true);
    expect(app.getRecords().notes).toMatchObject([{ text: "Canhota" }]);
  });

  test("a refused write is stored by the next attempt", async () => {
    const app = await startApp();
    app.storage.limits.quota = 0;
    app.saveNote(ana, "Canhota");
    await app.flushWrites();
    app.storage.limits.quota = Infinity;
    expect((await app.readAfterRestart()).notes).toHaveLength(1);
    expect(app.store.getState().hasWriteFailed).toBe(false);
  });

  test("a failed read at start does not let the defaults overwrite stored records", async () => {
    const firstRun = await startApp();
    firstRun.updatePrefs({ theme: "dark" });
    await firstRun.flushWrites();
    vi.spyOn(firstRun.storage, "multiGet").mockRejectedValueOnce(new Error("Database is locked"));
    const secondRun = await startApp(firstRun.storage);
    secondRun.updatePrefs({ language: "en" });
    expect((await secondRun.readAfterRestart()).prefs.theme).toBe("dark");
  });
});
