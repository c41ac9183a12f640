import { z } from 'zod';

import {
  getZonePhotos,
  type SessionTire,
  UPLOAD_STATES,
  type UploadState,
} from '@/domain/wear/tire-wear';
import type { Zone } from '@/domain/wear/wear-photo';
import type { AccountStore } from '@/services/account/account-store';
import { isApiError, isFinalRefusal } from '@/services/api/api-error';
import type { JournalStore } from '@/services/journal/journal-store';
import { createPersistedStore, type PersistedStore } from '@/services/persisted-store';
import type { Services } from '@/services/services';
import type { SyncFailure } from '@/services/sync/sync-failure';
import { createTaskQueue } from '@/utils/create-task-queue';

const indexSchema = z.object({ uploadStates: z.record(z.string(), z.enum(UPLOAD_STATES)) });

/** A photo is several hundred kilobytes, which is slow to move on a paddock's signal. */
const TRANSFER_TIMEOUT_MS = 60_000;

type PhotoServices = Pick<Services, 'camera' | 'crashReporter' | 'createId' | 'files' | 'storage'>;

export interface PhotoSource {
  /** A temporary image file, which `addPhoto` deletes. */
  uri: string;
  /** Keeps only the central square, which is what the camera preview shows. */
  isSquare: boolean;
}

function getFileName(photoId: string): string {
  return `wear-photo-${photoId}.jpg`;
}

/**
 * Stores, uploads and downloads the photo files, and deletes each one when its record is gone. A
 * file is indexed before it is written and after it is deleted, so an interruption cannot leak one.
 */
export class PhotoStore {
  readonly index: PersistedStore<z.infer<typeof indexSchema>>;

  private readonly enqueue = createTaskQueue();

  constructor(
    private readonly services: PhotoServices,
    private readonly journal: JournalStore,
    private readonly account: AccountStore,
  ) {
    this.index = createPersistedStore({
      storage: services.storage,
      key: 'wear-photo-files',
      schema: indexSchema,
      defaults: { uploadStates: {} },
    });
  }

  /** Must run after the journal has loaded. */
  async load(): Promise<void> {
    await this.index.load();
    this.journal.state.subscribe(({ tables }, previous) => {
      if (tables.wearPhoto !== previous.tables.wearPhoto) void this.deleteOrphans();
    });
    await this.deleteOrphans();
  }

  /** Saves the zone's photo in place of any earlier one, which stays if this rejects. */
  async addPhoto(target: SessionTire & { zone: Zone }, source: PhotoSource): Promise<void> {
    const { camera, createId, files } = this.services;
    const resizedUri = await camera
      .resizePhoto(source.uri, { isSquare: source.isSquare })
      .finally(() => files.deleteTemporaryFile(source.uri));
    const id = createId();
    const photo = { ...target, id, deleted: false, takenAt: new Date().toISOString() };
    await this.enqueue(async () => {
      await this.setUploadState(id, 'pending');
      await files.moveTemporaryFile(resizedUri, getFileName(id));
      await this.journal.write(() => [
        this.journal.createEdit('wearPhoto', id, photo),
        ...getZonePhotos(this.journal.state.getState().tables.wearPhoto, target).map((replaced) =>
          this.journal.createEdit('wearPhoto', replaced.id, { deleted: true }),
        ),
      ]);
    }).finally(() => this.deleteOrphans());
  }

  /** Returns the URI of the photo's file, and downloads it first if needed. Is null on failure. */
  async getUri(photoId: string): Promise<string | null> {
    const { crashReporter, files } = this.services;
    try {
      const uri = await files.getUri(getFileName(photoId));
      if (uri !== null) return uri;
      await this.downloadPhoto(photoId);
      return await files.getUri(getFileName(photoId));
    } catch (error) {
      const isExpected =
        isApiError(error, 'offline') || isApiError(error, 'unauthorized') || isFinalRefusal(error);
      if (!isExpected) crashReporter.reportError('photo.read', error);
      return null;
    }
  }

  hasFile(photoId: string): boolean {
    return photoId in this.getUploadStates();
  }

