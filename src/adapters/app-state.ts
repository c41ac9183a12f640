import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppActivity, AppActivityState } from '@/services/app-activity';

export function createAppActivity(): AppActivity {
  const activity = createStore<AppActivityState>(() => ({ isInForeground: true }));
  AppState.addEventListener('change', (status) => {
    // iOS is also "inactive" under a system dialog or the app switcher, where the app still runs.
    const isInForeground = status !== 'background';
    if (isInForeground !== activity.getState().isInForeground)
      activity.setState({ isInForeground });
  });
  return activity;
}
