import type { ReactNode } from "react";

/** On a phone, a covered screen keeps its layout, so there is nothing to pause. */
export function PauseWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return children;
}
