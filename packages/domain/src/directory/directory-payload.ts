import type { AbsoluteDivision, AbsoluteRankingEntry } from "../athletes/absolute-ranking";
import type { AthleteRow } from "../athletes/athlete";
import type { Category, Gender } from "../athletes/categories";
import type { Club } from "../athletes/club";
import type { StateCode } from "../athletes/states";
import type { CalendarDay } from "../calendar/calendar-day";
import { compareText, foldText } from "../text/fold";

/** The stored fields of an athlete; `buildDirectory` derives the rest of the row. */
export type DirectoryRecord = Omit<AthleteRow, "federationId" | "nationalRank" | "club">;

export interface DirectorySource {
  dataVersion: string;
  clubs: Club[];
  athletes: DirectoryRecord[];
  absoluteRankings: AbsoluteRankingEntry[];
}

type AthleteTuple = [
  id: number,
  name: string,
  gender: Gender,
  clubIndex: number,
  state: StateCode | null,
  category: Category,
  rating: number,
  active: 0 | 1,
  updatedAtIndex: number,
  weeklyChange: number | null,
  form: string,
  lastPlayedOn: CalendarDay | null,
];

type AbsoluteRankingTuple = [
  athleteId: number,
  gender: Gender,
  division: AbsoluteDivision,
  position: number,
  points: number,
];

/** The directory as it is sent to, and saved on, the phone. */
export interface DirectoryPayload {
  dataVersion: string;
  clubs: Club[];
  updatedAtValues: string[];
  /** Ordered by rating, name and id, so that the phone never sorts. */
  athletes: AthleteTuple[];
  /** Ordered by position. */
  absoluteRankings: AbsoluteRankingTuple[];
}

const NO_INDEX = -1;

function sortRecords(records: readonly DirectoryRecord[]): DirectoryRecord[] {
  return records
    .map((record) => ({ record, foldedName: foldText(record.name) }))
    .sort(
      (left, right) =>
        right.record.rating - left.record.rating ||
        compareText(left.foldedName, right.foldedName) ||
        Number(left.record.id) - Number(right.record.id),
    )
    .map(({ record }) => record);
}

function createIndexLookup(values: readonly string[]): (value: string | null) => number {
  const indexes = new Map<string | null, number>(values.map((value, index) => [value, index]));
  return (value) => indexes.get(value) ?? NO_INDEX;
}

export function encodeDirectory(source: DirectorySource): DirectoryPayload {
  const updatedAtValues = [...new Set(source.athletes.map((record) => record.updatedAt))].sort();
  const getUpdatedAtIndex = createIndexLookup(updatedAtValues);
  const getClubIndex = createIndexLookup(source.clubs.map((club) => club.id));
  return {
    dataVersion: source.dataVersion,
    clubs: source.clubs,
    updatedAtValues,
    athletes: sortRecords(source.athletes).map((record) => [
      Number(record.id),
      record.name,
      record.gender,
      getClubIndex(record.clubId),
      record.state,
      record.category,
      record.rating,
      record.active ? 1 : 0,
      getUpdatedAtIndex(record.updatedAt),
      record.weeklyChange,
      record.form,
      record.lastPlayedOn,
    ]),
    absoluteRankings: [...source.absoluteRankings]
      .sort((left, right) => left.position - right.position)
      .map((entry) => [
        Number(entry.athleteId),
        entry.gender,
        entry.division,
        entry.position,
        entry.points,
      ]),
  };
}

/** Decodes one element of `payload.athletes`. `nationalRank` is left null for the caller to set. */
export function decodeAthlete(tuple: AthleteTuple, payload: DirectoryPayload): AthleteRow {
  const [
    federationNumber,
    name,
    gender,
    clubIndex,
    state,
    category,
    rating,
    active,
    updatedAtIndex,
    weeklyChange,
    form,
    lastPlayedOn,
  ] = tuple;
  const id = String(federationNumber);
  const club = payload.clubs[clubIndex] ?? null;
  const updatedAt = payload.updatedAtValues[updatedAtIndex];
  if (updatedAt === undefined)
    throw new RangeError(`updatedAtIndex ${updatedAtIndex} is out of range`);
  return {
    id,
    federationId: id,
    name,
    gender,
    clubId: club?.id ?? null,
    state,
    category,
    rating,
    nationalRank: null,
    active: active === 1,
    updatedAt,
    club,
    weeklyChange,
    form,
    lastPlayedOn,
  };
}

export function decodeAbsoluteRanking(tuple: AbsoluteRankingTuple): AbsoluteRankingEntry {
  const [athleteId, gender, division, position, points] = tuple;
  return { athleteId: String(athleteId), gender, division, position, points };
}
