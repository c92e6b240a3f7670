import { createContext, startTransition, use, useEffect, useState, type ReactNode } from "react";

const HasStartedContext = createContext(false);

/** Returns `initialValue`, and then true from a transition that starts after the first commit. */
function useTrueAfterMount(initialValue: boolean): boolean {
  const [value, setValue] = useState(initialValue);
  useEffect(() => startTransition(() => setValue(true)), []);
  return value;
}

/** Wraps the root navigator. The screens of its first render mount at once, which is faster. */
export function ScreenTransitionProvider({ children }: { children: ReactNode }): ReactNode {
  return <HasStartedContext value={useTrueAfterMount(false)}>{children}</HasStartedContext>;
}

/** Mounts a screen in a transition. The router would render all of it in the task of the tap. */
export function ScreenTransition({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useTrueAfterMount(!use(HasStartedContext));
  return isMounted && children;
}
