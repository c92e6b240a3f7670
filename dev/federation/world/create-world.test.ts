import {
  addCalendarDays,
  calculateRatingPoints,
  countDaysBetween,
  EVENT_WEIGHTS,
  findScoreError,
  parseClubLabel,
} from "@set-a-set/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createWorld } from "./create-world";
import type { World } from "./types";

const SMALL = { size: 100, firstSeason: 2026 };
const seeds = fc.nat(1000);
const dates = fc.nat(400).map((dayCount) => addCalendarDays("2026-01-05", dayCount));

function listMatches({ events }: Pick<World, "events">) {
  return events.flatMap((event) => event.categories).flatMap((category) => category.matches);
}

function listResults(world: World, endDate = world.date) {
  return listMatches(world)
    .filter((match) => match.played && match.date < endDate)
    .map(({ key, a, b, setsA, setsB }) => [key, a.athleteId, b.athleteId, setsA, setsB].join());
}

function countDistinct(values: unknown[]) {
  return new Set(values).size;
}

describe("createWorld", () => {
  it("returns the same world for the same options", () => {
    const options = { ...SMALL, date: "2026-06-01" };
    expect(createWorld(options)).toEqual(createWorld(options));
  });

  it("returns other athletes for another seed", () => {
    const options = { ...SMALL, date: "2026-06-01" };
    expect(createWorld({ ...options, seed: 2 }).athletes).not.toEqual(
      createWorld(options).athletes,
    );
  });

  it("starts from the given founders, and numbers other athletes above them", () => {
    const founder = {
      id: 500_000,
      name: "ANA SOUZA",
      gender: "F",
      state: "SP",
      clubLabel: "CLUBE AURORA - SP",
      rating: 1420,
    } as const;
    const [first, ...others] = createWorld({
      ...SMALL,
      date: "2026-01-05",
      founders: [founder],
    }).athletes;
    expect(first).toMatchObject(founder);
    expect(Math.min(...others.map(({ id }) => id))).toBeGreaterThan(founder.id);
  });

  it("keeps every earlier result on a later date", () => {
    fc.assert(
      fc.property(seeds, dates, fc.nat(200), (seed, date, dayCount) => {
        const earlier = createWorld({ ...SMALL, seed, date });
        const later = createWorld({ ...SMALL, seed, date: addCalendarDays(date, dayCount) });
        expect(listResults(later, date)).toEqual(listResults(earlier));
      }),
      { numRuns: 15 },
    );
  });

  it("keeps every earlier rating on a later date", () => {
    const earlier = createWorld({ ...SMALL, date: "2026-08-12" });
    const later = createWorld({ ...SMALL, date: "2027-03-01" });
    const listRatings = (world: World) =>
      world.athletes.flatMap(({ ratings }) =>
        ratings.filter((row) => row.weekStart <= earlier.date),
      );
    expect(listRatings(later)).toEqual(listRatings(earlier));
  });

  it("keeps the results when firstWeek and date shift together", () => {
    const world = createWorld({ size: 100, firstWeek: "2026-01-05", date: "2027-01-04" });
    const shifted = createWorld({ size: 100, firstWeek: "2026-07-06", date: "2027-07-05" });
    expect(listResults(shifted)).toEqual(listResults(world));
  });

  it("rejects a date before the first week", () => {
    expect(() => createWorld({ date: "2023-12-31" })).toThrow("date must be 2024-01-01 or later");
  });

  it("publishes a draw with no results before the weekend", () => {
    const world = createWorld({ ...SMALL, date: "2026-03-13" });
    const upcoming = listMatches(world).filter((match) => match.date > world.date);
    expect(upcoming).not.toHaveLength(0);
    expect(upcoming.filter((match) => match.played || match.sets.length > 0)).toEqual([]);
  });

  it("corrects some scores within two weeks", () => {
    const options = { size: 1000, firstSeason: 2026 };
    const published = listMatches(createWorld({ ...options, date: "2026-02-16" }));
    const later = listMatches(createWorld({ ...options, date: "2026-03-02" }));
    const laterSets = new Map(later.map(({ key, sets }) => [key, JSON.stringify(sets)]));
    const corrected = published.filter(
      ({ played, key, sets }) => played && laterSets.get(key) !== JSON.stringify(sets),
    );
    expect(corrected).not.toHaveLength(0);
  });
});

