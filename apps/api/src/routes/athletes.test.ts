import { describe, expect, test } from "vitest";
import { ANA, BRUNO, CARLOS, INACTIVE, JOAO, NEWCOMER } from "../test/sample-data";
import { shareTestServer } from "../test/test-server";

const api = shareTestServer();

async function getMatch(matchId: string) {
  const { matches } = await api.getJson(`/athletes/${JOAO}/matches`);
  return matches.find(({ id }) => id === matchId);
}

describe("/athletes/{id}", () => {
  test("counts flagged and name-only matches, but no walkover or match without a winner", async () => {
    expect(await api.getJson(`/athletes/${JOAO}`)).toEqual({
      athlete: expect.objectContaining({ id: "101", name: "João Pedro da Silva" }),
      club: { id: "nipo-sp", name: "Clube Nipo", city: "Campinas", state: "SP" },
      wins: 2,
      losses: 2,
      winRate: 50,
      recent: { wins: 2, losses: 2, results: ["W", "L", "W", "L"] },
      seasons: [2026, 2025, 2024],
      absoluteRankings: [
        { athleteId: "101", gender: "M", division: "E", position: 1, points: 900 },
      ],
    });
  });

  test("has a null win rate for an athlete with no matches", async () => {
    expect(await api.getJson(`/athletes/${NEWCOMER}`)).toMatchObject({
      club: null,
      winRate: null,
      recent: { results: [] },
      seasons: [],
    });
  });

  test("has no national rank for an inactive athlete", async () => {
    const { athlete } = await api.getJson(`/athletes/${INACTIVE}`);
    expect(athlete).toMatchObject({ active: false, nationalRank: null });
  });
});

describe("/athletes/{id}/ratings", () => {
  test("lists every season, oldest first", async () => {
    const { snapshots } = await api.getJson(`/athletes/${JOAO}/ratings`);
    expect(snapshots).toMatchObject([
      {
        athleteId: "101",
        weekStart: "2024-12-30",
        season: 2024,
        rating: 1290,
        category: "G",
        change: null,
      },
      { weekStart: "2026-01-05" },
      { weekStart: "2026-03-09" },
    ]);
  });

  test("keeps the change across the new year when filtered by season", async () => {
    const { snapshots } = await api.getJson(`/athletes/${JOAO}/ratings?season=2026`);
    expect(snapshots.map(({ change }) => change)).toEqual([90, 120]);
  });
});

describe("/athletes/{id}/matches", () => {
  test.each([
    ["", ["final", "group", "no-winner", "walkover", "retirement", "name-only"]],
    ["?season=2025&competition=", ["retirement", "name-only"]],
    ["?competition=sao+pau", ["final", "group", "no-winner", "walkover"]],
    ["?season=2025&competition=aberto", []],
    ["?competition=%25", []],
  ])("%j lists %j", async (query, expectedIds) => {
    const { matches } = await api.getJson(`/athletes/${JOAO}/matches${query}`);
    expect(matches.map(({ id }) => id)).toEqual(expectedIds);
  });

  test("a match has its sets, its competition and both sides under their full names", async () => {
    expect(await getMatch("final")).toEqual({
      id: "final",
      competitionId: "5246",
      date: "2026-03-08",
      athleteAId: "101",
      athleteBId: "102",
      winnerId: "101",
      winnerSide: "A",
      walkover: false,
      setsA: 3,
      setsB: 0,
      sets: [
        { matchId: "final", setNo: 1, pointsA: 11, pointsB: 8 },
        { matchId: "final", setNo: 2, pointsA: 11, pointsB: 6 },
        { matchId: "final", setNo: 3, pointsA: 12, pointsB: 10 },
      ],
      flagged: false,
      competition: { id: "5246", name: "Aberto de São Paulo" },
      eventCategory: "ABSOLUTO E",
      phase: "Final",
      athleteA: {
        id: "101",
        name: "João Pedro da Silva",
        ratingBefore: 1380,
        ratingChange: 24,
        ratedWeek: "2026-03-09",
      },
      athleteB: {
        id: "102",
        name: "Carlos D'Ávila",
        ratingBefore: 1405,
        ratingChange: -5,
        ratedWeek: "2026-03-09",
      },
    });
  });

  test("a name-only winner has a name and a side but no id", async () => {
    expect(await getMatch("name-only")).toMatchObject({
      athleteAId: null,
      winnerId: null,
      winnerSide: "A",
      athleteA: { id: null, name: "Pedro Visitante" },
    });
  });

  test("a walkover has a winner and no sets", async () => {
    expect(await getMatch("walkover")).toMatchObject({ walkover: true, winnerId: "102", sets: [] });
  });
});

test("/athletes/{id}/history holds what the three other reads hold", async () => {
  const { athlete, absoluteRankings } = await api.getJson(`/athletes/${JOAO}`);
  expect(await api.getJson(`/athletes/${JOAO}/history`)).toEqual({
    athlete,
    absoluteRankings,
    ...(await api.getJson(`/athletes/${JOAO}/matches`)),
    ...(await api.getJson(`/athletes/${JOAO}/ratings`)),
  });
});

describe("/head-to-head", () => {
  test("lists every meeting and counts only the played ones with a winner", async () => {
    expect(await api.getJson(`/head-to-head?a=${JOAO}&b=${CARLOS}`)).toMatchObject({
      wins: 1,
      losses: 1,
      matches: [{ id: "final" }, { id: "group" }, { id: "no-winner" }, { id: "walkover" }],
    });
  });

  test("counts from a's side", async () => {
    expect(await api.getJson(`/head-to-head?a=${BRUNO}&b=${JOAO}`)).toMatchObject({
      wins: 0,
      losses: 1,
    });
  });

  test("is empty for athletes who never met", async () => {
    expect(await api.getJson(`/head-to-head?a=${JOAO}&b=${ANA}`)).toEqual({
      wins: 0,
      losses: 0,
      matches: [],
    });
  });
});
