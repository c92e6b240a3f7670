import { SavedDataScope } from "@set-a-set/api-client";
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from "react";

/** The router renders synchronously, so a screen would otherwise mount in the task of the tap. */
function MountInTransition({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted && children;
}

/** Gives each screen its own scope, which feeds its offline banner and pull to refresh. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <MountInTransition>
      <SavedDataScope>{children}</SavedDataScope>
    </MountInTransition>
  );
}
