import type { CalendarDay } from "../calendar/calendar-day";
import type { Category, Gender } from "./categories";
import type { Club } from "./club";
import type { StateCode } from "./states";

export interface Athlete {
  /** Equal to `federationId`, so that a rebuilt database keeps the ids stored on phones valid. */
  id: string;
  federationId: string;
  name: string;
  gender: Gender;
  clubId: string | null;
  state: StateCode | null;
  category: Category;
  rating: number;
  /** Position by rating among the active athletes of the same gender; null when inactive. */
  nationalRank: number | null;
  active: boolean;
  updatedAt: string;
}

/** Everything that the directory holds about one athlete. */
export interface AthleteRow extends Athlete {
  club: Club | null;
  /** Newest snapshot minus the previous one; null when there is no previous snapshot. */
  weeklyChange: number | null;
  /** Results of the last ten counted matches, newest first, such as "WWLW". */
  form: string;
  lastPlayedOn: CalendarDay | null;
}
