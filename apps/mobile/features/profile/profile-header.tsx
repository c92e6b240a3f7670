import type { AthleteRow, Club } from "@set-a-set/domain";
import { Divider, Icon, TableCard, Text, Touchable, XStack, YStack } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChangeIndicator } from "@/components/change-indicator";
import { RouteLink } from "@/components/route-link";
import { joinDetails } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";
import { getClubHref } from "@/lib/routing/hrefs";

function ClubLink({ club }: { club: Club }): ReactNode {
  return (
    <RouteLink href={getClubHref(club.id)}>
      <Touchable
        flexDirection="row"
        alignItems="center"
        justifyContent="flex-start"
        gap="$1"
        paddingVertical="$1"
        marginBottom={-8}
      >
        <Text variant="small" color="$onTableMuted" flexShrink={1}>
          {joinDetails(club.name, club.city, club.state)}
        </Text>
        <Icon icon={ChevronRight} color="onTableMuted" size={16} />
      </Touchable>
    </RouteLink>
  );
}

function RatingStatus({ athlete }: { athlete: AthleteRow }): ReactNode {
  const { t } = useTranslation(["profile", "common"]);
  const style = { variant: "small", fontWeight: "700", color: "$onTable" } as const;
  if (!athlete.active) return <Text {...style}>{t("common:athlete.inactive")}</Text>;
  return (
    <XStack gap="$1">
      <ChangeIndicator change={athlete.weeklyChange} {...style} />
      <Text variant="small" color="$onTableMuted">
        {t("thisWeek")}
      </Text>
    </XStack>
  );
}

export function ProfileHeader({ athlete }: { athlete: AthleteRow }): ReactNode {
  const { t } = useTranslation(["profile", "common"]);
  const { formatInteger } = useFormatters();
  const { club, category, nationalRank } = athlete;
  return (
    <TableCard>
      <YStack>
        <Text variant="title" role="heading" aria-level={2} color="$onTable">
          {athlete.name}
        </Text>
        {club && <ClubLink club={club} />}
      </YStack>
      <Divider backgroundColor="$tableLine" marginHorizontal={-12} />
      <XStack justifyContent="space-between" flexWrap="wrap" gap="$2">
        <YStack>
          <Text variant="small" color="$onTableMuted">
            {joinDetails(
              t("common:category.name", { category }),
              t(`common:gender.${athlete.gender}`),
              athlete.state !== club?.state && athlete.state,
            )}
          </Text>
          <Text variant="display" numeric color="$onTable" maxFontSizeMultiplier={1.4}>
            {athlete.rating}
          </Text>
          <RatingStatus athlete={athlete} />
        </YStack>
        {nationalRank !== null && (
          <YStack alignItems="flex-end" justifyContent="space-between">
            <Text variant="small" color="$onTableMuted">
              {t("nationalRank")}
            </Text>
            <Text variant="figure" numeric color="$onTable">
              {t("position", { position: formatInteger(nationalRank) })}
            </Text>
            <Text variant="small" color="$onTableMuted">
              {t("byRating")}
            </Text>
          </YStack>
        )}
      </XStack>
    </TableCard>
  );
}
