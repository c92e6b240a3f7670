import type { ReactNode } from "react";

export interface PageTitleProps {
  title: string;
}

/** Only a web page has a document title. */
export function PageTitle(_props: PageTitleProps): ReactNode {
  return null;
}
