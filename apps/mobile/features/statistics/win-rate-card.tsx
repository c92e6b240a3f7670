import { calculateStatistic, calculateWinRate } from "@set-a-set/domain";
import { Icon, TableCard, Text, Touchable, YStack } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { useMatchLabels } from "@/features/matches/use-match-labels";
import { useFormatters } from "@/lib/language/use-formatters";
import { getMatchesHref } from "@/lib/routing/hrefs";
import type { StatisticsScope } from "./statistics-scope";

export function WinRateCard({ scope }: { scope: StatisticsScope }): ReactNode {
  const { t } = useTranslation("statistics");
  const { formatPercent } = useFormatters();
  const { getRecordLabel } = useMatchLabels();
  const { athleteId, season, matches } = scope;
  const statistic = calculateStatistic("matches", matches);
  return (
    <RouteLink href={getMatchesHref(athleteId, { season, statistic: "matches" })}>
      <Touchable>
        <TableCard flexDirection="row" alignItems="center">
          <YStack flex={1}>
            <Text variant="small" color="$onTableMuted">
              {t("names.matches")}
            </Text>
            <Text variant="display" numeric color="$onTable" maxFontSizeMultiplier={1.3}>
              {formatPercent(calculateWinRate(statistic))}
            </Text>
            <Text strong color="$onTable">
              {getRecordLabel(statistic)}
            </Text>
          </YStack>
          <Icon icon={ChevronRight} color="onTableMuted" />
        </TableCard>
      </Touchable>
    </RouteLink>
  );
}
