import {
  foldOuterWords,
  type CalendarDay,
  type Match,
  type MatchAthlete,
  type Side,
} from "@set-a-set/domain";
import { sql } from "kysely";
import type { Dataset } from "./dataset";

type SideRow = [
  athleteId: number | null,
  unlistedId: number | null,
  publishedName: string | null,
  ratingBefore: number | null,
  ratingChange: number | null,
  ratedWeek: CalendarDay | null,
];

export type MatchRow = [
  id: string,
  competitionId: string,
  date: CalendarDay,
  eventCategory: string | null,
  phase: string | null,
  winnerSide: Side | null,
  walkover: boolean,
  flagged: boolean,
  setsA: number,
  setsB: number,
  pointsA: number[],
  pointsB: number[],
  sideA: SideRow,
  sideB: SideRow,
];

/** One row of `matches`. An array takes about half as long as an object to write and to parse. */
export const MATCH_ROW = sql<MatchRow>`json_build_array(
  id, competition_id, date, event_category, phase, winner_side, walkover, flagged,
  sets_a, sets_b, points_a, points_b,
  json_build_array(athlete_a_id, unlisted_id_a, name_a, rating_before_a, rating_change_a, rated_week_a),
  json_build_array(athlete_b_id, unlisted_id_b, name_b, rating_before_b, rating_change_b, rated_week_b)
)`;

/** The part of a dataset that `toMatch` reads. */
export interface MatchLookups extends Pick<Dataset, "hiddenAthleteIds" | "hiddenNames"> {
  directory: { athletesById: ReadonlyMap<string, { name: string }> };
  competitionsById: ReadonlyMap<string, { name: string }>;
}

const HIDDEN_ATHLETE: MatchAthlete = {
  id: null,
  name: null,
  ratingBefore: null,
  ratingChange: null,
  ratedWeek: null,
};

/** A side with no number may be a hidden athlete's if it has their first and last name. */
function isHiddenSide(
  [athleteId, unlistedId, publishedName]: SideRow,
  lookups: MatchLookups,
): boolean {
  const federationNumber = athleteId ?? unlistedId;
  if (federationNumber !== null) return lookups.hiddenAthleteIds.has(federationNumber);
  return publishedName !== null && lookups.hiddenNames.has(foldOuterWords(publishedName));
}

function toMatchAthlete(side: SideRow, lookups: MatchLookups): MatchAthlete {
  if (isHiddenSide(side, lookups)) return HIDDEN_ATHLETE;

  const [athleteId, , publishedName, ratingBefore, ratingChange, ratedWeek] = side;
  const id = athleteId?.toString() ?? null;
  const athlete = id === null ? undefined : lookups.directory.athletesById.get(id);
  return { id, name: athlete?.name ?? publishedName, ratingBefore, ratingChange, ratedWeek };
}

/** Converts `row`, masking the side of a hidden athlete. Every served Match comes from here. */
export function toMatch(row: MatchRow, lookups: MatchLookups): Match {
  // prettier-ignore
  const [
    id, competitionId, date, eventCategory, phase, winnerSide, walkover, flagged,
    setsA, setsB, pointsA, pointsB, sideA, sideB,
  ] = row;
  const sides = { A: toMatchAthlete(sideA, lookups), B: toMatchAthlete(sideB, lookups) };
  const competition = lookups.competitionsById.get(competitionId);
  if (!competition) throw new Error(`competition_id ${competitionId} is not in the dataset`);
  return {
    id,
    competitionId,
    date,
    athleteAId: sides.A.id,
    athleteBId: sides.B.id,
    winnerId: winnerSide && sides[winnerSide].id,
    winnerSide,
    walkover,
    setsA,
    setsB,
    sets: pointsA.map((points, index) => ({
      matchId: id,
      setNo: index + 1,
      pointsA: points,
      pointsB: pointsB[index] ?? 0,
    })),
    flagged,
    competition: { id: competitionId, name: competition.name },
    eventCategory,
    phase,
    athleteA: sides.A,
    athleteB: sides.B,
  };
}
