import { expect, test } from "vitest";
import { CARLOS, INACTIVE, JOAO } from "../test/sample-data";
import { shareTestServer } from "../test/test-server";

const api = shareTestServer();

test("a location's index is the offset of the athlete's row", async () => {
  const { location } = await api.getJson(
    `/ranking/location?gender=M&category=F&athleteId=${CARLOS}`,
  );
  const { athletes } = await api.getJson(`/divisions?gender=M&category=F&offset=${location.index}`);
  expect(athletes[0]).toMatchObject({ id: String(CARLOS), position: location.position });
});

test("an athlete outside the list has a null location", async () => {
  expect(await api.getJson(`/ranking/location?gender=M&athleteId=${INACTIVE}`)).toEqual({
    location: null,
  });
});

test("the risers are those who gained points", async () => {
  expect(await api.getJson("/ranking/risers?gender=M&state=SP")).toMatchObject({
    total: 1,
    athletes: [{ id: String(JOAO), position: 1, weeklyChange: 120 }],
  });
});

test("the Ranking Absoluto of a state has both positions", async () => {
  expect(await api.getJson("/ranking/absolute?gender=M&division=E&state=RJ")).toMatchObject({
    total: 1,
    athletes: [{ id: String(CARLOS), position: 1, publishedPosition: 2, points: 700 }],
  });
});

test.each([
  "/ranking/location?gender=M",
  "/ranking/risers?gender=M&limit=201",
  "/ranking/absolute?gender=F&division=G",
  "/ranking/clubs",
])("%s answers 400", async (path) => {
  expect(await api.getStatus(path)).toBe(400);
});
