import type { CalendarDay, SetPoints } from "@set-a-set/domain";
import type { World, WorldEvent, WorldMatch } from "./types";

export interface ProfileEventRow {
  date: CalendarDay;
  eventName: string;
  ratingBefore: number;
  ratingChange: number;
}

export interface ProfileMatchRow extends ProfileEventRow {
  /** With the profile's athlete as side A. */
  sets: SetPoints[];
  opponentName: string;
}

/** An athlete's rated events and matches, newest first. */
export interface Profile {
  events: ProfileEventRow[];
  matches: ProfileMatchRow[];
}

function createMatchRows(match: WorldMatch, eventName: string): [number, ProfileMatchRow][] {
  const flippedSets = match.sets.map((set) => ({ pointsA: set.pointsB, pointsB: set.pointsA }));
  const sides = [
    { ...match.a, sets: match.sets, opponentName: match.b.cardName },
    { ...match.b, sets: flippedSets, opponentName: match.a.cardName },
  ];
  return sides.flatMap(({ athleteId, ratingBefore, ratingChange, sets, opponentName }) => {
    if (athleteId === null || ratingBefore === null || ratingChange === null) return [];
    const row = { date: match.date, eventName, ratingBefore, ratingChange, sets, opponentName };
    return [[athleteId, row]];
  });
}

function groupMatchRows(event: WorldEvent): Map<number, ProfileMatchRow[]> {
  const rowsByAthlete = new Map<number, ProfileMatchRow[]>();
  const matches = event.categories.flatMap((category) => category.matches);
  for (const [athleteId, row] of matches.flatMap((match) => createMatchRows(match, event.name))) {
    rowsByAthlete.set(athleteId, [...(rowsByAthlete.get(athleteId) ?? []), row]);
  }
  return rowsByAthlete;
}

function sumMatchRows(event: WorldEvent, rows: readonly ProfileMatchRow[]): ProfileEventRow {
  return {
    date: event.startDate,
    eventName: event.name,
    ratingBefore: rows[0]?.ratingBefore ?? 0,
    ratingChange: rows.reduce((sum, row) => sum + row.ratingChange, 0),
  };
}

/** Returns the profile of each athlete who has a rated match, by athlete id. */
export function createProfiles(world: World): Map<number, Profile> {
  const profiles = new Map<number, Profile>();
  const events = world.events.toSorted((left, right) =>
    right.startDate.localeCompare(left.startDate),
  );
  for (const event of events) {
    for (const [athleteId, rows] of groupMatchRows(event)) {
      const profile = profiles.get(athleteId) ?? { events: [], matches: [] };
      profile.events.push(sumMatchRows(event, rows));
      profile.matches.push(...rows.toReversed());
      profiles.set(athleteId, profile);
    }
  }
  return profiles;
}
