import {
  addCalendarDays,
  countDaysBetween,
  toCalendarDay,
  toLocalDate,
  type CalendarDay,
  type RatingBand,
  type RatingSnapshot,
} from "@set-a-set/domain";
import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";

export const GRAPH_HEIGHT = 196;
export const GRAPH_PADDING = { top: 12, right: 20, bottom: 26, left: 40 };
const RATING_MARGIN = 20;
const DAYS_PER_WEEK = 7;
const MIN_TICK_SPACING = 40;
const MIN_THRESHOLD_SPACING = 14;
/** A week is about five points wide, so a touch this near a week with a change selects it. */
const SNAP_DISTANCE = 10;
const MAX_DAY_COUNT_FOR_WEEK_TICKS = 70;
const MONTHS_PER_TICK = [1, 2, 3, 6, 12, 24, 60, 120];

export type Series = readonly RatingSnapshot[];

export interface GraphWeek {
  weekStart: CalendarDay;
  /** Days since the first week of the graph. */
  dayOffset: number;
  hasChange: boolean;
}

export interface GraphLayout {
  width: number;
  /** `x` is in day offsets and `y` in rating points. */
  domain: { x: [number, number]; y: [number, number] };
  getX: (dayOffset: number) => number;
  getY: (rating: number) => number;
}

export interface DateTick {
  day: CalendarDay;
  dayOffset: number;
  unit: "week" | "month" | "year";
}

/** Returns the weeks in which any of `seriesList` has a snapshot, oldest first. */
export function listGraphWeeks(seriesList: readonly Series[]): GraphWeek[] {
  const snapshots = seriesList.flat();
  const weekStarts = [...new Set(snapshots.map((snapshot) => snapshot.weekStart))].sort();
  const changedWeekStarts = new Set(
    snapshots.filter((snapshot) => snapshot.change).map((snapshot) => snapshot.weekStart),
  );
  return weekStarts.map((weekStart) => ({
    weekStart,
    dayOffset: countDaysBetween(weekStarts[0] ?? weekStart, weekStart),
    hasChange: changedWeekStarts.has(weekStart),
  }));
}

function getRatingDomain(seriesList: readonly Series[]): [number, number] {
  const ratings = seriesList.flat().map((snapshot) => snapshot.rating);
  return [Math.min(...ratings) - RATING_MARGIN, Math.max(...ratings) + RATING_MARGIN];
}

export function createGraphLayout(
  seriesList: readonly Series[],
  weeks: readonly GraphWeek[],
  width: number,
): GraphLayout {
  const [minRating, maxRating] = getRatingDomain(seriesList);
  const dayCount = weeks.at(-1)?.dayOffset ?? 0;
  const [minOffset, maxOffset] = dayCount === 0 ? [-1, 1] : [0, dayCount];
  const { top, right, bottom, left } = GRAPH_PADDING;
  const xScale = (width - left - right) / (maxOffset - minOffset);
  const yScale = (GRAPH_HEIGHT - top - bottom) / (maxRating - minRating);
  return {
    width,
    domain: { x: [minOffset, maxOffset], y: [minRating, maxRating] },
    getX: (dayOffset) => left + (dayOffset - minOffset) * xScale,
    getY: (rating) => top + (maxRating - rating) * yScale,
  };
}

/** Returns the week that a touch at `x` selects. */
export function findWeekAt(
  weeks: readonly GraphWeek[],
  layout: GraphLayout,
  x: number,
): GraphWeek | undefined {
  const getDistance = (week: GraphWeek): number => Math.abs(layout.getX(week.dayOffset) - x);
  const nearestFirst = [...weeks].sort((left, right) => getDistance(left) - getDistance(right));
  const changedWeek = nearestFirst.find((week) => week.hasChange);
  return changedWeek && getDistance(changedWeek) <= SNAP_DISTANCE ? changedWeek : nearestFirst[0];
}

function listWeekTicks(start: CalendarDay, dayCount: number, maxCount: number): DateTick[] {
  // A week's label is wider than a month's.
  const step = Math.ceil((dayCount / DAYS_PER_WEEK + 1) / (maxCount - 1)) * DAYS_PER_WEEK;
  return Array.from({ length: Math.floor(dayCount / step) + 1 }, (_, index) => ({
    day: addCalendarDays(start, index * step),
    dayOffset: index * step,
    unit: "week",
  }));
}

function listMonthTicks(start: CalendarDay, end: CalendarDay, maxCount: number): DateTick[] {
  const interval = { start: toLocalDate(start), end: toLocalDate(end) };
  const months = eachMonthOfInterval(interval).filter((month) => month >= interval.start);
  const step = MONTHS_PER_TICK.find((count) => months.length <= count * maxCount) ?? months.length;
  return months
    .filter((month) => (month.getFullYear() * 12 + month.getMonth()) % step === 0)
    .map((month) => ({
      day: toCalendarDay(month),
      dayOffset: countDaysBetween(start, toCalendarDay(month)),
      unit: month.getMonth() === 0 ? "year" : "month",
    }));
}

/** Returns as many evenly spaced weeks, months or years as fit in `width`. */
export function listDateTicks(weeks: readonly GraphWeek[], width: number): DateTick[] {
  const [firstWeek] = weeks;
  const lastWeek = weeks.at(-1);
  if (!firstWeek || !lastWeek) return [];
  const axisWidth = width - GRAPH_PADDING.left - GRAPH_PADDING.right;
  const maxCount = Math.max(Math.floor(axisWidth / MIN_TICK_SPACING), 2);
  return lastWeek.dayOffset <= MAX_DAY_COUNT_FOR_WEEK_TICKS
    ? listWeekTicks(firstWeek.weekStart, lastWeek.dayOffset, maxCount)
    : listMonthTicks(firstWeek.weekStart, lastWeek.weekStart, maxCount);
}

/** Returns the `bands` whose threshold is on the y-axis. The lowest band has no threshold. */
export function listBandsInRange(
  bands: readonly RatingBand[],
  seriesList: readonly Series[],
): RatingBand[] {
  const [minRating, maxRating] = getRatingDomain(seriesList);
  return bands.filter(
    (band) => band.minRating > Math.max(minRating, 0) && band.minRating <= maxRating,
  );
}

/** Returns the `bands` (highest first) that have room for a label. */
export function listVisibleBands(bands: readonly RatingBand[], layout: GraphLayout): RatingBand[] {
  const visibleBands: RatingBand[] = [];
  let previousY = -Infinity;
  for (const band of bands) {
    const y = layout.getY(band.minRating);
    if (y - previousY < MIN_THRESHOLD_SPACING) continue;
    visibleBands.push(band);
    previousY = y;
  }
  return visibleBands;
}
