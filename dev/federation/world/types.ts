import type {
  AbsoluteDivision,
  CalendarDay,
  Category,
  EventLevel,
  Gender,
  SetPoints,
  StateCode,
  WeeklyRating,
} from "@set-a-set/domain";
import type { GeneratedClub } from "../generators/clubs";

/** Everything that is true of the made-up federation on `date`, as plain data. */
export interface World {
  date: CalendarDay;
  clubs: GeneratedClub[];
  /** Includes departed athletes and entrants who are on no list. */
  athletes: WorldAthlete[];
  /** The events announced so far, by ascending id. */
  events: WorldEvent[];
  rankings: WorldRankingRow[];
}

export interface WorldAthlete {
  id: number;
  /** The full name in upper case, as on the profile. */
  name: string;
  gender: Gender;
  state: StateCode;
  /** As published, in one of several spellings; empty for an athlete with no club. */
  clubLabel: string;
  birthYear: number;
  rating: number;
  /** The athlete's rating list. Demotions wait for the new season, so it can be above the band. */
  category: Category;
  /** Whether the athlete is on a rating list now. */
  listed: boolean;
  /** The first Monday on the lists; null for an entrant who is never listed. */
  listedFrom: CalendarDay | null;
  /** The first Monday off the lists; null unless the athlete has departed. */
  departedOn: CalendarDay | null;
  /** The first week, then each week in which the rating or the category changed. */
  ratings: WeeklyRating[];
}

export interface WorldEvent {
  id: number;
  name: string;
  level: EventLevel;
  state: StateCode;
  doubles: boolean;
  announcedOn: CalendarDay;
  /** A Saturday. Groups are played on it, and the knockout on the next day. */
  startDate: CalendarDay;
  /** The Monday on which the event's points first counted; null until then. */
  ratedOn: CalendarDay | null;
  categories: WorldCategory[];
}

export interface WorldCategory {
  code: number;
  label: string;
  /** Empty before the draw, like `matches`. */
  entries: WorldEntry[];
  /** By ascending key, which is the order of play. */
  matches: WorldMatch[];
}

export interface WorldEntry {
  athleteId: number;
  /** The full name, or both names of a doubles pair. */
  name: string;
  clubLabel: string;
  rating: number;
}

export interface WorldMatch {
  key: number;
  phase: string;
  date: CalendarDay;
  /** False for a card with no result: the match is in the future, or was cancelled. */
  played: boolean;
  /** A walkover has sets of 11-0, as on the site, and is never rated. */
  walkover: boolean;
  /** Up to seven sets, as published on `World.date`. A result card shows the first five. */
  sets: SetPoints[];
  setsA: number;
  setsB: number;
  a: WorldMatchSide;
  b: WorldMatchSide;
}

export interface WorldMatchSide {
  /** Null while the side is undecided. */
  athleteId: number | null;
  /** The name on the result card: first word, two spaces, last word. */
  cardName: string;
  /** Whether another entrant of the category has the same `cardName`. */
  ambiguous: boolean;
  /** Null until the event is rated, like `ratingChange`. */
  ratingBefore: number | null;
  ratingChange: number | null;
}

export interface WorldRankingRow {
  athleteId: number;
  gender: Gender;
  division: AbsoluteDivision;
  position: number;
  points: number;
}
