import type { Database, MatchTable, Schema } from "@set-a-set/database";
import type { Match, MatchAthlete, Side } from "@set-a-set/domain";
import type { Selectable, SelectQueryBuilder } from "kysely";
import { selectRows, type Dataset } from "./dataset";

export type MatchRow = Selectable<MatchTable>;

/** Athlete ids must come from the directory, which guarantees that they are numeric. */
export type MatchSelection = { athleteId: string; opponentId?: string } | { competitionId: string };

/** The part of a dataset that `toMatch` reads. */
export interface MatchLookups extends Pick<Dataset, "hiddenAthleteIds"> {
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

function toMatchAthlete(row: MatchRow, side: Side, lookups: MatchLookups): MatchAthlete {
  const columns = SIDE_COLUMNS[side];
  const federationNumber = row[columns.id] ?? row[columns.unlistedId];
  if (federationNumber !== null && lookups.hiddenAthleteIds.has(federationNumber))
    return HIDDEN_ATHLETE;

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

/** Builds the query for the rows of `selection`, newest first. */
export function buildMatchQuery(
  database: Database,
  selection: MatchSelection,
): SelectQueryBuilder<Schema, "matches", MatchRow> {
  const query = database
    .selectFrom("matches")
    .selectAll("matches")
    .orderBy("date", "desc")
    .orderBy("play_order", "desc")
    .orderBy("matches.id", "desc");
  if ("competitionId" in selection)
    return query.where("competition_id", "=", selection.competitionId);

  const { athleteId, opponentId } = selection;
  const participantIds = opponentId === undefined ? [athleteId] : [athleteId, opponentId];
  return query.where((builder) =>
    builder.and(
      participantIds.map(Number).map((id) => builder.or({ athlete_a_id: id, athlete_b_id: id })),
    ),
  );
}

/** Loads the matches of `selection`, newest first, with hidden athletes masked. */
export async function loadMatches(dataset: Dataset, selection: MatchSelection): Promise<Match[]> {
  const rows = await selectRows(dataset, buildMatchQuery(dataset.database, selection));
  return rows.map((row) => toMatch(row, dataset));
}
