import { useEffect, useState } from 'react';

const TICK_MS = 1000;

/** Returns the seconds left of `durationMs` from mounting. It counts time in other apps too. */
export function useCountdown(durationMs: number): number {
  const [startMs] = useState(Date.now);
  const [elapsedMs, setElapsedMs] = useState(0);
  const isFinished = elapsedMs >= durationMs;

  useEffect(() => {
    if (isFinished) return;
    const timer = setInterval(() => setElapsedMs(Date.now() - startMs), TICK_MS);
    return () => clearInterval(timer);
  }, [isFinished, startMs]);

  return isFinished ? 0 : Math.ceil((durationMs - elapsedMs) / TICK_MS);
}
