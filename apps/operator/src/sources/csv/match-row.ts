import { countSets, getWinnerSide, type CalendarDay, type SetCounts } from "@set-a-set/domain";
import type { MatchRecord, MatchSideRecord } from "../../import/records";
import { ID, INTEGER, SIDE, TEXT, type CellType } from "./cell-types";
import { InvalidRowError, type CsvRow } from "./csv-row";
import { SCORE, type ScoreCell } from "./score-cell";

/** The sets that win a best of three, five or seven. */
const WINNING_SET_COUNTS = [2, 3, 4];
const EMPTY_SCORE: ScoreCell = { outcome: "completed", sets: [] };

type SideColumns = Record<keyof MatchSideRecord, string>;

function getSideColumns(suffix: "a" | "b"): SideColumns {
  return {
    id: `athlete_${suffix}`,
    name: `name_${suffix}`,
    ratingBefore: `rating_before_${suffix}`,
    ratingChange: `rating_change_${suffix}`,
    ratedWeek: `rated_week_${suffix}`,
  };
}

const COLUMNS_A = getSideColumns("a");
const COLUMNS_B = getSideColumns("b");

function readSide(
  row: CsvRow,
  columns: SideColumns,
  dateType: CellType<CalendarDay>,
): MatchSideRecord {
  return {
    id: row.readOptional(columns.id, INTEGER),
    name: row.readOptional(columns.name, TEXT),
    ratingBefore: row.readOptional(columns.ratingBefore, INTEGER),
    ratingChange: row.readOptional(columns.ratingChange, INTEGER),
    ratedWeek: row.readOptional(columns.ratedWeek, dateType),
  };
}

/** A lone "3x1" is the set count, unless `givenCounts` differ or the match was abandoned. */
function readScore(row: CsvRow, givenCounts: Partial<SetCounts>): ScoreCell {
  const score = row.readOptional("sets", SCORE) ?? EMPTY_SCORE;
  const [pair] = score.sets;
  if (!pair || score.sets.length > 1 || score.setCounts || score.outcome === "retirement")
    return score;
  const { pointsA: setsA, pointsB: setsB } = pair;
  const isSetCount =
    WINNING_SET_COUNTS.includes(Math.max(setsA, setsB)) &&
    (givenCounts.setsA ?? setsA) === setsA &&
    (givenCounts.setsB ?? setsB) === setsB;
  return isSetCount ? { ...score, sets: [], setCounts: { setsA, setsB } } : score;
}

export function readMatch(row: CsvRow, dateType: CellType<CalendarDay>): MatchRecord {
  const givenCounts = {
    setsA: row.readOptional("sets_a", INTEGER),
    setsB: row.readOptional("sets_b", INTEGER),
  };
  const { outcome, sets, setCounts } = readScore(row, givenCounts);
  const givenWinner = row.readOptional("winner", SIDE);
  if (outcome === "retirement" && !givenWinner) {
    throw new InvalidRowError("winner is empty, and the sets of a retirement do not determine it");
  }
  const cellCounts = setCounts ?? countSets(sets);
  const { setsA = cellCounts.setsA, setsB = cellCounts.setsB } = givenCounts;
  return {
    kind: "match",
    location: row.location,
    id: row.readOptional("match_id", ID),
    eventId: row.readOptional("event_id", ID),
    competitionName: row.readRequired("competition", TEXT),
    level: row.readOptional("level", TEXT),
    eventCategory: row.readOptional("event_category", TEXT),
    phase: row.readOptional("phase", TEXT),
    date: row.readRequired("date", dateType),
    athleteA: readSide(row, COLUMNS_A, dateType),
    athleteB: readSide(row, COLUMNS_B, dateType),
    sets: outcome === "walkover" ? [] : sets,
    walkover: outcome === "walkover",
    setsA,
    setsB,
    isSetCountDerived: (givenCounts.setsA ?? givenCounts.setsB ?? setCounts) === undefined,
    winnerSide: givenWinner ?? getWinnerSide({ setsA, setsB }),
    isWinnerDerived: givenWinner === undefined,
  };
}
