import { countRecord, type RatedWeek } from "@set-a-set/domain";
import { Badge, ListRow, StaticRow, Text, XStack, YStack } from "@set-a-set/ui";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChangeIndicator } from "@/components/change-indicator";
import { RouteLink } from "@/components/route-link";
import { useMatchLabels } from "@/features/matches/use-match-labels";
import { joinDetails } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";
import { getMatchesHref } from "@/lib/routing/hrefs";
import { ChangeExplanationText } from "./change-explanation-text";

export const RatedWeekRow = memo(function RatedWeekRow({
  week,
  isPeak,
}: {
  week: RatedWeek;
  isPeak: boolean;
}): ReactNode {
  const { t } = useTranslation("graph");
  const { formatDay } = useFormatters();
  const { getRecordLabel } = useMatchLabels();
  const hasMatches = week.matches.length > 0;
  const competitionNames = new Set(week.matches.map(({ match }) => match.competition.name));

  const content = (
    <>
      <YStack flex={1} gap="$1">
        <Text strong>{t("week", { date: formatDay(week.weekStart) })}</Text>
        {hasMatches && (
          <Text variant="caption" muted>
            {joinDetails(getRecordLabel(countRecord(week.matches)), ...competitionNames)}
          </Text>
        )}
        {week.explanation !== "explained" && (
          <ChangeExplanationText week={week} variant="caption" />
        )}
        {(isPeak || week.hasNewCategory) && (
          <XStack flexWrap="wrap" gap="$1">
            {isPeak && <Badge tone="accent">{t("peak")}</Badge>}
            {week.hasNewCategory && <Badge>{t("newCategory", { category: week.category })}</Badge>}
          </XStack>
        )}
      </YStack>
      <YStack alignItems="flex-end" gap="$1">
        <ChangeIndicator change={week.change} fontSize={16} lineHeight={21} fontWeight="700" />
        <Text variant="small" numeric muted>
          {week.rating}
        </Text>
      </YStack>
    </>
  );

  if (!hasMatches) return <StaticRow alignItems="flex-start">{content}</StaticRow>;
  return (
    <RouteLink href={getMatchesHref(week.athleteId, { week: week.weekStart })}>
      <ListRow alignItems="flex-start">{content}</ListRow>
    </RouteLink>
  );
});
