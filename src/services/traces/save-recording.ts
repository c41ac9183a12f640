import { findBestLap } from '@/domain/journal/best-lap';
import { getDaySessions, planSessionInsertion } from '@/domain/journal/journal-order';
import type { Lap } from '@/domain/journal/lap-list';
import { buildNewSession } from '@/domain/journal/new-session';
import type { Session } from '@/domain/journal/session';
import { type DeviceSession, getRecordingId } from '@/domain/laps/device-session';
import { getImportedRecordingIds } from '@/domain/laps/plan-import';
import { getLapSpan, getTracePoints, type Trace } from '@/domain/traces/trace';
import { buildTraceOutline } from '@/domain/traces/trace-drawing';
import type { JournalStore } from '@/services/journal/journal-store';
import type { StoredRecord } from '@/services/journal/stored-record';
import type { Services } from '@/services/services';

import { closeUndoLog, openUndoLog } from './import-undo-log';
import type { TraceStore } from './trace-store';

export interface RecordingStores extends Pick<Services, 'createId' | 'storage'> {
  journal: JournalStore;
  traces: TraceStore;
}

export interface RecordingImport {
  recording: DeviceSession;
  trace: Trace;
  dayId: string;
  /** The session to attach the recording to, keeping its setup. Without one, a session is added. */
  sessionId?: string;
  ridingStyle: Pick<Session, 'hasWarmers' | 'pace'>;
}

/** Returns the laps, the session and any renumbered ones, or nothing for an imported recording. */
function createRecords(
  journal: JournalStore,
  id: string,
  laps: Lap[],
  { recording, trace, dayId, sessionId, ridingStyle }: RecordingImport,
): StoredRecord[] {
  const { tables } = journal.state.getState();
  if (getImportedRecordingIds(tables).has(recording.id)) return [];
  const day = tables.trackDay.get(dayId);
  if (!day) throw new RangeError('dayId does not name a track day.');

  const { deviceSerial, recordingStartTime } = recording;
  const { number, renumbered } = planSessionInsertion(
    getDaySessions(tables, dayId),
    recordingStartTime,
  );
  const session =
    sessionId === undefined
      ? {
          ...buildNewSession(tables, { id, day, startTime: recordingStartTime, ridingStyle }),
          number,
        }
      : tables.session.get(sessionId);
  if (!session) throw new RangeError('sessionId does not name a session.');

  const sessionRecord = journal.createEdit('session', id, {
    ...session,
    deleted: false,
    startTime: recordingStartTime,
    source: 'device',
    deviceSerial,
    recordingStartTime,
    traceOutline: buildTraceOutline(getTracePoints(trace, getLapSpan(findBestLap(laps)))),
  });
  const laterRecords = (sessionId === undefined ? renumbered : []).map((later) =>
    journal.createEdit('session', later.id, { number: later.number }),
  );
  const sessionRecords = [sessionRecord, ...laterRecords];
  // A recording without laps leaves any typed laps in place.
  if (laps.length === 0) return sessionRecords;
  return [journal.createEdit('lapList', id, { id, laps, deleted: false }), ...sessionRecords];
}

/**
 * Stores the trace file, the laps and the session, in that order, or none of them. Resolves to
 * false when the recording is skipped as a duplicate.
 */
export async function saveRecording(
  { journal, traces, storage, createId }: RecordingStores,
  recordingImport: RecordingImport,
): Promise<boolean> {
  const { recording, trace, sessionId = createId() } = recordingImport;
  const getStoredRecordingId = (): string | null => {
    const session = journal.getStored('session', sessionId)?.record;
    return session ? getRecordingId(session) : null;
  };
  // Writing the file would replace the trace of the recording that the session already has.
  if (getStoredRecordingId() !== null) return false;

  const laps = recording.laps.map(({ startMs, timeMs, valid }) => ({
    id: createId(),
    timeMs,
    valid,
    traceStartMs: Math.round(startMs),
  }));
  await traces.addTrace(sessionId, recording.id, trace, async () => {
    await openUndoLog(storage, sessionId);
    await journal
      .write(() => createRecords(journal, sessionId, laps, recordingImport))
      .finally(() => closeUndoLog(storage));
  });
  return getStoredRecordingId() !== null;
}
