import { useClubRanking } from "@set-a-set/api-client";
import type { ClubRankingQuery, ClubStanding } from "@set-a-set/domain";
import { ListRow, PositionBadge, Text, View, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ResourceView } from "@/components/resource-view";
import { RouteLink } from "@/components/route-link";
import { ScreenList } from "@/components/screen-list";
import { joinDetails } from "@/lib/language/formatters";
import { getClubHref } from "@/lib/routing/hrefs";
import { ListHeader } from "./list-header";

function ClubStandingRow({ club, athleteCount, meanRating, position }: ClubStanding): ReactNode {
  const { t } = useTranslation(["clubs", "ranking"]);
  return (
    <RouteLink href={getClubHref(club.id)}>
      <ListRow minHeight={60}>
        {position === null ? <View width={28} /> : <PositionBadge position={position} />}
        <YStack flex={1} gap="$0.5">
          <Text strong>{club.name}</Text>
          <Text variant="caption" muted>
            {joinDetails(club.state, club.city, t("ranking:athleteCount", { count: athleteCount }))}
          </Text>
        </YStack>
        {meanRating === null ? (
          <Text variant="caption" muted>
            {t("ranking.unranked")}
          </Text>
        ) : (
          <Text variant="heading" numeric>
            {t("meanRating", { meanRating })}
          </Text>
        )}
      </ListRow>
    </RouteLink>
  );
}

interface ClubRankingListProps {
  filter: ClubRankingQuery;
  controls: ReactNode;
  emptyState: ReactNode;
}

export function ClubRankingList({ filter, controls, emptyState }: ClubRankingListProps): ReactNode {
  const { t } = useTranslation("clubs");
  const ranking = useClubRanking(filter);
  const { state } = filter;
  return (
    <ScreenList
      data={ranking.data?.clubs}
      keyExtractor={({ club }) => club.id}
      renderItem={(standing) => <ClubStandingRow {...standing} />}
      header={
        <ListHeader
          controls={controls}
          title={state ? t("ranking.titleInState", { state }) : t("ranking.title")}
          description={t("ranking.description")}
        />
      }
      footer={
        <ResourceView resource={ranking}>
          {({ clubs }) => clubs.length === 0 && emptyState}
        </ResourceView>
      }
    />
  );
}
