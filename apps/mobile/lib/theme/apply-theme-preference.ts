import type { ColorScheme } from "@set-a-set/ui";
import { Appearance } from "react-native";

/** Applies `theme` to what the platform draws: the keyboard, share sheet and system bars. */
export function applyThemePreference(theme: ColorScheme | "system"): void {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}
