import type { ColorScheme } from "@set-a-set/ui";

/** Applies `theme` to what the browser draws: the page background and scroll bars. */
export function applyThemePreference(theme: ColorScheme | "system"): void {
  document.documentElement.style.colorScheme = theme === "system" ? "" : theme;
}
