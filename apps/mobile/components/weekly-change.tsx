import type { AthleteRow } from "@set-a-set/domain";
import { Badge, View } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChangeIndicator } from "./change-indicator";

interface WeeklyChangeProps {
  athlete: AthleteRow;
  /** Keeps the change readable on a coloured card. */
  hasBackground?: boolean;
}

/** Shows the athlete's weekly change, or the "inactive" label in its place. */
export function WeeklyChange({ athlete, hasBackground }: WeeklyChangeProps): ReactNode {
  const { t } = useTranslation();
  if (!athlete.active) return <Badge paddingVertical="$0.5">{t("athlete.inactive")}</Badge>;
  const change = <ChangeIndicator change={athlete.weeklyChange} variant="small" fontWeight="700" />;
  if (!hasBackground) return change;
  return (
    <View paddingHorizontal="$2" paddingVertical="$0.5" borderRadius={6} backgroundColor="$surface">
      {change}
    </View>
  );
}
