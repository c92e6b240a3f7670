import { getSeason, type RatingBand } from "@set-a-set/domain";
import { FONT_FAMILY, useColors } from "@set-a-set/ui";
import { memo, type ReactNode } from "react";
import { useFormatters } from "@/lib/language/use-formatters";
import {
  GRAPH_HEIGHT,
  GRAPH_PADDING,
  listDateTicks,
  listVisibleBands,
  type DateTick,
  type GraphLayout,
  type GraphWeek,
  type Series,
} from "./graph-layout";
import { getSeriesStyle, LINE_WIDTH } from "./series-style";
import { VictoryAxis, VictoryLine } from "./victory";

export interface ChartProps {
  seriesList: readonly Series[];
  weeks: readonly GraphWeek[];
  /** Drawn as category thresholds. */
  bands?: readonly RatingBand[];
}

/** The axes and lines, inside an `Svg`. It is memoized so that a drag does not draw them again. */
export const Chart = memo(function Chart({
  seriesList,
  weeks,
  bands = [],
  layout,
}: ChartProps & { layout: GraphLayout }): ReactNode {
  const colors = useColors();
  const { formatDayOfMonth, formatMonth } = useFormatters();
  const dateTicks = listDateTicks(weeks, layout.width);
  const visibleBands = listVisibleBands(bands, layout);
  const dayOffsets = new Map(weeks.map((week) => [week.weekStart, week.dayOffset]));
  const tickLabels = { fill: colors.muted, fontFamily: FONT_FAMILY, fontSize: 11, padding: 7 };
  const hidden = { stroke: "none" };
  const frame = {
    standalone: false,
    width: layout.width,
    height: GRAPH_HEIGHT,
    padding: GRAPH_PADDING,
    domain: layout.domain,
  };

  function formatDateTick({ day, unit }: DateTick): string {
    if (unit === "year") return String(getSeason(day));
    return unit === "month" ? formatMonth(day) : formatDayOfMonth(day);
  }

  return (
    <>
      <VictoryAxis
        {...frame}
        crossAxis={false}
        offsetY={GRAPH_PADDING.bottom}
        tickValues={dateTicks.map((tick) => tick.dayOffset)}
        tickFormat={dateTicks.map(formatDateTick)}
        style={{
          axis: { stroke: colors.borderColor },
          ticks: { stroke: colors.borderColor, size: 4 },
          tickLabels: { ...tickLabels, padding: 4 },
        }}
      />
      <VictoryAxis
        {...frame}
        dependentAxis
        offsetX={GRAPH_PADDING.left}
        tickFormat={(rating: number) => (rating < 0 ? "" : String(rating))}
        style={{ axis: hidden, grid: { stroke: colors.subtle }, tickLabels }}
      />
      {visibleBands.length > 0 && (
        <VictoryAxis
          {...frame}
          dependentAxis
          orientation="right"
          offsetX={GRAPH_PADDING.right}
          tickValues={visibleBands.map((band) => band.minRating)}
          tickFormat={visibleBands.map((band) => band.category)}
          style={{
            axis: hidden,
            grid: { stroke: colors.fieldBorder, strokeDasharray: "2,4" },
            tickLabels: { ...tickLabels, fill: colors.color, padding: 8 },
          }}
        />
      )}
      {seriesList.map((series, index) => {
        const { color, dashPattern } = getSeriesStyle(index);
        if (series.length < 2) return null;
        return (
          <VictoryLine
            key={color}
            {...frame}
            data={series.map(({ weekStart, rating }) => ({
              x: dayOffsets.get(weekStart),
              y: rating,
            }))}
            style={{
              data: {
                stroke: colors[color],
                strokeWidth: LINE_WIDTH,
                strokeDasharray: dashPattern,
                strokeLinejoin: "round",
              },
            }}
          />
        );
      })}
    </>
  );
});
