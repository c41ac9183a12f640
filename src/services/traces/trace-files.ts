import { z } from 'zod';

import { type Trace, traceSchema } from '@/domain/traces/trace';
import { createPersistedStore, type PersistedStore } from '@/services/persisted-store';
import type { Services } from '@/services/services';
import { parseJson } from '@/utils/parse-json';

const entrySchema = z.object({ recordingId: z.string(), isUploaded: z.boolean() });
const indexSchema = z.object({ entries: z.record(z.string(), entrySchema) });

export type TraceEntry = z.infer<typeof entrySchema>;

function getFileName(sessionId: string): string {
  return `trace-${sessionId}.json`;
}

/**
 * The trace files on the phone, by session id. A file is indexed before it is written and after it
 * is deleted, so an interruption cannot leave one that nothing refers to.
 */
export class TraceFiles {
  readonly index: PersistedStore<z.infer<typeof indexSchema>>;

  constructor(private readonly services: Pick<Services, 'files' | 'storage'>) {
    this.index = createPersistedStore({
      storage: services.storage,
      key: 'trace-files',
      schema: indexSchema,
      defaults: { entries: {} },
    });
  }

  getEntry(sessionId: string): TraceEntry | undefined {
    return this.index.state.getState().entries[sessionId];
  }

  getEntries(): [sessionId: string, entry: TraceEntry][] {
    return Object.entries(this.index.state.getState().entries);
  }

  setEntry(sessionId: string, entry: TraceEntry): Promise<void> {
    const { entries } = this.index.state.getState();
    return this.index.update({ entries: { ...entries, [sessionId]: entry } });
  }

  markAllPending(): Promise<void> {
    const entries = this.getEntries().map(
      ([sessionId, entry]) => [sessionId, { ...entry, isUploaded: false }] as const,
    );
    return this.index.update({ entries: Object.fromEntries(entries) });
  }

  /** Resolves to null when the file is missing or damaged. */
  async readTrace(sessionId: string): Promise<Trace | null> {
    const text = await this.services.files.readText(getFileName(sessionId));
    return text === null ? null : (traceSchema.safeParse(parseJson(text)).data ?? null);
  }

  async writeTrace(sessionId: string, entry: TraceEntry, trace: Trace): Promise<void> {
    try {
      await this.setEntry(sessionId, entry);
      await this.services.files.writeText(getFileName(sessionId), JSON.stringify(trace));
    } catch (error) {
      await this.deleteTraces(new Set([sessionId]));
      throw error;
    }
  }

  async deleteTraces(sessionIds: ReadonlySet<string>): Promise<void> {
    for (const sessionId of sessionIds)
      await this.services.files.deleteFile(getFileName(sessionId));
    const entries = this.getEntries().filter(([sessionId]) => !sessionIds.has(sessionId));
    await this.index.update({ entries: Object.fromEntries(entries) });
  }
}
