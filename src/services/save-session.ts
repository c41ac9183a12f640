import type { Lap } from '@/domain/journal/lap-list';
import type { RecordInput } from '@/domain/records/record-kinds';

import type { JournalStore } from './journal/journal-store';

export interface SessionEdit {
  /** The session as the editor received it. */
  session: RecordInput<'session'>;
  isNew: boolean;
  changes: Partial<RecordInput<'session'>>;
  /** Is undefined when the laps did not change. */
  laps: Lap[] | undefined;
}

/**
 * Writes only the records that changed, so that the edit cannot undo one made on another phone.
 * The laps go first: a new session does not show until both are stored.
 */
export async function saveSession(
  journal: JournalStore,
  { session, isNew, changes, laps }: SessionEdit,
): Promise<void> {
  if (laps) await journal.save('lapList', { id: session.id, laps });
  if (isNew) await journal.save('session', { ...session, ...changes });
  else if (Object.keys(changes).length > 0) await journal.update('session', session.id, changes);
}
