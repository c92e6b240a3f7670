import type { AthleteRow } from "../athletes/athlete";
import { addCalendarDays } from "../calendar/calendar-day";
import type { HeadToHead } from "../history/head-to-head";
import type { AthleteHistory } from "../history/history";
import {
  calculateWinRate,
  countRecord,
  parseForm,
  type WinLossRecord,
} from "../history/match-record";
import { findMeetings } from "../history/meetings";
import { findPeakSnapshot, findSnapshotInEffect } from "../history/snapshots";
import { orientMatches } from "../matches/athlete-match";
import { calculateStatistic } from "../statistics/statistics";

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 6;
export const TREND_WEEK_COUNT = 12;

/** A higher `value` is better. A "record" is valued by its balance, a "rate" by its percentage. */
export type Figure =
  | { kind: "rating" | "change"; value: number }
  | { kind: "record" | "rate"; value: number; record: WinLossRecord };

const FIGURE_NAMES = [
  "rating",
  "weeklyChange",
  "trend",
  "peak",
  "lastTen",
  "meetings",
  "winRate",
  "stronger",
  "decidingSets",
] as const;
type FigureName = (typeof FIGURE_NAMES)[number];

export interface FigureRow {
  name: FigureName;
  /** One for each athlete; null where there is nothing to count. */
  figures: (Figure | null)[];
  /** Null when no figure is better than another. */
  bestValue: number | null;
}

/** One athlete's meetings with each athlete; undefined where neither history is available. */
export type MeetingsRow = (HeadToHead | undefined)[];

export interface Comparison {
  figureRows: FigureRow[];
  meetingsRows: MeetingsRow[];
}

function createRecordFigure({ wins, losses }: WinLossRecord): Figure | null {
  return wins + losses === 0
    ? null
    : { kind: "record", value: wins - losses, record: { wins, losses } };
}

function createRateFigure({ wins, losses }: WinLossRecord): Figure | null {
  const value = calculateWinRate({ wins, losses });
  return value === null ? null : { kind: "rate", value, record: { wins, losses } };
}

function createChangeFigure(athlete: AthleteRow, value: number | null): Figure | null {
  return athlete.active && value !== null ? { kind: "change", value } : null;
}

/** Returns null when the meetings with any opponent are unknown: a partial total would mislead. */
function createMeetingsFigure(meetingsByOpponent: MeetingsRow): Figure | null {
  if (meetingsByOpponent.includes(undefined)) return null;
  return createRecordFigure(countRecord(meetingsByOpponent.flatMap((cell) => cell?.matches ?? [])));
}

/** Returns the change over TREND_WEEK_COUNT weeks, or since the first snapshot if that is later. */
function calculateTrend({ snapshots }: AthleteHistory): number | null {
  const [first] = snapshots;
  const newest = snapshots.at(-1);
  if (!first || !newest || first === newest) return null;
  const startWeek = addCalendarDays(newest.weekStart, -7 * TREND_WEEK_COUNT);
  const start = findSnapshotInEffect(snapshots, startWeek) ?? first;
  return newest.rating - start.rating;
}

function calculateFigures(
  athlete: AthleteRow,
  history: AthleteHistory | undefined,
  meetingsByOpponent: MeetingsRow,
): Record<FigureName, Figure | null> {
  const matches = orientMatches(history?.matches ?? [], athlete.id);
  const peak = findPeakSnapshot(history?.snapshots ?? []);
  return {
    rating: { kind: "rating", value: athlete.rating },
    weeklyChange: createChangeFigure(athlete, athlete.weeklyChange),
    trend: createChangeFigure(athlete, history ? calculateTrend(history) : null),
    peak: peak ? { kind: "rating", value: peak.rating } : null,
    lastTen: createRecordFigure(parseForm(athlete.form)),
    meetings: createMeetingsFigure(meetingsByOpponent),
    winRate: createRateFigure(countRecord(matches)),
    stronger: createRateFigure(calculateStatistic("stronger", matches)),
    decidingSets: createRateFigure(calculateStatistic("deciding-sets", matches)),
  };
}

function findBestValue(figures: readonly (Figure | null)[]): number | null {
  const values = new Set(figures.flatMap((figure) => figure?.value ?? []));
  return values.size > 1 ? Math.max(...values) : null;
}

/** Compares `athletes`. One whose history is not in `histories` gets the figures of their row. */
export function compareAthletes(
  athletes: readonly AthleteRow[],
  histories: readonly AthleteHistory[],
): Comparison {
  const columns = athletes.map((athlete, athleteIndex) => {
    const history = histories.find((candidate) => candidate.athlete.id === athlete.id);
    const meetingsRow = athletes.map((opponent) =>
      findMeetings(histories, athlete.id, opponent.id),
    );
    const meetingsByOpponent = meetingsRow.filter((_, index) => index !== athleteIndex);
    return { meetingsRow, figures: calculateFigures(athlete, history, meetingsByOpponent) };
  });
  return {
    meetingsRows: columns.map(({ meetingsRow }) => meetingsRow),
    figureRows: FIGURE_NAMES.map((name) => {
      const figures = columns.map((column) => column.figures[name]);
      return { name, figures, bestValue: findBestValue(figures) };
    }),
  };
}
