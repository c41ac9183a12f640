import { type ReactNode, useDeferredValue } from 'react';

/** Mounts content that starts below the fold after the screen's first paint, without blocking it. */
export function DeferredContent({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
