import {
  countDaysBetween,
  createClubId,
  findScoreError,
  getWeekStart,
  parseClubLabel,
  type CalendarDay,
  type Score,
} from "@set-a-set/domain";
import memoize from "memoize";
import type {
  AthleteRecord,
  ClubRecord,
  ImportRecord,
  MatchRecord,
  ProfileEvent,
  ProfileMatch,
  ProfileRecord,
} from "../import/records";
import { sortByRatingOrder } from "./rating-order";
import type { StagingTable } from "./staging-tables";

/** An undefined value is stored as null. */
export type ColumnValues = Record<string, string | number | boolean | number[] | null | undefined>;

export interface StagedRow {
  table: StagingTable;
  values: ColumnValues;
}

// Millions of rows share a few hundred days; validation bounds the cache to about 30,000.
const getCachedWeekStart = memoize(getWeekStart);

function convertScore(score: Score): ColumnValues {
  const sets = score.walkover ? [] : score.sets;
  return {
    sets_a: score.setsA,
    sets_b: score.setsB,
    points_a: sets.map((set) => set.pointsA),
    points_b: sets.map((set) => set.pointsB),
    flagged: findScoreError(score) !== null,
  };
}

function convertAthlete(athlete: AthleteRecord, today: CalendarDay): ColumnValues {
  const club = parseClubLabel(athlete.clubLabel);
  return {
    location: athlete.location,
    id: athlete.id,
    name: athlete.name,
    gender: athlete.gender,
    club_id: club?.id,
    club_name: club?.name,
    club_state: club?.state,
    state: athlete.state,
    category: athlete.category,
    rating: athlete.rating,
    active: athlete.active,
    week_start: getCachedWeekStart(athlete.week ?? today),
  };
}

function convertClub(club: ClubRecord): ColumnValues {
  const label = parseClubLabel(club.name);
  const state = club.state ?? label?.state ?? null;
  // A suffix that differs from the `state` column is part of the name.
  const name = label?.state === state ? label.name : club.name;
  const id = createClubId(name, state);
  return { location: club.location, id, name, state, city: club.city || null };
}

function convertMatch(match: MatchRecord): ColumnValues {
  const { athleteA, athleteB } = match;
  return {
    location: match.location,
    id: match.id || null,
    play_order: match.playOrder,
    competition_id: match.eventId || null,
    competition_name: match.competitionName,
    level: match.level || null,
    event_category: match.eventCategory || null,
    phase: match.phase || null,
    date: match.date,
    athlete_a_id: athleteA.id,
    athlete_b_id: athleteB.id,
    name_a: athleteA.name || null,
    name_b: athleteB.name || null,
    rating_before_a: athleteA.ratingBefore,
    rating_before_b: athleteB.ratingBefore,
    rating_change_a: athleteA.ratingChange,
    rating_change_b: athleteB.ratingChange,
    rated_week_a: athleteA.ratedWeek && getCachedWeekStart(athleteA.ratedWeek),
    rated_week_b: athleteB.ratedWeek && getCachedWeekStart(athleteB.ratedWeek),
    winner_side: match.winnerSide,
    is_winner_derived: match.isWinnerDerived,
    is_set_count_derived: match.isSetCountDerived,
    walkover: match.walkover,
    ...convertScore(match),
  };
}

/** Event names repeat from year to year, so the nearest date decides. */
function findEvent(events: readonly ProfileEvent[], match: ProfileMatch): ProfileEvent | undefined {
  const getDistance = (event: ProfileEvent): number =>
    Math.abs(countDaysBetween(event.date, match.date));
  return events
    .filter((event) => event.eventName === match.eventName)
    .sort((left, right) => getDistance(left) - getDistance(right))[0];
}

function convertProfile(profile: ProfileRecord): StagedRow[] {
  const { athleteId, name, state, matches } = profile;
  const events = sortByRatingOrder(profile.events);
  const eventRows = events.map((event): StagedRow => {
    const values = {
      athlete_id: athleteId,
      event_date: event.date,
      rating_before: event.ratingBefore,
      rating_after_event: event.ratingAfter,
    };
    return { table: "staged_profile_events", values };
  });
  const matchRows = matches.map((match): StagedRow => {
    const event = findEvent(events, match);
    const values = {
      athlete_id: athleteId,
      date: match.date,
      opponent_name: match.opponentName || null,
      event_name: match.eventName,
      event_date: event?.date ?? match.date,
      rating_after_event: event?.ratingAfter,
      rating_before: match.ratingBefore,
      rating_change: match.ratingChange,
      ...convertScore({ ...match, walkover: match.sets.length === 0 }),
    };
    return { table: "staged_profile_matches", values };
  });
  const values = { athlete_id: athleteId, name, state };
  return [{ table: "staged_profiles", values }, ...eventRows, ...matchRows];
}

/** Converts a validated `record` to its rows in the staging tables. */
export function convertToStagedRows(record: ImportRecord, today: CalendarDay): StagedRow[] {
  switch (record.kind) {
    case "rejection": {
      const { listedAthleteId, matchId } = record;
      if (listedAthleteId === undefined && matchId === undefined) return [];
      const values = { athlete_id: listedAthleteId, match_id: matchId };
      return [{ table: "staged_rejections", values }];
    }
    case "athlete":
      return [{ table: "staged_athletes", values: convertAthlete(record, today) }];
    case "club":
      return [{ table: "staged_clubs", values: convertClub(record) }];
    case "match":
      return [{ table: "staged_matches", values: convertMatch(record) }];
    case "profile":
      return convertProfile(record);
    case "rating": {
      const { location, athleteId, rating, category } = record;
      const weekStart = getCachedWeekStart(record.week);
      const values = { location, athlete_id: athleteId, week_start: weekStart, rating, category };
      return [{ table: "staged_ratings", values }];
    }
    case "absolute-list": {
      const { gender, division } = record;
      return [{ table: "staged_absolute_lists", values: { gender, division } }];
    }
    case "absolute-entry": {
      const { location, athleteId, gender, division, position, points } = record;
      const values = { location, athlete_id: athleteId, gender, division, position, points };
      return [{ table: "staged_absolute_entries", values }];
    }
  }
}
