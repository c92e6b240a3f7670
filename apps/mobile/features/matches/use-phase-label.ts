import { parsePhase } from "@set-a-set/domain";
import { useTranslation } from "react-i18next";

const NAMED_ROUND_SIZES = [2, 4, 8, 16] as const;

/** Returns a function that translates a published phase. Unknown text stays as published. */
export function usePhaseLabel(): (publishedPhase: string | null) => string {
  const { t } = useTranslation("matches");

  return (publishedPhase) => {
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
  };
}
