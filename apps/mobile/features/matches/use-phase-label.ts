import { useTranslation } from "react-i18next";
import { getPhaseLabel } from "./phase-label";

/** Returns a function that labels a published phase in the user's language. */
export function usePhaseLabel(): (publishedPhase: string | null) => string {
  const { t } = useTranslation("matches");
  return (publishedPhase) => getPhaseLabel(publishedPhase, t);
}
