import { useEffect, useState } from 'react';

import { MS_PER_MINUTE } from '@/utils/time-units';

import { useServices } from './use-services';

/** Returns the time in milliseconds. It advances each minute, and when the app comes back. */
export function useNow(): number {
  const { appActivity } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setTimeout(updateNow, MS_PER_MINUTE - (nowMs % MS_PER_MINUTE));
    const unsubscribe = appActivity.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appActivity, nowMs]);

  return nowMs;
}
