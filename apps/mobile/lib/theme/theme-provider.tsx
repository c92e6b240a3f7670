import { COLORS, UiProvider, type ColorScheme } from "@set-a-set/ui";
import { DefaultTheme, ThemeProvider as NavigationThemeProvider, type Theme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { applyThemePreference } from "./apply-theme-preference";

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { accent, background, surface, color, borderColor } = COLORS[colorScheme];
  return {
    ...DefaultTheme,
    dark: colorScheme === "dark",
    colors: {
      ...DefaultTheme.colors,
      primary: accent,
      background,
      card: surface,
      text: color,
      border: borderColor,
    },
  };
}

interface ThemeProviderProps {
  theme: ColorScheme | "system";
  children: ReactNode;
}

export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = theme === "system" ? systemScheme : theme;
  const navigationTheme = useMemo(() => createNavigationTheme(colorScheme), [colorScheme]);
  useEffect(() => applyThemePreference(theme, colorScheme), [theme, colorScheme]);

  return (
    <UiProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </UiProvider>
  );
}
