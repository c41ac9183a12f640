import { type DisplayUnit, formatDegrees } from '@/utils/units';

import type { Session } from './session';
import type { TrackDay } from './track-day';

/** Returns "99° track · 72° air · Warmers". The session's own track temperature comes first. */
export function describeSessionConditions(
  day: TrackDay,
  session: Session,
  temperatureUnit: DisplayUnit,
): string {
  const trackC = session.trackC ?? day.trackC;
  const estimateMark = session.trackC === null && day.isTrackCEstimated ? ' (day’s est.)' : '';
  return [
    trackC !== null && `${formatDegrees(trackC, temperatureUnit)} track${estimateMark}`,
    day.ambientC !== null && `${formatDegrees(day.ambientC, temperatureUnit)} air`,
    day.isWet && 'Wet',
    session.hasWarmers ? 'Warmers' : 'No warmers',
  ]
    .filter(Boolean)
    .join(' · ');
}
