import { collapseWhitespace, splitWords } from "./fold";

const PARTICLES = new Set(["da", "das", "de", "do", "dos", "e"]);
const GENERATION_NUMERALS = new Set(["ii", "iii", "iv"]);
const GENERATION_SUFFIXES = new Set([
  "filho",
  "filha",
  "neto",
  "neta",
  "sobrinho",
  "junior",
  "jr",
  ...GENERATION_NUMERALS,
]);
const NAME_PART = /[^-'’´`.(]+/g;

function formatWord(word: string, index: number): string {
  if (index > 0 && PARTICLES.has(word)) return word;
  if (index > 0 && GENERATION_NUMERALS.has(word)) return word.toUpperCase();
  return word.replace(NAME_PART, (part) => part.charAt(0).toUpperCase() + part.slice(1));
}

/** Converts a single-case `name` to "João Pedro da Silva". A mixed-case `name` keeps its case. */
export function formatPersonName(name: string): string {
  const text = collapseWhitespace(name).normalize("NFC");
  const isMixedCase = text !== text.toUpperCase() && text !== text.toLowerCase();
  return isMixedCase ? text : text.toLowerCase().split(" ").map(formatWord).join(" ");
}

/** Reduces `name` to its first name and last surname, keeping a suffix such as "Filho". */
export function shortenPersonName(name: string): string {
  const [firstName, ...surnames] = name.split(" ");
  const hasSuffix = GENERATION_SUFFIXES.has(splitWords(name).at(-1) ?? "");
  return [firstName, ...surnames.slice(hasSuffix ? -2 : -1)].join(" ");
}
