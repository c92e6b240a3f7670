import { beforeEach, describe, expect, test } from "vitest";
import type { MatchRecord } from "../../import/records";
import { setUpImportHarness } from "../../test/import-harness";
import { createAthletes, createMatch, createScore, createSide } from "../../test/records";

const { importFromFile, importFromSite, selectRows, selectValues } = await setUpImportHarness();

const athletes = createAthletes(2);
const selectMatches = () => selectRows("select * from matches");

describe("identity", () => {
  const withoutIds = { id: undefined, eventId: undefined };

  test("a row with no id repeats a stored match from either side", async () => {
    await importFromSite([...athletes, createMatch()]);
    const mirrored = { athleteA: { id: 2 }, athleteB: { id: 1 }, ...createScore("8-11 6-11 4-11") };
    await importFromFile([
      createMatch({ ...withoutIds, ...mirrored, competitionName: "COPA SAO PAULO" }),
    ]);
    expect(await selectValues("select id from matches")).toEqual(["100"]);
  });

  test("a row with no ids finds its match among events of one name", async () => {
    await importFromSite([
      ...athletes,
      createMatch(),
      createMatch({ id: "101", eventId: "8", date: "2025-02-08" }),
    ]);
    expect(await importFromFile([createMatch(withoutIds)])).toMatchObject({ rowsChanged: 0 });
  });

  test("the federation's match replaces the same one from a backfill", async () => {
    await importFromFile([...athletes, createMatch(withoutIds)]);
    await importFromSite([...athletes, createMatch()]);
    expect(await selectMatches()).toMatchObject([{ id: "100", competition_id: "7" }]);
  });

  test("a result card replaces the backfilled match whose first five sets it shows", async () => {
    const score = createScore("11-8 8-11 11-6 6-11 11-4 11-2");
    await importFromFile([...athletes, createMatch({ ...withoutIds, ...score })]);
    await importFromSite([...athletes, createMatch({ ...score, sets: score.sets.slice(0, 5) })]);
    expect(await selectMatches()).toMatchObject([
      { id: "100", points_b: [8, 11, 6, 11, 4, 2], flagged: false },
    ]);
  });

  test("giving a match its id is a change that readers see", async () => {
    await importFromFile([...athletes, createMatch({ id: undefined })]);
    expect(await importFromFile([createMatch()])).toMatchObject({ rowsChanged: 1 });
  });

  test("the same pair and score in another phase is another match", async () => {
    await importFromFile([
      ...athletes,
      createMatch(withoutIds),
      createMatch({ ...withoutIds, phase: "Grupo 01" }),
    ]);
    expect(await selectMatches()).toHaveLength(2);
  });

  test("derived ids never change, since databases store them", async () => {
    await importFromFile([...athletes, createMatch(withoutIds)]);
    expect(await selectRows("select id, competition_id from matches")).toMatchInlineSnapshot(`
      [
        {
          "competition_id": "2025-bb9803ab61e9",
          "id": "csv-636e93aa889746d2f4f9",
        },
      ]
    `);
  });

  test("a competition with no event id is its name and season", async () => {
    const dates = ["2024-03-08", "2025-03-08", "2025-03-09"];
    await importFromFile([
      ...athletes,
      ...dates.map((date) => createMatch({ ...withoutIds, date })),
    ]);
    expect(await selectValues("select season from competitions order by season")).toEqual([
      2024, 2025,
    ]);
  });

  test("of two rows with one id, the earlier is reported", async () => {
    const { rejections } = await importFromFile([
      ...athletes,
      createMatch({ location: "first", phase: "Grupo 01" }),
      createMatch(),
    ]);
    expect(rejections).toMatchObject([{ location: "first" }]);
    expect(await selectMatches()).toMatchObject([{ phase: "Final" }]);
  });
});

describe("an event that is read again", () => {
  const createCard = (key: number, fields: Partial<MatchRecord> = {}) =>
    createMatch({ id: String(key), playOrder: key, eventCategory: "SUB-15", ...fields });
  const groupCard = createCard(1, { phase: "Grupo 01" });
  const selectIds = () => selectValues("select id from matches order by id");

  beforeEach(async () => {
    const ratedFinal = createCard(2, { athleteA: { ...createSide(1), ratingChange: 20 } });
    await importFromSite([...athletes, groupCard, ratedFinal]);
  });

  test("loses the match that the federation deleted", async () => {
    await importFromSite([...athletes, groupCard]);
    expect(await selectIds()).toEqual(["1"]);
    expect(await selectValues("select form from athletes order by id")).toEqual(["W", "L"]);
  });

  test("keeps a match with a new key once, with its points", async () => {
    await importFromSite([...athletes, groupCard, createCard(3)]);
    expect(await selectRows("select id, rating_change_a from matches where id <> '1'")).toEqual([
      { id: "3", rating_change_a: 20 },
    ]);
  });

  test("keeps a match with a new key once when a file also gave it", async () => {
    const date = "2025-03-07";
    await importFromFile([createMatch({ id: undefined, eventCategory: "SUB-15", date })]);
    await importFromSite([...athletes, groupCard, createCard(2, { date })]);
    await importFromSite([...athletes, groupCard, createCard(3, { date })]);
    expect(await selectIds()).toEqual(["1", "3"]);
  });

  test.each([
    ["is invalid", createCard(2, { date: "2099-01-01" })],
    [
      "is unreadable",
      { kind: "rejection", location: "card", cause: "no date", matchId: "2" } as const,
    ],
  ])("keeps a match whose card %s now", async (_, card) => {
    await importFromSite([...athletes, groupCard, card]);
    expect(await selectIds()).toEqual(["1", "2"]);
  });

  test("keeps a category that has no card now", async () => {
    await importFromSite([...athletes, createCard(3, { eventCategory: "SUB-19" })]);
    expect(await selectIds()).toEqual(["1", "2", "3"]);
  });

  test("keeps a match that a file added", async () => {
    await importFromFile([createMatch({ id: "own", eventCategory: "SUB-15", phase: "Extra" })]);
    await importFromSite([...athletes, groupCard, createCard(2)]);
    expect(await selectIds()).toEqual(["1", "2", "own"]);
  });
});
