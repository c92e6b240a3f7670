import type { AthleteRow } from "@set-a-set/domain";
import { Badge, type TextProps } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChangeIndicator } from "./change-indicator";

/** Shows the athlete's weekly change, or the "inactive" label in its place. */
export function WeeklyChange({
  athlete,
  ...props
}: TextProps & { athlete: AthleteRow }): ReactNode {
  const { t } = useTranslation();
  if (!athlete.active)
    return <Badge paddingVertical="$0.5">{t(`athlete.inactive.${athlete.gender}`)}</Badge>;
  return (
    <ChangeIndicator change={athlete.weeklyChange} variant="small" fontWeight="700" {...props} />
  );
}
