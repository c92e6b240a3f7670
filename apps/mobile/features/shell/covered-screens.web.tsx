import { useIsFocused } from "expo-router";
import type { CSSProperties, ReactNode } from "react";

/**
 * Under any other presentation a covered screen is `display: none`. Going back would then lay all
 * of it out again, and a virtualized list in it would measure every row as zero high.
 */
export const STACK_PRESENTATION = "transparentModal";

const SCREEN_STYLE: CSSProperties = {
  display: "flex",
  flex: 1,
  flexDirection: "column",
  // Hiding applies this containment, and a change of containment discards the layout.
  contain: "strict",
};

/** Hides a covered screen from view, focus and screen readers, and keeps its layout. */
export function HideWhenCovered({ children }: { children: ReactNode }): ReactNode {
  const contentVisibility = useIsFocused() ? "visible" : "hidden";
  return <div style={{ ...SCREEN_STYLE, contentVisibility }}>{children}</div>;
}
