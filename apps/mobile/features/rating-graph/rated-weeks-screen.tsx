import { useAthleteHistory } from "@set-a-set/api-client";
import {
  findPeakSnapshot,
  listRatedWeeks,
  orientMatches,
  type AthleteHistory,
  type RatedWeek,
} from "@set-a-set/domain";
import { Text } from "@set-a-set/ui";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ResourceView } from "@/components/resource-view";
import { Screen } from "@/components/screen";
import { ScreenList } from "@/components/screen-list";
import { AthleteLink } from "@/features/profile/athlete-link";
import { useAthleteParams } from "@/features/profile/use-athlete-params";
import { RatedWeekRow } from "./rated-week-row";

function listChangedWeeks({ athlete, matches, snapshots }: AthleteHistory): RatedWeek[] {
  return listRatedWeeks(snapshots, orientMatches(matches, athlete.id))
    .filter((week) => week.explanation !== "unchanged" || week.hasNewCategory)
    .reverse();
}

/** The graph as a list, newest week first. */
export function RatedWeeksScreen(): ReactNode {
  const { t } = useTranslation("graph");
  const history = useAthleteHistory(useAthleteParams().id);
  const { data } = history;
  const weeks = useMemo(() => (data ? listChangedWeeks(data) : []), [data]);
  const peak = data && weeks.length > 1 ? findPeakSnapshot(data.snapshots) : undefined;

  return (
    <Screen title={t("list.title")}>
      <ScreenList
        data={weeks}
        keyExtractor={(week) => week.weekStart}
        renderItem={(week) => (
          <RatedWeekRow week={week} isPeak={week.weekStart === peak?.weekStart} />
        )}
        header={
          data && (
            <>
              <AthleteLink athlete={data.athlete} />
              <Text variant="small" muted>
                {t("list.description")}
              </Text>
            </>
          )
        }
        footer={<ResourceView resource={history}>{() => null}</ResourceView>}
      />
    </Screen>
  );
}
