import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector, PointerType } from "react-native-gesture-handler";
import { findWeekAt, GRAPH_HEIGHT, type GraphLayout, type GraphWeek } from "./graph-layout";
import { createStepProps } from "./step-props";
import type { WeekSelection } from "./use-week-selection";

const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 10;
const LONG_PRESS_MS = 200;

interface WeekSliderProps {
  weeks: readonly GraphWeek[];
  layout: GraphLayout;
  selection: WeekSelection;
  /** What a screen reader says of the selected week. */
  valueText: string;
  children: ReactNode;
}

/** Selects a week by touch, mouse, keyboard or screen reader. A vertical swipe still scrolls. */
export function WeekSlider({
  weeks,
  layout,
  selection: { week, selectWeek, previewWeek },
  valueText,
  children,
}: WeekSliderProps): ReactNode {
  const { t } = useTranslation("graph");
  const weekIndex = weeks.indexOf(week);

  const gesture = useMemo(() => {
    const selectWeekAt = ({ x }: { x: number }): void => {
      previewWeek(undefined);
      selectWeek(findWeekAt(weeks, layout, x)?.weekStart);
    };
    return Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
        .onStart(selectWeekAt)
        .onUpdate(selectWeekAt),
      Gesture.Tap().runOnJS(true).maxDistance(SCROLL_THRESHOLD).onStart(selectWeekAt),
      Gesture.LongPress().runOnJS(true).minDuration(LONG_PRESS_MS).onStart(selectWeekAt),
      Gesture.Hover()
        .runOnJS(true)
        .onUpdate(({ x, pointerType }) => {
          if (pointerType === PointerType.MOUSE)
            previewWeek(findWeekAt(weeks, layout, x)?.weekStart);
        })
        .onFinalize(() => previewWeek(undefined)),
    );
  }, [weeks, layout, selectWeek, previewWeek]);

  function handleStep(stepCount: number): void {
    const nextIndex = Math.min(Math.max(weekIndex + stepCount, 0), weeks.length - 1);
    previewWeek(undefined);
    selectWeek(weeks[nextIndex]?.weekStart);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="rating-graph"
        aria-label={t("slider")}
        aria-valuemin={0}
        aria-valuemax={weeks.length - 1}
        aria-valuenow={weekIndex}
        aria-valuetext={valueText}
        {...createStepProps(handleStep)}
      >
        <View aria-hidden style={{ height: GRAPH_HEIGHT, pointerEvents: "none" }}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
