import type { LapDevice } from '@/services/lap-device/lap-device';

import { type RecordingImport, type RecordingStores, saveRecording } from './save-recording';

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
