import { SavedDataScope } from "@set-a-set/api-client";
import type { ReactElement } from "react";
import { ScreenTransition } from "./screen-transition";

/** Gives each screen its own scope, which feeds its offline banner and pull to refresh. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ScreenTransition>
      <SavedDataScope>{children}</SavedDataScope>
    </ScreenTransition>
  );
}
