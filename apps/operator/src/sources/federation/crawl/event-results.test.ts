import { expect, test } from "vitest";
import { FederationSite } from "../../../../../../dev/federation/site/federation-site";
import type { WorldEvent } from "../../../../../../dev/federation/world/types";
import { openEvent } from "../site/event-reader";
import { createTestClient } from "../test/test-client";
import { readEventResults } from "./event-results";

const FIRST_SATURDAY = "2026-01-10";

function createSite(date: string) {
  return new FederationSite({ size: 1500, firstSeason: 2026, date });
}

function findFirstEvent(site: FederationSite) {
  return site.world.events.find(({ startDate }) => startDate === FIRST_SATURDAY)!;
}

async function readEvent(site: FederationSite, event: WorldEvent, canSample = false) {
  const { client } = createTestClient(() => "", { fetch: site.fetch });
  return readEventResults((await openEvent(client, event.id))!, site.world.date, canSample);
}

test.each([
  ["2026-01-09", "announced"],
  ["2026-01-11", "unfinished"],
  ["2026-01-12", "finished"],
])("on %s, the event of 10 and 11 January is %s", async (date, status) => {
  const site = createSite(date);
  expect(await readEvent(site, findFirstEvent(site))).toMatchObject({ status });
});

test.each([
  ["2026-01-09", 2],
  ["2026-01-12", 3],
])("on %s, sampling reads %i of 3 categories", async (date, expectedCount) => {
  const site = createSite(date);
  await readEvent(site, findFirstEvent(site), true);
  expect(site.requests.filter(({ kind }) => kind === "event-results")).toHaveLength(expectedCount);
});

test("a doubles event is ignored even if only its players' names show it", async () => {
  const site = createSite("2026-03-09");
  const event = site.world.events.find(({ doubles }) => doubles)!;
  event.name = "COPA SOL";
  expect(await readEvent(site, event)).toEqual({ status: "ignored", records: [] });
});
