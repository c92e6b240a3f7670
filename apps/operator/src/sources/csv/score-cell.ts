import { countSets, type Score } from "@set-a-set/domain";
import type { CellType } from "./cell-types";

const WALKOVER = /^(?:w[./x ]{0,3}o\.?|walk[- ]?over)$/i;
const PAIR = /(\d{1,3}) ?[-‐–—−x×:/a] ?(\d{1,3})(?!\d)/gi;
const SEPARATORS = /^[\s,;/|()e]*$/;
/** In "3x1 (11-8 9-11 11-6 11-4)" the first pair is the set count. */
const COUNT_THEN_SETS = /^\d ?\D ?\d ?\([^()]+\)$/;

function parseScore(cell: string): Score | undefined {
  const text = cell.replace(/\s+/g, " ");
  if (WALKOVER.test(text)) return { walkover: true, sets: [], setsA: 0, setsB: 0 };
  if (!SEPARATORS.test(text.replace(PAIR, ""))) return undefined;

  const pairs = Array.from(text.matchAll(PAIR), ([, pointsA, pointsB]) => ({
    pointsA: Number(pointsA),
    pointsB: Number(pointsB),
  }));
  const count = COUNT_THEN_SETS.test(text) ? pairs.shift() : undefined;
  // Score sheets pad the sets that were not played with zeros.
  const sets = pairs.slice(0, pairs.findLastIndex((set) => set.pointsA + set.pointsB > 0) + 1);
  const { setsA, setsB } = countSets(sets);
  return { walkover: false, sets, setsA: count?.pointsA ?? setsA, setsB: count?.pointsB ?? setsB };
}

export const SCORE: CellType<Score> = {
  expected: 'set scores such as "11-8 9-11 11-6", or "W.O."',
  parse: parseScore,
};
