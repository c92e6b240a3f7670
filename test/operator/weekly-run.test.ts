import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { formatPersonName } from "@set-a-set/domain";
import { exportCsv, hideAthlete } from "@set-a-set/operator";
import { expect, test } from "vitest";
import { createTemporaryDirectory } from "../../apps/operator/src/test/temporary-files";
import { createFederationFixture } from "./support/federation-fixture";
import {
  dumpTables,
  expectDatabaseToEqualWorld,
  findLinkedAthlete,
  listPlayedEventIds,
  listPlayedMatches,
} from "./support/world-truth";

test("a first run publishes the site's truth", async () => {
  const fixture = await createFederationFixture({ size: 250 });
  expect(await fixture.importFederation()).toMatchObject({ status: "ok", rejections: [] });
  expect(fixture.site.requests.some(({ pageIndex }) => pageIndex === 1)).toBe(true);
  await expectDatabaseToEqualWorld(fixture);
});

test("a second run changes no row", async () => {
  const fixture = await createFederationFixture();
  await fixture.importFederation();
  const rowsBefore = await dumpTables(fixture);
  expect(await fixture.importFederation()).toMatchObject({ status: "ok", rowsChanged: 0 });
  expect(await dumpTables(fixture)).toEqual(rowsBefore);
});

test("the report counts the requests by kind", async () => {
  const { site, importFederation } = await createFederationFixture();
  const { counts } = await importFederation();
  const countRequests = (pattern: RegExp) =>
    site.requests.filter(({ kind }) => pattern.test(kind)).length;
  expect(counts).toMatchObject({
    "robots.txt requests": 1,
    "rating list requests": countRequests(/^rating-list$/),
    "ranking list requests": countRequests(/^ranking-list$/),
    "profile requests": countRequests(/^profile$/),
    "event page requests": countRequests(/^event$/),
    "event category requests": countRequests(/^event-/),
  });
});

test("a profile is read only for a new athlete or a changed rating", async () => {
  const { site, importFederation, advanceDays, getRequestedIds } = await createFederationFixture();
  await importFederation({ eventIds: [] });
  const previousRatings = new Map(site.world.athletes.map(({ id, rating }) => [id, rating]));
  advanceDays(7);
  await importFederation({ eventIds: [] });
  const changed = site.world.athletes.filter(
    ({ id, rating, listed }) => listed && rating !== previousRatings.get(id),
  );
  expect(changed).not.toEqual([]);
  expect(getRequestedIds("profile")).toEqual(new Set(changed.map(({ id }) => id)));
});

test("an event read between its two days is completed by the next run", async () => {
  const fixture = await createFederationFixture({ date: "2026-01-25" });
  await fixture.importFederation();
  await expectDatabaseToEqualWorld(fixture);
  fixture.advanceDays(1);
  await fixture.importFederation();
  await expectDatabaseToEqualWorld(fixture);
});

test("a settled event is read again only on request", async () => {
  const { site, importFederation, getRequestedIds } = await createFederationFixture({
    date: "2026-03-23",
  });
  const [oldEvent] = listPlayedMatches(site.world)
    .filter(({ date }) => date < "2026-01-12")
    .map(({ event }) => event);
  await importFederation();
  await importFederation();
  expect(getRequestedIds("event")).not.toContain(oldEvent!.id);
  await importFederation({ eventIds: [oldEvent!.id] });
  expect(getRequestedIds("event-results")).toContain(oldEvent!.id);
});

test("a match that arrives after the profiles were read gets their points", async () => {
  const { site, selectRows, importFederation, getRequestedIds } = await createFederationFixture();
  await importFederation({ eventIds: [] });
  await importFederation({ eventIds: listPlayedEventIds(site.world) });
  const match = listPlayedMatches(site.world).find(({ a }) => a.ratingChange !== null)!;
  const rows = await selectRows(`select rating_change_a from matches where id = '${match.key}'`);
  expect(getRequestedIds("profile").size).toBe(0);
  expect(rows).toEqual([{ rating_change_a: match.a.ratingChange }]);
});

test("matches are linked to an athlete who reaches the lists after playing them", async () => {
  const fixture = await createFederationFixture();
  const { athleteId } = listPlayedMatches(fixture.site.world)[0]!.a;
  const athlete = fixture.site.world.athletes.find(({ id }) => id === athleteId)!;
  athlete.listed = false;
  await fixture.importPlayedEvents();
  athlete.listed = true;
  fixture.site.addFault({ kind: "server-error", when: ({ kind }) => kind === "event-results" });
  expect(await fixture.importPlayedEvents()).toMatchObject({ status: "ok" });
  await expectDatabaseToEqualWorld(fixture);
});

test("a hidden athlete stays hidden when their event is read again", async () => {
  const { site, database, pool, importPlayedEvents } = await createFederationFixture();
  const { id, name } = findLinkedAthlete(site.world, listPlayedMatches(site.world)[0]!.a)!;
  const directory = await createTemporaryDirectory();
  const exportText = async () => {
    await exportCsv(pool, directory);
    const files = ["athletes.csv", "matches.csv"].map((file) =>
      readFile(join(directory, file), "utf8"),
    );
    return (await Promise.all(files)).join("");
  };
  await importPlayedEvents();
  expect(await exportText()).toContain(formatPersonName(name));
  await hideAthlete(database, id);
  await importPlayedEvents();
  expect(await exportText()).not.toContain(formatPersonName(name));
});
