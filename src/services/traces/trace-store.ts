import { createStore } from 'zustand/vanilla';

import { getRecordingId } from '@/domain/laps/device-session';
import { type Trace, traceSchema } from '@/domain/traces/trace';
import type { AccountStore } from '@/services/account/account-store';
import { isApiError } from '@/services/api/api-error';
import type { JournalStore } from '@/services/journal/journal-store';
import type { Services } from '@/services/services';
import type { FileSync } from '@/services/sync/file-sync';
import { createTaskQueue } from '@/utils/create-task-queue';

import { type TraceEntry, TraceFiles } from './trace-files';

export type TraceFailure = 'offline' | 'signedOut' | 'notUploaded' | 'failed';

export type TraceResult = { status: 'loaded'; trace: Trace } | { status: TraceFailure };

/** A session's trace is over a megabyte, which is slow to move on a paddock's signal. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** The server refuses these files for what they are, so sending one again cannot succeed. */
const PERMANENT_ERROR_CODES = new Set<unknown>(['invalid_request', 'body_too_large']);

function createInitialState(): { pendingCount: number } {
  return { pendingCount: 0 };
}

/** Stores, uploads and downloads traces, and deletes each one when its session is gone. */
export class TraceStore implements FileSync {
  readonly state = createStore(createInitialState);

  /** Names the sessions whose trace is on this phone. */
  readonly index: TraceFiles['index'];

  private readonly files: TraceFiles;
  private readonly enqueue = createTaskQueue();

  constructor(
    private readonly services: Pick<Services, 'crashReporter' | 'files' | 'storage'>,
    private readonly journal: JournalStore,
    private readonly account: AccountStore,
  ) {
    this.files = new TraceFiles(services);
    this.index = this.files.index;
  }

  /** Must run after the journal has loaded. */
  async load(): Promise<void> {
    await this.index.load();
    this.journal.state.subscribe(({ tables }, previous) => {
      if (tables.session !== previous.tables.session) void this.deleteOrphans();
    });
    await this.deleteOrphans();
  }

  /** Writes `trace`, then runs `writeRecords`. The file stays only if the session then names it. */
  async addTrace(
    sessionId: string,
    recordingId: string,
    trace: Trace,
    writeRecords: () => Promise<void>,
  ): Promise<void> {
    await this.enqueue(async () => {
      await this.files.writeTrace(sessionId, { recordingId, isUploaded: false }, trace);
      await writeRecords();
    }).finally(() => this.deleteOrphans());
  }

  /** Stores and queues the trace of a session that names the recording but lacks its file. */
  refillTrace(sessionId: string, recordingId: string, trace: Trace): Promise<void> {
    return this.addTrace(sessionId, recordingId, trace, () => Promise.resolve());
  }

  /** Reads the session's trace from the phone, or else from the server. Never rejects. */
  async getTrace(sessionId: string, recordingId: string): Promise<TraceResult> {
    try {
      const isStored = this.files.getEntry(sessionId)?.recordingId === recordingId;
      const storedTrace = isStored ? await this.readTrace(sessionId) : null;
      return {
        status: 'loaded',
        trace: storedTrace ?? (await this.downloadTrace(sessionId, recordingId)),
      };
    } catch (error) {
      if (isApiError(error, 'offline')) return { status: 'offline' };
      if (isApiError(error, 'unauthorized')) return { status: 'signedOut' };
      if (isApiError(error, 'refused') && error.code === 'not_found') {
        return { status: 'notUploaded' };
      }
      this.services.crashReporter.reportError('trace.read', error);
      return { status: 'failed' };
    }
  }

  async upload(): Promise<null> {
    for (const [sessionId, entry] of this.getPendingEntries()) {
      // The server accepts a trace only for a session that it has.
      if (this.journal.getStored('session', sessionId)?.isPending) continue;
      if (!(await this.uploadTrace(sessionId))) continue;
      await this.enqueue(async () => {
        if (this.files.getEntry(sessionId) !== entry) return;
        await this.files.setEntry(sessionId, { ...entry, isUploaded: true });
      });
      this.updatePendingCount();
    }
    return null;
  }

  async requeueUploads(): Promise<void> {
    await this.enqueue(() => this.files.markAllPending());
    this.updatePendingCount();
  }

  async reset(): Promise<void> {
    await this.enqueue(this.index.reset);
    this.updatePendingCount();
  }

  /** Removes a missing or damaged file from the index, so that an import can refill it. */
  private async readTrace(sessionId: string): Promise<Trace | null> {
    const trace = await this.enqueue(async () => {
      const storedTrace = await this.files.readTrace(sessionId);
      if (!storedTrace) await this.files.deleteTraces(new Set([sessionId]));
      return storedTrace;
    });
    this.updatePendingCount();
    return trace;
  }

  /** Resolves to false when the upload should be tried again after the next sync. */
  private async uploadTrace(sessionId: string): Promise<boolean> {
    const trace = await this.readTrace(sessionId);
    if (!trace) return true;
    try {
      await this.account.request('put', '/traces/{session_id}', {
        pathParams: { session_id: sessionId },
        body: trace,
        timeout: TRANSFER_TIMEOUT_MS,
      });
      return true;
    } catch (error) {
      if (!isApiError(error, 'refused')) throw error;
      // Another phone has deleted the session, and the next sync brings its tombstone.
      if (error.code === 'not_found') return false;
      if (!PERMANENT_ERROR_CODES.has(error.code)) throw error;
      this.services.crashReporter.reportError('trace.upload', error);
      return true;
    }
  }

  private async downloadTrace(sessionId: string, recordingId: string): Promise<Trace> {
    const trace = traceSchema.parse(
      await this.account.request('get', '/traces/{session_id}', {
        pathParams: { session_id: sessionId },
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    );
    const entry = { recordingId, isUploaded: true };
    // A phone that is out of storage can still show the trace.
    await this.enqueue(async () => {
      if (this.isInUse(sessionId, entry)) await this.files.writeTrace(sessionId, entry, trace);
    }).catch((error: unknown) => this.services.crashReporter.reportError('trace.write', error));
    return trace;
  }

  private isInUse(sessionId: string, { recordingId }: TraceEntry): boolean {
    const session = this.journal.state.getState().tables.session.get(sessionId);
    return session !== undefined && getRecordingId(session) === recordingId;
  }

  private isOrphan(sessionId: string, entry: TraceEntry): boolean {
    // A session that this version of the app cannot read is still on disk, and keeps its trace.
    const canBeUnreadable =
      this.journal.state.getState().unreadableCount > 0 &&
      !this.journal.getStored('session', sessionId);
    return !canBeUnreadable && !this.isInUse(sessionId, entry);
  }

  private async deleteOrphans(): Promise<void> {
    await this.enqueue(async () => {
      const orphans = this.files.getEntries().filter(([id, entry]) => this.isOrphan(id, entry));
      if (orphans.length > 0) await this.files.deleteTraces(new Set(orphans.map(([id]) => id)));
    }).catch((error: unknown) => this.services.crashReporter.reportError('trace.delete', error));
    this.updatePendingCount();
  }

  private getPendingEntries(): [sessionId: string, entry: TraceEntry][] {
    return this.files
      .getEntries()
      .filter(([sessionId, entry]) => !entry.isUploaded && this.isInUse(sessionId, entry));
  }

  private updatePendingCount(): void {
    this.state.setState({ pendingCount: this.getPendingEntries().length });
  }
}
