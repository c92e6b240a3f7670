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
  options: readonly AthleteOption[],
  cardNames: readonly string[],
): boolean {
  const optionKeys = new Set(options.map((option) => getShortNameKey(option.name)));
  const cardKeys = new Set(cardNames.map(getShortNameKey));
  return optionKeys.size === cardKeys.size && [...cardKeys].every((key) => optionKeys.has(key));
}

/** Returns why `options` must belong to another category, or null if they can be this one's. */
export function findOptionsError(
  options: readonly AthleteOption[],
  entryNames: readonly string[],
  cardNames: readonly string[],
): string | null {
  const confirmed = mergeEntrants(options, entryNames).filter(({ id }) => id !== undefined);
  const confirmedKeys = new Set(confirmed.map(({ name }) => getShortNameKey(name)));
  const missingNames = cardNames.filter((name) => !confirmedKeys.has(getShortNameKey(name)));
  if (missingNames.length > cardNames.length / 2) return "lacks most names on the result cards";

  const knownKeys = new Set([...entryNames, ...cardNames].map(getShortNameKey));
  const unknownCount = options.filter(({ name }) => !knownKeys.has(getShortNameKey(name))).length;
  // A single unknown name can be another spelling.
  return unknownCount > 1 ? `has ${unknownCount} names that are not in the category` : null;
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
