import type { ReactNode } from "react";

export interface PageHeadProps {
  title: string;
}

/** Only a web page has a document head. */
export function PageHead(_props: PageHeadProps): ReactNode {
  return null;
}
