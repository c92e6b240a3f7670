import {
  countRecord,
  filterMatches,
  listSeasons,
  orientMatches,
  selectMatches,
  summarizeCompetitions,
  type AthleteHistory,
  type AthleteMatch,
  type CompetitionSummary,
  type MatchSelection,
} from "@set-a-set/domain";
import { Button, EmptyState, Text, View, XStack } from "@set-a-set/ui";
import { router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SeasonFilter } from "@/components/filters";
import { SearchBox } from "@/components/search-box";
import { SectionList, type ListSection } from "@/components/section-list";
import { AthleteLink } from "@/features/profile/athlete-link";
import { joinDetails } from "@/lib/language/formatters";
import { CompetitionHeader } from "./competition-header";
import { CompetitionResults } from "./competition-results";
import { MatchRow } from "./match-row";
import { SelectionSummary } from "./selection-summary";
import { useMatchLabels } from "./use-match-labels";

const NO_SELECTION: Record<keyof MatchSelection, undefined> = {
  season: undefined,
  statistic: undefined,
  medal: undefined,
  opponent: undefined,
  week: undefined,
};

interface MatchListRow {
  id: string;
  entry: AthleteMatch;
  showsEventCategory: boolean;
}

function createSections(
  summaries: readonly CompetitionSummary[],
  visibleMatches: ReadonlySet<AthleteMatch>,
): ListSection<MatchListRow>[] {
  return summaries.map((summary) => {
    const entries = summary.matches.filter((entry) => visibleMatches.has(entry));
    const isComplete = entries.length === summary.matches.length;
    const showsEventCategory = summary.participations.length > 1;
    return {
      key: summary.competition.id,
      header: (
        <CompetitionHeader
          competition={summary.competition}
          eventCategory={entries[0]?.match.eventCategory}
        >
          {isComplete && <CompetitionResults summary={summary} />}
        </CompetitionHeader>
      ),
      rows: entries.map((entry) => ({ id: entry.match.id, entry, showsEventCategory })),
    };
  });
}

function renderRow({ entry, showsEventCategory }: MatchListRow): ReactNode {
  return <MatchRow entry={entry} showsEventCategory={showsEventCategory} />;
}

interface MatchListProps {
  history: AthleteHistory;
  selection: MatchSelection;
}

export function MatchList({ history, selection }: MatchListProps): ReactNode {
  const { t } = useTranslation("matches");
  const { getRecordLabel } = useMatchLabels();
  const [competitionText, setCompetitionText] = useState("");
  const competition = useDeferredValue(competitionText);
  const { season, statistic, medal, opponent, week } = selection;
  const isFigureSelected = [statistic, medal, opponent, week].some(Boolean);

  const seasons = useMemo(() => listSeasons(history), [history]);
  const allMatches = useMemo(() => orientMatches(history.matches, history.athlete.id), [history]);
  const summaries = useMemo(() => summarizeCompetitions(allMatches), [allMatches]);
  const matches = useMemo(() => {
    const namedMatches = new Set(filterMatches(history.matches, { competition }));
    return selectMatches(allMatches, history.snapshots, {
      season,
      statistic,
      medal,
      opponent,
      week,
    }).filter(({ match }) => namedMatches.has(match));
  }, [history, allMatches, competition, season, statistic, medal, opponent, week]);
  const sections = useMemo(() => createSections(summaries, new Set(matches)), [summaries, matches]);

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
    <SectionList
      // Leaving a figure's matches starts at the top of the whole history.
      key={String(isFigureSelected)}
      sections={sections}
      renderRow={renderRow}
      header={
        <>
          <AthleteLink athlete={history.athlete} />
          {isFigureSelected && (
            <SelectionSummary history={history} selection={selection} matches={matches} />
          )}
          {!isFigureSelected && allMatches.length > 0 && (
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
