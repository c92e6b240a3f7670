import { describe, expect, test } from "vitest";
import { setUpImportHarness } from "../../test/import-harness";
import {
  createAthlete,
  createAthletes,
  createMatch,
  createScore,
  createSide,
} from "../../test/records";

const { importFromFile, importFromSite, selectRows, selectValues } = await setUpImportHarness();

const athletes = createAthletes(2);
const selectMatches = () => selectRows("select * from matches");

test("an impossible score is imported and flagged", async () => {
  await importFromFile([...athletes, createMatch(createScore("11-10 11-6 11-4"))]);
  expect(await selectMatches()).toMatchObject([{ flagged: true, winner_side: "A" }]);
});

describe("whose match", () => {
  const newcomerMatch = createMatch({ athleteB: createSide(3) });

  test("a number whose name on record disagrees leaves the name alone", async () => {
    await importFromSite([...athletes, createMatch({ athleteB: { id: 2, name: "BIA PRADO" } })]);
    expect(await selectMatches()).toMatchObject([
      { athlete_a_id: 1, athlete_b_id: null, unlisted_id_b: null, name_b: "Bia Prado" },
    ]);
  });

  test("a newcomer's match is linked when they reach a list", async () => {
    await importFromSite([...athletes, newcomerMatch]);
    expect(await selectMatches()).toMatchObject([{ athlete_b_id: null, name_b: "Clara Dias" }]);
    await importFromSite(createAthletes(3));
    expect(await selectValues("select form from athletes where id = 3")).toEqual(["L"]);
  });

  test("it is not linked to someone else who gets that number", async () => {
    await importFromSite([...athletes, newcomerMatch]);
    await importFromSite([...athletes, createAthlete(3, { name: "Dora Reis" })]);
    expect(await selectMatches()).toMatchObject([{ athlete_b_id: null }]);
  });

  test("a file's unknown number rejects the row", async () => {
    const { rejections } = await importFromFile([...athletes, newcomerMatch]);
    expect(rejections).toEqual([
      { location: "match", cause: expect.stringContaining("athlete 3") },
    ]);
    expect(await selectMatches()).toEqual([]);
  });
});

describe("a correction", () => {
  const ratedMatch = createMatch({
    level: "Estadual",
    athleteA: { ...createSide(1), ratingChange: 20 },
  });

  test("keeps the fields that it does not carry", async () => {
    await importFromFile([...athletes, ratedMatch]);
    await importFromFile([
      createMatch({
        ...createScore("11-9 11-6 11-4"),
        eventId: undefined,
        phase: undefined,
        athleteA: { id: 1 },
      }),
    ]);
    expect(await selectMatches()).toMatchObject([
      {
        points_b: [9, 6, 4],
        competition_id: "7",
        phase: "Final",
        name_a: "Ana Souza",
        rating_change_a: 20,
      },
    ]);
    expect(await selectValues("select level from competitions")).toEqual(["Estadual"]);
  });

  test("that swaps the sides moves each athlete's points with them", async () => {
    await importFromFile([...athletes, ratedMatch]);
    await importFromFile([createMatch({ athleteA: { id: 2 }, athleteB: { id: 1 } })]);
    expect(await selectMatches()).toMatchObject([{ rating_change_a: null, rating_change_b: 20 }]);
  });

  test("that names another athlete drops the first one's name and points", async () => {
    await importFromFile([...createAthletes(3), ratedMatch]);
    await importFromFile([createMatch({ athleteA: { id: 3 } })]);
    expect(await selectMatches()).toMatchObject([
      { athlete_a_id: 3, name_a: null, rating_change_a: null },
    ]);
  });

  test("can move a number to the namesake on the other side", async () => {
    const namesake = { name: "Ana Souza" };
    await importFromFile([...athletes, createMatch({ athleteB: namesake })]);
    await importFromFile([createMatch({ athleteA: namesake, athleteB: createSide(1) })]);
    expect(await selectMatches()).toMatchObject([{ athlete_a_id: null, athlete_b_id: 1 }]);
  });

  test("of a date moves the competition's dates", async () => {
    await importFromFile([
      ...athletes,
      createMatch({ date: "2024-03-08" }),
      createMatch({ id: "101" }),
    ]);
    await importFromFile([createMatch({ date: "2025-03-09" })]);
    expect(await selectRows("select start_date, end_date, season from competitions")).toEqual([
      { start_date: "2025-03-08", end_date: "2025-03-09", season: 2025 },
    ]);
  });

  test("of a competition's name leaves no empty competition", async () => {
    await importFromFile([
      ...athletes,
      createMatch({ eventId: undefined, competitionName: "Cpoa" }),
    ]);
    await importFromFile([createMatch({ eventId: undefined, competitionName: "Copa" })]);
    expect(await selectValues("select name from competitions")).toEqual(["Copa"]);
  });
});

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

describe("order within a day", () => {
  const createMatches = (...ids: string[]) => ids.map((id) => createMatch({ id }));
  const selectOrder = () => selectValues("select id from matches order by play_order");

  test("follows the federation's keys, whatever a file says", async () => {
    await importFromSite([
      ...athletes,
      ...[10, 9].map((key) => createMatch({ id: `${key}`, playOrder: key })),
    ]);
    await importFromFile(createMatches("10", "9"));
    expect(await selectOrder()).toEqual(["9", "10"]);
  });

  test.each([
    ["survives a correction of some rows", ["b", "c"], ["c", "b", "a"]],
    ["continues in a later file", ["d"], ["c", "b", "a", "d"]],
    ["takes a row inserted into the whole day", ["c", "d", "b", "a"], ["c", "d", "b", "a"]],
  ])("%s", async (_, laterIds, expected) => {
    await importFromFile([...athletes, ...createMatches("c", "b", "a")]);
    await importFromFile(createMatches(...laterIds));
    expect(await selectOrder()).toEqual(expected);
  });
});
