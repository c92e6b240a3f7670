import type { Resource } from "@set-a-set/api-client";
import { groupBy, type AthleteRow, type Match } from "@set-a-set/domain";
import { EmptyState, Text } from "@set-a-set/ui";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ResourceView } from "@/components/resource-view";
import { SectionList } from "@/components/section-list";
import { MatchCard } from "@/features/competitions/match-card";
import { CompetitionHeader } from "@/features/matches/competition-header";
import { useMatchLabels } from "@/features/matches/use-match-labels";
import { joinDetails } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";

interface ClubResultsProps {
  athletes: readonly AthleteRow[];
  results: Resource<{ matches: Match[] }>;
  header: ReactNode;
}

/** The latest matches of the club's athletes, by competition. */
export function ClubResults({ athletes, results, header }: ClubResultsProps): ReactNode {
  const { t } = useTranslation(["clubs", "matches"]);
  const { formatDay } = useFormatters();
  const { getPhaseLabel } = useMatchLabels();
  const memberIds = useMemo(() => new Set(athletes.map(({ id }) => id)), [athletes]);
  const matchesByCompetition = groupBy(results.data?.matches ?? [], (match) => match.competitionId);

  function renderFooter({ matches }: { matches: Match[] }): ReactNode {
    if (matches.length > 0) {
      return (
        <Text variant="caption" muted textAlign="center" padding="$4">
          {t("results.description")}
        </Text>
      );
    }
    return (
      <EmptyState
        icon={CalendarX}
        title={t("matches:empty.title")}
        description={t("matches:empty.description")}
      />
    );
  }

  return (
    <SectionList
      header={header}
      sections={Array.from(matchesByCompetition, ([key, rows]) => ({
        key,
        rows,
        header: <CompetitionHeader competition={rows[0].competition} marginVertical="$2" />,
      }))}
      renderRow={(match) => (
        <MatchCard
          match={match}
          markedIds={memberIds}
          caption={joinDetails(
            getPhaseLabel(match.phase),
            match.eventCategory,
            formatDay(match.date),
          )}
        />
      )}
      footer={<ResourceView resource={results}>{renderFooter}</ResourceView>}
    />
  );
}
