import type { MatchEstimate } from "@set-a-set/domain";
import { LabelledGroup, StaticRow, Text, type TextProps } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getPointsColor } from "@/features/matches/points-color";
import { formatSigned } from "@/lib/language/formatters";

interface EstimateFigureProps {
  label: string;
  value: string;
  color: TextProps["color"];
}

function EstimateFigure({ label, value, color }: EstimateFigureProps): ReactNode {
  return (
    <LabelledGroup label={`${label}: ${value}`} flexGrow={1} flexBasis={72}>
      <Text variant="caption" muted>
        {label}
      </Text>
      <Text variant="figure" numeric maxFontSizeMultiplier={1.4} color={color}>
        {value}
      </Text>
    </LabelledGroup>
  );
}

interface EstimateRowProps {
  /** Says that the figures are estimates, and whose. */
  title: string;
  estimate: MatchEstimate;
}

export function EstimateRow({ title, estimate }: EstimateRowProps): ReactNode {
  const { t } = useTranslation("matchup", { keyPrefix: "estimate" });
  const { winChance, pointsForWin, pointsForLoss } = estimate;
  return (
    <StaticRow flexWrap="wrap" rowGap="$1">
      <Text variant="small" strong width="100%">
        {title}
      </Text>
      <EstimateFigure
        label={t("chance")}
        value={t("percent", { value: winChance })}
        color="$accent"
      />
      <EstimateFigure
        label={t("win")}
        value={formatSigned(pointsForWin)}
        color={getPointsColor(pointsForWin)}
      />
      <EstimateFigure
        label={t("loss")}
        value={formatSigned(pointsForLoss)}
        color={getPointsColor(pointsForLoss)}
      />
    </StaticRow>
  );
}
