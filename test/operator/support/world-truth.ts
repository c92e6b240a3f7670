import {
  addCalendarDays,
  findScoreError,
  formatPersonName,
  getWinnerSide,
  parseClubLabel,
} from "@set-a-set/domain";
import { expect } from "vitest";
import type { World, WorldAthlete, WorldMatchSide } from "../../../dev/federation/world/types";
import type { FederationFixture } from "./federation-fixture";

export function listPlayedMatches(world: World) {
  return world.events
    .filter((event) => !event.doubles)
    .flatMap((event) =>
      event.categories.flatMap(({ label, matches }) =>
        matches.filter((match) => match.played).map((match) => ({ ...match, event, label })),
      ),
    );
}

export function listPlayedEventIds(world: World) {
  return [...new Set(listPlayedMatches(world).map((match) => match.event.id))];
}

/** A side has a number only if its name is unambiguous and its athlete has been on a list. */
export function findLinkedAthlete(world: World, side: WorldMatchSide) {
  const athlete = world.athletes.find(({ id }) => id === side.athleteId);
  return athlete?.listedFrom && !side.ambiguous ? athlete : undefined;
}

export function getListing(athlete: WorldAthlete, date: string) {
  return athlete.ratings.findLast(({ weekStart }) => weekStart <= date)!;
}

function listExpectedAthletes(world: World) {
  return world.athletes
    .filter((athlete) => athlete.listedFrom)
    .map((athlete) => {
      const { id, name, gender, state, listed, departedOn, clubLabel } = athlete;
      const { category, rating } = departedOn
        ? getListing(athlete, addCalendarDays(departedOn, -1))
        : athlete;
      const clubId = parseClubLabel(clubLabel)?.id ?? null;
      return {
        id,
        name: formatPersonName(name),
        gender,
        state,
        category,
        rating,
        active: listed,
        club_id: clubId,
      };
    })
    .sort((left, right) => left.id - right.id);
}

function listExpectedMatches(world: World) {
  return listPlayedMatches(world).map((match) => {
    const cardSets = match.walkover ? [] : match.sets.slice(0, 5);
    return {
      id: String(match.key),
      competition_id: String(match.event.id),
      competition: match.event.name,
      date: match.date,
      event_category: match.label,
      phase: match.phase,
      athlete_a_id: findLinkedAthlete(world, match.a)?.id ?? null,
      athlete_b_id: findLinkedAthlete(world, match.b)?.id ?? null,
      winner_side: getWinnerSide(match),
      walkover: match.walkover,
      // A match of six or seven sets is flagged until a profile supplies them.
      flagged: match.sets.length > 5 ? expect.any(Boolean) : findScoreError(match) !== null,
      sets_a: match.setsA,
      sets_b: match.setsB,
      points_a: cardSets.map((set) => set.pointsA),
      points_b: cardSets.map((set) => set.pointsB),
    };
  });
}

/** Compares everything that the site's lists and result cards show now. */
export async function expectDatabaseToEqualWorld({
  selectRows,
  site: { world },
}: FederationFixture) {
  const athletes = await selectRows(`
    select id, name, gender, state, category, rating, active, club_id from athletes order by id
  `);
  expect(athletes).toEqual(listExpectedAthletes(world));

  const matches = await selectRows(`
    select matches.id, competition_id, competitions.name as competition, date, event_category, phase,
      athlete_a_id, athlete_b_id, winner_side, walkover, flagged, sets_a, sets_b,
      points_a[1:5], points_b[1:5]
    from matches join competitions on competitions.id = competition_id order by play_order
  `);
  expect(matches).toEqual(listExpectedMatches(world));

  const rankings = await selectRows(`
    select athlete_id as "athleteId", gender, division, position, points from absolute_rankings
  `);
  expect(new Set(rankings)).toEqual(new Set(world.rankings));
}

/** Returns every row with its transaction id, so that rewriting equal values shows as a change. */
export function dumpTables({ selectRows }: FederationFixture) {
  const tables = [
    ["athletes", "clubs", "competitions", "matches", "rating_snapshots", "absolute_rankings"],
    ["data_version", "crawled_events", "crawled_profiles", "event_search"],
  ].flat();
  const selects = tables.map(
    (table) => `select '${table} ' || xmin || ${table}::text as row from ${table}`,
  );
  return selectRows(`${selects.join(" union all ")} order by 1`);
}
