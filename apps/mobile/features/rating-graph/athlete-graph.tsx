import {
  findPeakSnapshot,
  getRatingBands,
  listRatedWeeks,
  orientMatches,
  type AthleteHistory,
} from "@set-a-set/domain";
import { Button, Divider, Icon, Text, XStack } from "@set-a-set/ui";
import Diamond from "lucide-react-native/icons/diamond";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import List from "lucide-react-native/icons/list";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RouteLink } from "@/components/route-link";
import { useFormatters } from "@/lib/language/use-formatters";
import { getRatedWeeksHref } from "@/lib/routing/hrefs";
import { ChangeExplanationText } from "./change-explanation-text";
import { listBandsInRange, listGraphWeeks, type Series } from "./graph-layout";
import { Plot, type PlotMarker } from "./plot";
import { useWeekSelection } from "./use-week-selection";
import { useWeekText } from "./use-week-text";
import { WeekTooltip } from "./week-tooltip";

interface AthleteGraphProps {
  history: AthleteHistory;
  /** The snapshots to draw, as the only series. */
  seriesList: readonly Series[];
}

/** One athlete's ratings, with the peak, the category thresholds and each week's matches. */
export function AthleteGraph({ history, seriesList }: AthleteGraphProps): ReactNode {
  const { t } = useTranslation("graph");
  const { formatDay } = useFormatters();
  const { describeRating, explainChange } = useWeekText();
  const { id, gender } = history.athlete;
  const weeks = useMemo(() => listGraphWeeks(seriesList), [seriesList]);
  const bands = useMemo(
    () => listBandsInRange(getRatingBands(gender), seriesList),
    [gender, seriesList],
  );
  const ratedWeeks = useMemo(
    () => listRatedWeeks(history.snapshots, orientMatches(history.matches, id)),
    [history, id],
  );
  const selection = useWeekSelection(weeks);
  const week = ratedWeeks.find(({ weekStart }) => weekStart === selection.week.weekStart);
  const snapshots = seriesList.flat();
  const peak = findPeakSnapshot(snapshots);
  if (!week || !peak) return null;

  const isFlat = snapshots.every(({ rating }) => rating === peak.rating);
  const peakMarker: PlotMarker = { snapshot: peak, color: "accent", symbol: "diamond" };
  const weekMarker: PlotMarker = { snapshot: week, color: "ball", symbol: "circle", size: 6 };
  const weekLabel = t("week", { date: formatDay(week.weekStart) });

  return (
    <>
      <Plot
        seriesList={seriesList}
        weeks={weeks}
        bands={bands}
        selection={selection}
        markers={isFlat ? [weekMarker] : [peakMarker, weekMarker]}
        tooltip={<WeekTooltip week={week} />}
        valueText={`${weekLabel}: ${describeRating(week)}. ${explainChange(week)}`}
      />
      <XStack flexWrap="wrap" columnGap="$4" rowGap="$1">
        {!isFlat && (
          <XStack alignItems="center" gap="$1">
            <Icon icon={Diamond} color="accent" size={11} filled />
            <Text variant="caption" muted flexShrink={1}>
              {t("peakRating", { rating: peak.rating })}
            </Text>
          </XStack>
        )}
        {bands.length > 0 && (
          <XStack alignItems="center" gap="$1">
            <Icon icon={Ellipsis} color="muted" size={14} />
            <Text variant="caption" muted flexShrink={1}>
              {t("thresholds")}
            </Text>
          </XStack>
        )}
      </XStack>
      <ChangeExplanationText week={week} minHeight={36} />
      <Divider />
      <RouteLink href={getRatedWeeksHref(id)}>
        <Button variant="plain" icon={List} label={t("list.title")} marginVertical={-8} />
      </RouteLink>
    </>
  );
}
