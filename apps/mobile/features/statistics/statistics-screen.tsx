import { useAthleteHistory } from "@set-a-set/api-client";
import { listSeasons } from "@set-a-set/domain";
import { CardsSkeleton, XStack } from "@set-a-set/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { ScreenScroll } from "@/components/screen-scroll";
import { AthleteLink } from "@/features/profile/athlete-link";
import { SeasonPicker } from "@/features/profile/season-picker";
import { useAthleteParams } from "@/features/profile/use-athlete-params";
import { StatisticsSections } from "./statistics-sections";

const SKELETON_HEIGHTS = [44, 132, 160, 320];

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation("statistics");
  const { id, season } = useAthleteParams();
  const history = useAthleteHistory(id);
  return (
    <Screen title={t("title")}>
      <ScreenScroll>
        <ResourceView resource={history} skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}>
          {(data) => (
            <>
              <XStack alignItems="center" justifyContent="space-between" gap="$3" marginBottom={-8}>
                <AthleteLink athlete={data.athlete} />
                <SeasonPicker
                  seasons={listSeasons(data)}
                  allSeasonsLabel={t("career")}
                  value={season}
                  onChange={(value) => router.setParams({ season: value?.toString() })}
                />
              </XStack>
              <StatisticsSections history={data} season={season} />
            </>
          )}
        </ResourceView>
      </ScreenScroll>
    </Screen>
  );
}
