import type { DayFields } from '@/domain/journal/day-form';
import { moveStartTime } from '@/domain/journal/session-time';
import type { TrackDay } from '@/domain/journal/track-day';

import type { JournalStore } from './journal/journal-store';

/** Changes the day. On another date or track, its sessions keep their times on the track's clock. */
export async function updateTrackDay(
  journal: JournalStore,
  day: TrackDay,
  changes: Partial<DayFields>,
  getTimeZone: (trackId: string) => string,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const { date, trackId } = { ...day, ...changes };
  const timeZone = getTimeZone(day.trackId);
  const target = { date, timeZone: getTimeZone(trackId) };
  const isMoved = date !== day.date || target.timeZone !== timeZone;
  const movedSessions = isMoved ? journal.state.getState().tables.session.getChildren(day.id) : [];
  await journal.updateAll([
    ...movedSessions.map(({ id, startTime }) => ({
      kind: 'session' as const,
      id,
      changes: { startTime: moveStartTime(startTime, timeZone, target) },
    })),
    { kind: 'trackDay', id: day.id, changes },
  ]);
}
