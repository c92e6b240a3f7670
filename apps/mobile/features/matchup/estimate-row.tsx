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
    <LabelledGroup label={`${label}: ${value}`} flexGrow={1} minWidth={80}>
      <Text variant="caption" muted>
        {label}
      </Text>
      <Text variant="figure" numeric color={color}>
        {value}
      </Text>
    </LabelledGroup>
  );
}

export function EstimateRow({ estimate }: { estimate: MatchEstimate }): ReactNode {
  const { t } = useTranslation("matchup", { keyPrefix: "estimate" });
  const { winChance, pointsForWin, pointsForLoss } = estimate;
  return (
    <StaticRow flexWrap="wrap">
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
