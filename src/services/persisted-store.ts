import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseJson } from '@/utils/parse-json';

import type { KeyValueStorage } from './key-value-storage';

/** A small state object, such as the preferences, that is kept under one storage key. */
export interface PersistedStore<State> {
  state: StoreApi<State>;
  load: () => Promise<void>;
  /** Applies `changes` at once, and rejects when they could not be stored. */
  update: (changes: Partial<State>) => Promise<void>;
  reset: () => Promise<void>;
}

interface PersistedStoreOptions<State> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<State>;
  defaults: State;
}

export function createPersistedStore<State extends object>({
  storage,
  key,
  schema,
  defaults,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const state = createStore<State>(() => defaults);

  async function load(): Promise<void> {
    const [entry] = await storage.getEntries([key]);
    if (!entry) return;
    // The defaults fill any field that was added after the value was stored.
    const result = schema.safeParse(Object.assign({}, defaults, parseJson(entry[1])));
    if (result.success) state.setState(result.data, true);
  }

  async function update(changes: Partial<State>): Promise<void> {
    state.setState(changes);
    await storage.setEntries([[key, JSON.stringify(state.getState())]]);
  }

  async function reset(): Promise<void> {
    await storage.removeKeys([key]);
    state.setState(defaults, true);
  }

  return { state, load, update, reset };
}
