import { expect, test } from "vitest";
import { CARLOS, JOAO } from "../test/sample-data";
import { shareTestServer } from "../test/test-server";

const api = shareTestServer();

const COMPETITION = {
  id: "5246",
  name: "Aberto de São Paulo",
  startDate: "2026-03-07",
  endDate: "2026-03-08",
  season: 2026,
  level: "",
};

test("the list has the latest season by default, and names every season", async () => {
  expect(await api.getJson("/competitions")).toEqual({
    seasons: [2026, 2025],
    competitions: [COMPETITION],
  });
});

test("the list has the requested season", async () => {
  const { competitions } = await api.getJson("/competitions?season=2025");
  expect(competitions).toMatchObject([{ id: "4100" }]);
});

test("a competition has its categories and their podiums, and no match", async () => {
  expect(await api.getJson("/competitions/5246")).toEqual({
    competition: COMPETITION,
    categories: [
      { name: "", matchCount: 3, podium: [] },
      {
        name: "ABSOLUTO E",
        matchCount: 1,
        podium: [
          { position: 1, entrant: { id: String(JOAO), name: "João Pedro da Silva" } },
          { position: 2, entrant: { id: String(CARLOS), name: "Carlos D'Ávila" } },
        ],
      },
    ],
  });
});

test("a category has only its own matches", async () => {
  expect(await api.getJson("/competitions/5246/matches?category=ABSOLUTO+E")).toMatchObject({
    competition: COMPETITION,
    matches: [{ id: "final" }],
  });
});

test("an empty category selects the matches that have none, newest first", async () => {
  const { matches } = await api.getJson("/competitions/5246/matches?category=");
  expect(matches.map(({ id }) => id)).toEqual(["group", "no-winner", "walkover"]);
});

test.each([
  { path: "/competitions?season=last", expected: 400 },
  { path: "/competitions/9", expected: 404 },
  { path: "/competitions/9/matches", expected: 404 },
  { path: "/competitions/5246/matches?category=%25", expected: 404 },
  { path: "/competitions/5246/matches?category=%00", expected: 400 },
])("$path answers $expected", async ({ path, expected }) => {
  expect(await api.getStatus(path)).toBe(expected);
});
