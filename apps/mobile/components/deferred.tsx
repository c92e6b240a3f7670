import { useDeferredValue, type ReactNode } from "react";

export interface DeferredProps {
  /** Shown until the first render of `children` ends. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Renders `children` in the background, so that a large subtree does not block input or a frame. */
export function Deferred({ fallback = null, children }: DeferredProps): ReactNode {
  return useDeferredValue(children, fallback);
}
