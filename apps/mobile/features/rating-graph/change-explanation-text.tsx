import type { RatedWeek } from "@set-a-set/domain";
import { Text, type TextProps } from "@set-a-set/ui";
import type { ReactNode } from "react";
import { useWeekText } from "./use-week-text";

export function ChangeExplanationText({
  week,
  ...props
}: TextProps & { week: RatedWeek }): ReactNode {
  const { explainChange } = useWeekText();
  const isIncomplete = week.explanation === "mismatch" || week.explanation === "unexplained";
  return (
    <Text variant="small" color={isIncomplete ? "$warning" : "$muted"} {...props}>
      {explainChange(week)}
    </Text>
  );
}
