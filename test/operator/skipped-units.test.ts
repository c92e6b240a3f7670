import { expect, test } from "vitest";
import { createFederationFixture } from "./support/federation-fixture";
import { expectDatabaseToEqualWorld, listPlayedEventIds } from "./support/world-truth";

test("a transient fault is retried and leaves no trace", async () => {
  const fixture = await createFederationFixture();
  fixture.site.addFault({
    kind: "stale-cookies",
    times: 1,
    when: ({ kind }) => kind === "event-results",
  });
  expect(await fixture.importPlayedEvents()).toMatchObject({ status: "ok", rejections: [] });
  await expectDatabaseToEqualWorld(fixture);
});

test("an event that answers for the wrong category is skipped, reported and read next time", async () => {
  const fixture = await createFederationFixture();
  const [faultyId] = listPlayedEventIds(fixture.site.world);
  fixture.site.addFault({
    kind: "wrong-category",
    when: ({ kind, eventId }) => kind === "event-results" && eventId === faultyId,
  });
  expect(await fixture.importPlayedEvents()).toMatchObject({
    status: "ok",
    rejections: [
      { location: `Event ${faultyId}`, cause: expect.stringContaining("reply is for category") },
    ],
  });
  fixture.site.clearFaults();
  await fixture.importFederation({ eventIds: [] });
  await expectDatabaseToEqualWorld(fixture);
});

test("a faulty profile is skipped, reported and read next time", async () => {
  const fixture = await createFederationFixture();
  const faultyId = fixture.site.world.athletes[0]!.id;
  fixture.site.addFault({
    kind: "changed-markup",
    when: ({ athleteId }) => athleteId === faultyId,
  });
  expect(await fixture.importPlayedEvents()).toMatchObject({
    status: "ok",
    rejections: [{ location: `Profile ${faultyId}` }],
  });
  fixture.site.clearFaults();
  await fixture.importPlayedEvents();
  expect(fixture.getRequestedIds("profile")).toEqual(new Set([faultyId]));
  await expectDatabaseToEqualWorld(fixture);
});

test("many faulty profiles fail every run until they are readable", async () => {
  const { site, importFederation } = await createFederationFixture();
  site.addFault({ kind: "changed-markup", when: ({ kind }) => kind === "profile" });
  expect((await importFederation()).error).toContain("25 of 25 profiles could not be read");
  expect((await importFederation()).error).toContain("25 of 25 profiles could not be read");
});

test("unreadable results in every played event fail the run, however many events are only announced", async () => {
  const { site, importFederation } = await createFederationFixture({ date: "2026-02-16" });
  const announcedEvent = site.world.events.at(-1)!;
  for (let offset = 1; offset <= 30; offset++)
    site.world.events.push({ ...announcedEvent, id: announcedEvent.id + offset });
  site.addFault({ kind: "changed-markup", when: ({ kind }) => kind === "event-results" });
  expect((await importFederation()).error).toContain("events could not be read");
});

test("profiles that stay faulty do not fail a later run that reads no others", async () => {
  const { site, importFederation } = await createFederationFixture();
  const faultyIds = site.world.athletes.slice(0, 6).map(({ id }) => id);
  site.addFault({ kind: "server-error", when: ({ athleteId }) => faultyIds.includes(athleteId!) });
  await importFederation({ eventIds: [] });
  expect(await importFederation({ eventIds: [] })).toMatchObject({
    status: "ok",
    rejectedCount: 6,
  });
});

test("an outage during a run ends it after five units", async () => {
  const { site, importFederation, getRequestedIds } = await createFederationFixture();
  site.addFault({ kind: "maintenance", when: () => getRequestedIds("profile").size > 30 });
  expect(await importFederation()).toMatchObject({
    error: expect.stringContaining("The site went down"),
    rejectedCount: 5,
  });
});
