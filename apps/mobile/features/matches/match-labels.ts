import {
  findScoreError,
  parsePhase,
  type Match,
  type MatchResult,
  type WinLossRecord,
} from "@set-a-set/domain";
import type { TFunction } from "i18next";

const NAMED_ROUND_SIZES = [2, 4, 8, 16] as const;

export interface MatchLabels {
  /** "Quarter-final". Unknown text stays as published. */
  getPhaseLabel: (publishedPhase: string | null) => string;
  /** "4 wins, 1 loss", which cannot be mistaken for a score. */
  getRecordLabel: (record: WinLossRecord) => string;
  /** "Win", "Loss" or "No winner" */
  getResultLabel: (result: MatchResult | null) => string;
  /** The reason why `match` is flagged, or null when it is not. */
  getFlagLabel: (match: Match) => string | null;
}

function translatePhase(publishedPhase: string | null, t: TFunction<"matches">): string {
  const phase = parsePhase(publishedPhase);
  switch (phase.kind) {
    case "group":
      return phase.groupName ? t("phase.group", { name: phase.groupName }) : t("phase.groups");
    case "single-group":
      return t("phase.singleGroup");
    case "knockout": {
      const namedSize = NAMED_ROUND_SIZES.find((size) => size === phase.entrantCount);
      return namedSize
        ? t(`phase.roundOf${namedSize}`)
        : t("phase.round", { size: phase.entrantCount });
    }
    case "third-place":
      return t("phase.thirdPlace");
    case "unknown":
      return publishedPhase ?? "";
  }
}

export function createMatchLabels(t: TFunction<"matches">): MatchLabels {
  return {
    getPhaseLabel: (publishedPhase) => translatePhase(publishedPhase, t),
    getRecordLabel: ({ wins, losses }) =>
      `${t("winCount", { count: wins })}, ${t("lossCount", { count: losses })}`,
    getResultLabel: (result) =>
      result ? t(`result.name.${result}`, { ns: "common" }) : t("row.noWinner"),
    getFlagLabel: (match) =>
      match.flagged ? t(`row.flag.${findScoreError(match) ?? "invalid-set"}`) : null,
  };
}
