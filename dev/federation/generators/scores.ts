import { POINTS_TO_WIN_SET, type SetPoints, type Side } from "@set-a-set/domain";
import type { Random } from "./random";

const LOSER_POINTS = [9, 8, 7, 6, 5, 4, 3, 2];
// A gap of 350 then wins about 83 % of matches in five sets, as real favourites do.
const STRENGTH_SCALE = 420;

function createSet(winner: Side, winnerPoints: number, loserPoints: number): SetPoints {
  return winner === "A"
    ? { pointsA: winnerPoints, pointsB: loserPoints }
    : { pointsA: loserPoints, pointsB: winnerPoints };
}

function generateSet(random: Random, winner: Side): SetPoints {
  const isDeuce = random.nextBoolean(0.15);
  const loserPoints = isDeuce
    ? random.pickItem([10, 11, 12, 13, 14], 2.5)
    : random.pickItem(LOSER_POINTS, 1.4);
  return createSet(winner, Math.max(POINTS_TO_WIN_SET, loserPoints + 2), loserPoints);
}

/** Plays a match in which side A is stronger by `strengthGap` rating points. */
export function generateSets(random: Random, strengthGap: number, setsToWin = 3): SetPoints[] {
  const probabilityA = 0.04 + 0.92 / (1 + Math.exp(-strengthGap / STRENGTH_SCALE));
  const setCounts = { A: 0, B: 0 };
  const sets: SetPoints[] = [];
  while (Math.max(setCounts.A, setCounts.B) < setsToWin) {
    const winner = random.nextBoolean(probabilityA) ? "A" : "B";
    setCounts[winner] += 1;
    sets.push(generateSet(random, winner));
  }
  return sets;
}

/** Returns the three sets of 11-0 with which the site records a walkover. */
export function createWalkoverSets(winner: Side): SetPoints[] {
  return Array.from({ length: 3 }, () => createSet(winner, POINTS_TO_WIN_SET, 0));
}

/** Mistypes the first set as 11 to `loserPoints`, and keeps its winner. */
export function mistypeFirstSet(sets: readonly SetPoints[], loserPoints: number): SetPoints[] {
  return sets.map((set, index) => {
    const winner = set.pointsA > set.pointsB ? "A" : "B";
    return index === 0 ? createSet(winner, POINTS_TO_WIN_SET, loserPoints) : set;
  });
}
