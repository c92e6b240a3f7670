import { orientMatch, type AthleteMatch, type Match } from "@set-a-set/domain";
import { Card, LabelledGroup, Text, XStack } from "@set-a-set/ui";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMatchLabels } from "@/features/matches/use-match-labels";
import { formatScore, joinDetails } from "@/lib/language/formatters";
import { EntrantLink } from "./entrant-link";

function ScoreLine({ side, isMarked }: { side: AthleteMatch; isMarked: boolean }): ReactNode {
  const { t } = useTranslation("matches");
  const { getResultLabel } = useMatchLabels();
  const { match, result, sets } = side;
  const isWinner = result === "W";
  const label = joinDetails(
    getResultLabel(result),
    match.walkover ? t("row.walkover") : formatScore(side.setsFor, side.setsAgainst),
    sets.map((set) => formatScore(set.pointsFor, set.pointsAgainst)).join(", "),
  );
  const walkoverMark = result === "L" ? "" : t("row.walkover");

  return (
    <XStack
      alignItems="center"
      gap="$1"
      paddingHorizontal="$3"
      paddingVertical="$1"
      backgroundColor={isMarked ? "$accentSoft" : undefined}
    >
      <EntrantLink
        entrant={side.athlete}
        variant="small"
        fontWeight={isWinner ? "700" : "500"}
        muted={result === "L"}
      />
      <LabelledGroup label={label} flexDirection="row" alignItems="center">
        {sets.map((set, index) => {
          const isEmphasized = set.pointsFor > set.pointsAgainst && !match.flagged;
          return (
            <Text
              key={index}
              variant="caption"
              numeric
              minWidth={23}
              textAlign="center"
              fontWeight={isEmphasized ? "700" : "500"}
              muted={!isEmphasized}
            >
              {set.pointsFor}
            </Text>
          );
        })}
        <Text
          variant="heading"
          numeric
          minWidth={22}
          textAlign="right"
          color={isWinner ? "$accent" : "$muted"}
        >
          {match.walkover ? walkoverMark : side.setsFor}
        </Text>
      </LabelledGroup>
    </XStack>
  );
}

interface MatchCardProps {
  match: Match;
  caption?: string;
  /** The athletes whose line is tinted, such as a club's own. */
  markedIds?: ReadonlySet<string | null>;
}

/** A match seen from neither side: a line for each athlete, with set points in columns. */
export const MatchCard = memo(function MatchCard({
  match,
  caption = "",
  markedIds,
}: MatchCardProps): ReactNode {
  const { t } = useTranslation("matches");
  const { getFlagLabel } = useMatchLabels();
  const remark = joinDetails(match.winnerSide === null && t("row.noWinner"), getFlagLabel(match));
  return (
    <Card marginHorizontal="$4" marginVertical="$1" padding={0} gap={0} overflow="hidden">
      {caption !== "" && (
        <Text variant="caption" muted paddingHorizontal="$3" paddingVertical={6}>
          {caption}
        </Text>
      )}
      <ScoreLine
        side={orientMatch(match, "A")}
        isMarked={markedIds?.has(match.athleteAId) ?? false}
      />
      <ScoreLine
        side={orientMatch(match, "B")}
        isMarked={markedIds?.has(match.athleteBId) ?? false}
      />
      {remark !== "" && (
        <Text variant="caption" strong color="$warning" paddingHorizontal="$3" paddingVertical={6}>
          {remark}
        </Text>
      )}
    </Card>
  );
});
