import { findSnapshotInEffect, shortenPersonName, type AthleteHistory } from "@set-a-set/domain";
import { Text, useColors, View, XStack, YStack } from "@set-a-set/ui";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Line, Svg } from "react-native-svg";
import { ChangeIndicator } from "@/components/change-indicator";
import { useFormatters } from "@/lib/language/use-formatters";
import { listGraphWeeks, type Series } from "./graph-layout";
import { Plot } from "./plot";
import { SeriesMarker } from "./series-marker";
import { getSeriesStyle, LINE_WIDTH } from "./series-style";
import { TOOLTIP_STYLE } from "./tooltip-style";
import { useWeekSelection } from "./use-week-selection";
import { useWeekText } from "./use-week-text";

interface ComparisonGraphProps {
  histories: readonly AthleteHistory[];
  /** The snapshots to draw of each of `histories`. */
  seriesList: readonly Series[];
}

function SeriesSwatch({ seriesIndex }: { seriesIndex: number }): ReactNode {
  const { color, dashPattern, symbol } = getSeriesStyle(seriesIndex);
  return (
    <Svg aria-hidden width={36} height={16}>
      <Line
        x1={0}
        x2={29}
        y1={8}
        y2={8}
        stroke={useColors()[color]}
        strokeWidth={LINE_WIDTH}
        strokeDasharray={dashPattern}
      />
      <SeriesMarker x={29} y={8} color={color} symbol={symbol} />
    </Svg>
  );
}

/** Several athletes' ratings. The legend shows each one's rating in the selected week. */
export function ComparisonGraph({ histories, seriesList }: ComparisonGraphProps): ReactNode {
  const { t } = useTranslation("graph");
  const { formatDay } = useFormatters();
  const { describeRating } = useWeekText();
  const weeks = useMemo(() => listGraphWeeks(seriesList), [seriesList]);
  const selection = useWeekSelection(weeks);
  const { weekStart } = selection.week;
  const weekLabel = t("week", { date: formatDay(weekStart) });

  const rows = histories.map(({ athlete, snapshots }) => {
    const snapshot = findSnapshotInEffect(snapshots, weekStart);
    const change = snapshot?.weekStart === weekStart ? snapshot.change : 0;
    return { athlete, value: snapshot && { rating: snapshot.rating, change } };
  });
  const markers = seriesList.flatMap((series, index) =>
    series
      .filter((snapshot) => snapshot.weekStart === weekStart || snapshot === series.at(-1))
      .map((snapshot) => ({ snapshot, ...getSeriesStyle(index) })),
  );
  const descriptions = rows.flatMap(({ athlete, value }) =>
    value ? `${athlete.name}: ${describeRating(value)}` : [],
  );

  return (
    <>
      <YStack gap="$2" paddingBottom="$1">
        {rows.map(({ athlete, value }, index) => (
          <XStack key={athlete.id} alignItems="center" gap="$2">
            <SeriesSwatch seriesIndex={index} />
            <Text variant="small" flex={1}>
              {shortenPersonName(athlete.name)}
            </Text>
            <Text variant="small" fontWeight="700" numeric>
              {value?.rating ?? "—"}
            </Text>
            <View minWidth={42} alignItems="flex-end">
              {value && <ChangeIndicator change={value.change} />}
            </View>
          </XStack>
        ))}
      </YStack>
      <Plot
        seriesList={seriesList}
        weeks={weeks}
        selection={selection}
        markers={markers}
        tooltip={
          <View {...TOOLTIP_STYLE}>
            <Text variant="caption" strong numeric>
              {weekLabel}
            </Text>
          </View>
        }
        valueText={[weekLabel, ...descriptions].join(". ")}
      />
    </>
  );
}
