import type { Figure } from "@set-a-set/domain";
import { LabelledGroup, Text } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChangeIndicator } from "@/components/change-indicator";
import { formatRecord, formatSigned, joinDetails } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";
import { TableCell } from "./comparison-table";

function formatFigure(figure: Figure, formatRate: (value: number) => string): string {
  switch (figure.kind) {
    case "rating":
      return String(figure.value);
    case "change":
      return formatSigned(figure.value);
    case "record":
      return formatRecord(figure.record);
    case "rate":
      return formatRate(figure.value);
  }
}

interface FigureCellProps {
  athleteName: string;
  figure: Figure | null;
  isBest: boolean;
  /** A narrow cell leaves the percent sign to the header of its row. */
  isNarrow: boolean;
}

export function FigureCell({ athleteName, figure, isBest, isNarrow }: FigureCellProps): ReactNode {
  const { t } = useTranslation("compare", { keyPrefix: "figures" });
  const { formatDecimal, formatPercent } = useFormatters();
  const record = figure?.kind === "rate" && formatRecord(figure.record);
  const spokenValue = figure ? formatFigure(figure, formatPercent) : t("none");
  const variant = isNarrow ? "caption" : "body";
  return (
    <TableCell>
      <LabelledGroup
        label={joinDetails(athleteName, spokenValue, record, isBest && t("best"))}
        alignItems="center"
        width="100%"
        maxWidth={76}
        paddingVertical="$0.5"
        borderRadius="$2"
        borderWidth={1}
        borderColor={isBest ? "$accent" : "transparent"}
        backgroundColor={isBest ? "$accentSoft" : "transparent"}
      >
        {figure?.kind === "change" ? (
          <ChangeIndicator change={figure.value} variant={variant} fontWeight="700" />
        ) : (
          <Text variant={variant} fontWeight="700" numeric color={isBest ? "$accent" : "$color"}>
            {figure ? formatFigure(figure, isNarrow ? formatDecimal : formatPercent) : "—"}
          </Text>
        )}
        {record && (
          <Text variant="caption" fontSize={isNarrow ? 10 : 12} muted>
            {record}
          </Text>
        )}
      </LabelledGroup>
    </TableCell>
  );
}
