import { createAdviceInputsStore } from './advice-inputs-store';
import { type ApiClient, createApiClient } from './api/api-client';
import { createForecastStore, type ForecastStore } from './forecast-store';
import { JournalStore } from './journal/journal-store';
import type { PersistedStore } from './persisted-store';
import { createPreferencesStore, type Preferences } from './preferences-store';
import type { Services } from './services';

import type { AdviceInputs } from '@/domain/weather/advice-inputs';

/** The app's state, built once from the services. */
export interface Stores {
  adviceInputs: PersistedStore<AdviceInputs>;
  api: ApiClient;
  forecasts: ForecastStore;
  journal: JournalStore;
  preferences: PersistedStore<Preferences>;
}

/** Creates the stores and reads them from storage. */
export async function loadStores(services: Services): Promise<Stores> {
  const adviceInputs = createAdviceInputsStore(services);
  const forecasts = createForecastStore(services);
  const api = createApiClient(services.server);
  const journal = new JournalStore(services);
  const preferences = createPreferencesStore(services);

  await Promise.all([adviceInputs.load(), forecasts.load(), journal.load(), preferences.load()]);

  return { adviceInputs, api, forecasts, journal, preferences };
}
