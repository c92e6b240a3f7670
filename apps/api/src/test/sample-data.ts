import type { AthleteTable, Database, MatchTable } from "@set-a-set/database";
import type { Insertable } from "kysely";

export const JOAO = 101;
export const CARLOS = 102;
export const BRUNO = 103;
export const NEWCOMER = 104;
export const INACTIVE = 105;
export const ANA = 201;

export function createAthleteRow(
  id: number,
  fields: Partial<Insertable<AthleteTable>> = {},
): Insertable<AthleteTable> {
  return {
    id,
    name: `Atleta ${id}`,
    gender: "M",
    state: "SP",
    category: "F",
    rating: 1400,
    active: true,
    updated_at: new Date("2026-03-09T04:00:00Z"),
    weekly_change: 0,
    ...fields,
  };
}

/** A 3-0 win of JOAO, on side A, over CARLOS. */
export function createMatchRow(
  id: string,
  fields: Partial<Insertable<MatchTable>> = {},
): Insertable<MatchTable> {
  return {
    id,
    competition_id: "5246",
    date: "2026-03-07",
    play_order: 1,
    athlete_a_id: JOAO,
    athlete_b_id: CARLOS,
    winner_side: "A",
    walkover: false,
    flagged: false,
    sets_a: 3,
    sets_b: 0,
    points_a: [11, 11, 12],
    points_b: [8, 6, 10],
    ...fields,
  };
}

const NO_SETS = { sets_a: 0, sets_b: 0, points_a: [], points_b: [] };

const ATHLETES = [
  createAthleteRow(JOAO, {
    name: "João Pedro da Silva",
    club_id: "nipo-sp",
    rating: 1500,
    weekly_change: 120,
    form: "WLWL",
    last_played_on: "2026-03-08",
  }),
  createAthleteRow(CARLOS, { name: "Carlos D'Ávila", state: "RJ", last_played_on: "2026-03-08" }),
  createAthleteRow(BRUNO, { name: "Bruno Silveira", last_played_on: "2025-11-15" }),
  createAthleteRow(NEWCOMER, {
    name: "Davi Novaes",
    category: "O",
    rating: 250,
    weekly_change: null,
  }),
  createAthleteRow(INACTIVE, { name: "Otávio Silva", rating: 1550, active: false }),
  createAthleteRow(ANA, {
    name: "Ana Conceição",
    gender: "F",
    club_id: "nipo-sp",
    category: "C",
    rating: 1420,
  }),
];

const MATCHES = [
  createMatchRow("name-only", {
    competition_id: "4100",
    date: "2025-11-15",
    athlete_a_id: null,
    name_a: "Pedro Visitante",
    athlete_b_id: JOAO,
  }),
  createMatchRow("retirement", {
    competition_id: "4100",
    date: "2025-11-15",
    play_order: 2,
    athlete_b_id: BRUNO,
    flagged: true,
    points_a: [11, 5],
    points_b: [3, 2],
  }),
  createMatchRow("walkover", { ...NO_SETS, play_order: 20, walkover: true, winner_side: "B" }),
  createMatchRow("no-winner", { ...NO_SETS, play_order: 21, winner_side: null }),
  createMatchRow("group", {
    date: "2026-03-08",
    play_order: 9,
    athlete_a_id: CARLOS,
    athlete_b_id: JOAO,
    name_a: "CARLOS AVILA",
  }),
  createMatchRow("final", {
    date: "2026-03-08",
    play_order: 10,
    event_category: "ABSOLUTO E",
    phase: "Final",
    name_a: "JOAO SILVA",
    name_b: "CARLOS AVILA",
    rating_before_a: 1380,
    rating_before_b: 1405,
    rating_change_a: 24,
    rating_change_b: -5,
    rated_week_a: "2026-03-09",
    rated_week_b: "2026-03-09",
  }),
];

export async function insertSampleData(database: Database) {
  await database
    .insertInto("clubs")
    .values({ id: "nipo-sp", name: "Clube Nipo", city: "Campinas", state: "SP" })
    .execute();
  await database.insertInto("athletes").values(ATHLETES).execute();
  await database
    .insertInto("competitions")
    .values([
      {
        id: "4100",
        name: "Copa Brasil",
        start_date: "2025-11-15",
        end_date: "2025-11-16",
        season: 2025,
      },
      {
        id: "5246",
        name: "Aberto de São Paulo",
        start_date: "2026-03-07",
        end_date: "2026-03-08",
        season: 2026,
      },
    ])
    .execute();
  await database.insertInto("matches").values(MATCHES).execute();
  await database
    .insertInto("rating_snapshots")
    .values([
      { athlete_id: JOAO, week_start: "2026-03-09", rating: 1500, category: "F" },
      { athlete_id: JOAO, week_start: "2024-12-30", rating: 1290, category: "G" },
      { athlete_id: JOAO, week_start: "2026-01-05", rating: 1380, category: "F" },
      { athlete_id: CARLOS, week_start: "2026-03-09", rating: 1400, category: "F" },
    ])
    .execute();
  await database
    .insertInto("absolute_rankings")
    .values([
      { athlete_id: JOAO, gender: "M", division: "E", position: 1, points: 900 },
      { athlete_id: CARLOS, gender: "M", division: "E", position: 2, points: 700 },
    ])
    .execute();
}
