import type { JournalTables } from '@/domain/journal/best-lap';
import { getDaySessions, sortDays } from '@/domain/journal/journal-order';
import type { Session } from '@/domain/journal/session';
import { type Axle, AXLE_LABELS } from '@/domain/tires/axle';

import type { WearSuggestion } from './wear-analysis';

/** Returns the session after `session` on its day, or else the bike's first one on a later day. */
export function findNextSession(tables: JournalTables, session: Session): Session | undefined {
  const day = tables.trackDay.get(session.trackDayId);
  if (!day) return undefined;
  const sameDaySession = getDaySessions(tables, day.id).find(
    ({ number }) => number > session.number,
  );
  if (sameDaySession) return sameDaySession;
  const laterDays = tables.trackDay
    .getAll()
    .filter(({ id, bikeId, date }) => bikeId === day.bikeId && date >= day.date && id !== day.id);
  for (const { id } of sortDays(laterDays)) {
    const [firstSession] = getDaySessions(tables, id);
    if (firstSession && firstSession.startTime > session.startTime) return firstSession;
  }
  return undefined;
}

export function formatSuggestionNote(axle: Axle, { title, detail }: WearSuggestion): string {
  return `${AXLE_LABELS[axle]} tire wear, last session: ${title}. ${detail}`;
}

/** Adds `note` as a new paragraph. */
export function appendNote(notes: string, note: string): string {
  return [notes, note].filter(Boolean).join('\n\n');
}
