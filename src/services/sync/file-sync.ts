import type { StoreApi } from 'zustand/vanilla';

/** Files that belong to records, such as traces, and that travel outside `POST /sync`. */
export interface FileSync {
  /** `pendingCount` is added to the pending records in Settings, and a rise starts a sync. */
  state: Pick<StoreApi<{ pendingCount: number }>, 'getState' | 'subscribe'>;
  /** Runs after the records of each sync, never concurrently. A rejection is retried with backoff. */
  upload: () => Promise<void>;
  /** Marks every file on the phone as pending, for a server that may lack them. */
  requeueUploads: () => Promise<void>;
  /** Forgets all upload state. It runs when the journal and its files are erased. */
  reset: () => Promise<void>;
}
