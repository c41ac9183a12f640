import { formatCount } from '@/utils/format-count';
import { type DisplayUnit, formatMeasurement } from '@/utils/units';

import type { Direction } from './custom-track';
import { DIRECTION_LABELS, type Track, type TrackFact } from './track';

const LENGTH_DECIMAL_COUNT = 2;

/** Returns the known figures: "2.22 mi · 12 turns · Clockwise". `direction` overrides the usual one. */
export function describeTrack(
  track: Track,
  distanceUnit: DisplayUnit,
  direction?: Direction,
): string {
  const markEstimate = (fact: TrackFact, text: string): string =>
    track.estimatedFields.includes(fact) ? `${text} (est.)` : text;
  const usualDirection = track.runsBothDirections
    ? `${DIRECTION_LABELS[track.direction]} or reversed`
    : markEstimate('direction', DIRECTION_LABELS[track.direction]);

  return [
    track.lengthKm !== null &&
      markEstimate(
        'lengthKm',
        formatMeasurement(track.lengthKm, distanceUnit, LENGTH_DECIMAL_COUNT),
      ),
    track.turns !== null && markEstimate('turns', formatCount(track.turns, 'turn')),
    direction ? DIRECTION_LABELS[direction] : usualDirection,
  ]
    .filter(Boolean)
    .join(' · ');
}
