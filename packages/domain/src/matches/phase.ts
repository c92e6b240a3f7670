import { splitWords } from "../text/fold";

export const FINAL_ENTRANT_COUNT = 2;
export const SEMI_FINAL_ENTRANT_COUNT = 4;

interface GroupPhase {
  /** A single group is a round robin with no knockout after it. */
  kind: "group" | "single-group";
  /** "4" for "Grupo 04"; empty when the phase names no group. */
  groupName: string;
}

interface KnockoutPhase {
  kind: "knockout";
  /** The size of the round: 2 for the final, 16 for "Oitavas de Final". */
  entrantCount: number;
}

/** `order` increases with the order of play. It is lowest for an unknown phase. */
export type Phase = { order: number } & (
  | GroupPhase
  | KnockoutPhase
  | { kind: "third-place" | "unknown" }
);

const ROUND_SIZES = [512, 256, 128, 64, 32, 16, 8, SEMI_FINAL_ENTRANT_COUNT, FINAL_ENTRANT_COUNT];
const UNKNOWN_ORDER = 0;
const GROUP_ORDER = 1;
const FIRST_ROUND_ORDER = 2;
/** Between the semi-finals and the final. */
const THIRD_PLACE_ORDER = FIRST_ROUND_ORDER + ROUND_SIZES.indexOf(SEMI_FINAL_ENTRANT_COUNT) + 0.5;

// The patterns apply to folded words joined by single spaces.
const GROUP = /^(?:fase de )?grupos?(?: ?0*(\d+)| ([a-z]))?$/;
const SINGLE_GROUP = /^(?:(?:fase |chave )?unica|grupo unico)(?: ?0*(\d+))?$/;
const THIRD_PLACE = /^(?:disputa d[eo] )?(?:3o?|terceiro)(?: e (?:4o?|quarto))? lugar(?:es)?$/;
const MATCH_COUNT_ROUND = /^(\d+) ?avos(?: de final)?$/;
const ENTRANT_COUNT_ROUND = /^(?:rodada|fase) de (\d+)$/;
const NAMED_ROUNDS: readonly [pattern: RegExp, entrantCount: number][] = [
  [/^final$/, FINAL_ENTRANT_COUNT],
  [/^semi(?: ?final| ?finais)?$/, SEMI_FINAL_ENTRANT_COUNT],
  [/^quartas(?: de final)?$/, 8],
  [/^oitavas(?: de final)?$/, 16],
  [/^(?:dezesseis ?avos|decimas? sextas)(?: de final)?$/, 32],
];

function parseEntrantCount(words: string): number | undefined {
  const matchCount = MATCH_COUNT_ROUND.exec(words)?.[1];
  if (matchCount) return Number(matchCount) * 2;
  const entrantCount = ENTRANT_COUNT_ROUND.exec(words)?.[1];
  if (entrantCount) return Number(entrantCount);
  return NAMED_ROUNDS.find(([pattern]) => pattern.test(words))?.[1];
}

/** Parses a published phase such as "Grupo 04". The whole of `text` must be recognized. */
export function parsePhase(text: string | null): Phase {
  const words = splitWords(text ?? "").join(" ");

  const group = GROUP.exec(words);
  if (group) {
    const groupName = (group[1] ?? group[2] ?? "").toUpperCase();
    return { kind: "group", groupName, order: GROUP_ORDER };
  }

  const singleGroup = SINGLE_GROUP.exec(words);
  if (singleGroup) {
    return { kind: "single-group", groupName: singleGroup[1] ?? "", order: GROUP_ORDER };
  }

  const entrantCount = parseEntrantCount(words);
  if (entrantCount !== undefined && ROUND_SIZES.includes(entrantCount)) {
    const order = FIRST_ROUND_ORDER + ROUND_SIZES.indexOf(entrantCount);
    return { kind: "knockout", entrantCount, order };
  }

  if (THIRD_PLACE.test(words)) return { kind: "third-place", order: THIRD_PLACE_ORDER };
  return { kind: "unknown", order: UNKNOWN_ORDER };
}

export function isKnockoutRound(phase: Phase, entrantCount: number): boolean {
  return phase.kind === "knockout" && phase.entrantCount === entrantCount;
}
