import { splitWords } from "./fold";

const GENERATION_SUFFIXES = new Set(["filho", "filha", "neto", "neta", "sobrinho", "junior", "jr"]);

/** Reduces `name` to its first name and last surname, keeping a suffix such as "Filho". */
export function shortenPersonName(name: string): string {
  const [firstName, ...surnames] = name.split(" ");
  const hasSuffix = GENERATION_SUFFIXES.has(splitWords(name).at(-1) ?? "");
  return [firstName, ...surnames.slice(hasSuffix ? -2 : -1)].join(" ");
}
