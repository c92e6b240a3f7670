import {
  countRecord,
  filterMatches,
  orientMatches,
  listSeasons,
  selectMatches,
  summarizeCompetitions,
  type AthleteHistory,
  type MatchSelection,
} from "@set-a-set/domain";
import { Button, EmptyState, Text, View, XStack } from "@set-a-set/ui";
import { router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SeasonFilter } from "@/components/filters";
import { ScreenList } from "@/components/screen-list";
import { SearchBox } from "@/components/search-box";
import { AthleteLink } from "@/features/profile/athlete-link";
import { joinDetails } from "@/lib/language/formatters";
import { CompetitionHeader } from "./competition-header";
import { createMatchListItems, type MatchListItem } from "./match-list-items";
import { MatchRow } from "./match-row";
import { SelectionSummary } from "./selection-summary";
import { useRecordLabel } from "./use-record-label";

const NO_SELECTION: Record<keyof MatchSelection, undefined> = {
  season: undefined,
  statistic: undefined,
  medal: undefined,
  opponent: undefined,
  week: undefined,
};

function renderItem(item: MatchListItem): ReactNode {
  return item.type === "competition" ? (
    <CompetitionHeader summary={item.summary} showsResults={item.isComplete} />
  ) : (
    <MatchRow entry={item.entry} showsEventCategory={item.showsEventCategory} />
  );
}

interface MatchListProps {
  history: AthleteHistory;
  selection: MatchSelection;
}

export function MatchList({ history, selection }: MatchListProps): ReactNode {
  const { t } = useTranslation("matches");
  const getRecordLabel = useRecordLabel();
  const [competitionText, setCompetitionText] = useState("");
  const competition = useDeferredValue(competitionText);
  const { season, statistic, medal, opponent, week } = selection;
  const isFigureSelected = [statistic, medal, opponent, week].some(Boolean);

  const seasons = useMemo(() => listSeasons(history), [history]);
  const allMatches = useMemo(() => orientMatches(history.matches, history.athlete.id), [history]);
  const summaries = useMemo(() => summarizeCompetitions(allMatches), [allMatches]);
  const matches = useMemo(() => {
    const namedMatches = new Set(filterMatches(history.matches, { competition }));
    return selectMatches(allMatches, { season, statistic, medal, opponent, week }).filter(
      ({ match }) => namedMatches.has(match),
    );
  }, [history, allMatches, competition, season, statistic, medal, opponent, week]);
  const items = useMemo(() => createMatchListItems(summaries, matches), [summaries, matches]);

  function clearFilters(): void {
    setCompetitionText("");
    router.setParams(NO_SELECTION);
  }

  function renderFooter(): ReactNode {
    const showAllButton = <Button label={t("showAll")} onPress={clearFilters} />;
    if (matches.length > 0) return isFigureSelected && <View padding="$4">{showAllButton}</View>;
    const state = allMatches.length === 0 ? "empty" : "noResults";
    return (
      <EmptyState
        icon={CalendarX}
        title={t(`${state}.title`)}
        description={t(`${state}.description`)}
      >
        {state === "noResults" && showAllButton}
      </EmptyState>
    );
  }

  return (
    <ScreenList
      // Leaving a figure's matches starts at the top of the whole history.
      key={String(isFigureSelected)}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      header={
        <>
          <AthleteLink athlete={history.athlete} />
          {isFigureSelected ? (
            <SelectionSummary history={history} selection={selection} matches={matches} />
          ) : (
            <XStack gap="$2">
              <View flex={1}>
                <SearchBox
                  label={t("competitionFilter")}
                  value={competitionText}
                  onChangeText={setCompetitionText}
                />
              </View>
              <SeasonFilter
                seasons={seasons}
                value={season}
                onChange={(value) => router.setParams({ season: value?.toString() })}
              />
            </XStack>
          )}
          {matches.length > 0 && !week && (
            <Text variant="small" muted aria-live="polite">
              {joinDetails(
                t("matchCount", { count: matches.length }),
                getRecordLabel(countRecord(matches)),
              )}
            </Text>
          )}
        </>
      }
      footer={renderFooter()}
    />
  );
}
