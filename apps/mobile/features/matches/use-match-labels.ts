import { useTranslation } from "react-i18next";
import { createMatchLabels, type MatchLabels } from "./match-labels";

export function useMatchLabels(): MatchLabels {
  return createMatchLabels(useTranslation("matches").t);
}
