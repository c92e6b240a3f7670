import { splitWords } from "@set-a-set/domain";
import type { AthleteOption, ResultCard } from "../parsers/event-replies";

/** Someone in a category. `id` is absent when the site gives no trustworthy number. */
export interface Entrant {
  id?: number;
  name: string;
}

function getNameWords(name: string): string[] {
  return name
    .split(" ")
    .map((word) => splitWords(word).join(""))
    .filter(Boolean);
}

function getFullNameKey(name: string): string {
  return getNameWords(name).join(" ");
}

/** A result card shows the first and the last word; in a one-word name they are the same. */
function getShortNameKey(name: string): string {
  const words = getNameWords(name);
  return [words.at(0), words.at(-1)].join(" ");
}

export function hasSameShortNames(
  entrants: readonly Entrant[],
  cardNames: readonly string[],
): boolean {
  const entrantKeys = new Set(entrants.map((entrant) => getShortNameKey(entrant.name)));
  const cardKeys = new Set(cardNames.map(getShortNameKey));
  return entrantKeys.size === cardKeys.size && [...cardKeys].every((key) => entrantKeys.has(key));
}

export function hasNumbersForMostNames(
  entrants: readonly Entrant[],
  cardNames: readonly string[],
): boolean {
  const numbered = entrants.filter((entrant) => entrant.id !== undefined);
  const numberedKeys = new Set(numbered.map((entrant) => getShortNameKey(entrant.name)));
  const coveredNames = cardNames.filter((name) => numberedKeys.has(getShortNameKey(name)));
  return coveredNames.length * 2 >= cardNames.length;
}

/** Returns everyone in either source. Only an option that the entries confirm keeps its number. */
export function mergeEntrants(
  options: readonly AthleteOption[],
  entryNames: readonly string[],
): Entrant[] {
  const entryKeys = new Set(entryNames.map(getFullNameKey));
  const optionKeys = new Set(options.map((option) => getFullNameKey(option.name)));
  return [
    ...options.map(({ id, name }) =>
      entryKeys.has(getFullNameKey(name)) ? { id, name } : { name },
    ),
    ...entryNames.filter((name) => !optionKeys.has(getFullNameKey(name))).map((name) => ({ name })),
  ];
}

/** Returns a function from a card's short name to its only entrant, else to the name alone. */
export function createEntrantResolver(
  entrants: readonly Entrant[],
  cards: readonly ResultCard[],
): (cardName: string) => Entrant {
  const entrantsByKey = new Map<string, Entrant | null>();
  for (const entrant of entrants) {
    const key = getShortNameKey(entrant.name);
    entrantsByKey.set(key, entrantsByKey.has(key) ? null : entrant);
  }
  // One name on both sides of a card proves a namesake, even if the drop-down omits one of them.
  for (const { sideA, sideB } of cards) {
    if (sideA.name === sideB.name) entrantsByKey.set(getShortNameKey(sideA.name), null);
  }
  return (cardName) => entrantsByKey.get(getShortNameKey(cardName)) ?? { name: cardName };
}
