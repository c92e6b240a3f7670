import { beforeEach, expect, onTestFinished, test } from "vitest";
import { BRUNO, CARLOS, JOAO } from "../test/sample-data";
import { SAMPLE_PATHS } from "../test/sample-paths";
import { shareTestServer } from "../test/test-server";

const api = shareTestServer();
const MASKED_SIDE = {
  id: null,
  name: null,
  ratingBefore: null,
  ratingChange: null,
  ratedWeek: null,
};

function hideOnly(athleteId: number) {
  return api.publish(async (transaction) => {
    await transaction.deleteFrom("hidden_athletes").execute();
    await transaction.insertInto("hidden_athletes").values({ athlete_id: athleteId }).execute();
  });
}

beforeEach(() => hideOnly(CARLOS));

test.each([...SAMPLE_PATHS, "/search?q=carlos", `/search?q=${CARLOS}`])(
  "%s has neither the id nor the name of a hidden athlete",
  async (path) => {
    const response = await api.get(path);
    expect(await response.text()).not.toMatch(/carlos|vila|\b102\b/i);
  },
);

test.each([
  "/athletes/ID",
  "/athletes/ID/ratings",
  "/athletes/ID/matches",
  "/athletes/ID/history",
  `/head-to-head?a=${JOAO}&b=ID`,
])("%s answers a hidden id as it answers an unknown one", async (path) => {
  const hidden = await api.get(path.replace("ID", String(CARLOS)));
  const unknown = await api.get(path.replace("ID", "999"));
  expect(hidden.status).toBe(404);
  expect(await hidden.text()).toBe(await unknown.text());
});

test("every field of a hidden side is null, winnerId included", async () => {
  const { matches } = await api.getJson(`/athletes/${JOAO}/matches`);
  expect(matches.slice(0, 2)).toMatchObject([
    { id: "final", athleteBId: null, athleteB: MASKED_SIDE, winnerId: "101" },
    { id: "group", athleteAId: null, athleteA: MASKED_SIDE, winnerId: null, winnerSide: "A" },
  ]);
});

test("an opponent keeps the same record", async () => {
  expect(await api.getJson(`/athletes/${JOAO}`)).toMatchObject({
    wins: 2,
    losses: 2,
    recent: { results: ["W", "L", "W", "L"] },
  });
});

test("the ranking leaves no gap where the hidden athlete was", async () => {
  const { athletes } = await api.getJson("/ranking?gender=M");
  expect(athletes.map(({ nationalRank }) => nationalRank)).toEqual([1, 2, 3]);
});

test("a side with only a hidden athlete's first and last name is masked", async () => {
  const setName = (name: string) =>
    api.publish(async (transaction) => {
      await transaction
        .updateTable("matches")
        .set({ name_a: name })
        .where("id", "=", "name-only")
        .execute();
    });
  await setName("CARLOS D'AVILA");
  onTestFinished(() => setName("Pedro Visitante"));
  const { matches } = await api.getJson(`/athletes/${JOAO}/matches`);
  expect(matches.at(-1)).toMatchObject({ id: "name-only", athleteA: MASKED_SIDE });
});

test("a hidden number masks a side that is on no rating list", async () => {
  await api.database
    .updateTable("matches")
    .set({ unlisted_id_a: 777 })
    .where("id", "=", "name-only")
    .execute();
  await hideOnly(777);
  const { matches } = await api.getJson(`/athletes/${JOAO}/matches`);
  expect(matches.at(-1)).toMatchObject({ id: "name-only", athleteA: MASKED_SIDE });
});

test("an athlete who is no longer hidden returns to a cached answer", async () => {
  await api.getJson(`/athletes/${JOAO}/matches`);
  await hideOnly(BRUNO);
  const { matches } = await api.getJson(`/athletes/${JOAO}/matches`);
  expect(matches[0].athleteB.name).toBe("Carlos D'Ávila");
});
