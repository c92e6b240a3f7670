import type { ViewProps } from "react-native";

/** Returns the props through which a screen reader's swipes move a slider by `stepCount`. */
export function createStepProps(onStep: (stepCount: number) => void): ViewProps {
  return {
    accessible: true,
    accessibilityRole: "adjustable",
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
