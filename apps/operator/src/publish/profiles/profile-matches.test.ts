import { describe, expect, test } from "vitest";
import type { ProfileMatch } from "../../import/records";
import { setUpImportHarness } from "../../test/import-harness";
import {
  createAthlete,
  createAthletes,
  createMatch,
  createProfile,
  createProfileEvent,
  createProfileMatch,
  createScore,
} from "../../test/records";

const { importFromSite, selectRows, selectValues } = await setUpImportHarness();

const athletes = createAthletes(2);
const selectMatches = () => selectRows("select * from matches order by id");
const createWinnerProfile = (fields: Partial<ProfileMatch> = {}) =>
  createProfile(1, {
    events: [createProfileEvent("2025-03-08", 1400, 1420)],
    matches: [createProfileMatch(fields)],
  });

describe("a profile's match row", () => {
  test("adds the rating and points of its own side", async () => {
    const loss = createProfileMatch({
      ...createScore("8-11 6-11 4-11"),
      opponentName: "ANA SOUZA",
      ratingBefore: 1435,
      ratingChange: -15,
    });
    await importFromSite([
      ...athletes,
      createMatch(),
      createWinnerProfile(),
      createProfile(2, { matches: [loss] }),
    ]);
    expect(await selectMatches()).toMatchObject([
      { rating_before_a: 1400, rating_change_a: 20, rating_before_b: 1435, rating_change_b: -15 },
    ]);
  });

  test("fits with the athlete on the right of the score", async () => {
    await importFromSite([
      ...athletes,
      createMatch(),
      createWinnerProfile(createScore("8-11 6-11 4-11")),
    ]);
    expect(await selectMatches()).toMatchObject([{ rating_change_a: 20 }]);
  });

  test("fits a match that extends its competition in the same run", async () => {
    const firstRound = createMatch({ id: "99", date: "2025-02-22" });
    await importFromSite([...athletes, firstRound]);
    await importFromSite([...athletes, firstRound, createMatch(), createWinnerProfile()]);
    expect(await selectValues("select rating_change_a from matches where id = '100'")).toEqual([
      20,
    ]);
  });

  test("fits once the other of two equal matches is withdrawn", async () => {
    const match = createMatch({ playOrder: 100 });
    const duplicate = createMatch({ id: "101", playOrder: 101 });
    await importFromSite([...athletes, match, duplicate, createWinnerProfile()]);
    await importFromSite([...athletes, match]);
    expect(await selectMatches()).toMatchObject([{ rating_change_a: 20 }]);
  });

  test("fits once a corrected event name tells two equal matches apart", async () => {
    const other = createMatch({ id: "101", eventId: "8" });
    await importFromSite([...athletes, createMatch(), other, createWinnerProfile()]);
    await importFromSite([...athletes, { ...other, competitionName: "Copa Santos" }]);
    expect(await selectValues("select rating_change_a from matches order by id")).toEqual([
      20,
      null,
    ]);
  });

  test("never creates a match", async () => {
    await importFromSite([...athletes, createWinnerProfile()]);
    expect(await selectMatches()).toEqual([]);
  });

  test.each([
    ["opponent", { opponentName: "CLARA DIAS" }],
    ["weekend", { date: "2025-03-01" }],
    ["score", createScore("11-8 11-6 11-5")],
    ["result", { ratingChange: -20 }],
  ])("does not fit a match with another %s", async (_, fields) => {
    await importFromSite([...athletes, createMatch(), createWinnerProfile(fields)]);
    expect(await selectMatches()).toMatchObject([{ rating_change_a: null }]);
  });

  test("fits neither of two matches that it cannot tell apart", async () => {
    await importFromSite([
      ...athletes,
      createMatch(),
      createMatch({ id: "101" }),
      createWinnerProfile(),
    ]);
    expect(await selectValues("select rating_change_a from matches")).toEqual([null, null]);
  });

  test("tells two equal matches apart by the day", async () => {
    await importFromSite([
      ...athletes,
      createMatch(),
      createMatch({ id: "101", date: "2025-03-09" }),
      createWinnerProfile(),
    ]);
    expect(await selectMatches()).toMatchObject([
      { rating_change_a: 20 },
      { rating_change_a: null },
    ]);
  });
});

describe("a match of seven sets", () => {
  const score = createScore("11-8 9-11 11-6 4-11 11-2 7-11 12-10");
  const card = createMatch({ ...score, sets: score.sets.slice(0, 5) });
  const firstRun = [...athletes, card, createWinnerProfile(score)];

  test("takes sets 6 and 7 from a profile, and is then not flagged", async () => {
    await importFromSite(firstRun);
    expect(await selectMatches()).toMatchObject([
      { points_a: [11, 9, 11, 4, 11, 7, 12], flagged: false },
    ]);
  });

  test("takes them from side B's profile too", async () => {
    const loss = createProfileMatch({
      ...createScore("8-11 11-9 6-11 11-4 2-11 11-7 10-12"),
      opponentName: "ANA SOUZA",
      ratingChange: 0,
    });
    await importFromSite([...athletes, card, createProfile(2, { matches: [loss] })]);
    expect(await selectMatches()).toMatchObject([{ points_a: [11, 9, 11, 4, 11, 7, 12] }]);
  });

  test("is not changed by reading its card again", async () => {
    await importFromSite(firstRun);
    expect(await importFromSite([...athletes, card])).toMatchObject({ rowsChanged: 0 });
  });

  test("takes a corrected card's sets and keeps its points", async () => {
    await importFromSite(firstRun);
    await importFromSite([...athletes, createMatch(createScore("11-1 11-2 11-3 11-4"))]);
    expect(await selectMatches()).toMatchObject([{ points_b: [1, 2, 3, 4], rating_change_a: 20 }]);
  });

  test("loses its points when the card's winner is corrected", async () => {
    await importFromSite(firstRun);
    await importFromSite([...athletes, createMatch(createScore("1-11 2-11 3-11 4-11"))]);
    expect(await selectMatches()).toMatchObject([{ rating_change_a: null, rated_week_a: null }]);
  });
});

describe("the rated week", () => {
  const selectRatedWeeks = () => selectValues("select rated_week_a from matches");
  const unratedRun = [createAthlete(1, { rating: 1400 }), createAthlete(2), createProfile(1)];

  test("is the Monday after the event for an athlete seen for the first time", async () => {
    await importFromSite([...athletes, createMatch(), createWinnerProfile()], {
      today: "2025-06-04",
    });
    expect(await selectRatedWeeks()).toEqual(["2025-03-10"]);
  });

  test("is the week of publication for an event rated late, and stays so", async () => {
    await importFromSite([...unratedRun, createMatch()]);
    await importFromSite([...athletes, createWinnerProfile()], { today: "2025-04-16" });
    await importFromSite([...athletes, createWinnerProfile()], { today: "2025-04-23" });
    expect(await selectRatedWeeks()).toEqual(["2025-04-14"]);
  });

  test("is the week in which the rating moved, though the profile was read later", async () => {
    await importFromSite([...unratedRun, createMatch()]);
    await importFromSite(athletes, { today: "2025-04-16" });
    await importFromSite([...athletes, createWinnerProfile()], { today: "2025-04-23" });
    expect(await selectRatedWeeks()).toEqual(["2025-04-14"]);
  });

  test("is the week in which the rating moved, though the event was read later", async () => {
    await importFromSite(unratedRun);
    await importFromSite([...athletes, createWinnerProfile()], { today: "2025-04-16" });
    await importFromSite([...athletes, createMatch()], { today: "2025-04-23" });
    expect(await selectRatedWeeks()).toEqual(["2025-04-14"]);
  });
});
