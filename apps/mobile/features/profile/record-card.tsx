import type { RecentRecord, RecordSummary } from "@set-a-set/domain";
import { Card, Text, XStack, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormStrip } from "@/components/form-strip";
import { useMatchLabels } from "@/features/matches/use-match-labels";
import { formatRecord } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";

interface FigureProps {
  label: string;
  value: string;
  detail: string;
}

function Figure({ label, value, detail }: FigureProps): ReactNode {
  return (
    <YStack flexGrow={1} gap="$0.5">
      <Text variant="small" muted>
        {label}
      </Text>
      <Text variant="figure" numeric>
        {value}
      </Text>
      <Text variant="caption" muted>
        {detail}
      </Text>
    </YStack>
  );
}

interface RecordCardProps {
  recent: RecentRecord;
  /** Absent when only the directory's row is available, which has no win rate. */
  career?: Omit<RecordSummary, "recent">;
}

export function RecordCard({ recent, career }: RecordCardProps): ReactNode {
  const { t } = useTranslation(["profile", "common"]);
  const { formatPercent } = useFormatters();
  const { getRecordLabel } = useMatchLabels();
  const hasResults = recent.results.length > 0;
  return (
    <Card>
      <XStack flexWrap="wrap" gap="$3">
        <Figure
          label={t("common:athlete.lastTen")}
          value={formatRecord(recent)}
          detail={t(hasResults ? "newestFirst" : "common:athlete.noMatches")}
        />
        {career && (
          <Figure
            label={t("winRate")}
            value={formatPercent(career.winRate)}
            detail={getRecordLabel(career)}
          />
        )}
      </XStack>
      <FormStrip results={recent.results} />
    </Card>
  );
}
