import { getWinnerSide, type Score, type SetPoints, type Side } from "@set-a-set/domain";
import type { CardSide, ResultCard } from "../parsers/event-replies";

export interface CardScore extends Score {
  winnerSide: Side | null;
}

function getScoreCells(side: CardSide): string[] {
  return [side.setsWon, ...side.points];
}

function hasScored(side: CardSide): boolean {
  return getScoreCells(side).some((cell) => Number(cell) !== 0);
}

function getPlayedSets({ sideA, sideB }: ResultCard): SetPoints[] {
  return sideA.points.flatMap((cellA, index) => {
    const cellB = sideB.points[index];
    if (!cellA || !cellB) return [];
    const set = { pointsA: Number(cellA), pointsB: Number(cellB) };
    return set.pointsA + set.pointsB > 0 ? [set] : [];
  });
}

/** A card whose score cells are all empty or 0 has not been played. */
export function hasScore(card: ResultCard): boolean {
  return hasScored(card.sideA) || hasScored(card.sideB);
}

/** Returns null when a score cell is neither empty nor a number. */
export function parseCardScore(card: ResultCard): CardScore | null {
  const cells = [card.sideA, card.sideB].flatMap(getScoreCells);
  if (!cells.every((cell) => /^\d*$/.test(cell))) return null;
  const setCounts = { setsA: Number(card.sideA.setsWon), setsB: Number(card.sideB.setsWon) };
  const winnerSide = getWinnerSide(setCounts);
  // The site has no mark for a walkover: it publishes 11-0 sets.
  const walkover = winnerSide !== null && !hasScored(winnerSide === "A" ? card.sideB : card.sideA);
  return { ...setCounts, winnerSide, walkover, sets: walkover ? [] : getPlayedSets(card) };
}
