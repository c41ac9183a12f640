import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useEffect, useState } from 'react';

import { useIncrementalCount } from '@/hooks/use-incremental-count';

import { TabBar } from './tab-bar';
import { TABS } from './tabs';

/** Leaves the time after start-up to the first screen and the first sync. */
const PRELOAD_DELAY_MS = 1000;

export function AppTabs(): ReactNode {
  const preloadedCount = usePreloadedTabCount();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, title }, index) => (
        <Tabs.Screen key={name} name={name} options={{ title, lazy: index >= preloadedCount }} />
      ))}
    </Tabs>
  );
}

/**
 * The tabs mount one after another in the background, so that a first visit has no wait. They leave
 * the thread to a sheet that is open over them.
 */
function usePreloadedTabCount(): number {
  const isFocused = useIsFocused();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return useIncrementalCount(isFocused && hasDelayElapsed ? TABS.length : 0);
}
