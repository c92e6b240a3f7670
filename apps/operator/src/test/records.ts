import { countSets, getWinnerSide } from "@set-a-set/domain";
import type {
  AthleteRecord,
  MatchRecord,
  ProfileEvent,
  ProfileMatch,
  ProfileRecord,
  RatingRecord,
} from "../import/records";

const NAMES = ["Ana Souza", "Bia Lima", "Clara Dias"];

export function createAthlete(id: number, fields: Partial<AthleteRecord> = {}): AthleteRecord {
  return {
    kind: "athlete",
    location: `athlete ${id}`,
    id,
    name: NAMES[id - 1] ?? `Atleta ${id}`,
    gender: "F",
    clubLabel: "",
    category: "C",
    rating: 1420,
    ...fields,
  };
}

export function createAthletes(count: number) {
  return Array.from({ length: count }, (_, index) => createAthlete(index + 1));
}

export function createRating(
  week: string,
  rating: number,
  fields: Partial<RatingRecord> = {},
): RatingRecord {
  return { kind: "rating", location: `rating ${week}`, athleteId: 1, week, rating, ...fields };
}

/** Converts "11-8 9-11" to sets, set counts and the winner. */
export function createScore(text: string) {
  const sets = text.split(" ").map((set) => {
    const [pointsA, pointsB] = set.split("-").map(Number);
    return { pointsA: pointsA!, pointsB: pointsB! };
  });
  return { sets, ...countSets(sets), winnerSide: getWinnerSide(countSets(sets)) };
}

export function createSide(id: number) {
  return { id, name: createAthlete(id).name };
}

/** By default, athlete 1 beats athlete 2 on Saturday 8 March 2025. */
export function createMatch(fields: Partial<MatchRecord> = {}): MatchRecord {
  return {
    kind: "match",
    location: "match",
    id: "100",
    eventId: "7",
    competitionName: "Copa São Paulo",
    phase: "Final",
    date: "2025-03-08",
    athleteA: createSide(1),
    athleteB: createSide(2),
    walkover: false,
    ...createScore("11-8 11-6 11-4"),
    ...fields,
  };
}

export function createProfile(
  athleteId: number,
  fields: Partial<ProfileRecord> = {},
): ProfileRecord {
  const { name } = createAthlete(athleteId);
  return {
    kind: "profile",
    location: "profile",
    athleteId,
    name,
    events: [],
    matches: [],
    ...fields,
  };
}

export function createProfileEvent(
  date: string,
  ratingBefore: number,
  ratingAfter: number,
): ProfileEvent {
  return { date, eventName: "Copa São Paulo", ratingBefore, ratingAfter };
}

/** By default, the default match as athlete 1's profile shows it. */
export function createProfileMatch(fields: Partial<ProfileMatch> = {}): ProfileMatch {
  return {
    date: "2025-03-08",
    eventName: "Copa São Paulo",
    opponentName: "BIA LIMA",
    ratingBefore: 1400,
    ratingChange: 20,
    ...createScore("11-8 11-6 11-4"),
    ...fields,
  };
}
