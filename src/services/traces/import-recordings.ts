import type { MissingTrace } from '@/domain/laps/find-missing-traces';
import type { LapDevice } from '@/services/lap-device/lap-device';

import { type RecordingImport, type RecordingStores, saveRecording } from './save-recording';
import type { TraceStore } from './trace-store';

/** Saves each of `imports` in turn, and resolves to the number that were not duplicates. */
export async function importRecordings(
  stores: RecordingStores,
  lapDevice: LapDevice,
  imports: readonly Omit<RecordingImport, 'trace'>[],
  onProgress: (fraction: number) => void,
): Promise<number> {
  let importedCount = 0;
  for (const [index, recordingImport] of imports.entries()) {
    const trace = await lapDevice.importSession(recordingImport.recording.id, (fraction) =>
      onProgress((index + fraction) / imports.length),
    );
    if (await saveRecording(stores, { ...recordingImport, trace })) importedCount++;
  }
  return importedCount;
}

/** Stores each missing trace from the lap timer, and changes no record. */
export async function refillTraces(
  traces: TraceStore,
  lapDevice: LapDevice,
  missingTraces: readonly MissingTrace[],
): Promise<void> {
  for (const { sessionId, recordingId } of missingTraces) {
    await traces.refillTrace(sessionId, recordingId, await lapDevice.importSession(recordingId));
  }
}
