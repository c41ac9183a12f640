import { type ApiClient, createApiClient } from './api/api-client';
import { JournalStore } from './journal/journal-store';
import type { PersistedStore } from './persisted-store';
import { createPreferencesStore, type Preferences } from './preferences-store';
import type { Services } from './services';

/** The app's state, built once from the services. */
export interface Stores {
  api: ApiClient;
  journal: JournalStore;
  preferences: PersistedStore<Preferences>;
}

/** Creates the stores and reads them from storage. */
export async function loadStores(services: Services): Promise<Stores> {
  const api = createApiClient(services.server);
  const journal = new JournalStore(services);
  const preferences = createPreferencesStore(services);

  await Promise.all([journal.load(), preferences.load()]);

  return { api, journal, preferences };
}
