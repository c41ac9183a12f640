import { type DeviceSession, summarizeSession } from '@/domain/laps/device-session';
import type { Trace } from '@/domain/traces/trace';

import { buildLaps, buildTrace, CIRCLE_GATE } from './build-trace-points';

/** Builds a 1 Hz recording that is timed as Thunderhill East, the default track of a built day. */
export function buildRecording(
  startTime = '2026-05-09T16:20:00.000Z',
  lapTimesSeconds = [62, 60, 61],
): { recording: DeviceSession; trace: Trace } {
  const fixes = buildLaps(lapTimesSeconds, { rateHz: 1 }).map((fix) => ({
    ...fix,
    t: fix.t + Date.parse(startTime),
  }));
  const track = { id: 'thunderhill-east', startFinish: CIRCLE_GATE, outlineLengthKm: 1.9 };
  const recording = summarizeSession('0000000001', fixes, [track], track.id);
  if (!recording) throw new RangeError('buildLaps returned fewer than 2 fixes.');
  return { recording, trace: buildTrace(fixes) };
}
