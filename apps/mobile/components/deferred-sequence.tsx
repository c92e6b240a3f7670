import {
  Children,
  startTransition,
  useDeferredValue,
  useEffect,
  useState,
  type ReactNode,
} from "react";
import type { DeferredProps } from "./deferred";

/** Mounts `children` in the background one at a time, so that no frame lays out all of them. */
export function DeferredSequence({ fallback = null, children }: DeferredProps): ReactNode {
  const items = Children.toArray(useDeferredValue(children));
  const [mountedCount, setMountedCount] = useState(0);
  // Without a limit at the end, a child that is inserted later cannot push the last one out.
  const nextCount = mountedCount + 1 < items.length ? mountedCount + 1 : Infinity;
  useEffect(() => startTransition(() => setMountedCount(nextCount)), [nextCount]);
  return mountedCount === 0 ? fallback : items.slice(0, mountedCount);
}
