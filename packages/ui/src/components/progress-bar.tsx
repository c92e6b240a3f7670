import { View } from "@tamagui/core";
import type { ReactNode } from "react";
import type { ColorName } from "../theme/colors";

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = "accent",
  trackColor = "borderColor",
}: ProgressBarProps): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={6}
      borderRadius="$full"
      overflow="hidden"
      backgroundColor={`$${trackColor}`}
    >
      <View width={`${percent}%`} height="100%" backgroundColor={`$${color}`} />
    </View>
  );
}
