import type { Session } from '@/domain/journal/session';
import type { TrackDay } from '@/domain/journal/track-day';
import type { RecordTable } from '@/domain/records/record-table';

/** Returns the `traceOutline` of the latest session that has one at each track, by track id. */
export function getTrackOutlines(
  sessions: readonly Session[],
  trackDays: Pick<RecordTable<TrackDay>, 'get'>,
): Map<string, string> {
  const outlines = new Map<string, string>();
  const latestStartTimes = new Map<string, string>();
  for (const { traceOutline, trackDayId, startTime } of sessions) {
    if (traceOutline === null) continue;
    const trackId = trackDays.get(trackDayId)?.trackId;
    if (trackId === undefined || startTime < (latestStartTimes.get(trackId) ?? '')) continue;
    latestStartTimes.set(trackId, startTime);
    outlines.set(trackId, traceOutline);
  }
  return outlines;
}
