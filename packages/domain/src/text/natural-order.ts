import { compareText, foldText } from "./fold";

const NUMBER_WIDTH = 10;

function createSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
}

/** Compares without case or accents, and numbers by value: "SUB 9" precedes "SUB 11". */
export function compareNaturally(left: string, right: string): number {
  return compareText(createSortKey(left), createSortKey(right));
}
