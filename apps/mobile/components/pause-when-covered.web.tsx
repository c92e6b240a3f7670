import { useIsFocused } from "expo-router";
import { Activity, type ReactNode } from "react";

/**
 * On the web, a covered screen is `display: none`. A virtualized list in it would measure its rows
 * as zero high, render all of them and load every page.
 */
export function PauseWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>;
}
