import { findScoreError } from "@set-a-set/domain";
import { expect, test } from "vitest";
import type { SiteFault } from "../../dev/federation/site/faults";
import type { SiteRequest, SiteRequestKind } from "../../dev/federation/site/request";
import type { World, WorldMatchSide } from "../../dev/federation/world/types";
import { createFederationFixture, type FederationFixture } from "./support/federation-fixture";
import { runAndKillImport } from "./support/kill-import";
import {
  expectDatabaseToEqualWorld,
  findLinkedAthlete,
  getListing,
  listPlayedMatches,
} from "./support/world-truth";

const FIRST_WEEK = "2025-07-07";
const WEEK_COUNT = 52;

type Incident = (fixture: FederationFixture) => void | Promise<void>;

function isKind(kind: SiteRequestKind) {
  return (request: SiteRequest) => request.kind === kind;
}

/** The week's run meets the fault, and must still succeed. */
function injectFault(fault: SiteFault): Incident {
  return ({ site }) => site.addFault(fault);
}

/** An extra run fails before the week's run. */
function failRun(fault: SiteFault): Incident {
  return async ({ site, importFederation }) => {
    site.addFault(fault);
    expect(await importFederation()).toMatchObject({ status: "failed" });
    site.clearFaults();
  };
}

function interruptRun(kind: SiteRequestKind): Incident {
  return async ({ importFederation }) => {
    expect(await importFederation({ interruptAt: isKind(kind) })).toMatchObject({
      status: "failed",
    });
  };
}

const INCIDENTS_BY_WEEK: Record<number, Incident> = {
  0: (fixture) => runAndKillImport(fixture, ({ eventId }) => eventId === 3),
  3: injectFault({ kind: "stale-cookies", when: isKind("event-results"), times: 1 }),
  6: injectFault({ kind: "rate-limit", times: 3, retryAfterSeconds: 60 }),
  9: failRun({ kind: "maintenance" }),
  12: injectFault({ kind: "wrong-category", when: isKind("event-results"), times: 16 }),
  15: interruptRun("ranking-list"),
  18: injectFault({ kind: "server-error", when: isKind("profile"), times: 8 }),
  21: failRun({ kind: "short-list" }),
  24: injectFault({ kind: "wrong-category", when: isKind("event-athletes"), times: 1 }),
  26: (fixture) => runAndKillImport(fixture, isKind("event-results")),
  30: injectFault({ kind: "changed-markup", when: isKind("ranking-list") }),
  34: failRun({ kind: "changed-markup", when: isKind("event") }),
  38: injectFault({ kind: "maintenance", when: isKind("event"), times: 8 }),
  42: interruptRun("event-athletes"),
  46: failRun({ kind: "changed-markup" }),
};

async function expectSnapshotsToEqualWorld(
  { selectRows, site }: FederationFixture,
  weeks: string[],
) {
  const athletes = site.world.athletes.toSorted((left, right) => left.id - right.id);
  const expected = athletes.flatMap((athlete) => {
    const { id, listedFrom, departedOn } = athlete;
    return weeks
      .filter((week) => listedFrom && week >= listedFrom && !(departedOn && week >= departedOn))
      .map((week) => ({ id, ...getListing(athlete, week), weekStart: week }));
  });
  const rows = await selectRows(`
    select athlete_id as id, week_start as "weekStart", rating, category
    from rating_snapshots order by athlete_id, week_start
  `);
  expect(rows).toEqual(expected);
}

/** Returns the side's rating before, points and rated week, as far as the site has revealed them. */
function getExpectedPoints(world: World, side: WorldMatchSide, ratedOn: string | null) {
  const athlete = findLinkedAthlete(world, side);
  if (!athlete || !ratedOn || side.ratingChange === null) return [null, null, null];
  // A profile is read only when the list shows another rating.
  const { ratings, departedOn } = athlete;
  const change = ratings.find(
    ({ weekStart, rating }, index) => weekStart >= ratedOn && rating !== ratings[index - 1]?.rating,
  );
  if (!change || (departedOn && change.weekStart >= departedOn)) return [null, null, null];
  // No page dates points that added up to zero in their week.
  return [
    side.ratingBefore,
    side.ratingChange,
    change.weekStart === ratedOn ? ratedOn : expect.any(String),
  ];
}

function listExpectedProfileData(world: World) {
  return listPlayedMatches(world).map((match) => {
    const sides = [match.a, match.b].map((side) =>
      getExpectedPoints(world, side, match.event.ratedOn),
    );
    const knownSets = sides.some(([ratingBefore]) => ratingBefore !== null)
      ? match.sets
      : match.sets.slice(0, 5);
    const sets = match.walkover ? [] : knownSets;
    return {
      id: String(match.key),
      a: sides[0],
      b: sides[1],
      points_a: sets.map((set) => set.pointsA),
      points_b: sets.map((set) => set.pointsB),
      flagged: findScoreError({ ...match, sets }) !== null,
    };
  });
}

async function expectProfileDataToEqualWorld({ selectRows, site }: FederationFixture) {
  const rows = await selectRows(`
    select id, json_build_array(rating_before_a, rating_change_a, rated_week_a) as a,
      json_build_array(rating_before_b, rating_change_b, rated_week_b) as b,
      points_a, points_b, flagged
    from matches order by play_order
  `);
  expect(rows).toEqual(listExpectedProfileData(site.world));
}

/** Guards the test itself against a stand-in whose year has become too simple. */
function expectEventfulYear(worlds: World[]) {
  const { athletes, events } = worlds.at(-1)!;
  const matches = worlds.flatMap(listPlayedMatches);
  const scoreVersions = new Set(matches.map(({ key, sets }) => JSON.stringify([key, sets])));
  const occurrences = {
    newcomer: athletes.some(({ listedFrom }) => listedFrom && listedFrom > FIRST_WEEK),
    departure: athletes.some(({ departedOn }) => departedOn),
    promotion: athletes.some(({ ratings, category }) => category < ratings[0]!.category),
    correction: scoreVersions.size > new Set(matches.map(({ key }) => key)).size,
    lateRating: matches.some(({ event }) => event.ratedOn === null),
    sixSets: matches.some(({ sets }) => sets.length > 5),
    doubles: events.some(({ doubles }) => doubles),
  };
  expect(Object.entries(occurrences).filter(([, hasOccurred]) => !hasOccurred)).toEqual([]);
}

test(
  "a year of weekly runs with faults and kills ends equal to the site's truth",
  { timeout: 600_000 },
  async () => {
    const fixture = await createFederationFixture({
      size: 100,
      firstWeek: FIRST_WEEK,
      date: FIRST_WEEK,
    });
    const worlds: World[] = [];

    for (let weekIndex = 0; weekIndex <= WEEK_COUNT; weekIndex++) {
      if (weekIndex > 0) fixture.advanceDays(7);
      await INCIDENTS_BY_WEEK[weekIndex]?.(fixture);
      expect(await fixture.importFederation(), `week ${weekIndex}`).toMatchObject({
        status: "ok",
        errorDetail: null,
      });
      fixture.site.clearFaults();
      worlds.push(fixture.site.world);
    }

    expectEventfulYear(worlds);
    await expectDatabaseToEqualWorld(fixture);
    await expectSnapshotsToEqualWorld(
      fixture,
      worlds.map(({ date }) => date),
    );
    await expectProfileDataToEqualWorld(fixture);
  },
);
