import type { CalendarDay } from "@set-a-set/domain";
import { useState } from "react";
import type { GraphWeek } from "./graph-layout";

export interface WeekSelection {
  week: GraphWeek;
  selectWeek: (weekStart: CalendarDay | undefined) => void;
  /** Overrides the selected week while a mouse is over the graph; undefined ends that. */
  previewWeek: (weekStart: CalendarDay | undefined) => void;
}

/** Starts on the latest week with a change. `weeks` must not be empty. */
export function useWeekSelection(weeks: readonly GraphWeek[]): WeekSelection {
  const [selectedWeekStart, selectWeek] = useState<CalendarDay>();
  const [previewedWeekStart, previewWeek] = useState<CalendarDay>();
  const weekStart = previewedWeekStart ?? selectedWeekStart;
  const week =
    weeks.find((candidate) => candidate.weekStart === weekStart) ??
    weeks.findLast((candidate) => candidate.hasChange) ??
    weeks.at(-1);
  if (!week) throw new RangeError("weeks must not be empty");
  return { week, selectWeek, previewWeek };
}
