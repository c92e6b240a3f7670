import type { CalendarDay } from "../calendar/calendar-day";

export type Side = "A" | "B";

export interface Competition {
  id: string;
  name: string;
  startDate: CalendarDay;
  endDate: CalendarDay;
  season: number;
  /** Empty until the operator imports it. */
  level: string;
}

export interface SetPoints {
  pointsA: number;
  pointsB: number;
}

export interface SetScore extends SetPoints {
  matchId: string;
  setNo: number;
}

/** One side of a match. `id` is null for a name-only athlete; every field is null for a hidden one. */
export interface MatchAthlete {
  id: string | null;
  name: string | null;
  ratingBefore: number | null;
  ratingChange: number | null;
  /** `weekStart` of the first snapshot that includes `ratingChange`. */
  ratedWeek: CalendarDay | null;
}

export interface Match {
  id: string;
  competitionId: string;
  date: CalendarDay;
  athleteAId: string | null;
  athleteBId: string | null;
  winnerId: string | null;
  winnerSide: Side | null;
  walkover: boolean;
  setsA: number;
  setsB: number;
  /** Empty for a walkover. */
  sets: SetScore[];
  flagged: boolean;
  competition: Pick<Competition, "id" | "name">;
  eventCategory: string | null;
  phase: string | null;
  athleteA: MatchAthlete;
  athleteB: MatchAthlete;
}

/** A walkover or a match with no winner is listed everywhere and counted nowhere. */
export function isCountedMatch(match: Pick<Match, "walkover" | "winnerSide">): boolean {
  return !match.walkover && match.winnerSide !== null;
}
