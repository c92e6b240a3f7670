import type { AthleteRow } from "../athletes/athlete";
import type { Category, Gender } from "../athletes/categories";
import type { StateCode } from "../athletes/states";
import type { CalendarDay } from "../calendar/calendar-day";

export interface AthleteFilter {
  gender?: Gender;
  category?: Category;
  state?: StateCode;
  /** Keeps the athletes who played on or after this day. */
  playedSince?: CalendarDay;
}

export function matchesFilter(athlete: AthleteRow, filter: AthleteFilter): boolean {
  return (
    (!filter.gender || athlete.gender === filter.gender) &&
    (!filter.category || athlete.category === filter.category) &&
    (!filter.state || athlete.state === filter.state) &&
    (!filter.playedSince || (athlete.lastPlayedOn ?? "") >= filter.playedSince)
  );
}
