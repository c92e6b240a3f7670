import { SavedDataScope } from "@set-a-set/api-client";
import type { ReactElement } from "react";

/** Gives each screen its own scope, which feeds its offline banner and pull to refresh. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <SavedDataScope>{children}</SavedDataScope>;
}
