import {
  listRatedWeeks,
  SIMILAR_RATING_GAP,
  type AthleteHistory,
  type AthleteMatch,
  type MatchSelection,
} from "@set-a-set/domain";
import { Card, Text } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "@/lib/language/formatters";
import { RatedWeekCard } from "./rated-week-card";

interface SelectionSummaryProps {
  history: AthleteHistory;
  selection: MatchSelection;
  /** The selected matches. */
  matches: readonly AthleteMatch[];
}

/** Says which figure the listed matches belong to. */
export function SelectionSummary({
  history,
  selection,
  matches,
}: SelectionSummaryProps): ReactNode {
  const { t } = useTranslation(["statistics", "matches"]);
  const { season, statistic, medal, opponent, week } = selection;
  const opponentName = matches[0]?.opponent.name;

  function renderCard(title: string, description?: string): ReactNode {
    return (
      <Card gap="$1">
        <Text variant="heading">{joinDetails(title, season?.toString())}</Text>
        {description !== undefined && (
          <Text variant="small" muted>
            {description}
          </Text>
        )}
      </Card>
    );
  }

  if (statistic) {
    const description = t(`descriptions.${statistic}`, { gap: SIMILAR_RATING_GAP });
    return renderCard(t(`names.${statistic}`), description);
  }
  if (medal) return renderCard(t(`medals.${medal}`));
  if (opponent)
    return opponentName ? renderCard(t("matches:against", { name: opponentName })) : null;
  const ratedWeek = listRatedWeeks(history.snapshots, matches).find(
    ({ weekStart }) => weekStart === week,
  );
  return ratedWeek && <RatedWeekCard week={ratedWeek} />;
}
