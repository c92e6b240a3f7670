import type { AthleteRow, Club } from "@set-a-set/domain";
import { Divider, Icon, TableCard, Text, Touchable, XStack, YStack } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { WeeklyChange } from "@/components/weekly-change";
import { joinDetails } from "@/lib/language/formatters";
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

export function ProfileHeader({ athlete }: { athlete: AthleteRow }): ReactNode {
  const { t } = useTranslation(["profile", "common"]);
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
          <XStack gap="$1">
            <WeeklyChange athlete={athlete} color="$onTable" />
            {athlete.active && (
              <Text variant="small" color="$onTableMuted">
                {t("common:change.thisWeek")}
              </Text>
            )}
          </XStack>
        </YStack>
        {nationalRank !== null && (
          <YStack alignItems="flex-end" justifyContent="space-between">
            <Text variant="small" color="$onTableMuted">
              {t("nationalRank")}
            </Text>
            <Text variant="figure" numeric color="$onTable">
              {t("common:position", { position: nationalRank })}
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
