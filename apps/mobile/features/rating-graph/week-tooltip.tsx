import type { RatedWeek } from "@set-a-set/domain";
import { Icon, Text, Touchable, View, XStack } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChangeIndicator } from "@/components/change-indicator";
import { RouteLink } from "@/components/route-link";
import { useFormatters } from "@/lib/language/use-formatters";
import { getMatchesHref } from "@/lib/routing/hrefs";
import { TOOLTIP_STYLE } from "./tooltip-style";

/** Keeps the size steady while a drag changes the date. */
const MIN_WIDTH = 168;

/** The week, rating and change. It opens the matches rated in `week`, if there are any. */
export function WeekTooltip({ week }: { week: RatedWeek }): ReactNode {
  const { t } = useTranslation("graph");
  const { formatDay } = useFormatters();
  const hasMatches = week.matches.length > 0;

  const content = (
    <>
      <Text variant="caption" muted numeric>
        {t("week", { date: formatDay(week.weekStart) })}
      </Text>
      <XStack alignItems="center" justifyContent="space-between" gap="$2">
        <Text variant="title" numeric>
          {week.rating}
        </Text>
        <ChangeIndicator change={week.change} fontSize={15} lineHeight={21} />
      </XStack>
      <XStack alignItems="center" gap="$0.5">
        <Text variant="caption" strong={hasMatches} color={hasMatches ? "$accent" : "$muted"}>
          {hasMatches ? t("openMatches", { count: week.matches.length }) : t("noMatches")}
        </Text>
        {hasMatches && <Icon icon={ChevronRight} color="accent" size={14} />}
      </XStack>
    </>
  );

  if (!hasMatches) {
    return (
      <View {...TOOLTIP_STYLE} minWidth={MIN_WIDTH}>
        {content}
      </View>
    );
  }
  return (
    <RouteLink href={getMatchesHref(week.athleteId, { week: week.weekStart })}>
      <Touchable {...TOOLTIP_STYLE} minWidth={MIN_WIDTH}>
        {content}
      </Touchable>
    </RouteLink>
  );
}
