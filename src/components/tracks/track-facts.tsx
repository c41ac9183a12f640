import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import type { Direction } from '@/domain/tracks/custom-track';
import { describeTrack } from '@/domain/tracks/describe-track';
import type { Track } from '@/domain/tracks/track';
import { useUnits } from '@/hooks/use-units';

interface TrackFactsProps {
  track: Track;
  /** The direction of one day, which replaces the track's usual one. */
  direction?: Direction;
}

/** One line with a track's length, turn count and direction. */
export function TrackFacts({ track, direction }: Readonly<TrackFactsProps>): ReactNode {
  const { distance } = useUnits();
  return (
    <Text variant="caption" color="textMuted">
      {describeTrack(track, distance, direction)}
    </Text>
  );
}
