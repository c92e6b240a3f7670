import { listRosterDivisions, matchesFilter, type AthleteRow } from "@set-a-set/domain";
import { ChipScroller, Text, YStack } from "@set-a-set/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AthleteListRow } from "@/components/athlete-list-row";
import { ChangeIndicator } from "@/components/change-indicator";
import { NoFilterResults } from "@/components/no-filter-results";
import { SectionHeading, SectionList } from "@/components/section-list";
import { MAX_OFFLINE_ATHLETE_COUNT, SaveForOffline } from "@/features/offline/save-for-offline";
import { getPlayedSince, RecentPlayFilter } from "@/features/ranking/recent-play";
import { DivisionFilters, type DivisionFilter } from "@/features/search/division-filters";
import { joinDetails } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";
import type { ListParams } from "@/lib/routing/list-params";

type RosterFilter = DivisionFilter & Partial<Pick<ListParams, "played">>;

function RosterRow({ athlete }: { athlete: AthleteRow }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { lastPlayedOn, weeklyChange } = athlete;
  const change = weeklyChange !== 0 && <ChangeIndicator change={weeklyChange} />;
  return (
    <AthleteListRow
      athlete={athlete}
      showsClub={false}
      detail={lastPlayedOn ? t("athlete.lastPlayed", { date: formatDay(lastPlayedOn) }) : undefined}
      caption={athlete.active ? change : undefined}
    />
  );
}

interface ClubRosterProps {
  athletes: readonly AthleteRow[];
  header: ReactNode;
}

/** A club's athletes by gender and category, with the inactive ones last. */
export function ClubRoster({ athletes, header }: ClubRosterProps): ReactNode {
  const { t } = useTranslation(["clubs", "ranking", "common"]);
  const [filter, setFilter] = useState<RosterFilter>({});
  const athleteFilter = { ...filter, playedSince: getPlayedSince(filter.played) };
  const listedAthletes = athletes.filter((athlete) => matchesFilter(athlete, athleteFilter));
  const activeIds = listedAthletes.filter((athlete) => athlete.active).map(({ id }) => id);

  const sections = [
    ...listRosterDivisions(listedAthletes).map(({ gender, category, athletes: rows }) => ({
      title: joinDetails(t(`common:gender.${gender}`), t("common:category.name", { category })),
      rows,
    })),
    { title: t("inactive"), rows: listedAthletes.filter((athlete) => !athlete.active) },
  ].map(({ title, rows }) => ({
    key: title,
    rows,
    header: (
      <SectionHeading title={title} detail={t("ranking:athleteCount", { count: rows.length })} />
    ),
  }));

  return (
    <SectionList
      sections={sections}
      renderRow={(athlete) => <RosterRow athlete={athlete} />}
      header={
        <>
          {header}
          <YStack gap="$1">
            <ChipScroller>
              <DivisionFilters
                value={filter}
                onChange={(value) => setFilter({ ...filter, ...value })}
              />
              <RecentPlayFilter
                value={filter.played}
                onChange={(played) => setFilter({ ...filter, played })}
              />
            </ChipScroller>
            <SaveForOffline athleteIds={activeIds} />
            {activeIds.length > MAX_OFFLINE_ATHLETE_COUNT && (
              <Text variant="caption" muted paddingVertical="$2">
                {t("tooManyToSave", { limit: MAX_OFFLINE_ATHLETE_COUNT })}
              </Text>
            )}
          </YStack>
        </>
      }
      footer={listedAthletes.length === 0 && <NoFilterResults onClear={() => setFilter({})} />}
    />
  );
}
