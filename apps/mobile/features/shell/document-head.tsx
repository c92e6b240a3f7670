import type { ReactNode } from "react";

/** Only a web page has a document head. */
export function DocumentHead(): ReactNode {
  return null;
}
