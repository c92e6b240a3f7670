import {
  addCalendarDays,
  createSnapshots,
  getCategoryForRating,
  type AthleteHistory,
  type AthleteRow,
  type CalendarDay,
  type Match,
} from "../src";

export function createAthleteRow({ id = "1", ...fields }: Partial<AthleteRow> = {}): AthleteRow {
  return {
    id,
    federationId: id,
    name: `Athlete ${id}`,
    gender: "M",
    clubId: null,
    club: null,
    state: "SP",
    category: "G",
    rating: 1000,
    nationalRank: 1,
    active: true,
    updatedAt: "2025-03-17T07:00:00.000Z",
    weeklyChange: null,
    form: "",
    lastPlayedOn: null,
    ...fields,
  };
}

export interface HistoryOptions extends Partial<AthleteRow> {
  /** One rating a week, oldest first, ending in `lastWeekStart`. */
  ratings?: number[];
  lastWeekStart?: CalendarDay;
  matches?: Match[];
}

/** Builds a history whose row agrees with its newest snapshot. */
export function createHistory({
  id = "1",
  gender = "M",
  ratings = [1000],
  lastWeekStart = "2025-03-17",
  matches = [],
  ...fields
}: HistoryOptions = {}): AthleteHistory {
  const snapshots = createSnapshots(
    id,
    ratings.map((rating, index) => ({
      weekStart: addCalendarDays(lastWeekStart, 7 * (index + 1 - ratings.length)),
      rating,
      category: getCategoryForRating(gender, rating),
    })),
  );
  const { rating, category, change } = snapshots.at(-1)!;
  const athlete = createAthleteRow({
    id,
    gender,
    rating,
    category,
    weeklyChange: change,
    ...fields,
  });
  return { athlete, absoluteRankings: [], matches, snapshots };
}
