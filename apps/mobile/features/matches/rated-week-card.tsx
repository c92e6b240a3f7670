import { countRecord, type RatedWeek } from "@set-a-set/domain";
import { TableCard, Text, XStack, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChangeExplanationText } from "@/features/rating-graph/change-explanation-text";
import { formatSigned } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";
import { useMatchLabels } from "./use-match-labels";

/** A week's rating change, above the matches that were rated in it. */
export function RatedWeekCard({ week }: { week: RatedWeek }): ReactNode {
  const { t } = useTranslation("graph");
  const { formatDay } = useFormatters();
  const { getRecordLabel } = useMatchLabels();
  const { rating, change } = week;
  return (
    <TableCard gap="$1">
      <Text strong color="$onTable">
        {t("week", { date: formatDay(week.weekStart) })}
      </Text>
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="$3">
        <Text variant="display" numeric color="$onTable">
          {change === null ? rating : formatSigned(change)}
        </Text>
        <YStack alignItems="flex-end">
          {change !== null && (
            <Text strong numeric color="$onTable">
              {t("fromTo", { from: rating - change, to: rating })}
            </Text>
          )}
          <Text variant="small" color="$onTableMuted">
            {getRecordLabel(countRecord(week.matches))}
          </Text>
        </YStack>
      </XStack>
      <ChangeExplanationText week={week} color="$onTableMuted" />
    </TableCard>
  );
}
