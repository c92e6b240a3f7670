import type {
  AbsoluteDivision,
  CalendarDay,
  Category,
  Gender,
  Score,
  SetPoints,
  Side,
  StateCode,
} from "@set-a-set/domain";

interface Located {
  /** Where the operator finds the row, such as "matches.csv, line 12". */
  location: string;
}

/** A row that the source could not read. It is reported, and the run goes on. */
export interface Rejection extends Located {
  cause: string;
}

export interface RejectionRecord extends Rejection {
  kind: "rejection";
  /** Set for a rating list's row: the athlete is still listed, and keeps their stored values. */
  listedAthleteId?: number;
  /** Set for a result card: the match is still published, and keeps its stored values. */
  matchId?: string;
}

/** A row of a rating list or of an athletes file. */
export interface AthleteRecord extends Located {
  kind: "athlete";
  id: number;
  name: string;
  gender: Gender;
  /** As published, state suffix included; empty for no club. */
  clubLabel: string;
  category: Category;
  rating: number;
  state?: StateCode;
  active?: boolean;
  /** A day in the week of `rating`; the current week by default. */
  week?: CalendarDay;
}

export interface ClubRecord extends Located {
  kind: "club";
  name: string;
  state?: StateCode;
  city?: string;
}

export interface RatingRecord extends Located {
  kind: "rating";
  athleteId: number;
  week: CalendarDay;
  rating: number;
  category?: Category;
}

export interface MatchSideRecord {
  /** The federation number that the source gives. Publishing decides whether to accept it. */
  id?: number;
  /** The fullest name that the source has for this side. */
  name?: string;
  ratingBefore?: number;
  ratingChange?: number;
  ratedWeek?: CalendarDay;
}

/** An absent optional field keeps its stored value. `sets` is empty for a walkover. */
export interface MatchRecord extends Located, Score {
  kind: "match";
  /** The federation's match key or a file's `match_id`. */
  id?: string;
  /** The federation's match key; the order of staging by default. */
  playOrder?: number;
  eventId?: string;
  competitionName: string;
  level?: string;
  eventCategory?: string;
  phase?: string;
  date: CalendarDay;
  athleteA: MatchSideRecord;
  athleteB: MatchSideRecord;
  winnerSide: Side | null;
  /** True if the source left the value out, so that it was derived from `sets`. */
  isWinnerDerived?: boolean;
  isSetCountDerived?: boolean;
}

export interface ProfileEvent {
  date: CalendarDay;
  eventName: string;
  ratingBefore: number;
  ratingAfter: number;
}

/** The athlete may be on either side of the score. `sets` holds only the sets that were played. */
export interface ProfileMatch {
  date: CalendarDay;
  eventName: string;
  opponentName: string;
  ratingBefore: number;
  ratingChange: number;
  setsA: number;
  setsB: number;
  /** Empty for a walkover. */
  sets: readonly SetPoints[];
}

export interface ProfileRecord extends Located {
  kind: "profile";
  athleteId: number;
  name: string;
  state?: StateCode;
  /** Newest first, as published. */
  events: readonly ProfileEvent[];
  matches: readonly ProfileMatch[];
}

/** States that one Ranking Absoluto list was read whole, so its entries replace the stored ones. */
export interface AbsoluteListRecord extends Located {
  kind: "absolute-list";
  gender: Gender;
  division: AbsoluteDivision;
}

export interface AbsoluteEntryRecord extends Located {
  kind: "absolute-entry";
  gender: Gender;
  division: AbsoluteDivision;
  athleteId: number;
  position: number;
  points: number;
}

/** Text may be raw: validation collapses whitespace and converts names to title case. */
export type ImportRecord =
  | RejectionRecord
  | AthleteRecord
  | ClubRecord
  | RatingRecord
  | MatchRecord
  | ProfileRecord
  | AbsoluteListRecord
  | AbsoluteEntryRecord;
