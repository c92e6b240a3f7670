import type {
  AbsoluteDivision,
  CalendarDay,
  Category,
  Gender,
  Side,
  StateCode,
  SyncRun,
} from "@set-a-set/domain";
import type { Generated } from "kysely";
import type { ImportSchema } from "./import-schema";

export interface ClubTable {
  id: string;
  name: string;
  city: Generated<string>;
  state: StateCode | null;
}

export interface AthleteTable {
  /** The federation's number for the athlete. */
  id: number;
  name: string;
  gender: Gender;
  club_id: string | null;
  state: StateCode | null;
  category: Category;
  rating: number;
  active: boolean;
  updated_at: Date;
  weekly_change: number | null;
  form: Generated<string>;
  last_played_on: CalendarDay | null;
}

export interface HiddenAthleteTable {
  athlete_id: number;
  hidden_at: Generated<Date>;
}

export interface CompetitionTable {
  id: string;
  name: string;
  start_date: CalendarDay;
  end_date: CalendarDay;
  season: number;
  level: Generated<string>;
}

export interface MatchTable {
  id: string;
  competition_id: string;
  date: CalendarDay;
  /** Orders the matches of one day: the federation's match key or a file's row order. */
  play_order: number;
  event_category: string | null;
  phase: string | null;
  athlete_a_id: number | null;
  athlete_b_id: number | null;
  /** An event's number for a side that no list confirms. Never served; it links and hides. */
  unlisted_id_a: number | null;
  unlisted_id_b: number | null;
  /** The name as published; readers prefer the athlete's own row when the side has an id. */
  name_a: string | null;
  name_b: string | null;
  winner_side: Side | null;
  walkover: boolean;
  flagged: boolean;
  sets_a: number;
  sets_b: number;
  /** Side A's points in each set. */
  points_a: number[];
  points_b: number[];
  rating_before_a: number | null;
  rating_before_b: number | null;
  rating_change_a: number | null;
  rating_change_b: number | null;
  /** `week_start` of the first snapshot that includes `rating_change_a`. */
  rated_week_a: CalendarDay | null;
  rated_week_b: CalendarDay | null;
}

export interface RatingSnapshotTable {
  athlete_id: number;
  week_start: CalendarDay;
  rating: number;
  category: Category;
}

export interface AbsoluteRankingTable {
  athlete_id: number;
  gender: Gender;
  division: AbsoluteDivision;
  position: number;
  points: number;
}

export interface SyncRunTable {
  id: Generated<number>;
  started_at: Date;
  finished_at: Date | null;
  status: SyncRun["status"];
  rows_changed: Generated<number>;
  /** Served by the API, so it must name no host, path or secret. */
  error: string | null;
}

/** One row, replaced in the same transaction as any change that readers can see. */
export interface DataVersionTable {
  version: string;
}

export interface Schema extends ImportSchema {
  clubs: ClubTable;
  athletes: AthleteTable;
  hidden_athletes: HiddenAthleteTable;
  competitions: CompetitionTable;
  matches: MatchTable;
  rating_snapshots: RatingSnapshotTable;
  absolute_rankings: AbsoluteRankingTable;
  sync_runs: SyncRunTable;
  data_version: DataVersionTable;
}
