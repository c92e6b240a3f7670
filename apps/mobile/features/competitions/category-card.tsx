import type { EventCategorySummary } from "@set-a-set/domain";
import { Icon, ListRow, PositionBadge, RowsCard, Text, XStack, YStack } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { getCompetitionHref } from "@/lib/routing/hrefs";
import { EntrantLink } from "./entrant-link";

interface CategoryCardProps {
  competitionId: string;
  category: EventCategorySummary;
}

/** One category's podium, under a row that opens its matches. */
export function CategoryCard({ competitionId, category }: CategoryCardProps): ReactNode {
  const { t } = useTranslation(["competitions", "matches"]);
  const { name, matchCount, podium } = category;
  return (
    <RowsCard marginHorizontal="$4" marginVertical={6}>
      <RouteLink href={getCompetitionHref(competitionId, name)}>
        <ListRow gap="$1" paddingRight="$3">
          <Text fontWeight="700" color="$accent" flex={1}>
            {name || t("noCategory")}
          </Text>
          <Text variant="caption" muted>
            {t("matches:matchCount", { count: matchCount })}
          </Text>
          <Icon icon={ChevronRight} color="muted" size={18} />
        </ListRow>
      </RouteLink>
      <YStack paddingHorizontal="$4" paddingVertical="$1">
        {podium.map(({ position, entrant }, index) => (
          <XStack key={index} alignItems="center" gap="$3">
            <PositionBadge position={position} />
            <EntrantLink entrant={entrant} variant={position === 1 ? "heading" : "small"} />
          </XStack>
        ))}
        {podium.length === 0 && (
          <Text variant="small" muted paddingVertical="$2">
            {t("podium.unsettled")}
          </Text>
        )}
      </YStack>
    </RowsCard>
  );
}
