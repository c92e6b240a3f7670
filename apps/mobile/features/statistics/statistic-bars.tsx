import { calculateStatistic, calculateWinRate, type StatisticName } from "@set-a-set/domain";
import { ListRow, RowsCard, Section, StaticRow, Text, View, XStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { useMatchLabels } from "@/features/matches/use-match-labels";
import { useFormatters } from "@/lib/language/use-formatters";
import { getMatchesHref } from "@/lib/routing/hrefs";
import type { StatisticsScope } from "./statistics-scope";

/** The statistics whose wins and losses are sets or points, not matches. */
const SET_STATISTICS: readonly StatisticName[] = ["sets", "points", "deuce-sets"];

function StatisticBar({ scope, name }: { scope: StatisticsScope; name: StatisticName }): ReactNode {
  const { t } = useTranslation(["statistics", "matches"]);
  const { formatInteger, formatPercent } = useFormatters();
  const { getRecordLabel } = useMatchLabels();
  const statistic = calculateStatistic(name, scope.matches);
  const winRate = calculateWinRate(statistic);

  if (winRate === null) {
    return (
      <StaticRow paddingVertical="$3">
        <Text strong flex={1}>
          {t(`names.${name}`)}
        </Text>
        <Text variant="caption" muted>
          {t("matches:matchCount", { count: 0 })}
        </Text>
      </StaticRow>
    );
  }

  const recordLabel = SET_STATISTICS.includes(name)
    ? t("wonAndLost", { won: formatInteger(statistic.wins), lost: formatInteger(statistic.losses) })
    : getRecordLabel(statistic);
  return (
    <RouteLink href={getMatchesHref(scope.athleteId, { season: scope.season, statistic: name })}>
      <ListRow flexDirection="column" alignItems="stretch" gap={6} paddingVertical="$3">
        <XStack alignItems="center" gap="$2">
          <Text strong flex={1}>
            {t(`names.${name}`)}
          </Text>
          <Text variant="heading" numeric>
            {formatPercent(winRate)}
          </Text>
        </XStack>
        <View height={6} borderRadius="$full" overflow="hidden" backgroundColor="$borderColor">
          <View width={`${winRate}%`} height="100%" backgroundColor="$accent" />
        </View>
        <XStack justifyContent="space-between" flexWrap="wrap" columnGap="$2">
          <Text variant="caption" muted>
            {recordLabel}
          </Text>
          <Text variant="caption" strong color="$accent">
            {t("matches:matchCount", { count: statistic.matches.length })}
          </Text>
        </XStack>
      </ListRow>
    </RouteLink>
  );
}

interface StatisticBarsProps {
  scope: StatisticsScope;
  title: string;
  names: readonly StatisticName[];
  footnote?: string;
}

/** A section of statistics, each drawn as the share won. */
export function StatisticBars({ scope, title, names, footnote }: StatisticBarsProps): ReactNode {
  return (
    <Section title={title}>
      <RowsCard>
        {names.map((name) => (
          <StatisticBar key={name} scope={scope} name={name} />
        ))}
      </RowsCard>
      {footnote !== undefined && (
        <Text variant="caption" muted>
          {footnote}
        </Text>
      )}
    </Section>
  );
}
