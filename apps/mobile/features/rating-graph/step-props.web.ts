import type { KeyboardEventHandler } from "react";
import type { ViewProps } from "react-native";

const STEP_COUNTS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

/** On the web, both the keyboard and screen readers move a slider through key events. */
export function createStepProps(
  onStep: (stepCount: number) => void,
): ViewProps & { onKeyDown: KeyboardEventHandler } {
  return {
    role: "slider",
    tabIndex: 0,
    onKeyDown: (event) => {
      const stepCount = STEP_COUNTS[event.key];
      if (stepCount === undefined) return;
      event.preventDefault();
      onStep(stepCount);
    },
  };
}
