import { getWinnerSide, type CalendarDay } from "@set-a-set/domain";
import type { ImportRecord, MatchRecord, MatchSideRecord } from "../../import/records";
import {
  BOOLEAN,
  CATEGORY,
  GENDER,
  ID,
  INTEGER,
  SIDE,
  STATE,
  TEXT,
  type CellType,
} from "./cell-types";
import type { CsvRow } from "./csv-row";
import { SCORE } from "./score-cell";

export interface FileKind {
  name: string;
  requiredColumns: readonly string[];
  optionalColumns: readonly string[];
  readRecord: (row: CsvRow, dateType: CellType<CalendarDay>) => ImportRecord;
}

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

function readMatch(row: CsvRow, dateType: CellType<CalendarDay>): MatchRecord {
  const score = row.readOptional("sets", SCORE);
  const setsA = row.readOptional("sets_a", INTEGER) ?? score?.setsA ?? 0;
  const setsB = row.readOptional("sets_b", INTEGER) ?? score?.setsB ?? 0;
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
    sets: score?.sets ?? [],
    walkover: score?.walkover ?? false,
    setsA,
    setsB,
    winnerSide: row.readOptional("winner", SIDE) ?? getWinnerSide({ setsA, setsB }),
  };
}

export const FILE_KINDS: readonly FileKind[] = [
  {
    name: "matches",
    requiredColumns: ["competition", "date", "athlete_a", "athlete_b", "sets"],
    // prettier-ignore
    optionalColumns: [
      "match_id", "event_id", "level", "event_category", "phase", "sets_a", "sets_b", "winner",
      "name_a", "rating_before_a", "rating_change_a", "rated_week_a",
      "name_b", "rating_before_b", "rating_change_b", "rated_week_b",
    ],
    readRecord: readMatch,
  },
  {
    name: "ratings",
    requiredColumns: ["federation_id", "week_start", "rating"],
    optionalColumns: ["category"],
    readRecord: (row, dateType) => ({
      kind: "rating",
      location: row.location,
      athleteId: row.readRequired("federation_id", INTEGER),
      week: row.readRequired("week_start", dateType),
      rating: row.readRequired("rating", INTEGER),
      category: row.readOptional("category", CATEGORY),
    }),
  },
  {
    name: "athletes",
    requiredColumns: ["federation_id", "name", "gender", "club", "state", "category", "rating"],
    optionalColumns: ["active", "week"],
    readRecord: (row, dateType) => ({
      kind: "athlete",
      location: row.location,
      id: row.readRequired("federation_id", INTEGER),
      name: row.readRequired("name", TEXT),
      gender: row.readRequired("gender", GENDER),
      clubLabel: row.readOptional("club", TEXT) ?? "",
      state: row.readOptional("state", STATE),
      category: row.readRequired("category", CATEGORY),
      rating: row.readRequired("rating", INTEGER),
      active: row.readOptional("active", BOOLEAN),
      week: row.readOptional("week", dateType),
    }),
  },
  {
    name: "clubs",
    requiredColumns: ["name", "state", "city"],
    optionalColumns: [],
    readRecord: (row) => ({
      kind: "club",
      location: row.location,
      name: row.readRequired("name", TEXT),
      state: row.readOptional("state", STATE),
      city: row.readOptional("city", TEXT),
    }),
  },
];
