import type { Lap } from '@/domain/journal/lap-list';
import { getBikeTireChanges } from '@/domain/journal/tire-changes';
import type { RecordInput } from '@/domain/records/record-kinds';

import type { JournalStore } from './journal/journal-store';

export interface SessionEdit {
  /** The session as the editor received it. */
  session: RecordInput<'session'>;
  isNew: boolean;
  changes: Partial<RecordInput<'session'>>;
  /** Is undefined when the laps did not change. */
  laps: Lap[] | undefined;
  /** The date at the track, as `yyyy-MM-dd`. */
  today: string;
}

/**
 * Writes only the records that changed, so that the edit cannot undo one made on another phone.
 * The laps go first: a new session does not show until both are stored. A tire change is also
 * saved on the bike, before the session, so that a retry after a failed write still includes it.
 */
export async function saveSession(
  journal: JournalStore,
  { session, isNew, changes, laps, today }: SessionEdit,
): Promise<void> {
  const { tables } = journal.state.getState();
  const day = tables.trackDay.get(session.trackDayId);
  const editedSession = { ...session, ...tables.session.get(session.id), ...changes };
  const bikeChanges = day && getBikeTireChanges(tables, { day, session: editedSession, today });

  if (bikeChanges) await journal.update('bike', day.bikeId, bikeChanges);
  if (laps) await journal.save('lapList', { id: session.id, laps });
  if (isNew) await journal.save('session', { ...session, ...changes });
  else if (Object.keys(changes).length > 0) await journal.update('session', session.id, changes);
}
