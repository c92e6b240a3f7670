import { getWinnerSide, type Score, type SetPoints, type Side } from "@set-a-set/domain";
import type { ResultCard } from "../parsers/event-replies";
import { isWalkover } from "./walkover";

export interface CardScore extends Score {
  winnerSide: Side | null;
}

function getScoreCells({ sideA, sideB }: ResultCard): string[] {
  return [sideA.setsWon, sideB.setsWon, ...sideA.points, ...sideB.points];
}

/** A card whose score cells are all empty or 0 has not been played. */
export function hasScore(card: ResultCard): boolean {
  return getScoreCells(card).some((cell) => Number(cell) !== 0);
}

/** Returns null when a score cell is neither empty nor a number. */
export function parseCardScore(card: ResultCard): CardScore | null {
  if (!getScoreCells(card).every((cell) => /^\d*$/.test(cell))) return null;
  const { sideA, sideB } = card;
  const setCounts = { setsA: Number(sideA.setsWon), setsB: Number(sideB.setsWon) };
  const allSets = sideA.points.map((cell, index): SetPoints => ({
    pointsA: Number(cell),
    pointsB: Number(sideB.points[index]),
  }));
  const playedSets = allSets.filter((set, index) => {
    const hasBothCells = sideA.points[index] !== "" && sideB.points[index] !== "";
    return hasBothCells && set.pointsA + set.pointsB > 0;
  });
  const walkover = isWalkover({ ...setCounts, sets: allSets });
  return {
    ...setCounts,
    winnerSide: getWinnerSide(setCounts),
    walkover,
    sets: walkover ? [] : playedSets,
  };
}
