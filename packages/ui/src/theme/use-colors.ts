import { useThemeName } from "@tamagui/core";
import { COLORS, type ColorName } from "./colors";

/** Returns the theme's raw colours, for components that cannot take a Tamagui token. */
export function useColors(): Record<ColorName, string> {
  return COLORS[useThemeName()];
}
