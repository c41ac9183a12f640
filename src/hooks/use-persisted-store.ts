import { useStore } from 'zustand';

import type { PersistedStore } from '@/services/persisted-store';

import { useWrite } from './use-write';

/** Returns the store's state and an update function that shows a failed write. */
export function usePersistedStore<State>(
  store: PersistedStore<State>,
): [State, (changes: Partial<State>) => void] {
  const write = useWrite();
  return [useStore(store.state), (changes) => void write(store.update(changes))];
}
