import { createSeasonCalendar, encodeDirectory, summarizeEventCategories } from "@set-a-set/domain";
import { createAthleteRow, createHistory } from "../../../packages/domain/test/create-history";
import { createMatch } from "../../../packages/domain/test/create-match";

const UPDATED_AT = "2025-03-17T04:00:00.000Z";
const club = { id: "clubeazul-sp", name: "CLUBE AZUL", city: "Santos", state: "SP" } as const;
const competition = {
  id: "10",
  name: "COPA EXEMPLO",
  startDate: "2025-03-15",
  endDate: "2025-03-15",
  season: 2025,
  level: "",
};

function createAthlete(id: string, name: string, rating: number) {
  return createAthleteRow({
    id,
    name,
    rating,
    category: "A",
    club,
    clubId: club.id,
    weeklyChange: 30,
  });
}

export const CHAMPION = createAthlete("1", "João Pedro da Silva", 3500);
export const RUNNER_UP = createAthlete("2", "Caio D'Ávila", 3400);

const athletes = [CHAMPION, RUNNER_UP];
const matches = [
  createMatch({
    score: "11-8 9-11 11-6 11-4",
    phase: "Final",
    eventCategory: "ABSOLUTO",
    athleteA: CHAMPION,
    athleteB: RUNNER_UP,
  }),
];

const [championHistory, runnerUpHistory] = athletes.map((athlete) =>
  createHistory({ ...athlete, matches, ratings: [athlete.rating - 30, athlete.rating] }),
);

const RESPONSES: Record<string, unknown> = {
  "/sync/latest": {
    id: "1",
    startedAt: UPDATED_AT,
    finishedAt: UPDATED_AT,
    status: "ok",
    rowsChanged: 1,
    error: null,
    dataUpdatedAt: UPDATED_AT,
    dataVersion: "1",
  },
  "/directory": encodeDirectory({
    dataVersion: "1",
    clubs: [club],
    athletes,
    absoluteRankings: [],
  }),
  "/athletes/1/history": championHistory,
  "/athletes/2/history": runnerUpHistory,
  "/clubs/clubeazul-sp/matches": { matches },
  "/competitions": createSeasonCalendar([competition]),
  "/competitions/10": { competition, categories: summarizeEventCategories(matches) },
  "/competitions/10/matches": { competition, matches },
};

/** Answers 503 to the reads that are functions of the directory, so the app must compute them. */
export async function fetchFakeApi(url: string) {
  const body = RESPONSES[new URL(url).pathname.replace("/api", "")];
  return { status: body ? 200 : 503, json: async () => body };
}
