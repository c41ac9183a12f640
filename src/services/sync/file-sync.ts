import type { StoreApi } from 'zustand/vanilla';

import type { SyncFailure } from './sync-failure';

/** Files that belong to records, such as traces, and that travel outside `POST /sync`. */
export interface FileSync {
  /** `pendingCount` is added to the pending records in Settings, and a rise starts a sync. */
  state: Pick<StoreApi<{ pendingCount: number }>, 'getState' | 'subscribe'>;
  /**
   * Runs after the records of each sync, never concurrently. A rejection is retried with backoff.
   * Resolves to the failure of any file that waits for the rider instead, or else to null.
   */
  upload: () => Promise<SyncFailure | null>;
  /** Marks every file on the phone as pending, for a server that may lack them. */
  requeueUploads: () => Promise<void>;
  /** Forgets all upload state. It runs when the journal and its files are erased. */
  reset: () => Promise<void>;
}
