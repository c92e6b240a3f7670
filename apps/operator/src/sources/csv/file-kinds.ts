import type { CalendarDay } from "@set-a-set/domain";
import type { ImportRecord } from "../../import/records";
import { BOOLEAN, CATEGORY, GENDER, INTEGER, STATE, TEXT, type CellType } from "./cell-types";
import type { CsvRow } from "./csv-row";
import { readMatch } from "./match-row";

export interface FileKind {
  name: string;
  requiredColumns: readonly string[];
  optionalColumns: readonly string[];
  readRecord: (row: CsvRow, dateType: CellType<CalendarDay>) => ImportRecord;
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
