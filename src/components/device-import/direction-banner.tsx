import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import type { TrackDay } from '@/domain/journal/track-day';
import type { ImportCandidate } from '@/domain/laps/plan-import';
import { DIRECTION_LABELS } from '@/domain/tracks/track';
import { useStores } from '@/hooks/use-stores';
import { useWrite } from '@/hooks/use-write';

interface DirectionBannerProps {
  day: TrackDay;
  candidates: readonly ImportCandidate[];
}

/** Offers to correct the day's direction when all of its recordings were ridden the other way. */
export function DirectionBanner({ day, candidates }: Readonly<DirectionBannerProps>): ReactNode {
  const { journal } = useStores();
  const write = useWrite();
  const dayCandidates = candidates.filter(
    ({ isSameDate, isSameTrack, recording }) => isSameDate && isSameTrack && recording.direction,
  );
  const direction = dayCandidates[0]?.recording.direction;
  if (!direction || !dayCandidates.every(({ isReversed }) => isReversed)) return null;

  const label = DIRECTION_LABELS[direction].toLowerCase();
  return (
    <Banner
      tone="warning"
      title={`You rode ${label}`}
      message={`This day is logged as ${DIRECTION_LABELS[day.direction].toLowerCase()}, and each direction has its own personal best.`}
      action={{
        label: `Change the day to ${label}`,
        onPress: () => void write(journal.update('trackDay', day.id, { direction })),
      }}
    />
  );
}
