import { z } from 'zod';

import { lapListSchema } from '@/domain/journal/lap-list';
import { decodeStoredRecord, getRecordKey } from '@/services/journal/stored-record';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { parseJson } from '@/utils/parse-json';

// An import writes two keys, the laps and then the session, and iOS can stop between them. The log
// lets the next start take the laps back before anything shows or syncs them.

const LOG_KEY = 'import-undo-log';

const logSchema = z.object({ sessionId: z.string(), previousLapListValue: z.string().nullable() });

async function readValue(storage: KeyValueStorage, key: string): Promise<string | null> {
  const [entry] = await storage.getEntries([key]);
  return entry?.[1] ?? null;
}

async function readRecord(storage: KeyValueStorage, key: string): Promise<object> {
  return decodeStoredRecord((await readValue(storage, key)) ?? '')?.record ?? {};
}

export async function openUndoLog(storage: KeyValueStorage, sessionId: string): Promise<void> {
  // A storage failure can have left the previous import's log open.
  await closeUndoLog(storage);
  const previousLapListValue = await readValue(storage, getRecordKey('lapList', sessionId));
  await storage.setEntries([[LOG_KEY, JSON.stringify({ sessionId, previousLapListValue })]]);
}

/** Restores the session's earlier laps if the logged import did not reach its session. */
export async function closeUndoLog(storage: KeyValueStorage): Promise<void> {
  const log = logSchema.safeParse(parseJson((await readValue(storage, LOG_KEY)) ?? '')).data;
  if (!log) return;

  const session = await readRecord(storage, getRecordKey('session', log.sessionId));
  const isComplete = 'deviceSerial' in session && session.deviceSerial !== null;
  const lapListKey = getRecordKey('lapList', log.sessionId);
  const laps = lapListSchema.safeParse(await readRecord(storage, lapListKey)).data?.laps ?? [];
  // Laps that were typed while a storage failure left the log open are not the import's.
  if (!isComplete && laps.some((lap) => lap.traceStartMs !== null)) {
    await (log.previousLapListValue === null
      ? storage.removeKeys([lapListKey])
      : storage.setEntries([[lapListKey, log.previousLapListValue]]));
  }
  await storage.removeKeys([LOG_KEY]);
}
