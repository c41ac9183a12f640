import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStore } from '@/services/account/account-store';
import { ApiError } from '@/services/api/api-error';
import type { JournalStore } from '@/services/journal/journal-store';
import type { Services } from '@/services/services';

import { getBackoffDelayMs } from './backoff';
import { openEventSocket } from './event-socket';
import type { FileSync } from './file-sync';
import { PUSHED_KINDS } from './pushed-kinds';
import { classifyError, classifyOutcome, type SyncFailure } from './sync-failure';
import { syncRecords } from './sync-records';

/** Lets the writes of one save, such as a session and its laps, share a request. */
const CHANGE_DELAY_MS = 500;

export interface SyncState {
  isSyncing: boolean;
  /** The records and files that the server does not have yet. */
  pendingCount: number;
  failure: SyncFailure | null;
}

interface SyncEngineOptions {
  services: Pick<Services, 'appActivity' | 'crashReporter' | 'network' | 'server'>;
  journal: JournalStore;
  account: AccountStore;
  fileSyncs: readonly FileSync[];
}

/** Decides when to sync, runs one sync at a time, and retries a failed one with backoff. */
export class SyncEngine {
  readonly state: StoreApi<SyncState>;

  private isStarted = false;
  private isSyncRequested = false;
  private failureCount = 0;
  private activeRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private closeEventSocket: (() => void) | undefined;

  constructor(private readonly options: SyncEngineOptions) {
    this.state = createStore<SyncState>(() => ({
      isSyncing: false,
      pendingCount: 0,
      failure: null,
    }));
  }

  /** Starts syncing on every trigger. Returns a function that stops it. */
  start(): () => void {
    const { services, journal, account, fileSyncs } = this.options;
    const unsubscribers = [
      ...[account.state, services.network, services.appActivity].map((condition) =>
        condition.subscribe(() => this.handleConditionChange()),
      ),
      journal.state.subscribe(() => this.updatePendingCount()),
      journal.subscribeToWrites((records) => {
        if (records.some((stored) => stored.isPending)) this.scheduleSync(CHANGE_DELAY_MS);
      }),
      ...fileSyncs.map(({ state }) =>
        state.subscribe((current, previous) => {
          this.updatePendingCount();
          if (current.pendingCount > previous.pendingCount) this.scheduleSync(CHANGE_DELAY_MS);
        }),
      ),
    ];
    this.isStarted = true;
    this.retryUnreadableRecords();
    this.updatePendingCount();
    this.handleConditionChange();

    return () => {
      this.isStarted = false;
      for (const unsubscribe of unsubscribers) unsubscribe();
      clearTimeout(this.timer);
      this.closeEventSocket?.();
    };
  }

  /** Resolves after a sync that started no earlier than this call. Its outcome is in `state`. */
  syncNow(): Promise<void> {
    this.isSyncRequested = true;
    this.activeRun ??= Promise.resolve().then(() => this.runRequestedSyncs());
    return this.activeRun;
  }

  async waitUntilIdle(): Promise<void> {
    await this.activeRun;
  }

  private async runRequestedSyncs(): Promise<void> {
    while (this.isSyncRequested && this.isSignedIn()) {
      this.isSyncRequested = false;
      clearTimeout(this.timer);
      this.state.setState({ isSyncing: true });
      await this.runSync().catch((error: unknown) => this.handleError(error));
    }
    this.activeRun = null;
    this.state.setState({ isSyncing: false });
  }

  private async runSync(): Promise<void> {
    const { journal, account, fileSyncs } = this.options;
    const rejectionCodes = await syncRecords(journal, account, fileSyncs);
    await account.owner.update({ lastSyncedAt: new Date().toISOString() });
    const uploadFailure = await this.uploadFiles();

    const hasUnreadableRecords = account.owner.state.getState().unreadablePageCursor !== null;
    this.failureCount = 0;
    this.setFailure(
      classifyOutcome(rejectionCodes, hasUnreadableRecords) ?? uploadFailure,
      new Error('Some records or files could not be synced.'),
    );
  }

  /** A failed upload of one kind of file does not hold back the others. */
  private async uploadFiles(): Promise<SyncFailure | null> {
    const uploads = this.options.fileSyncs.map((fileSync) => fileSync.upload());
    await Promise.allSettled(uploads);
    const failures = await Promise.all(uploads);
    return failures.find(Boolean) ?? null;
  }

  private handleError(error: unknown): void {
    if (!this.isSignedIn()) return;
    this.setFailure(classifyError(error), error);
    this.failureCount += 1;
    const retryAfterMs = error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0;
    this.scheduleSync(Math.max(getBackoffDelayMs(this.failureCount), retryAfterMs));
  }

  /** Reports each new failure once. Having no signal is normal at a track, and is not reported. */
  private setFailure(failure: SyncFailure | null, error: unknown): void {
    const isNew = failure !== null && failure !== this.state.getState().failure;
    if (isNew && failure !== 'offline') {
      this.options.services.crashReporter.reportError(`sync.${failure}`, error);
    }
    this.state.setState({ failure });
  }

  private handleConditionChange(): void {
    const { services, account } = this.options;
    this.closeEventSocket?.();
    this.closeEventSocket = undefined;
    if (!this.isSignedIn()) {
      this.failureCount = 0;
      this.state.setState({ failure: null });
      return;
    }
    if (!services.network.getState().isOnline) return;
    const { isInForeground } = services.appActivity.getState();
    if (isInForeground) {
      this.closeEventSocket = openEventSocket(
        services.server,
        account.getLogin(),
        (cursor) => void this.syncIfCursorDiffers(cursor),
      );
    }
    // Timers stop in the background, so leaving the app sends the pending changes at once.
    if (isInForeground || this.state.getState().pendingCount > 0) void this.syncNow();
  }

  private async syncIfCursorDiffers(serverCursor: number): Promise<void> {
    // The event for the phone's own push can arrive before the reply to that push.
    await this.waitUntilIdle();
    if (serverCursor !== this.options.account.owner.state.getState().cursor) await this.syncNow();
  }

  /** The app may have been updated since it skipped records, so each start pulls them again. */
  private retryUnreadableRecords(): void {
    const { state } = this.options.account.owner;
    const { cursor, unreadablePageCursor } = state.getState();
    if (unreadablePageCursor === null) return;
    state.setState({ cursor: Math.min(cursor, unreadablePageCursor), unreadablePageCursor: null });
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStarted || !this.isSignedIn()) return;
    this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }

  private updatePendingCount(): void {
    const { journal, fileSyncs } = this.options;
    const counts = [
      ...PUSHED_KINDS.map((kind) => journal.countPending(kind)),
      ...fileSyncs.map(({ state }) => state.getState().pendingCount),
    ];
    this.state.setState({ pendingCount: counts.reduce((sum, count) => sum + count, 0) });
  }

  private isSignedIn(): boolean {
    return this.options.account.state.getState().status === 'signedIn';
  }
}
