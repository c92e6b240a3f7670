import { SavedDataScope } from "@set-a-set/api-client";
import type { ReactElement } from "react";
import { HideWhenCovered } from "./covered-screens";
import { ScreenTransition } from "./screen-transition";

/** Gives each screen its own scope, which feeds its offline banner and pull to refresh. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <HideWhenCovered>
      <ScreenTransition>
        <SavedDataScope>{children}</SavedDataScope>
      </ScreenTransition>
    </HideWhenCovered>
  );
}
