import type { CompetitionSummary, Participation } from "@set-a-set/domain";
import { Text, XStack } from "@set-a-set/ui";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatSigned, joinDetails } from "@/lib/language/formatters";
import { MedalMark } from "./medal-mark";
import { getPointsColor } from "./points-color";
import { useMatchLabels } from "./use-match-labels";

function ParticipationResult({ eventCategory, lastPhase, medal }: Participation): ReactNode {
  const { t } = useTranslation("matches");
  const { getPhaseLabel } = useMatchLabels();
  const label = joinDetails(medal ? t(`medal.${medal}`) : getPhaseLabel(lastPhase), eventCategory);
  if (label === "") return null;
  if (!medal) return <Text variant="small">{label}</Text>;
  return (
    <XStack alignItems="center" gap={6}>
      <MedalMark medal={medal} size={20} />
      <Text variant="small" flexShrink={1}>
        {label}
      </Text>
    </XStack>
  );
}

/** The athlete's round or medal in each event category, then their record and net points. */
export const CompetitionResults = memo(function CompetitionResults({
  summary,
}: {
  summary: CompetitionSummary;
}): ReactNode {
  const { t } = useTranslation("matches");
  const { getRecordLabel } = useMatchLabels();
  const { participations, netPoints } = summary;
  return (
    <>
      {participations.map((participation, index) => (
        <ParticipationResult key={index} {...participation} />
      ))}
      <Text variant="small" muted>
        {getRecordLabel(summary)}
        {netPoints !== null && (
          <>
            {" · "}
            <Text variant="small" fontWeight="700" color={getPointsColor(netPoints)}>
              {t("row.points", { points: formatSigned(netPoints) })}
            </Text>
          </>
        )}
      </Text>
    </>
  );
});
