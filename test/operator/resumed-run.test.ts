import { expect, test } from "vitest";
import { createFederationFixture } from "./support/federation-fixture";
import { runAndKillImport } from "./support/kill-import";
import { dumpTables, expectDatabaseToEqualWorld, listPlayedEventIds } from "./support/world-truth";

async function createInterruptedFixture() {
  const fixture = await createFederationFixture();
  const rowsBefore = await dumpTables(fixture);
  const lastEventId = listPlayedEventIds(fixture.site.world).at(-1);
  await fixture.importFederation({
    interruptAt: ({ kind, eventId }) => kind === "event-results" && eventId === lastEventId,
  });
  return { ...fixture, rowsBefore, lastEventId };
}

test("an interrupted run publishes nothing, crawl state included", async () => {
  const fixture = await createInterruptedFixture();
  expect(await dumpTables(fixture)).toEqual(fixture.rowsBefore);
});

test("the next run requests only what was not staged", async () => {
  const fixture = await createInterruptedFixture();
  await fixture.importFederation();
  expect(fixture.site.requests.filter(({ kind }) => /list|profile/.test(kind))).toEqual([]);
  expect(fixture.getRequestedIds("event-results")).toEqual(new Set([fixture.lastEventId]));
  await expectDatabaseToEqualWorld(fixture);
});

test("events found by an interrupted search outlive a run with eventIds", async () => {
  const fixture = await createInterruptedFixture();
  await fixture.importFederation({ eventIds: [] });
  await fixture.importFederation();
  await expectDatabaseToEqualWorld(fixture);
});

test("a resumed search keeps its fromEventId", async () => {
  const { importFederation, getRequestedIds } = await createFederationFixture();
  await importFederation({ fromEventId: 5, interruptAt: ({ kind }) => kind === "event-results" });
  await importFederation();
  expect(Math.min(...getRequestedIds("event"))).toBeGreaterThanOrEqual(5);
});

test("a run resumed a week later publishes that week's truth", async () => {
  const fixture = await createFederationFixture({ date: "2026-01-19" });
  const lastEventId = fixture.site.world.events.at(-1)!.id;
  const isSearchOver = () => fixture.getRequestedIds("event-results").size > 0;
  const report = await fixture.importFederation({
    interruptAt: ({ eventId }) => eventId === lastEventId && isSearchOver(),
  });
  expect(report.status).toBe("failed");
  fixture.advanceDays(7);
  await fixture.importFederation();
  expect(fixture.getRequestedIds("profile").size).toBeLessThan(
    fixture.site.world.athletes.length / 2,
  );
  await expectDatabaseToEqualWorld(fixture);
});

test("a killed process is marked failed, and its staged profiles are kept", async () => {
  const fixture = await createFederationFixture();
  await runAndKillImport(fixture, ({ kind }) => kind === "event");
  await fixture.importFederation();
  const rows = await fixture.selectRows("select status from sync_runs order by id");
  expect(rows).toEqual([{ status: "failed" }, { status: "ok" }]);
  expect(fixture.getRequestedIds("profile").size).toBe(0);
  await expectDatabaseToEqualWorld(fixture);
});
