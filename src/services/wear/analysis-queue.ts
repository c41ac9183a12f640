import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getTireKey, type QueuedRequest } from '@/domain/wear/tire-wear';
import {
  type AnalysisRequest,
  analysisRequestSchema,
  type WearAnalysis,
  wearAnalysisSchema,
} from '@/domain/wear/wear-analysis';
import type { AccountStore } from '@/services/account/account-store';
import { isFinalRefusal } from '@/services/api/api-error';
import type { JournalStore } from '@/services/journal/journal-store';
import { createPersistedStore, type PersistedStore } from '@/services/persisted-store';
import type { Services } from '@/services/services';
import type { FileSync } from '@/services/sync/file-sync';
import type { SyncFailure } from '@/services/sync/sync-failure';

import type { PhotoStore } from './photo-store';

const queueSchema = z.object({
  requestsByTire: z.record(
    z.string(),
    z.object({ request: analysisRequestSchema, isRefused: z.boolean() }),
  ),
});

/** Keeps each tire's latest analysis request until its photos are uploaded and it is sent. */
export class AnalysisQueue implements FileSync {
  readonly state: StoreApi<{ pendingCount: number }>;
  readonly queue: PersistedStore<z.infer<typeof queueSchema>>;

  constructor(
    private readonly services: Pick<Services, 'crashReporter' | 'storage'>,
    private readonly journal: JournalStore,
    private readonly account: AccountStore,
    private readonly photos: PhotoStore,
  ) {
    this.state = createStore(() => ({ pendingCount: 0 }));
    this.queue = createPersistedStore({
      storage: services.storage,
      key: 'wear-analysis-queue',
      schema: queueSchema,
      defaults: { requestsByTire: {} },
    });
  }

  /** Must run after the photos have loaded. */
  async load(): Promise<void> {
    await this.queue.load();
    this.queue.state.subscribe(() => this.updatePendingCount());
    this.photos.index.state.subscribe(() => this.updatePendingCount());
    this.updatePendingCount();
  }

  /** Replaces any queued request for the same tire. */
  addRequest(request: AnalysisRequest): Promise<void> {
    return this.setEntry(getTireKey(request), { request, isRefused: false });
  }

  /** Also uploads the photos again, since a server that was restored from a backup may lack them. */
  async retryRequest(request: AnalysisRequest): Promise<void> {
    for (const photoId of Object.values(request.photoIds)) await this.photos.requeueUpload(photoId);
    await this.addRequest(request);
  }

  async upload(): Promise<SyncFailure | null> {
    await this.queueUnsyncedAnalyses();
    await this.photos.uploadPhotos();
    for (const [key, entry] of Object.entries(this.getEntries())) {
      const photoIds = Object.values(entry.request.photoIds);
      const isReady = !this.photos.getUnsentIds().some((photoId) => photoIds.includes(photoId));
      if (!this.hasLivePhotos(entry.request)) await this.settleEntry(key, entry, null);
      else if (isReady && !entry.isRefused) await this.sendEntry(key, entry);
    }
    return this.photos.getUploadFailure();
  }

  requeueUploads(): Promise<void> {
    return this.photos.requeueUploads();
  }

  reset(): Promise<void> {
    return this.queue.reset();
  }

  /**
   * A restore or a move to a new account leaves analyses that the server lacks. A phone cannot push
   * one, so it repeats the request, which holds the rider's corrections.
   */
  private async queueUnsyncedAnalyses(): Promise<void> {
    const unsynced = this.journal
      .getPending('wearAnalysis')
      .filter(({ record }) => !record.deleted);
    for (const { record } of unsynced) {
      if (this.needsRequest(record)) await this.addRequest(analysisRequestSchema.parse(record));
    }
    await this.journal.write(() =>
      unsynced
        .filter((stored) => this.journal.getStored('wearAnalysis', stored.record.id) === stored)
        .map((stored) => ({ ...stored, isPending: false })),
    );
  }

  /** A pending analysis is requested even without its photos, so that a refusal ends the wait. */
  private needsRequest(analysis: WearAnalysis): boolean {
    if (getTireKey(analysis) in this.getEntries()) return false;
    const hasFiles = Object.values(analysis.photoIds).every((id) => this.photos.hasFile(id));
    return analysis.status === 'pending' || (analysis.status === 'done' && hasFiles);
  }

  private async sendEntry(key: string, entry: QueuedRequest): Promise<void> {
    try {
      const reply = await this.account.request('post', '/analysis', { body: entry.request });
      const record = wearAnalysisSchema.parse(reply);
      const { userId } = this.account.owner.state.getState();
      await this.journal.write(() =>
        this.journal.state.getState().tables.session.get(record.sessionId)
          ? [{ kind: 'wearAnalysis', record, userId, isPending: false }]
          : [],
      );
      await this.settleEntry(key, entry, null);
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      this.services.crashReporter.reportError('analysis.request', error);
      await this.settleEntry(key, entry, { ...entry, isRefused: true });
    }
  }

  /** Leaves a request that replaced `entry` while it was in flight. */
  private async settleEntry(
    key: string,
    entry: QueuedRequest,
    outcome: QueuedRequest | null,
  ): Promise<void> {
    if (this.getEntries()[key] === entry) await this.setEntry(key, outcome);
  }

  private setEntry(key: string, entry: QueuedRequest | null): Promise<void> {
    const others = Object.entries(this.getEntries()).filter(([otherKey]) => otherKey !== key);
    return this.queue.update({
      requestsByTire: Object.fromEntries(entry ? [...others, [key, entry]] : others),
    });
  }

  private getEntries(): Record<string, QueuedRequest> {
    return this.queue.state.getState().requestsByTire;
  }

  private hasLivePhotos({ photoIds }: AnalysisRequest): boolean {
    const { wearPhoto } = this.journal.state.getState().tables;
    return Object.values(photoIds).every((photoId) => wearPhoto.get(photoId) !== undefined);
  }

  private updatePendingCount(): void {
    const requests = Object.values(this.getEntries()).filter(
      ({ request, isRefused }) => !isRefused && this.hasLivePhotos(request),
    );
    this.state.setState({ pendingCount: requests.length + this.photos.getUnsentIds().length });
  }
}
