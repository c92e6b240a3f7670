import { TREND_WEEK_COUNT, type FigureRow } from "@set-a-set/domain";
import { Section, Text } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ComparisonTable, TableRow } from "./comparison-table";
import { FigureCell } from "./figure-cell";
import type { ComparedAthlete } from "./use-compared-athletes";
import { useNarrowColumns } from "./use-narrow-columns";

interface FiguresSectionProps {
  columns: readonly ComparedAthlete[];
  rows: readonly FigureRow[];
}

export function FiguresSection({ columns, rows }: FiguresSectionProps): ReactNode {
  const { t } = useTranslation("compare", { keyPrefix: "figures" });
  const isNarrow = useNarrowColumns(columns.length);

  function getRowTitle(row: FigureRow): string {
    const name = t(row.name, { weeks: TREND_WEEK_COUNT });
    const hasRates = row.figures.some((figure) => figure?.kind === "rate");
    return isNarrow && hasRates ? t("inPercent", { name }) : name;
  }

  return (
    <Section title={t("title")}>
      <ComparisonTable label={t("title")} columns={columns}>
        {rows.map((row) => (
          <TableRow
            key={row.name}
            header={
              <Text variant="caption" muted flex={1} textAlign="center">
                {getRowTitle(row)}
              </Text>
            }
          >
            {columns.map(({ athlete }, index) => (
              <FigureCell
                key={athlete.id}
                athleteName={athlete.name}
                figure={row.figures[index] ?? null}
                isBest={row.figures[index]?.value === row.bestValue}
                isNarrow={isNarrow}
              />
            ))}
          </TableRow>
        ))}
      </ComparisonTable>
      <Text variant="caption" muted>
        {t("legend")}
      </Text>
    </Section>
  );
}
