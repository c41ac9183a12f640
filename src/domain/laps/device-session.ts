import { MAX_LAP_COUNT } from '@/domain/journal/lap-list';
import type { Session } from '@/domain/journal/session';
import type { GpsFix } from '@/domain/traces/trace-point';
import type { Direction } from '@/domain/tracks/custom-track';
import type { Coordinates } from '@/domain/tracks/track';

import type { DetectedLap } from './detect-laps';
import { findDirection } from './find-direction';
import { type GatedTrack, timeSession } from './time-session';

/** A session in a lap timer's memory. */
export interface DeviceSession {
  id: string;
  deviceSerial: string;
  recordingStartTime: string;
  durationMs: number;
  startPosition: Coordinates;
  /** The preset whose gate timed the laps, or null when the gate was inferred. */
  trackId: string | null;
  /** Is null when there is no valid lap. */
  direction: Direction | null;
  /** Each `startMs` counts from `recordingStartTime`, as the trace's `t` does. */
  laps: DetectedLap[];
}

/** Returns the id that a recording has on every phone, or null for a session without one. */
export function getRecordingId({
  deviceSerial,
  recordingStartTime,
}: Pick<Session, 'deviceSerial' | 'recordingStartTime'>): string | null {
  return deviceSerial === null || recordingStartTime === null
    ? null
    : formatRecordingId(deviceSerial, recordingStartTime);
}

function formatRecordingId(deviceSerial: string, recordingStartTime: string): string {
  return `${deviceSerial}/${recordingStartTime}`;
}

/** Times `fixes`, which are free of outliers. Returns null when there are fewer than two. */
export function summarizeSession(
  deviceSerial: string,
  fixes: readonly GpsFix[],
  tracks: readonly GatedTrack[],
  dayTrackId: string,
): DeviceSession | null {
  const first = fixes[0];
  const last = fixes.at(-1);
  if (!first || !last || first === last) return null;
  const recordingStartTime = new Date(first.t).toISOString();
  const { trackId, laps } = timeSession(fixes, tracks, dayTrackId);
  return {
    id: formatRecordingId(deviceSerial, recordingStartTime),
    deviceSerial,
    recordingStartTime,
    durationMs: last.t - first.t,
    startPosition: { lat: first.lat, lon: first.lon },
    trackId,
    direction: findDirection(fixes, laps),
    laps: laps.slice(0, MAX_LAP_COUNT).map((lap) => ({ ...lap, startMs: lap.startMs - first.t })),
  };
}
