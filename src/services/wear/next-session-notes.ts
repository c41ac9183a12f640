import { z } from 'zod';

import type { Session } from '@/domain/journal/session';
import { type Axle, AXLES } from '@/domain/tires/axle';
import { appendNote, findNextSession } from '@/domain/wear/next-session-note';
import type { JournalStore } from '@/services/journal/journal-store';
import { createPersistedStore, type PersistedStore } from '@/services/persisted-store';
import type { Services } from '@/services/services';

const notesSchema = z.object({
  notes: z.array(z.object({ sessionId: z.string(), tire: z.enum(AXLES), text: z.string() })),
});

type PendingNote = z.infer<typeof notesSchema>['notes'][number];

/** Copies a suggestion into the next session's notes, and keeps it until that session exists. */
export class NextSessionNotes {
  readonly pending: PersistedStore<z.infer<typeof notesSchema>>;

  constructor(
    private readonly services: Pick<Services, 'crashReporter' | 'storage'>,
    private readonly journal: JournalStore,
  ) {
    this.pending = createPersistedStore({
      storage: services.storage,
      key: 'next-session-notes',
      schema: notesSchema,
      defaults: { notes: [] },
    });
  }

  /** Must run after the journal has loaded. */
  async load(): Promise<void> {
    await this.pending.load();
    this.journal.state.subscribe(({ tables }, previous) => {
      if (tables.session !== previous.tables.session) void this.settleNotes();
    });
    await this.settleNotes();
  }

  /** A pending note replaces the one for the same session and tire. */
  addNote(session: Session, tire: Axle, text: string): Promise<void> {
    const nextSession = findNextSession(this.journal.state.getState().tables, session);
    if (nextSession) return this.writeNote(nextSession.id, text);
    const others = this.getNotes().filter(
      (note) => note.sessionId !== session.id || note.tire !== tire,
    );
    return this.pending.update({ notes: [...others, { sessionId: session.id, tire, text }] });
  }

  /** Returns the notes that the editor of a new session starts with. */
  getInitialNotes(previousSessionId: string | undefined): string {
    const notes = this.getNotes().filter(({ sessionId }) => sessionId === previousSessionId);
    return notes.map(({ text }) => text).join('\n\n');
  }

  reset(): Promise<void> {
    return this.pending.reset();
  }

  private async settleNotes(): Promise<void> {
    for (const note of this.getNotes()) {
      await this.settleNote(note).catch((error: unknown) =>
        this.services.crashReporter.reportError('note.write', error),
      );
    }
  }

  private async settleNote(note: PendingNote): Promise<void> {
    const { tables } = this.journal.state.getState();
    const session = tables.session.get(note.sessionId);
    const nextSession = session && findNextSession(tables, session);
    if (session && !nextSession) return;
    if (nextSession && !this.isFromEditor(nextSession)) {
      await this.writeNote(nextSession.id, note.text);
    }
    await this.pending.update({ notes: this.getNotes().filter((other) => other !== note) });
  }

  /** This phone's editor has shown the note already, and the rider may have reworded it. */
  private isFromEditor({ id, source }: Session): boolean {
    return source === 'manual' && this.journal.getStored('session', id)?.userId === null;
  }

  private writeNote(sessionId: string, text: string): Promise<void> {
    return this.journal.write(() => {
      const session = this.journal.state.getState().tables.session.get(sessionId);
      if (!session || session.notes.includes(text)) return [];
      const notes = appendNote(session.notes, text);
      return [this.journal.createEdit('session', sessionId, { notes })];
    });
  }

  private getNotes(): PendingNote[] {
    return this.pending.state.getState().notes;
  }
}
