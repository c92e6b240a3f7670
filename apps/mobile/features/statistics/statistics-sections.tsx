import {
  filterBySeason,
  orientMatches,
  selectCountedMatches,
  SIMILAR_RATING_GAP,
  type AthleteHistory,
} from "@set-a-set/domain";
import { EmptyState } from "@set-a-set/ui";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeferredSequence } from "@/components/deferred-sequence";
import { MedalsSection } from "./medals-section";
import { BestWinsSection, RivalsSection } from "./opponent-sections";
import { StatisticBars } from "./statistic-bars";
import type { StatisticsScope } from "./statistics-scope";
import { StreaksSection } from "./streaks-section";
import { WinRateCard } from "./win-rate-card";

interface StatisticsSectionsProps {
  history: AthleteHistory;
  season: number | undefined;
}

/** Memoized, because each section calculates its figures while it renders. */
export const StatisticsSections = memo(function StatisticsSections({
  history,
  season,
}: StatisticsSectionsProps): ReactNode {
  const { t } = useTranslation("statistics");
  const athleteId = history.athlete.id;
  const careerMatches = orientMatches(history.matches, athleteId);
  const matches = filterBySeason(careerMatches, season);
  const scope: StatisticsScope = { athleteId, season, matches, careerMatches };

  if (selectCountedMatches(matches).length === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t("empty.title")}
        description={t(season ? "empty.season" : "empty.career")}
      />
    );
  }
  return (
    <>
      <WinRateCard scope={scope} />
      <DeferredSequence>
        <MedalsSection scope={scope} />
        <StatisticBars
          scope={scope}
          title={t("sets.title")}
          names={["sets", "points", "deciding-sets", "deuce-sets"]}
          footnote={t("sets.footnote")}
        />
        <StatisticBars
          scope={scope}
          title={t("comebacks")}
          names={["first-set-lost", "two-sets-down"]}
        />
        <StatisticBars
          scope={scope}
          title={t("strength.title")}
          names={["stronger", "similar", "weaker"]}
          footnote={t("strength.footnote", { gap: SIMILAR_RATING_GAP })}
        />
        <StreaksSection scope={scope} />
        <BestWinsSection scope={scope} />
        <RivalsSection scope={scope} />
      </DeferredSequence>
    </>
  );
});
