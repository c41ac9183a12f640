import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { encodeAdvisedSetup } from '@/domain/journal/advised-setup';
import type { TireSet } from '@/domain/tires/tire-set';
import { formatCalendarDate } from '@/domain/tracks/local-time';
import { useRecords } from '@/hooks/use-records';
import { useRidingConditions } from '@/hooks/use-riding-conditions';

/** Starts a session with the tires and cold pressures of `set`, and its day when there is none. */
export function SessionFromAdviceButton({ set }: Readonly<{ set: TireSet }>): ReactNode {
  const router = useRouter();
  const days = useRecords('trackDay');
  const { bike, track, date, now, conditions, weather } = useRidingConditions();
  const dayName = date === now.date ? 'today' : formatCalendarDate(date, 'EEEE');

  function startSession(): void {
    const setup = encodeAdvisedSetup(set, conditions, weather.isTrackMeasured);
    const day = days
      .getAll()
      .find(
        (other) =>
          other.date === date &&
          other.bikeId === bike?.id &&
          (!track || other.trackId === track.id),
      );
    router.push(
      day
        ? { pathname: '/session-editor', params: { dayId: day.id, setup } }
        : { pathname: '/day-editor', params: { setup } },
    );
  }

  return (
    <Button label={`Use for ${dayName}’s session`} variant="secondary" onPress={startSession} />
  );
}
