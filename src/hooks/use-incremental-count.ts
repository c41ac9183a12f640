import { startTransition, useEffect, useState } from 'react';

/** Counts from 0 up to `total`, one step in each render. A tap interrupts any of these renders. */
export function useIncrementalCount(total: number): number {
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (count < total) startTransition(() => setCount(count + 1));
  }, [count, total]);

  return count;
}
