import { EVENT_WEIGHTS, type EventLevel } from "@set-a-set/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectChip } from "@/components/select-chip";
import { useGroupSheet, useRecordActions } from "@/lib/records";

const EVENT_LEVELS = Object.keys(EVENT_WEIGHTS) as EventLevel[];

/** Selects the stored event level, so that the group sheet and head-to-head show the same points. */
export function EventLevelChip(): ReactNode {
  const { t } = useTranslation("matchup");
  const { eventLevel } = useGroupSheet();
  const { updateGroupSheet } = useRecordActions();
  const options = EVENT_LEVELS.map((value) => ({
    value,
    label: t("eventLevel.option", { name: t(`eventLevel.${value}`), weight: EVENT_WEIGHTS[value] }),
  }));
  return (
    <SelectChip
      label={t("eventLevel.label")}
      options={options}
      value={eventLevel}
      onChange={(value) => updateGroupSheet({ eventLevel: value })}
    />
  );
}
