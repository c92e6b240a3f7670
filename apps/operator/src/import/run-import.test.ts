import { describe, expect, test, vi } from "vitest";
import { hideAthlete, unhideAthlete } from "../hiding/hide-athlete";
import { failKilledRuns } from "../runs/sync-runs";
import { setUpImportHarness } from "../test/import-harness";
import {
  createAthlete,
  createAthletes,
  createMatch,
  createProfile,
  createProfileEvent,
  createProfileMatch,
} from "../test/records";
import { ImportError } from "./import-error";
import type { ImportContext, ImportSource } from "./source";

const { database, importFromFile, importFromSite, runSource, selectValues } =
  await setUpImportHarness();

const selectAthleteIds = () => selectValues("select id from athletes order by id");
const selectRunStatuses = () => selectValues("select status from sync_runs order by id");
const selectDataVersion = async () => (await selectValues("select version from data_version"))[0];

/** Stages a list and an event, and then calls `finish`. */
function createCrawl(finish: (context: ImportContext) => unknown = () => {}): ImportSource {
  return {
    name: "federation",
    stage: async (context) => {
      await context.stageUnit({ key: "list", isList: true, records: createAthletes(2) });
      await context.stageUnit({ key: "event", state: { settled: true }, records: [createMatch()] });
      await finish(context);
    },
  };
}

/** Ends the run's session from outside, as the death of its process would. */
async function runKilledCrawl() {
  const terminateSession = () =>
    selectValues(`
      select pg_terminate_backend(pid, 5000) from pg_locks join pg_database on oid = database
      where locktype = 'advisory' and datname = current_database()
    `);
  await expect(runSource(createCrawl(terminateSession))).rejects.toThrow(
    "connection to PostgreSQL was lost",
  );
}

async function listResumedKeys(today?: string) {
  const stage = vi.fn<ImportSource["stage"]>();
  await runSource({ name: "federation", stage }, { today });
  return [...stage.mock.calls[0]![0].resumedUnits.keys()];
}

describe("a successful run", () => {
  test("changes no row and no data version when it is repeated", async () => {
    const records = [
      createAthlete(1, { clubLabel: "CLUBE - SP" }),
      createAthlete(2, { clubLabel: "Clube-SP" }),
      createMatch(),
      createProfile(1, {
        events: [createProfileEvent("2025-03-08", 1400, 1420)],
        matches: [createProfileMatch()],
      }),
    ];
    // `xmin` changes with any write, even of equal values.
    const tables = [
      "clubs",
      "athletes",
      "competitions",
      "matches",
      "rating_snapshots",
      "data_version",
    ];
    const selectRowVersions = () =>
      selectValues(tables.map((table) => `select xmin::text from ${table}`).join(" union all "));
    await importFromSite(records);
    const rowVersions = await selectRowVersions();
    expect(await importFromSite(records, { today: "2025-03-13" })).toMatchObject({
      rowsChanged: 0,
    });
    expect(await selectRowVersions()).toEqual(rowVersions);
  });

  test("reports a bad row and publishes the others", async () => {
    const report = await importFromSite([createAthlete(1), createAthlete(2, { category: "K" })]);
    expect(report).toMatchObject({
      status: "ok",
      rejectedCount: 1,
      rejections: [{ location: "athlete 2" }],
    });
    expect(await selectAthleteIds()).toEqual([1]);
  });

  test("reports each of thousands of bad rows once", async () => {
    const records = createAthletes(2500).map((athlete) => ({ ...athlete, rating: -1 }));
    const { rejections } = await importFromFile(records);
    expect(rejections.map((row) => row.location)).toEqual(records.map((row) => row.location));
  });

  test("shows readers nothing until it commits", async () => {
    const publishState = vi.fn(async () => expect(await selectAthleteIds()).toEqual([]));
    await runSource({ ...createCrawl(), publishState });
    expect(publishState).toHaveResolved();
    expect(await selectAthleteIds()).toEqual([1, 2]);
  });

  test("publishes only the last unit staged under a key", async () => {
    await runSource(
      createCrawl((context) => context.stageUnit({ key: "list", records: [createAthlete(3)] })),
    );
    expect(await selectAthleteIds()).toEqual([3]);
  });
});

