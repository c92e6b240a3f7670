import { calculateStatistic } from "@set-a-set/domain";
import { Badge, ListRow, RowsCard, Section, Text, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { useFormatters } from "@/lib/language/use-formatters";
import { getMatchesHref } from "@/lib/routing/hrefs";
import type { StatisticsScope } from "./statistics-scope";

const STREAK_NAMES = ["latest-streak", "win-streak", "loss-streak"] as const;

interface StreakRowProps {
  scope: StatisticsScope;
  name: (typeof STREAK_NAMES)[number];
}

function StreakRow({ scope, name }: StreakRowProps): ReactNode {
  const { t } = useTranslation(["statistics", "matches"]);
  const { formatDay } = useFormatters();
  const { wins, matches } = calculateStatistic(name, scope.matches);
  const firstMatch = matches.at(-1);
  if (!firstMatch) return null;
  const isWinning = wins > 0;
  return (
    <RouteLink href={getMatchesHref(scope.athleteId, { season: scope.season, statistic: name })}>
      <ListRow>
        <YStack flex={1} gap="$0.5">
          <Text strong>{t(`names.${name}`)}</Text>
          <Text variant="caption" muted>
            {t("streaks.start", { date: formatDay(firstMatch.match.date) })}
          </Text>
        </YStack>
        <Badge tone={isWinning ? "win" : "loss"}>
          {t(isWinning ? "matches:winCount" : "matches:lossCount", { count: matches.length })}
        </Badge>
      </ListRow>
    </RouteLink>
  );
}

export function StreaksSection({ scope }: { scope: StatisticsScope }): ReactNode {
  const { t } = useTranslation("statistics");
  return (
    <Section title={t("streaks.title")}>
      <RowsCard>
        {STREAK_NAMES.map((name) => (
          <StreakRow key={name} scope={scope} name={name} />
        ))}
      </RowsCard>
    </Section>
  );
}
