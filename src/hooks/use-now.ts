import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '@/domain/tracks/local-time';

/** Returns the time in milliseconds. It advances each minute, and when the app comes back. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setTimeout(updateNow, MS_PER_MINUTE - (nowMs % MS_PER_MINUTE));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [nowMs]);

  return nowMs;
}
