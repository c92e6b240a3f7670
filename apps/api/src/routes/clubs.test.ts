import { expect, test } from "vitest";
import {
  ANA,
  BRUNO,
  CARLOS,
  createAthleteRow,
  createMatchRow,
  insertSampleData,
  JOAO,
} from "../test/sample-data";
import { shareTestServer } from "../test/test-server";

const HIDDEN_MEMBER = 300;
const DORMANT_MEMBER = 400;
const TEAM_IDS = [301, 302, 303, 304, 305];

const api = shareTestServer(async (database) => {
  await insertSampleData(database);
  await database
    .insertInto("clubs")
    .values([
      { id: "remo-pa", name: "Clube do Remo", state: "PA" },
      { id: "tuna-pa", name: "Tuna", state: "PA" },
    ])
    .execute();
  await database
    .insertInto("athletes")
    .values([
      createAthleteRow(HIDDEN_MEMBER, { club_id: "nipo-sp" }),
      createAthleteRow(DORMANT_MEMBER, { club_id: "tuna-pa", active: false }),
      ...TEAM_IDS.map((id) => createAthleteRow(id, { club_id: "remo-pa", rating: id })),
    ])
    .execute();
  await database
    .insertInto("matches")
    .values([
      createMatchRow("no-member", { athlete_a_id: BRUNO, athlete_b_id: CARLOS }),
      createMatchRow("hidden-member", { athlete_a_id: HIDDEN_MEMBER, athlete_b_id: CARLOS }),
      ...Array.from({ length: 60 }, (_, index) =>
        createMatchRow(`teammates-${index}`, {
          athlete_a_id: 301,
          athlete_b_id: 302,
          play_order: index,
        }),
      ),
      createMatchRow("comeback", { athlete_a_id: DORMANT_MEMBER }),
      ...Array.from({ length: 60 }, (_, index) =>
        createMatchRow(`old-${index}`, {
          athlete_a_id: DORMANT_MEMBER,
          date: "2019-05-04",
          play_order: index,
        }),
      ),
    ])
    .execute();
  await database.insertInto("hidden_athletes").values({ athlete_id: HIDDEN_MEMBER }).execute();
});

const listIds = (rows) => rows.map(({ id }) => id);

test("a search finds clubs by name within a state", async () => {
  expect(await api.getJson("/clubs?q=clu&state=SP")).toEqual({
    clubs: [
      {
        club: { id: "nipo-sp", name: "Clube Nipo", city: "Campinas", state: "SP" },
        athleteCount: 2,
      },
    ],
    truncated: false,
  });
});

test("a club lists its athletes by rating, without the hidden one", async () => {
  const { athletes } = await api.getJson("/clubs/nipo-sp");
  expect(listIds(athletes)).toEqual([String(JOAO), String(ANA)]);
});

test("a club with five men has their mean and its positions", async () => {
  const { ranks } = await api.getJson("/clubs/remo-pa");
  expect(ranks).toEqual([{ gender: "M", meanRating: 303, nationalPosition: 1, statePosition: 1 }]);
});

test("the club ranking puts an unranked club last", async () => {
  const { clubs } = await api.getJson("/ranking/clubs?gender=M");
  expect(clubs).toMatchObject([
    { club: { id: "remo-pa" }, position: 1, meanRating: 303 },
    { club: { id: "nipo-sp" }, position: null, athleteCount: 1 },
  ]);
});

test("a club's matches are those of its visible athletes on either side, newest first", async () => {
  const { matches } = await api.getJson("/clubs/nipo-sp/matches");
  expect(listIds(matches)).toEqual([
    "final",
    "group",
    "no-winner",
    "walkover",
    "retirement",
    "name-only",
  ]);
});

test("a club has its 50 newest matches, with a match between teammates once", async () => {
  const { matches } = await api.getJson("/clubs/remo-pa/matches");
  expect(listIds(matches)).toEqual(
    Array.from({ length: 50 }, (_, index) => `teammates-${59 - index}`),
  );
});

test("older matches complete the 50 of a club with few recent ones", async () => {
  const { matches } = await api.getJson("/clubs/tuna-pa/matches");
  expect(listIds(matches)).toEqual([
    "comeback",
    ...Array.from({ length: 49 }, (_, index) => `old-${59 - index}`),
  ]);
});

test.each([
  { path: "/clubs", expected: 400 },
  { path: "/clubs?q=a&state=XX", expected: 400 },
  { path: "/clubs/unknown", expected: 404 },
  { path: "/clubs/%00/matches", expected: 404 },
])("$path answers $expected", async ({ path, expected }) => {
  expect(await api.getStatus(path)).toBe(expected);
});
