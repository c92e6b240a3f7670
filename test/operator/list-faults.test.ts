import { expect, test } from "vitest";
import type { SiteRequest } from "../../dev/federation/site/request";
import { createFederationFixture } from "./support/federation-fixture";
import { dumpTables, expectDatabaseToEqualWorld } from "./support/world-truth";

const MEN_N_CODE = 55;
const MEN_O_CODE = 56;

function isMenRatingO({ kind, listCode }: SiteRequest) {
  return kind === "rating-list" && listCode === MEN_O_CODE;
}

test.each([
  ["maintenance", /^Rating O \(men\), page 1: markup has no/],
  ["changed-markup", /^Rating O \(men\), page 1: markup has no/],
  ["short-list", /^Rating O \(men\), page 2: list has \d+ rows, but its itemCount is/],
  ["server-error", /^Rating O \(men\), page 1: HTTP status 500/],
] as const)(
  "the fault %s in a rating list fails the run with the page and the cause",
  async (kind, expectedError) => {
    const { site, importFederation } = await createFederationFixture();
    site.addFault({ kind, when: isMenRatingO });
    expect(await importFederation()).toMatchObject({
      status: "failed",
      error: expect.stringMatching(expectedError),
    });
  },
);

test("a failed run leaves the old data", async () => {
  const fixture = await createFederationFixture();
  await fixture.importFederation({ eventIds: [] });
  const rowsBefore = await dumpTables(fixture);
  fixture.advanceDays(7);
  fixture.site.addFault({ kind: "short-list", when: isMenRatingO });
  await fixture.importFederation();
  expect(await dumpTables(fixture)).toEqual(rowsBefore);
});

test("an unreadable row is rejected, and its athlete stays as stored", async () => {
  const { importFederation } = await createFederationFixture();
  await importFederation({ eventIds: [] });
  const report = await importFederation({
    eventIds: [],
    rewriteBody: (body, request) =>
      isMenRatingO(request) ? body.replace(/\d+ Pts/, "? Pts") : body,
  });
  expect(report).toMatchObject({
    status: "ok",
    rowsChanged: 0,
    rejections: [{ location: "Rating O (men), row 1" }],
  });
});

test("a list of unreadable rows fails the run", async () => {
  const { importFederation } = await createFederationFixture();
  const report = await importFederation({
    rewriteBody: (body) => body.replaceAll(" Pts", ",0 Pts"),
  });
  expect(report.error).toContain("rows have no readable name or rating");
});

test("a list that answers with another list's rows fails the run", async () => {
  const { importFederation } = await createFederationFixture();
  let previousBody = "";
  const report = await importFederation({
    rewriteBody: (body, request) => {
      if (isMenRatingO(request))
        return previousBody.replace(`value="${MEN_N_CODE}"`, `value="${MEN_O_CODE}"`);
      previousBody = body;
      return body;
    },
  });
  expect(report.error).toMatch(/^Rating O \(men\): (\d+) of \1 athletes are also on another list/);
});

test.each([
  ["promotion", "O", "A"],
  ["demotion", "N", "O"],
] as const)(
  "a %s while the lists are being read is published whole",
  async (_, oldCategory, newCategory) => {
    const fixture = await createFederationFixture();
    await fixture.importPlayedEvents();
    const athlete = fixture.site.world.athletes.find(({ category }) => category === oldCategory)!;
    const report = await fixture.importPlayedEvents({
      rewriteBody: (body, { listCode }) => {
        if (listCode === MEN_N_CODE) athlete.category = newCategory;
        return body;
      },
    });
    expect(report).toMatchObject({ status: "ok", rejections: [] });
    await expectDatabaseToEqualWorld(fixture);
  },
);

test("over 5 % of the athletes vanish only if the operator accepts it", async () => {
  const { site, importFederation } = await createFederationFixture();
  await importFederation({ eventIds: [] });
  for (const athlete of site.world.athletes.slice(0, 5)) athlete.listed = false;
  expect((await importFederation({ eventIds: [] })).error).toContain("--accept-vanished");
  expect(await importFederation({ eventIds: [], acceptVanished: true })).toMatchObject({
    status: "ok",
  });
});

test("a faulty ranking list is reported and keeps its stored entries", async () => {
  const fixture = await createFederationFixture();
  await fixture.importPlayedEvents();
  fixture.site.addFault({ kind: "changed-markup", when: ({ kind }) => kind === "ranking-list" });
  expect(await fixture.importPlayedEvents()).toMatchObject({ status: "ok", rejectedCount: 12 });
  await expectDatabaseToEqualWorld(fixture);
});