test("the data version changes with an import, hide and unhide, but not with their repetition", async () => {
  const versions = new Set([await selectDataVersion()]);
  const actions = [
    () => importFromFile([createAthlete(1)]),
    () => hideAthlete(database, 1),
    () => unhideAthlete(database, 1),
  ];
  for (const action of actions) {
    await action();
    const version = await selectDataVersion();
    await action();
    expect(await selectDataVersion()).toBe(version);
    versions.add(version);
  }
  expect(versions.size).toBe(4);
});

describe("a failed run", () => {
  const failWith = (error: Error) => runSource(createCrawl(() => Promise.reject(error)));

  test("publishes nothing, even if it fails at the end of publishing", async () => {
    const report = await runSource({
      ...createCrawl(),
      publishState: () => Promise.reject(new Error("late")),
    });
    expect(report).toMatchObject({ status: "failed", rowsChanged: 0 });
    expect(await selectAthleteIds()).toEqual([]);
  });

  test.each([
    [new Error("connect ECONNREFUSED db.internal"), "The import failed."],
    [new ImportError("Page 3 is short.", { cause: new Error("db.internal") }), "Page 3 is short."],
  ])("shows the details of %s only to the operator", async (error, expected) => {
    expect(await failWith(error)).toMatchObject({
      error: expected,
      errorDetail: expect.stringContaining("db.internal"),
    });
  });

  test("keeps its events and profiles, but not its lists", async () => {
    await failWith(new ImportError("The site is down."));
    expect(await listResumedKeys()).toEqual(["event"]);
  });

  test("keeps nothing if PostgreSQL refused the data", async () => {
    const publishState: ImportSource["publishState"] = async (transaction) => {
      await transaction.updateTable("athletes").set({ rating: -1 }).execute();
    };
    await runSource({ ...createCrawl(), publishState });
    expect(await listResumedKeys()).toEqual([]);
  });
});

describe("while a run is going on", () => {
  test("a second one is refused and leaves no trace", async () => {
    await runSource(
      createCrawl(() => expect(importFromFile([])).rejects.toThrow("Another import is running")),
    );
    expect(await selectRunStatuses()).toEqual(["ok"]);
  });

  test("another command does not take it for killed", async () => {
    await runSource(createCrawl(() => failKilledRuns(database, new Date())));
    expect(await selectRunStatuses()).toEqual(["ok"]);
  });
});

describe("an unfinished crawl", () => {
  test("is marked failed by the next run, which publishes what it staged", async () => {
    await runKilledCrawl();
    expect(await selectRunStatuses()).toEqual(["running"]);
    expect(await listResumedKeys()).toEqual(["list", "event"]);
    expect(await selectRunStatuses()).toEqual(["failed", "ok"]);
    expect(await selectAthleteIds()).toEqual([1, 2]);
  });

  test("is resumed whole after Ctrl-C", async () => {
    const controller = new AbortController();
    const report = await runSource(
      createCrawl(() => controller.abort()),
      { signal: controller.signal },
    );
    expect(report.error).toBe("The import was interrupted.");
    expect(await listResumedKeys()).toEqual(["list", "event"]);
  });

  test("is neither published nor lost by a CSV import", async () => {
    await runKilledCrawl();
    await importFromFile([createAthlete(3)]);
    expect(await selectAthleteIds()).toEqual([3]);
    await listResumedKeys();
    expect(await selectAthleteIds()).toEqual([1, 2, 3]);
  });

  test.each([
    ["2025-03-17", ["event"]],
    ["2025-04-10", []],
  ])("staged on 2025-03-12 is resumed on %s with the units %j", async (today, expected) => {
    await runKilledCrawl();
    expect(await listResumedKeys(today)).toEqual(expected);
  });
});
