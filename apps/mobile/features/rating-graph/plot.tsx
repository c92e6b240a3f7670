import type { RatingSnapshot } from "@set-a-set/domain";
import { useColors } from "@set-a-set/ui";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Line, Svg } from "react-native-svg";
import { Chart, type ChartProps } from "./chart";
import { createGraphLayout, GRAPH_HEIGHT, GRAPH_PADDING } from "./graph-layout";
import { SeriesMarker } from "./series-marker";
import type { SeriesStyle } from "./series-style";
import type { WeekSelection } from "./use-week-selection";
import { WeekSlider } from "./week-slider";

export interface PlotMarker extends Pick<SeriesStyle, "color" | "symbol"> {
  snapshot: RatingSnapshot;
  size?: number;
}

interface PlotProps extends ChartProps {
  selection: WeekSelection;
  markers: readonly PlotMarker[];
  /** Moves along the top edge with the selected week, where no finger covers it. */
  tooltip: ReactNode;
  /** The facts of `tooltip`, for screen readers. */
  valueText: string;
}

export function Plot({
  seriesList,
  weeks,
  bands,
  selection,
  markers,
  tooltip,
  valueText,
}: PlotProps): ReactNode {
  const colors = useColors();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // A new width draws the whole chart, which takes too long for one task.
  const width = useDeferredValue(measuredWidth);
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const layout = useMemo(
    () => createGraphLayout(seriesList, weeks, width),
    [seriesList, weeks, width],
  );
  const cursorX = layout.getX(selection.week.dayOffset);
  const tooltipX = Math.max(Math.min(cursorX - tooltipWidth / 2, width - tooltipWidth), 0);

  function renderMarker({ snapshot, ...style }: PlotMarker, index: number): ReactNode {
    const week = weeks.find(({ weekStart }) => weekStart === snapshot.weekStart);
    if (!week) return null;
    const position = { x: layout.getX(week.dayOffset), y: layout.getY(snapshot.rating) };
    return <SeriesMarker key={index} {...position} {...style} />;
  }

  return (
    <View onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}>
      <View
        testID="rating-graph-tooltip"
        style={{ alignSelf: "flex-start", maxWidth: "100%", transform: [{ translateX: tooltipX }] }}
        onLayout={({ nativeEvent }) => setTooltipWidth(nativeEvent.layout.width)}
      >
        {tooltip}
      </View>
      <WeekSlider weeks={weeks} layout={layout} selection={selection} valueText={valueText}>
        {width > 0 && (
          <Svg width={width} height={GRAPH_HEIGHT}>
            <Chart seriesList={seriesList} weeks={weeks} bands={bands} layout={layout} />
            <Line
              x1={cursorX}
              x2={cursorX}
              y1={0}
              y2={GRAPH_HEIGHT - GRAPH_PADDING.bottom}
              stroke={colors.ball}
            />
            {markers.map(renderMarker)}
          </Svg>
        )}
      </WeekSlider>
    </View>
  );
}
