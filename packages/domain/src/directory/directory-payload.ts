import type { AbsoluteDivision, AbsoluteRankingEntry } from "../athletes/absolute-ranking";
import type { AthleteRow } from "../athletes/athlete";
import type { Category, Gender } from "../athletes/categories";
import type { Club } from "../athletes/club";
import type { StateCode } from "../athletes/states";
import type { CalendarDay } from "../calendar/calendar-day";
import { groupBy } from "../collections/group-by";
import { compareText, foldText } from "../text/fold";
import {
  encodeDictionaryColumn,
  readCell,
  readDictionaryCell,
  type DictionaryColumn,
} from "./columns";

/** The stored fields of an athlete; `buildDirectory` derives the rest of the row. */
export type DirectoryRecord = Omit<AthleteRow, "federationId" | "nationalRank" | "club">;

export interface DirectorySource {
  dataVersion: string;
  clubs: Club[];
  athletes: DirectoryRecord[];
  absoluteRankings: AbsoluteRankingEntry[];
}

interface AthleteColumns {
  id: number[];
  name: string[];
  gender: Gender[];
  clubId: DictionaryColumn<string | null>;
  state: (StateCode | null)[];
  category: Category[];
  rating: number[];
  active: boolean[];
  updatedAt: DictionaryColumn<string>;
  weeklyChange: (number | null)[];
  form: string[];
  lastPlayedOn: DictionaryColumn<CalendarDay | null>;
}

interface AbsoluteRankingColumns {
  athleteId: number[];
  gender: Gender[];
  division: AbsoluteDivision[];
  position: number[];
  points: number[];
}

/** The directory as it is sent to, and saved on, the phone. Columns compress better than rows. */
export interface DirectoryPayload {
  dataVersion: string;
  clubs: Club[];
  /** Ordered by rating, name and id, so that the phone never sorts. */
  athletes: AthleteColumns;
  /** Ordered by position. */
  absoluteRankings: AbsoluteRankingColumns;
}

function sortByName(records: readonly DirectoryRecord[]): DirectoryRecord[] {
  return records
    .map((record) => ({ record, foldedName: foldText(record.name) }))
    .sort(
      (left, right) =>
        compareText(left.foldedName, right.foldedName) ||
        Number(left.record.id) - Number(right.record.id),
    )
    .map(({ record }) => record);
}

/** Sorts one rating at a time, so that few folded names are in memory at once. */
function sortRecords(records: readonly DirectoryRecord[]): DirectoryRecord[] {
  return [...groupBy(records, (record) => record.rating)]
    .sort(([left], [right]) => right - left)
    .flatMap(([, ties]) => sortByName(ties));
}

export function encodeDirectory(source: DirectorySource): DirectoryPayload {
  const records = sortRecords(source.athletes);
  const entries = [...source.absoluteRankings].sort(
    (left, right) => left.position - right.position,
  );
  return {
    dataVersion: source.dataVersion,
    clubs: source.clubs,
    athletes: {
      id: records.map((record) => Number(record.id)),
      name: records.map((record) => record.name),
      gender: records.map((record) => record.gender),
      clubId: encodeDictionaryColumn(records.map((record) => record.clubId)),
      state: records.map((record) => record.state),
      category: records.map((record) => record.category),
      rating: records.map((record) => record.rating),
      active: records.map((record) => record.active),
      updatedAt: encodeDictionaryColumn(records.map((record) => record.updatedAt)),
      weeklyChange: records.map((record) => record.weeklyChange),
      form: records.map((record) => record.form),
      lastPlayedOn: encodeDictionaryColumn(records.map((record) => record.lastPlayedOn)),
    },
    absoluteRankings: {
      athleteId: entries.map((entry) => Number(entry.athleteId)),
      gender: entries.map((entry) => entry.gender),
      division: entries.map((entry) => entry.division),
      position: entries.map((entry) => entry.position),
      points: entries.map((entry) => entry.points),
    },
  };
}

/** Decodes the athlete at `index`. `nationalRank` is left null for the caller to set. */
export function decodeAthlete(
  columns: AthleteColumns,
  index: number,
  clubsById: ReadonlyMap<string, Club>,
): AthleteRow {
  const id = String(readCell(columns.id, index));
  const clubId = readDictionaryCell(columns.clubId, index);
  return {
    id,
    federationId: id,
    name: readCell(columns.name, index),
    gender: readCell(columns.gender, index),
    clubId,
    state: readCell(columns.state, index),
    category: readCell(columns.category, index),
    rating: readCell(columns.rating, index),
    nationalRank: null,
    active: readCell(columns.active, index),
    updatedAt: readDictionaryCell(columns.updatedAt, index),
    club: clubId === null ? null : (clubsById.get(clubId) ?? null),
    weeklyChange: readCell(columns.weeklyChange, index),
    form: readCell(columns.form, index),
    lastPlayedOn: readDictionaryCell(columns.lastPlayedOn, index),
  };
}

export function decodeAbsoluteRanking(
  columns: AbsoluteRankingColumns,
  index: number,
): AbsoluteRankingEntry {
  return {
    athleteId: String(readCell(columns.athleteId, index)),
    gender: readCell(columns.gender, index),
    division: readCell(columns.division, index),
    position: readCell(columns.position, index),
    points: readCell(columns.points, index),
  };
}
