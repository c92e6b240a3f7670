import type { MatchTable } from "@set-a-set/database";
import { foldOuterWords, type Match, type MatchAthlete, type Side } from "@set-a-set/domain";
import type { Selectable } from "kysely";
import type { Dataset } from "./dataset";

export type MatchRow = Selectable<MatchTable>;

/** The part of a dataset that `toMatch` reads. */
export interface MatchLookups extends Pick<Dataset, "hiddenAthleteIds" | "hiddenNames"> {
  directory: { athletesById: ReadonlyMap<string, { name: string }> };
  competitionsById: ReadonlyMap<string, { name: string }>;
}

const SIDE_COLUMNS = {
  A: {
    id: "athlete_a_id",
    unlistedId: "unlisted_id_a",
    name: "name_a",
    ratingBefore: "rating_before_a",
    ratingChange: "rating_change_a",
    ratedWeek: "rated_week_a",
  },
  B: {
    id: "athlete_b_id",
    unlistedId: "unlisted_id_b",
    name: "name_b",
    ratingBefore: "rating_before_b",
    ratingChange: "rating_change_b",
    ratedWeek: "rated_week_b",
  },
} as const;

const HIDDEN_ATHLETE: MatchAthlete = {
  id: null,
  name: null,
  ratingBefore: null,
  ratingChange: null,
  ratedWeek: null,
};

/** A side with no number may be a hidden athlete's if it has their first and last name. */
function isHiddenSide(row: MatchRow, side: Side, lookups: MatchLookups): boolean {
  const columns = SIDE_COLUMNS[side];
  const federationNumber = row[columns.id] ?? row[columns.unlistedId];
  if (federationNumber !== null) return lookups.hiddenAthleteIds.has(federationNumber);
  const name = row[columns.name];
  return name !== null && lookups.hiddenNames.has(foldOuterWords(name));
}

function toMatchAthlete(row: MatchRow, side: Side, lookups: MatchLookups): MatchAthlete {
  if (isHiddenSide(row, side, lookups)) return HIDDEN_ATHLETE;

  const columns = SIDE_COLUMNS[side];
  const id = row[columns.id]?.toString() ?? null;
  const athlete = id === null ? undefined : lookups.directory.athletesById.get(id);
  return {
    id,
    name: athlete?.name ?? row[columns.name],
    ratingBefore: row[columns.ratingBefore],
    ratingChange: row[columns.ratingChange],
    ratedWeek: row[columns.ratedWeek],
  };
}

/** Converts `row`, masking the side of a hidden athlete. Every served Match comes from here. */
export function toMatch(row: MatchRow, lookups: MatchLookups): Match {
  const sides = { A: toMatchAthlete(row, "A", lookups), B: toMatchAthlete(row, "B", lookups) };
  const competition = lookups.competitionsById.get(row.competition_id);
  if (!competition) throw new Error(`competition_id ${row.competition_id} is not in the dataset`);
  return {
    id: row.id,
    competitionId: row.competition_id,
    date: row.date,
    athleteAId: sides.A.id,
    athleteBId: sides.B.id,
    winnerId: row.winner_side && sides[row.winner_side].id,
    winnerSide: row.winner_side,
    walkover: row.walkover,
    setsA: row.sets_a,
    setsB: row.sets_b,
    sets: row.points_a.map((pointsA, index) => ({
      matchId: row.id,
      setNo: index + 1,
      pointsA,
      pointsB: row.points_b[index] ?? 0,
    })),
    flagged: row.flagged,
    competition: { id: row.competition_id, name: competition.name },
    eventCategory: row.event_category,
    phase: row.phase,
    athleteA: sides.A,
    athleteB: sides.B,
  };
}
