import { Link } from "expo-router";
import type { ReactElement, ReactNode } from "react";

/** Turns its child (a `Touchable`, `ListRow`, `Button`…) into a link that pushes `href`. */
export function RouteLink({ href, children }: { href: string; children: ReactElement }): ReactNode {
  return (
    <Link href={href} push asChild>
      {children}
    </Link>
  );
}
