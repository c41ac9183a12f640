import { getSessionLaps } from '@/domain/journal/best-lap';
import { toggleLap } from '@/domain/journal/lap-edits';

import type { JournalStore } from './journal/journal-store';

/** Strikes or restores `lapId` in the stored laps, which can be newer than the rendered ones. */
export function toggleSessionLap(
  journal: JournalStore,
  sessionId: string,
  lapId: string,
): Promise<void> {
  return journal.write(() => {
    const laps = getSessionLaps(journal.state.getState().tables, sessionId);
    return [journal.createEdit('lapList', sessionId, { laps: toggleLap(laps, lapId) })];
  });
}
