import { COLORS, type ColorScheme } from "@set-a-set/ui";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/**
 * Applies `theme`, which resolves to `colorScheme`, to what the platform draws: the keyboard, share
 * sheet and system bars, and the root view, which shows during screen transitions.
 */
export function applyThemePreference(
  theme: ColorScheme | "system",
  colorScheme: ColorScheme,
): void {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  void setBackgroundColorAsync(COLORS[colorScheme].background);
}
