import type { WinLossRecord } from "@set-a-set/domain";
import { useTranslation } from "react-i18next";

/** Returns a function that spells a record out, "4 wins, 1 loss", so it is not read as a score. */
export function useRecordLabel(): (record: WinLossRecord) => string {
  const { t } = useTranslation("matches");
  return ({ wins, losses }) =>
    `${t("winCount", { count: wins })}, ${t("lossCount", { count: losses })}`;
}
