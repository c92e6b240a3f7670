import type { SetPoints, Side } from "./match";

export const MAX_SET_COUNT = 7;
export const POINTS_TO_WIN_SET = 11;
const WINNING_MARGIN = 2;

export interface SetCounts {
  setsA: number;
  setsB: number;
}

export interface Score extends SetCounts {
  sets: readonly SetPoints[];
  walkover: boolean;
}

export type ScoreError = "invalid-set" | "set-count-mismatch";

export function isValidSet({ pointsA, pointsB }: SetPoints): boolean {
  const winnerPoints = Math.max(pointsA, pointsB);
  const margin = Math.abs(pointsA - pointsB);
  if (winnerPoints === POINTS_TO_WIN_SET) return margin >= WINNING_MARGIN;
  return winnerPoints > POINTS_TO_WIN_SET && margin === WINNING_MARGIN;
}

export function countSets(sets: readonly SetPoints[]): SetCounts {
  return {
    setsA: sets.filter((set) => set.pointsA > set.pointsB).length,
    setsB: sets.filter((set) => set.pointsB > set.pointsA).length,
  };
}

export function getWinnerSide({ setsA, setsB }: SetCounts): Side | null {
  if (setsA === setsB) return null;
  return setsA > setsB ? "A" : "B";
}

/** Returns the reason to flag a match with `score`, or null when the score is valid. */
export function findScoreError(score: Score): ScoreError | null {
  if (score.walkover) return null;
  if (!score.sets.every(isValidSet)) return "invalid-set";
  const { setsA, setsB } = countSets(score.sets);
  return setsA === score.setsA && setsB === score.setsB ? null : "set-count-mismatch";
}
