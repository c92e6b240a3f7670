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
      { athlete_a_id: 1, athlete_b_id: null, unlisted_id_b: 2, name_b: "Bia Prado" },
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

  test("that names another athlete updates the form of both", async () => {
    await importFromFile([...createAthletes(3), ratedMatch]);
    await importFromFile([createMatch({ eventId: "8", athleteA: { id: 3 } })]);
    expect(await selectValues("select form from athletes order by id")).toEqual(["", "L", "W"]);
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

describe("a row that omits the winner and set counts", () => {
  const omitted = { isWinnerDerived: true, isSetCountDerived: true };
  const walkover = { walkover: true, sets: [], setsA: 0, setsB: 0, winnerSide: null };
  const retirement = createMatch({ ...createScore("11-8 5-3"), winnerSide: "B" });

  test("keeps those of a walkover, from either side", async () => {
    await importFromFile([...athletes, createMatch({ ...walkover, setsA: 3, winnerSide: "A" })]);
    const mirrored = { athleteA: { id: 2 }, athleteB: { id: 1 } };
    await importFromFile([createMatch({ ...walkover, ...omitted, ...mirrored })]);
    expect(await selectMatches()).toMatchObject([{ athlete_b_id: 1, winner_side: "B", sets_b: 3 }]);
  });

  test("keeps those of a retirement", async () => {
    await importFromFile([...athletes, retirement]);
    await importFromFile([createMatch({ ...createScore("11-8 5-3"), ...omitted })]);
    expect(await selectMatches()).toMatchObject([{ winner_side: "B" }]);
  });

  test("derives them from corrected sets", async () => {
    await importFromFile([...athletes, retirement]);
    await importFromFile([createMatch(omitted)]);
    expect(await selectMatches()).toMatchObject([{ winner_side: "A", sets_a: 3, flagged: false }]);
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
