import type { ReactNode } from 'react';

import { useIncrementalCount } from '@/hooks/use-incremental-count';

/** Mounts its children one render after their surroundings, without blocking a paint or a tap. */
export function DeferredContent({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return useIncrementalCount(1) > 0 ? children : null;
}