  /** Returns why a photo waits for the rider's retry, or null if none does. */
  getUploadFailure(): SyncFailure | null {
    const uploadStates = Object.values(this.getUploadStates());
    if (uploadStates.includes('overQuota')) return 'quota';
    return uploadStates.includes('failed') ? 'photo' : null;
  }

  /** Lists the photos on this phone that the server does not have, failed ones included. */
  getUnsentIds(): string[] {
    return Object.entries(this.getUploadStates())
      .filter(([, uploadState]) => uploadState !== 'uploaded')
      .map(([photoId]) => photoId);
  }

  async uploadPhotos(): Promise<void> {
    for (const photoId of this.getUnsentIds()) {
      if (this.getUploadStates()[photoId] !== 'pending' || !this.isInUse(photoId)) continue;
      // The server accepts a photo only for a record that it has.
      if (this.journal.getStored('wearPhoto', photoId)?.isPending) continue;
      await this.changeUploadState(photoId, await this.uploadPhoto(photoId));
    }
  }

  /** Queues the photo for another upload, if its file is on this phone. */
  requeueUpload(photoId: string): Promise<void> {
    return this.changeUploadState(photoId, 'pending');
  }

  requeueUploads(): Promise<void> {
    return this.enqueue(() => {
      const entries = Object.keys(this.getUploadStates()).map((id) => [id, 'pending'] as const);
      return this.index.update({ uploadStates: Object.fromEntries(entries) });
    });
  }

  reset(): Promise<void> {
    return this.enqueue(this.index.reset);
  }

  private async uploadPhoto(photoId: string): Promise<UploadState> {
    const file = await this.services.files.getFormFile(getFileName(photoId), 'image/jpeg');
    if (!file) return 'failed';
    const body = new FormData();
    body.append('id', photoId);
    body.append('file', file);
    try {
      await this.account.request('post', '/photos', { body, timeout: TRANSFER_TIMEOUT_MS });
      return 'uploaded';
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      this.services.crashReporter.reportError('photo.upload', error);
      return error.code === 'quota_exceeded' ? 'overQuota' : 'failed';
    }
  }

  private async downloadPhoto(photoId: string): Promise<void> {
    const bytes = await this.account.request('get', '/photos/{id}', {
      pathParams: { id: photoId },
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    await this.enqueue(async () => {
      if (!this.isInUse(photoId)) return;
      await this.setUploadState(photoId, 'uploaded');
      await this.services.files.writeBytes(getFileName(photoId), bytes);
    });
  }

  private getUploadStates(): Record<string, UploadState> {
    return this.index.state.getState().uploadStates;
  }

  private setUploadState(photoId: string, uploadState: UploadState): Promise<void> {
    return this.index.update({
      uploadStates: { ...this.getUploadStates(), [photoId]: uploadState },
    });
  }

  /** Does nothing for a photo whose file has been deleted, or was never on this phone. */
  private changeUploadState(photoId: string, uploadState: UploadState): Promise<void> {
    return this.enqueue(async () => {
      if (this.hasFile(photoId)) await this.setUploadState(photoId, uploadState);
    });
  }

  private isInUse(photoId: string): boolean {
    return this.journal.state.getState().tables.wearPhoto.get(photoId) !== undefined;
  }

  private isOrphan(photoId: string): boolean {
    const stored = this.journal.getStored('wearPhoto', photoId);
    // A record that this version of the app cannot read is still on disk, and keeps its file.
    return stored ? stored.record.deleted : this.journal.state.getState().unreadableCount === 0;
  }

  private async deleteOrphans(): Promise<void> {
    await this.enqueue(async () => {
      const entries = Object.entries(this.getUploadStates());
      const orphanIds = new Set(entries.map(([id]) => id).filter((id) => this.isOrphan(id)));
      if (orphanIds.size === 0) return;
      for (const photoId of orphanIds) await this.services.files.deleteFile(getFileName(photoId));
      const uploadStates = Object.fromEntries(entries.filter(([id]) => !orphanIds.has(id)));
      await this.index.update({ uploadStates });
    }).catch((error: unknown) => this.services.crashReporter.reportError('photo.delete', error));
  }
}
