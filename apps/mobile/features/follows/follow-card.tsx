import type { AthleteRow } from "@set-a-set/domain";
import { ListRow, RowsCard, Text, View, YStack } from "@set-a-set/ui";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MissingAthleteRow } from "@/components/missing-athlete-row";
import { NoteMark } from "@/components/note-mark";
import { RouteLink } from "@/components/route-link";
import { WeeklyChange } from "@/components/weekly-change";
import { joinDetails } from "@/lib/language/formatters";
import { getAthleteHref } from "@/lib/routing/hrefs";
import { FollowButton } from "./follow-button";
import type { FollowedAthlete } from "./use-followed-athletes";

const RatingCard = memo(function RatingCard({ athlete }: { athlete: AthleteRow }): ReactNode {
  const { t } = useTranslation();
  const category = t("category.name", { category: athlete.category });
  return (
    <RouteLink href={getAthleteHref(athlete.id)}>
      <ListRow borderWidth={1} borderRadius="$3" backgroundColor="$surface">
        <YStack flex={1} gap="$0.5">
          <Text strong>{athlete.name}</Text>
          <Text variant="caption" muted numberOfLines={1}>
            {joinDetails(category, athlete.state, athlete.club?.name)}
          </Text>
        </YStack>
        <NoteMark athleteId={athlete.id} />
        <YStack alignItems="flex-end">
          <Text variant="figure" numeric>
            {athlete.rating}
          </Text>
          <WeeklyChange athlete={athlete} />
        </YStack>
      </ListRow>
    </RouteLink>
  );
});

export function FollowCard({ follow }: { follow: FollowedAthlete }): ReactNode {
  return (
    <View paddingHorizontal="$4" paddingVertical="$1">
      {follow.status === "ready" ? (
        <RatingCard athlete={follow.data} />
      ) : (
        <RowsCard>
          <MissingAthleteRow
            athlete={follow}
            status={follow.status}
            action={follow.status === "not-found" && <FollowButton athlete={follow} />}
          />
        </RowsCard>
      )}
    </View>
  );
}
