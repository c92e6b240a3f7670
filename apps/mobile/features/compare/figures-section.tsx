import { TREND_WEEK_COUNT, type Figure, type FigureRow } from "@set-a-set/domain";
import { LabelledGroup, Section, Text } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatRecord, formatSigned, joinDetails } from "@/lib/language/formatters";
import { useFormatters } from "@/lib/language/use-formatters";
import { ComparisonTable, TableCell, TableRow } from "./comparison-table";
import type { ComparedAthlete } from "./use-compared-athletes";

const MAX_WIDE_COLUMN_COUNT = 4;

interface FiguresSectionProps {
  columns: readonly ComparedAthlete[];
  rows: readonly FigureRow[];
}

export function FiguresSection({ columns, rows }: FiguresSectionProps): ReactNode {
  const { t } = useTranslation("compare", { keyPrefix: "figures" });
  const { formatPercent } = useFormatters();
  const isCompact = columns.length > MAX_WIDE_COLUMN_COUNT;

  function formatFigure(figure: Figure): string {
    switch (figure.kind) {
      case "rating":
        return String(figure.value);
      case "change":
        return formatSigned(figure.value);
      case "record":
        return formatRecord(figure.record);
      case "rate":
        return formatPercent(figure.value);
    }
  }

  function renderCell(
    { athlete }: ComparedAthlete,
    figure: Figure | null,
    bestValue: number | null,
  ): ReactNode {
    const isBest = figure?.value === bestValue;
    const value = figure && formatFigure(figure);
    const detail = figure?.kind === "rate" && formatRecord(figure.record);
    return (
      <TableCell key={athlete.id}>
        <LabelledGroup
          label={joinDetails(athlete.name, value ?? t("none"), detail, isBest && t("best"))}
          alignItems="center"
          width="100%"
          maxWidth={76}
          paddingVertical="$0.5"
          borderRadius="$2"
          borderWidth={1}
          borderColor={isBest ? "$accent" : "transparent"}
          backgroundColor={isBest ? "$accentSoft" : "transparent"}
        >
          <Text
            variant={isCompact ? "caption" : "body"}
            fontWeight="700"
            numeric
            color={isBest ? "$accent" : "$color"}
          >
            {value ?? "—"}
          </Text>
          {detail && (
            <Text variant="caption" muted numeric>
              {detail}
            </Text>
          )}
        </LabelledGroup>
      </TableCell>
    );
  }

  return (
    <Section title={t("title")}>
      <ComparisonTable label={t("title")} columns={columns}>
        {rows.map(({ name, figures, bestValue }) => (
          <TableRow
            key={name}
            header={
              <Text variant="caption" muted flex={1} textAlign="center">
                {t(name, { weeks: TREND_WEEK_COUNT })}
              </Text>
            }
          >
            {columns.map((column, index) => renderCell(column, figures[index] ?? null, bestValue))}
          </TableRow>
        ))}
      </ComparisonTable>
      <Text variant="caption" muted>
        {t("legend")}
      </Text>
    </Section>
  );
}
