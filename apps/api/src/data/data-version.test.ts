import type { Database } from "@set-a-set/database";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { JOAO } from "../test/sample-data";
import { POLL_OPTIONS } from "../test/table-lock";
import {
  createSampleDatabase,
  publishChange,
  startTestServer,
  shareTestServer,
} from "../test/test-server";

const api = shareTestServer();

/** Changes the rating in the directory and in the history, which the server reads separately. */
function publishRating(database: Database, rating: number) {
  return publishChange(database, async (transaction) => {
    await transaction.updateTable("athletes").set({ rating }).where("id", "=", JOAO).execute();
    await transaction
      .updateTable("rating_snapshots")
      .set({ rating })
      .where("athlete_id", "=", JOAO)
      .execute();
  });
}

test("two servers pick up an import by polling and give the same ETag", async () => {
  const etags = [];
  const servers = [
    await startTestServer(api.databaseUrl, { pollIntervalMs: 20 }),
    await startTestServer(api.databaseUrl, { pollIntervalMs: 20 }),
  ];
  await publishRating(api.database, 1600);

  for (const server of servers) {
    await expect
      .poll(() => server.getJson(`/athletes?ids=${JOAO}`), POLL_OPTIONS)
      .toMatchObject({ athletes: [{ rating: 1600 }] });
    etags.push((await server.get("/directory")).headers.get("etag"));
  }
  expect(etags[0]).toBe(etags[1]);
});

test("a read that reaches the database before the next poll gets the new version whole", async () => {
  const server = await startTestServer(api.databaseUrl);
  await publishRating(api.database, 1700);
  const { athlete, snapshots } = await server.getJson(`/athletes/${JOAO}/history`);
  expect([athlete.rating, snapshots.at(-1).rating]).toEqual([1700, 1700]);
});

test("reads that race with imports never fail or mix two versions", async () => {
  let requestCount = 0;
  async function readUntilRating(rating: number) {
    for (;;) {
      requestCount += 1;
      const { athlete, snapshots } = await api.getJson(
        `/athletes/${JOAO}/history?uncached=${requestCount}`,
      );
      expect(snapshots.at(-1).rating).toBe(athlete.rating);
      if (athlete.rating === rating) return;
    }
  }

  for (let rating = 2000; rating < 2015; rating += 1) {
    const readers = Array.from({ length: 4 }, () => readUntilRating(rating));
    await Promise.all([...readers, publishRating(api.database, rating)]);
  }
});

test("an import changes the ETag of only the answers that it changes", async () => {
  const getEtag = async (path: string) => (await api.get(path)).headers.get("etag");
  const menEtag = await getEtag("/ranking?gender=M");
  const womenEtag = await getEtag("/ranking?gender=F");
  await publishRating(api.database, 1800);
  await api.refresh();
  expect(await getEtag("/ranking?gender=M")).not.toBe(menEtag);
  expect(await getEtag("/ranking?gender=F")).toBe(womenEtag);
});

test("loads a directory that takes several batches", async () => {
  const { database, url } = await createSampleDatabase();
  await sql`
    insert into athletes (id, name, gender, category, rating, active, updated_at)
    select id, 'Atleta', 'F', 'J', 250, true, now() from generate_series(1001, 7000) as id
  `.execute(database);
  const server = await startTestServer(url);
  expect(await server.getJson("/divisions?gender=F&category=J")).toMatchObject({ total: 6000 });
});
