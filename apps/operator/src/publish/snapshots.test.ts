import { describe, expect, test } from "vitest";
import { setUpImportHarness } from "../test/import-harness";
import { createAthlete, createProfile, createProfileEvent, createRating } from "../test/records";

const { importFromFile, importFromSite, selectRows, selectValues } = await setUpImportHarness();

const selectSnapshots = () =>
  selectValues(
    "select concat_ws(' ', week_start, rating, category) from rating_snapshots order by week_start",
  );
const selectSummary = async () =>
  (await selectRows("select rating, category, weekly_change from athletes"))[0];

describe("an import of athletes", () => {
  test("dates the snapshot by the week in São Paulo", async () => {
    await importFromSite([createAthlete(1)], { getNow: () => new Date("2025-03-10T02:59:00Z") });
    expect(await selectSnapshots()).toEqual(["2025-03-03 1420 C"]);
  });

  test("leaves a newcomer with no weekly change", async () => {
    await importFromSite([createAthlete(1)]);
    expect(await selectSummary()).toMatchObject({ weekly_change: null });
  });

  test("works out the weekly change across the new year", async () => {
    await importFromSite([createAthlete(1)], { today: "2024-12-31" });
    await importFromSite([createAthlete(1, { rating: 1405 })], { today: "2025-01-07" });
    expect(await selectSummary()).toMatchObject({ weekly_change: -15 });
  });

  test("for a past week leaves the current rating", async () => {
    await importFromFile([createAthlete(1)]);
    await importFromFile([createAthlete(1, { week: "2024-05-08", rating: 900, category: "E" })]);
    expect(await selectSnapshots()).toEqual(["2024-05-06 900 E", "2025-03-10 1420 C"]);
    expect(await selectSummary()).toEqual({ rating: 1420, category: "C", weekly_change: 520 });
  });

  test("that corrects a gender leaves no snapshot in a category of the other", async () => {
    await importFromFile([
      createAthlete(1, { gender: "M", category: "O", rating: 250, week: "2025-03-03" }),
    ]);
    await importFromFile([createAthlete(1, { category: "J", rating: 250 })]);
    expect(await selectSnapshots()).toEqual(["2025-03-03 250 J", "2025-03-10 250 J"]);
  });
});

describe("a ratings file", () => {
  test("gives a past week with no category the band of its rating", async () => {
    await importFromFile([createRating("2025-01-06", 999), createAthlete(1)]);
    expect(await selectSnapshots()).toEqual(["2025-01-06 999 E", "2025-03-10 1420 C"]);
  });

  test("corrects the current rating through the newest week, and keeps the category", async () => {
    await importFromFile([createAthlete(1)]);
    await importFromFile([createRating("2025-03-10", 1390)]);
    expect(await selectSummary()).toMatchObject({ rating: 1390, category: "C" });
  });

  test.each([
    [createRating("2025-01-06", 1, { athleteId: 9 }), "athlete 9 is neither in the database"],
    [createRating("2025-01-06", 1, { category: "O" }), "category O does not exist for gender F"],
    [createRating("2025-03-10", 1), "athlete 1 gives another rating"],
  ])("has a row rejected: %#", async (rating, cause) => {
    const { rejections } = await importFromFile([createAthlete(1), rating]);
    expect(rejections).toEqual([
      { location: rating.location, cause: expect.stringContaining(cause) },
    ]);
    expect(await selectSnapshots()).toEqual(["2025-03-10 1420 C"]);
  });
});

describe("a profile's history", () => {
  const events = [
    createProfileEvent("2025-02-09", 1410, 1420),
    createProfileEvent("2025-02-08", 1300, 1410),
    createProfileEvent("2025-01-11", 1250, 1300),
  ];
  const backfill = ["2025-01-06 1250 D", "2025-01-13 1300 D", "2025-02-10 1420 C"];
  const lateEvent = createProfileEvent("2025-02-22", 1420, 1450);
  const laterRun = [
    createAthlete(1, { rating: 1450 }),
    createProfile(1, { events: [lateEvent, ...events] }),
  ];

  test("fills the week of the first event, and each Monday after one", async () => {
    await importFromSite([createAthlete(1), createProfile(1, { events })]);
    expect(await selectSnapshots()).toEqual([...backfill, "2025-03-10 1420 C"]);
  });

  test("shows an event rated late only in the week it was published", async () => {
    await importFromSite([createAthlete(1), createProfile(1, { events })]);
    await importFromSite(laterRun, { today: "2025-03-19" });
    expect(await selectSnapshots()).toEqual([
      ...backfill,
      "2025-03-10 1420 C",
      "2025-03-17 1450 C",
    ]);
  });

  test("gives the same weeks when the profile could not be read at first", async () => {
    await importFromSite([createAthlete(1)]);
    await importFromSite(laterRun, { today: "2025-03-19" });
    expect(await selectSnapshots()).toEqual([
      ...backfill,
      "2025-03-10 1420 C",
      "2025-03-17 1450 C",
    ]);
  });

  test("leaves out an event that the list did not include yet", async () => {
    await importFromSite([createAthlete(1), createProfile(1, { events: [lateEvent, ...events] })]);
    expect(await selectSnapshots()).toEqual([...backfill, "2025-03-10 1420 C"]);
  });

  test("shows each change once when an earlier event was rated last", async () => {
    const ratedOutOfOrder = [
      createProfileEvent("2025-02-08", 1400, 1405),
      createProfileEvent("2025-01-11", 1405, 1420),
    ];
    await importFromSite([createAthlete(1), createProfile(1, { events: ratedOutOfOrder })]);
    expect(await selectSnapshots()).toEqual([
      "2025-02-03 1400 C",
      "2025-02-10 1420 C",
      "2025-03-10 1420 C",
    ]);
  });

  test("fills nothing after a first read that had no events", async () => {
    await importFromSite([createAthlete(1), createProfile(1)]);
    await importFromSite(laterRun, { today: "2025-03-19" });
    expect(await selectSnapshots()).toEqual(["2025-03-10 1420 C", "2025-03-17 1450 C"]);
  });
});
