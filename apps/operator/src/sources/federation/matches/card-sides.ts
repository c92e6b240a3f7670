import { splitWords } from "@set-a-set/domain";
import type { ResultCard } from "../parsers/event-replies";

export type SideKind = "athlete" | "team" | "undecided" | "bye";

// "1-2" is a group position; "V22" and "P22" are the winner and the loser of match 22.
const UNDECIDED_SIDE = /^(?:\d+ ?- ?\d+|[VP] ?\d+)$/i;
const TEAM_SEPARATOR = /[#/]| - /;

/** A doubles pair counts as a team. */
function getSideKind(name: string): SideKind {
  if (UNDECIDED_SIDE.test(name)) return "undecided";
  if (splitWords(name).every((word) => word === "bye")) return "bye";
  return TEAM_SEPARATOR.test(name) ? "team" : "athlete";
}

export function hasSideOfKind(card: ResultCard, kind: SideKind): boolean {
  return getSideKind(card.sideA.name) === kind || getSideKind(card.sideB.name) === kind;
}

/** Doubles can reuse a singles label, so only the names on the cards tell them apart. */
export function isSinglesDraw(cards: readonly ResultCard[]): boolean {
  const teamCards = cards.filter((card) => hasSideOfKind(card, "team"));
  const singlesCards = cards.filter(
    (card) => !hasSideOfKind(card, "team") && hasSideOfKind(card, "athlete"),
  );
  return teamCards.length <= singlesCards.length;
}

/** Returns the distinct names of single athletes on `cards`. */
export function getCardNames(cards: readonly ResultCard[]): string[] {
  const names = new Set(cards.flatMap((card) => [card.sideA.name, card.sideB.name]));
  return [...names].filter((name) => getSideKind(name) === "athlete");
}
