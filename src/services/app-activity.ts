import type { StoreApi } from 'zustand/vanilla';

export interface AppActivityState {
  isInForeground: boolean;
}

export type AppActivity = StoreApi<AppActivityState>;
