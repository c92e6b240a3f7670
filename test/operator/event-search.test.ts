import { expect, test } from "vitest";
import { createFederationFixture, type FederationFixture } from "./support/federation-fixture";
import { expectDatabaseToEqualWorld, listPlayedEventIds } from "./support/world-truth";

function listCompetitionIds({ selectValues }: FederationFixture) {
  return selectValues("select id::integer from competitions order by 1");
}

function renumberFirstPlayedEvent({ site: { world } }: FederationFixture, newId: number) {
  const [oldId] = listPlayedEventIds(world);
  world.events.find(({ id }) => id === oldId)!.id = newId;
}

test("fromEventId sets where this and later searches start", async () => {
  const { importFederation, getRequestedIds } = await createFederationFixture();
  await importFederation({ fromEventId: 5 });
  expect(Math.min(...getRequestedIds("event"))).toBe(5);
  await importFederation();
  expect(Math.min(...getRequestedIds("event"))).toBeGreaterThanOrEqual(5);
});

test("eventIds replaces the search", async () => {
  const fixture = await createFederationFixture();
  const eventIds = listPlayedEventIds(fixture.site.world).slice(-2);
  await fixture.importFederation({ eventIds });
  expect(fixture.getRequestedIds("event")).toEqual(new Set(eventIds));
  expect(await listCompetitionIds(fixture)).toEqual(eventIds);
});

test("a requested event does not make a later search pass over lower numbers", async () => {
  const fixture = await createFederationFixture();
  await fixture.importFederation({ eventIds: listPlayedEventIds(fixture.site.world).slice(-1) });
  await fixture.importFederation();
  await expectDatabaseToEqualWorld(fixture);
});

test("a requested number that is unused is reported", async () => {
  const { importFederation } = await createFederationFixture();
  expect((await importFederation({ eventIds: [9000] })).rejections).toMatchObject([
    { location: "Event 9000" },
  ]);
});

test("a search that finds no event says how to set its start", async () => {
  const { importFederation } = await createFederationFixture();
  const { rejections } = await importFederation({ fromEventId: 9000 });
  expect(rejections).toMatchObject([{ cause: expect.stringContaining("--from-event") }]);
});

test("an event that appears later inside a gap is found", async () => {
  const fixture = await createFederationFixture();
  renumberFirstPlayedEvent(fixture, 9000);
  await fixture.importFederation();
  fixture.advanceDays(7);
  await fixture.importFederation();
  await expectDatabaseToEqualWorld(fixture);
});

test("a long gap is crossed after some weeks with no new event", async () => {
  const fixture = await createFederationFixture();
  const { events } = fixture.site.world;
  const farId = events.at(-1)!.id + 240;
  renumberFirstPlayedEvent(fixture, farId);
  await fixture.importFederation();
  expect(await listCompetitionIds(fixture)).not.toContain(farId);
  fixture.advanceDays(35);
  fixture.site.world.events = events;
  await fixture.importFederation();
  expect(await listCompetitionIds(fixture)).toContain(farId);
});
