import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectChip } from "@/components/select-chip";

interface SeasonPickerProps {
  seasons: readonly number[];
  allSeasonsLabel: string;
  /** Undefined for all seasons. */
  value: number | undefined;
  onChange: (season: number | undefined) => void;
}

/** Unlike a filter, it always names its choice, which is the period of the figures under it. */
export function SeasonPicker({
  seasons,
  allSeasonsLabel,
  value,
  onChange,
}: SeasonPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectChip<number | "all">
      label={t("season.label")}
      options={[
        { value: "all", label: allSeasonsLabel },
        ...seasons.map((season) => ({ value: season, label: String(season) })),
      ]}
      value={value ?? "all"}
      onChange={(choice) => onChange(choice === "all" ? undefined : choice)}
    />
  );
}
