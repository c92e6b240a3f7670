import { useIsFocused } from "expo-router";
import { Activity, useEffect, useState, type ReactNode } from "react";

/**
 * On the web, a covered screen is `display: none`. A virtualized list in it would measure its rows
 * as zero high, render all of them and load every page.
 */
export function PauseWhenCovered({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [hasResumed, setHasResumed] = useState(isFocused);
  // oxlint-disable-next-line react/set-state-in-effect -- The second render must follow the effects of `children`.
  useEffect(() => setHasResumed(isFocused), [isFocused]);

  // FlashList reads stale indexes if its data shrinks while its effects are paused, so it keeps
  // its last props until they have run again.
  const [shownChildren, setShownChildren] = useState(children);
  if (isFocused && hasResumed && shownChildren !== children) setShownChildren(children);

  return <Activity mode={isFocused ? "visible" : "hidden"}>{shownChildren}</Activity>;
}
