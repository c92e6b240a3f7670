import { buildDirectory, listStandings, searchAthletes } from "@set-a-set/domain";
import { describe, expect, test } from "vitest";
import { ANA, BRUNO, CARLOS, INACTIVE, JOAO, NEWCOMER } from "../test/sample-data";
import { shareTestServer } from "../test/test-server";

const api = shareTestServer();

test.each([
  ["/ranking?gender=M", [JOAO, BRUNO, CARLOS, NEWCOMER]],
  ["/ranking?gender=F", [ANA]],
  ["/ranking?gender=M&state=RJ", [CARLOS]],
  ["/ranking?gender=M&playedSince=2026-03-08", [JOAO, CARLOS]],
  ["/ranking?gender=F&state=&offset=&limit=", [ANA]],
  ["/ranking?gender=M&offset=999999999", []],
  ["/divisions?gender=M&category=F", [JOAO, BRUNO, CARLOS]],
  ["/divisions?gender=M&category=F&state=SP&playedSince=2026-01-01", [JOAO]],
  ["/divisions?gender=M&category=K", []],
  ["/search?q=silva+joao", [JOAO]],
  ["/search?q=silv", [INACTIVE, JOAO, BRUNO]],
  ["/search?q=nipo&gender=F", [ANA]],
  [`/search?q=${CARLOS}`, [CARLOS]],
  ["/search?q=&state=&gender=&category=O&limit=100", [NEWCOMER]],
  ["/search?q=%25", []],
  ["/search", []],
  [`/athletes?ids=${ANA},999,abc,${INACTIVE},${ANA}`, [ANA, INACTIVE]],
  ["/athletes?ids=", []],
])("%s lists %j", async (path, expectedIds) => {
  const { athletes } = await api.getJson(path);
  expect(athletes.map(({ id }) => id)).toEqual(expectedIds.map(String));
});

test("a row has the athlete, the club, the weekly change and the position", async () => {
  const { athletes } = await api.getJson("/ranking?gender=M&limit=1");
  expect(athletes).toEqual([
    {
      id: "101",
      federationId: "101",
      name: "João Pedro da Silva",
      gender: "M",
      clubId: "nipo-sp",
      state: "SP",
      category: "F",
      rating: 1500,
      nationalRank: 1,
      active: true,
      updatedAt: "2026-03-09T04:00:00.000Z",
      club: { id: "nipo-sp", name: "Clube Nipo", city: "Campinas", state: "SP" },
      weeklyChange: 120,
      form: "WLWL",
      lastPlayedOn: "2026-03-08",
      position: 1,
      positionChange: 2,
    },
  ]);
});

test("a page that starts inside a tie keeps the shared position and the total", async () => {
  expect(await api.getJson("/ranking?gender=M&offset=2&limit=2")).toMatchObject({
    total: 4,
    athletes: [{ position: 2 }, { position: 4 }],
  });
});

test("a state's list has its own positions and keeps the national rank", async () => {
  const { athletes } = await api.getJson("/ranking?gender=M&state=RJ");
  expect(athletes).toMatchObject([{ position: 1, nationalRank: 2 }]);
});

test("a search is truncated only when it has more matches than limit", async () => {
  expect(await api.getJson("/search?q=silv&limit=2")).toMatchObject({ truncated: true });
  expect(await api.getJson("/search?q=silv&limit=3")).toMatchObject({ truncated: false });
});

describe("a directory built from /directory", () => {
  const downloadDirectory = async () =>
    buildDirectory(await api.getJson("/directory"), () => Promise.resolve());

  test("gives the server's ranking", async () => {
    expect(listStandings(await downloadDirectory(), { gender: "M" })).toEqual(
      await api.getJson("/ranking?gender=M"),
    );
  });

  test("gives the server's search results", async () => {
    expect(searchAthletes(await downloadDirectory(), { q: "si" })).toEqual(
      await api.getJson("/search?q=si"),
    );
  });
});
