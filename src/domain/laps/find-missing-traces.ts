import type { Session } from '@/domain/journal/session';

import { type DeviceSession, getRecordingId } from './device-session';

export interface MissingTrace {
  sessionId: string;
  recordingId: string;
}

/** Returns the sessions that were imported from one of `recordings` and have no stored trace. */
export function findMissingTraces(
  sessions: readonly Session[],
  recordings: readonly DeviceSession[],
  storedSessionIds: ReadonlySet<string>,
): MissingTrace[] {
  const recordingIds = new Set(recordings.map(({ id }) => id));
  return sessions.flatMap((session) => {
    const recordingId = getRecordingId(session);
    const isListed = recordingId !== null && recordingIds.has(recordingId);
    return isListed && !storedSessionIds.has(session.id)
      ? [{ sessionId: session.id, recordingId }]
      : [];
  });
}
