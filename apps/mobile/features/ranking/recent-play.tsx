import { getRecentPlayStart, toCalendarDay, type CalendarDay } from "@set-a-set/domain";
import { ToggleChip } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ListParams } from "@/lib/routing/list-params";

type PlayedParam = ListParams["played"];

export function getPlayedSince(played: PlayedParam): CalendarDay | undefined {
  return played && getRecentPlayStart(toCalendarDay(new Date()));
}

interface RecentPlayFilterProps {
  value: PlayedParam;
  onChange: (value: PlayedParam) => void;
}

export function RecentPlayFilter({ value, onChange }: RecentPlayFilterProps): ReactNode {
  const { t } = useTranslation("ranking");
  return (
    <ToggleChip
      label={t("playedRecently")}
      value={value !== undefined}
      onChange={(isOn) => onChange(isOn ? "recently" : undefined)}
    />
  );
}
