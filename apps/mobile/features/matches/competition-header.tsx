import type { CompetitionSummary, Participation } from "@set-a-set/domain";
import { Icon, ListRow, Text, XStack, YStack } from "@set-a-set/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { formatSigned, joinDetails } from "@/lib/language/formatters";
import { getCompetitionHref } from "@/lib/routing/hrefs";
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

interface CompetitionHeaderProps {
  summary: CompetitionSummary;
  /** False when only some of the competition's matches are listed under the header. */
  showsResults: boolean;
  backgroundColor?: "$subtle" | "$surface";
}

/** A competition with the athlete's record, round reached and net points. It opens the competition. */
export const CompetitionHeader = memo(function CompetitionHeader({
  summary,
  showsResults,
  backgroundColor = "$subtle",
}: CompetitionHeaderProps): ReactNode {
  const { t } = useTranslation("matches");
  const { getRecordLabel } = useMatchLabels();
  const { competition, participations, netPoints } = summary;
  return (
    <RouteLink href={getCompetitionHref(competition.id, participations[0]?.eventCategory)}>
      <ListRow backgroundColor={backgroundColor} paddingVertical="$3" gap="$2">
        <YStack flex={1} gap="$1">
          <Text variant="small" fontWeight="700" role="heading" aria-level={2}>
            {competition.name}
          </Text>
          {showsResults && (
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
          )}
        </YStack>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </ListRow>
    </RouteLink>
  );
});
