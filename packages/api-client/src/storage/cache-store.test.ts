import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createMemoryStorage } from "../../test/memory-storage";
import { CacheStore, MAX_CACHE_SIZE } from "./cache-store";

const createValue = (length: number, character = "x") => character.repeat(length);

function createCache(storage = createMemoryStorage()) {
  let time = 0;
  const cache = new CacheStore({
    storage,
    now: () => (time += 1),
    getPriority: (key) => ({ directory: 1, pinned: 2 })[key] ?? 0,
    onChange: () => undefined,
  });
  return {
    cache,
    storage,
    listKeys: async () => (await cache.listEntries()).map((entry) => entry.key).sort(),
    writeValues: async (lengthsByKey: Record<string, number>) => {
      for (const [key, length] of Object.entries(lengthsByKey)) {
        await cache.writeValue(key, createValue(length), null);
      }
    },
  };
}

test("no value passes 1 MB and all stay within the budget, for any sequence of writes", async () => {
  const writes = fc.array(fc.tuple(fc.constantFrom("a", "b", "c", "d", "e"), fc.nat(2_500_000)));
  await fc.assert(
    fc.asyncProperty(writes, async (entries) => {
      const { cache, storage } = createCache();
      for (const [key, length] of entries) {
        await cache.writeValue(key, createValue(length), "version");
        expect(storage.getSize()).toBeLessThanOrEqual(MAX_CACHE_SIZE);
        expect([...storage.values.values()].some((value) => value.length > 1e6)).toBe(false);
        expect((await cache.readValue(key))?.length).toBe(length);
      }
    }),
    { numRuns: 30 },
  );
});

test("an entry's recorded size covers what it takes in storage, for any key", async () => {
  await fc.assert(
    fc.asyncProperty(fc.json(), fc.string(), async (key, dataVersion) => {
      const { cache, storage } = createCache();
      await cache.writeValue(key, "value", dataVersion);
      expect((await cache.readInfo(key))?.size).toBeGreaterThanOrEqual(storage.getSize());
    }),
  );
});

describe("eviction", () => {
  test("removes the least recently viewed entry first", async () => {
    const { cache, writeValues, listKeys } = createCache();
    await writeValues({ a: 1e6, b: 1e6, c: 1e6 });
    await cache.markViewed("a");
    await writeValues({ d: 1e6 });
    expect(await listKeys()).toEqual(["a", "c", "d"]);
  });

  test("spares entries with a priority, however old", async () => {
    const { writeValues, listKeys } = createCache();
    await writeValues({ pinned: 1e6, directory: 1e6, a: 1e6, b: 1e6 });
    expect(await listKeys()).toEqual(["b", "directory", "pinned"]);
  });

  test("removes nothing for a value that cannot fit", async () => {
    const { writeValues, listKeys } = createCache();
    await writeValues({ pinned: 3e6, a: 1000 });
    await expect(writeValues({ b: 2e6 })).rejects.toThrow("does not fit");
    expect(await listKeys()).toEqual(["a", "pinned"]);
  });

  test("makes room when the platform's quota is below the budget", async () => {
    const { storage, writeValues, listKeys } = createCache();
    storage.limits.quota = 25_000;
    await writeValues({ a: 10_000, b: 10_000, c: 10_000 });
    expect(await listKeys()).toEqual(["b", "c"]);
  });

  test("counts the entries that a second tab wrote", async () => {
    const firstTab = createCache();
    await firstTab.writeValues({ a: 1000 });
    await createCache(firstTab.storage).writeValues({ b: 3e6 });
    await firstTab.writeValues({ c: 3e6 });
    expect(firstTab.storage.getSize()).toBeLessThanOrEqual(MAX_CACHE_SIZE);
  });
});

describe("a write outside the cache", () => {
  test.each([
    [500, ["directory", "pinned"]],
    [1500, ["pinned"]],
    [3000, []],
  ])("of length %i into a full storage leaves %j", async (length, expectedKeys) => {
    const { cache, storage, writeValues, listKeys } = createCache();
    await writeValues({ pinned: 1000, directory: 1000, a: 1000 });
    storage.limits.quota = storage.getSize();
    await cache.writeExternalPairs([["user:note:1", createValue(length)]]);
    expect(storage.values.get("user:note:1")).toHaveLength(length);
    expect(await listKeys()).toEqual(expectedKeys);
  });

  test("uses the room that damaged entries took", async () => {
    const storage = createMemoryStorage({ "cache:part0:orphan": createValue(1000) });
    storage.limits.quota = storage.getSize();
    await createCache(storage).cache.writeExternalPairs([["user:note:1", "text"]]);
    expect([...storage.values.keys()]).toEqual(["user:note:1"]);
  });

  test("does not empty the cache when it fails for another reason than space", async () => {
    const { cache, storage, writeValues, listKeys } = createCache();
    await writeValues({ a: 200_000, b: 200_000, directory: 1e6 });
    storage.limits.quota = 0;
    await expect(cache.writeExternalPairs([["user:note:1", "text"]])).rejects.toThrow("Quota");
    expect(await listKeys()).toEqual(["b", "directory"]);
  });
});

describe("after an interrupted write", () => {
  test("parts of two writes are never joined", async () => {
    const { cache, storage } = createCache();
    await cache.writeValue("a", createValue(600_000, "1"), null);
    const previousPart = storage.values.get("cache:part1:a")!;
    await cache.writeValue("a", createValue(600_000, "2"), null);
    storage.values.set("cache:part1:a", previousPart);
    expect(await cache.readValue("a")).toBeNull();
  });

  test.each(["cache:info:a", "cache:part1:a"])("an entry without %s is removed", async (key) => {
    const { cache, storage, writeValues } = createCache();
    await writeValues({ a: 600_000 });
    storage.values.delete(key);
    await cache.listEntries();
    expect(storage.values.size).toBe(0);
  });
});

test("a shorter value leaves no part of the previous one", async () => {
  const { storage, writeValues } = createCache();
  await writeValues({ a: 1_200_000 });
  await writeValues({ a: 10 });
  expect([...storage.values.keys()]).toEqual(["cache:info:a", "cache:part0:a"]);
});

test("a replacement that storage refuses leaves the previous value", async () => {
  const { cache, storage, writeValues } = createCache();
  await writeValues({ pinned: 1000 });
  storage.limits.quota = storage.getSize() + 100;
  await expect(writeValues({ pinned: 2000 })).rejects.toThrow("Quota");
  expect(await cache.readValue("pinned")).toBe(createValue(1000));
});

test("an entry in another format version is not read", async () => {
  const { cache, storage, writeValues } = createCache();
  await writeValues({ a: 10 });
  const info = JSON.parse(storage.values.get("cache:info:a")!);
  storage.values.set("cache:info:a", JSON.stringify({ ...info, format: 0 }));
  expect(await cache.readValue("a")).toBeNull();
});
