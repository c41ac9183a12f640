import { SessionSplitter } from '@/domain/laps/session-splitter';
import type { GpsFix } from '@/domain/traces/trace-point';

import type { DownloadProgress } from './lap-device';
import { getLapDeviceFailure, type LapDeviceFailure } from './lap-device-error';
import type { RaceBoxConnection } from './racebox-connection';
import { type Message, MESSAGE_IDS } from './racebox-messages';

export interface Download {
  sessions: GpsFix[][];
  interruption: LapDeviceFailure | null;
  hasOpenSession: boolean;
}

const INACTIVITY_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 250;
const MIN_RATE_SAMPLE_MS = 1000;

/** Creates a function that takes the fraction received, and calls `onProgress` at intervals. */
function createProgressReporter(
  onProgress: (progress: DownloadProgress) => void,
): (fraction: number) => void {
  const startMs = Date.now();
  let reportedMs = startMs;
  return (fraction) => {
    const nowMs = Date.now();
    if (nowMs - reportedMs < PROGRESS_INTERVAL_MS) return;
    reportedMs = nowMs;
    const elapsedMs = nowMs - startMs;
    const remainingMs = elapsedMs < MIN_RATE_SAMPLE_MS ? null : elapsedMs / fraction - elapsedMs;
    onProgress({ fraction, remainingMs });
  };
}

/** Reads the device's memory into sessions. An interruption loses only the session in transfer. */
export async function downloadMemory(
  connection: RaceBoxConnection,
  isRecording: boolean,
  onProgress: (progress: DownloadProgress) => void,
): Promise<Download> {
  const splitter = new SessionSplitter();
  const reportProgress = createProgressReporter(onProgress);
  const counts = { announced: 0, received: 0 };
  let isPaused = false;

  function handleMessage(message: Message): 'complete' | 'refused' | undefined {
    switch (message.type) {
      case 'downloadStart': {
        counts.announced = message.maxRecordCount;
        return;
      }
      case 'record': {
        if (message.fix) splitter.addFix(message.fix);
        isPaused = false;
        counts.received++;
        reportProgress(counts.received / Math.max(counts.announced, counts.received));
        return;
      }
      case 'stateChange': {
        // A start without a stop before it follows a power loss, unless it resumes a pause.
        const isResuming = message.state === 'recording' && isPaused;
        isPaused = message.state === 'paused';
        if (!isPaused && !isResuming) splitter.endSession();
        return;
      }
      case 'ack':
      case 'nack': {
        if (message.commandId !== MESSAGE_IDS.download) return;
        return message.type === 'ack' ? 'complete' : 'refused';
      }
      case 'status': {
        return;
      }
    }
  }

  const outcome = await connection
    .request({ type: 'startDownload' }, INACTIVITY_TIMEOUT_MS, handleMessage)
    .catch(getLapDeviceFailure);

  // The announced count is an upper bound, so reaching it means that only the final ACK was lost.
  const hasAllRecords = counts.announced > 0 && counts.received >= counts.announced;
  if (outcome !== 'complete' && !hasAllRecords) {
    return { sessions: splitter.sessions, interruption: outcome, hasOpenSession: false };
  }
  // Importing a session that still grows would make its complete version a duplicate.
  const hasOpenSession = isRecording && splitter.canSessionContinue(Date.now());
  if (!hasOpenSession) splitter.endSession();
  return { sessions: splitter.sessions, interruption: null, hasOpenSession };
}