describe("the default world", () => {
  const world = createWorld({ date: "2027-01-05" });
  const listed = world.athletes.filter((athlete) => athlete.listed);
  const matches = listMatches({ events: world.events.filter((event) => !event.doubles) });
  const sides = matches.flatMap((match) => [match.a, match.b]);
  const entrantIds = new Set(sides.map((side) => side.athleteId));

  it("lists about 2,000 athletes", () => {
    expect(listed.length).toBeCloseTo(2000, -2);
  });

  it("gives each athlete and each match a distinct number", () => {
    expect(countDistinct(world.athletes.map(({ id }) => id))).toBe(world.athletes.length);
    expect(countDistinct(matches.map(({ key }) => key))).toBe(matches.length);
  });

  it.each([
    [27, "states", listed.map(({ state }) => state)],
    [24, "rating lists", listed.map(({ gender, category }) => gender + category)],
    [12, "ranking lists", world.rankings.map(({ gender, division }) => gender + division)],
  ])("has athletes in all %i %s", (expectedCount, _name, values) => {
    expect(countDistinct(values)).toBe(expectedCount);
  });

  it("awards each winner the points of the federation's table", () => {
    const mismatches = world.events
      .filter((event) => event.ratedOn)
      .flatMap((event) =>
        listMatches({ events: [event] }).filter(({ played, walkover, a, b, setsA, setsB }) => {
          if (!played || walkover) return false;
          const [winner, loser] = setsA > setsB ? [a, b] : [b, a];
          const ratings = { winnerRating: winner.ratingBefore!, loserRating: loser.ratingBefore! };
          const points = calculateRatingPoints({ ...ratings, weight: EVENT_WEIGHTS[event.level] });
          return winner.ratingChange !== points.winner;
        }),
      );
    expect(mismatches).toEqual([]);
  });

  it("makes each rating the first one plus the points of all matches", () => {
    const ratings = new Map(
      world.athletes.map((athlete) => [athlete.id, athlete.ratings[0].rating]),
    );
    for (const { athleteId, ratingChange } of sides) {
      if (ratingChange !== null) ratings.set(athleteId!, ratings.get(athleteId!)! + ratingChange);
    }
    expect([...ratings.values()]).toEqual(world.athletes.map((athlete) => athlete.rating));
  });

  it("has namesakes", () => {
    expect(countDistinct(listed.map(({ name }) => name))).toBeLessThan(listed.length);
  });

  it("spells clubs in more ways than there are clubs", () => {
    const labels = listed.map(({ clubLabel }) => clubLabel).filter(Boolean);
    expect(countDistinct(labels)).toBeGreaterThan(world.clubs.length);
    expect(countDistinct(labels.map((label) => parseClubLabel(label)?.id))).toBe(
      world.clubs.length,
    );
  });

  it.each([
    ["a very long name", listed.some(({ name }) => name.length >= 60)],
    ["an athlete with no club", listed.some(({ clubLabel }) => clubLabel === "")],
    ["an athlete with no matches", listed.some(({ id }) => !entrantIds.has(id))],
    ["a newcomer this week", listed.some(({ listedFrom }) => listedFrom === "2027-01-04")],
    ["a departed athlete", world.athletes.some(({ departedOn }) => departedOn !== null)],
    ["a promotion", listed.some(({ category, ratings }) => category < ratings[0].category)],
    [
      "an entrant on no list",
      world.athletes.some(({ id, listedFrom }) => !listedFrom && entrantIds.has(id)),
    ],
    ["a shared short name", sides.some(({ ambiguous }) => ambiguous)],
    ["a walkover", matches.some(({ walkover }) => walkover)],
    ["an impossible score", matches.some((match) => findScoreError(match) === "invalid-set")],
    ["a match of seven sets", matches.some(({ sets }) => sets.length === 7)],
    ["a cancelled match", matches.some(({ played }) => !played)],
    ["a single group", matches.some(({ phase }) => phase === "Única 01")],
    ["a round of 16", matches.some(({ phase }) => phase === "Oitavas de Final")],
    ["a doubles event", world.events.some(({ doubles }) => doubles)],
    ["a gap in event numbers", world.events.at(-1)!.id > world.events.length],
    ["an event rated this week", world.events.some(({ ratedOn }) => ratedOn === "2027-01-04")],
    [
      "an event rated eight weeks late",
      world.events.some(
        ({ startDate, ratedOn }) => ratedOn && countDaysBetween(startDate, ratedOn) > 56,
      ),
    ],
    [
      "an event announced two months ahead",
      world.events.some(({ startDate }) => startDate > "2027-03-05"),
    ],
  ])("has %s", (_name, isPresent) => {
    expect(isPresent).toBe(true);
  });
});
