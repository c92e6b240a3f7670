import {
  estimateMatch,
  shortenPersonName,
  type AthleteRow,
  type MatchEstimate,
} from "@set-a-set/domain";
import { TableCard, Text, Touchable, XStack, YStack } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { formatSigned, joinDetails } from "@/lib/language/formatters";
import { useGroupSheet } from "@/lib/records";
import { getAthleteHref } from "@/lib/routing/hrefs";

const POINTS_COLUMN_WIDTH = 44;

interface SummaryRowProps {
  opponent: AthleteRow;
  estimate: MatchEstimate;
  onPress: () => void;
}

function SummaryRow({ opponent, estimate, onPress }: SummaryRowProps): ReactNode {
  const { t } = useTranslation(["groupSheet", "matchup"]);
  const name = shortenPersonName(opponent.name);
  const chance = t("matchup:estimate.percent", { value: estimate.winChance });
  const win = formatSigned(estimate.pointsForWin);
  const loss = formatSigned(estimate.pointsForLoss);
  return (
    <Touchable
      aria-label={t("summary.row", { name, rating: opponent.rating, chance, win, loss })}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="$3"
      paddingVertical="$2"
      borderTopWidth={1}
      borderColor="$tableLine"
    >
      <YStack flex={1}>
        <Text strong color="$onTable">
          {name}
        </Text>
        <Text variant="small" numeric color="$onTableMuted">
          {joinDetails(String(opponent.rating), opponent.state)}
        </Text>
      </YStack>
      <Text variant="figure" numeric color="$onTable">
        {chance}
      </Text>
      <YStack minWidth={POINTS_COLUMN_WIDTH} alignItems="flex-end">
        <Text fontWeight="700" numeric color="$onTable">
          {win}
        </Text>
        <Text variant="small" strong numeric color="$onTableMuted">
          {loss}
        </Text>
      </YStack>
    </Touchable>
  );
}

function PointsRange({ estimates }: { estimates: MatchEstimate[] }): ReactNode {
  const { t } = useTranslation("groupSheet", { keyPrefix: "summary" });
  const best = estimates.reduce((sum, { pointsForWin }) => sum + pointsForWin, 0);
  const worst = estimates.reduce((sum, { pointsForLoss }) => sum + pointsForLoss, 0);
  return (
    <XStack
      justifyContent="space-between"
      flexWrap="wrap"
      columnGap="$3"
      paddingVertical={10}
      borderTopWidth={1}
      borderColor="$tableLine"
    >
      <Text variant="small" strong numeric color="$onTable">
        {t("winAll", { points: formatSigned(best) })}
      </Text>
      <Text variant="small" strong numeric color="$onTableMuted">
        {t("loseAll", { points: formatSigned(worst) })}
      </Text>
    </XStack>
  );
}

interface GroupSummaryProps {
  me: AthleteRow;
  opponents: AthleteRow[];
  onSelect: (opponentId: string) => void;
}

/** The whole group in one card: the chance and points of `me` against each of `opponents`. */
export function GroupSummary({ me, opponents, onSelect }: GroupSummaryProps): ReactNode {
  const { t } = useTranslation("groupSheet", { keyPrefix: "summary" });
  const { eventLevel } = useGroupSheet();
  const rows = opponents.map((opponent) => ({
    opponent,
    estimate: estimateMatch(me.rating, opponent.rating, eventLevel),
  }));
  return (
    <TableCard role="group" aria-label={t("label")} gap={0} paddingVertical={0}>
      <RouteLink href={getAthleteHref(me.id)}>
        <Touchable flexDirection="row" alignItems="center" gap="$3" paddingVertical={10}>
          <Text variant="heading" color="$onTable" flex={1}>
            {shortenPersonName(me.name)}
          </Text>
          <Text variant="heading" numeric color="$onTable">
            {me.rating}
          </Text>
        </Touchable>
      </RouteLink>
      <XStack gap="$3" paddingBottom="$1">
        <Text variant="caption" color="$onTableMuted" flex={1}>
          {t("estimates")}
        </Text>
        <Text variant="caption" color="$onTableMuted">
          {t("chance")}
        </Text>
        <Text
          variant="caption"
          color="$onTableMuted"
          minWidth={POINTS_COLUMN_WIDTH}
          textAlign="right"
        >
          {t("points")}
        </Text>
      </XStack>
      {rows.map((row) => (
        <SummaryRow key={row.opponent.id} {...row} onPress={() => onSelect(row.opponent.id)} />
      ))}
      {rows.length > 1 && <PointsRange estimates={rows.map(({ estimate }) => estimate)} />}
    </TableCard>
  );
}
