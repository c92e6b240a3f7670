import { countSets, type SetCounts, type SetPoints } from "@set-a-set/domain";
import type { CellType } from "./cell-types";

export interface ScoreCell {
  outcome: "completed" | "retirement" | "walkover";
  sets: SetPoints[];
  /** Present if the cell gives them beside the sets. */
  setCounts?: SetCounts;
}

const OUTCOME_MARK = /(?<walkover>w[./x ]{0,3}o|walk[- ]?over)\.?|(?:desist|aband|ret)[a-zê]*\.?/i;
const PAIR = /[\s,;/|()e]*(\d{1,3})\s*[-‐–—−x×:/a]\s*(\d{1,3})(?!\d)/iy;
const SEPARATORS = /^[\s,;/|()-]*$/;
const COUNT_THEN_SETS = /^\d ?\D ?\d ?\([^()]+\)$/;
const SETS_THEN_COUNT = /^[^()]+\(\d ?\D ?\d\)$/;

/** Returns undefined if `text` holds anything but pairs of numbers and separators. */
function parsePairs(text: string): SetPoints[] | undefined {
  const pairs: SetPoints[] = [];
  let endIndex = 0;
  for (let pair = PAIR.exec(text); pair; pair = PAIR.exec(text)) {
    pairs.push({ pointsA: Number(pair[1]), pointsB: Number(pair[2]) });
    endIndex = PAIR.lastIndex;
  }
  return SEPARATORS.test(text.slice(endIndex)) ? pairs : undefined;
}

/** Removes from `pairs` the set count of "3x1 (11-8 …)", "3x1 11-8 …" or "11-8 … (3x1)". */
function removeCountPair(text: string, pairs: SetPoints[]): SetPoints | undefined {
  const [firstPair, ...otherPairs] = pairs;
  if (!firstPair || otherPairs.length === 0) return undefined;
  if (SETS_THEN_COUNT.test(text)) return pairs.pop();
  const { setsA, setsB } = countSets(otherPairs);
  const countsOtherPairs = firstPair.pointsA === setsA && firstPair.pointsB === setsB;
  return countsOtherPairs || COUNT_THEN_SETS.test(text) ? pairs.shift() : undefined;
}

function getOutcome(
  mark: RegExpExecArray | null,
  sets: readonly SetPoints[],
): ScoreCell["outcome"] {
  if (!mark) return "completed";
  // People also write "W.O." after the sets of a match that was abandoned.
  const hasContestedSet = sets.some((set) => set.pointsA > 0 && set.pointsB > 0);
  return mark.groups?.walkover && !hasContestedSet ? "walkover" : "retirement";
}

function parseScore(cell: string): ScoreCell | undefined {
  const mark = OUTCOME_MARK.exec(cell);
  const text = mark ? cell.replace(mark[0], " ").trim() : cell;
  const pairs = parsePairs(text);
  if (!pairs) return undefined;
  const countPair = removeCountPair(text, pairs);
  // Score sheets pad the sets that were not played with zeros.
  const sets = pairs.slice(0, pairs.findLastIndex((set) => set.pointsA + set.pointsB > 0) + 1);
  return {
    outcome: getOutcome(mark, sets),
    sets,
    setCounts: countPair && { setsA: countPair.pointsA, setsB: countPair.pointsB },
  };
}

export const SCORE: CellType<ScoreCell> = {
  expected: 'set scores such as "11-8 9-11 11-6", or "W.O."',
  parse: parseScore,
};
