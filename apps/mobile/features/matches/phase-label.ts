import { parsePhase } from "@set-a-set/domain";
import type { TFunction } from "i18next";

const NAMED_ROUND_SIZES = [2, 4, 8, 16] as const;

/** Translates `publishedPhase`. Unknown text stays as published. */
export function getPhaseLabel(publishedPhase: string | null, t: TFunction<"matches">): string {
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
