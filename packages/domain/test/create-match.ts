import { countSets, findScoreError, getWinnerSide, type Match, type MatchAthlete } from "../src";

export interface MatchOptions extends Partial<Omit<Match, "athleteA" | "athleteB" | "sets">> {
  athleteA?: Partial<MatchAthlete>;
  athleteB?: Partial<MatchAthlete>;
  /** Set scores from side A, such as "11-8 9-11". */
  score?: string;
}

function createMatchAthlete(defaultId: string, fields: Partial<MatchAthlete> = {}): MatchAthlete {
  const id = fields.id === undefined ? defaultId : fields.id;
  return {
    id,
    name: `Athlete ${id}`,
    ratingBefore: null,
    ratingChange: null,
    ratedWeek: null,
    ...fields,
  };
}

/** Builds a consistent match, by default a 3–0 win of athlete "1" over athlete "2". */
export function createMatch({ score = "11-5 11-5 11-5", ...options }: MatchOptions = {}): Match {
  const { id = "1", walkover = false, competition = { id: "10", name: "COPA EXEMPLO" } } = options;
  const athleteA = createMatchAthlete("1", options.athleteA);
  const athleteB = createMatchAthlete("2", options.athleteB);
  const sets = score
    .split(" ")
    .filter(Boolean)
    .map((set, index) => {
      const [pointsA = 0, pointsB = 0] = set.split("-").map(Number);
      return { matchId: id, setNo: index + 1, pointsA, pointsB };
    });
  const setCounts = countSets(sets);
  const { winnerSide = getWinnerSide(setCounts) } = options;
  return {
    id,
    competition,
    competitionId: competition.id,
    date: "2025-03-15",
    eventCategory: null,
    phase: null,
    walkover,
    winnerSide,
    winnerId: winnerSide && { A: athleteA, B: athleteB }[winnerSide].id,
    flagged: findScoreError({ ...setCounts, sets, walkover }) !== null,
    ...setCounts,
    ...options,
    sets: walkover ? [] : sets,
    athleteA,
    athleteB,
    athleteAId: athleteA.id,
    athleteBId: athleteB.id,
  };
}
