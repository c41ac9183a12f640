import type { AdviceInputs } from '@/domain/weather/advice-inputs';

import { AccountActions } from './account/account-actions';
import { AccountStore } from './account/account-store';
import { createAdviceInputsStore } from './advice-inputs-store';
import { type ApiClient, createApiClient } from './api/api-client';
import { type ClassFinderInputs, createClassFinderStore } from './class-finder-store';
import { createForecastStore, type ForecastStore } from './forecast-store';
import { JournalStore } from './journal/journal-store';
import type { PersistedStore } from './persisted-store';
import { createPreferencesStore, type Preferences } from './preferences-store';
import type { Services } from './services';
import type { FileSync } from './sync/file-sync';
import { SyncEngine } from './sync/sync-engine';
import { closeUndoLog } from './traces/import-undo-log';
import { TraceStore } from './traces/trace-store';
import { AnalysisQueue } from './wear/analysis-queue';
import { NextSessionNotes } from './wear/next-session-notes';
import { PhotoStore } from './wear/photo-store';

/** The app's state, built once from the services. */
export interface Stores {
  account: AccountStore;
  accountActions: AccountActions;
  adviceInputs: PersistedStore<AdviceInputs>;
  analysisQueue: AnalysisQueue;
  api: ApiClient;
  classFinder: PersistedStore<ClassFinderInputs>;
  forecasts: ForecastStore;
  journal: JournalStore;
  nextSessionNotes: NextSessionNotes;
  photos: PhotoStore;
  preferences: PersistedStore<Preferences>;
  sync: SyncEngine;
  traces: TraceStore;
}

/** Creates the stores and reads them from storage. */
export async function loadStores(services: Services): Promise<Stores> {
  const adviceInputs = createAdviceInputsStore(services);
  const classFinder = createClassFinderStore(services);
  const forecasts = createForecastStore(services);
  const api = createApiClient(services.server);
  const account = new AccountStore(services, api);
  const journal = new JournalStore(services);
  const preferences = createPreferencesStore(services);
  const traces = new TraceStore(services, journal, account);
  const photos = new PhotoStore(services, journal, account);
  const analysisQueue = new AnalysisQueue(services, journal, account, photos);
  const nextSessionNotes = new NextSessionNotes(services, journal);

  const fileSyncs: FileSync[] = [traces, analysisQueue];
  const sync = new SyncEngine({ services, journal, account, fileSyncs });
  const storesErasedWithJournal = [
    adviceInputs,
    classFinder,
    forecasts,
    nextSessionNotes,
    photos,
    ...fileSyncs,
  ];
  const eraseAttachedData = async (): Promise<void> => {
    await Promise.all(storesErasedWithJournal.map((store) => store.reset()));
    await services.files.deleteAllFiles();
    await services.documents.deleteCachedFiles();
  };
  const accountActions = new AccountActions({
    api,
    account,
    journal,
    sync,
    fileSyncs,
    eraseAttachedData,
  });

  await closeUndoLog(services.storage);
  await Promise.all([
    account.load(),
    adviceInputs.load(),
    classFinder.load(),
    forecasts.load(),
    journal.load(),
    preferences.load(),
  ]);
  await Promise.all([traces.load(), photos.load(), nextSessionNotes.load()]);
  await analysisQueue.load();

  return {
    account,
    accountActions,
    adviceInputs,
    analysisQueue,
    api,
    classFinder,
    forecasts,
    journal,
    nextSessionNotes,
    photos,
    preferences,
    sync,
    traces,
  };
}
