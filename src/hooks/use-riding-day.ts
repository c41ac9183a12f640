import { router } from 'expo-router';

import type { AdvisedSetup } from '@/domain/journal/advised-setup';
import type { TrackDay } from '@/domain/journal/track-day';

import { useRecords } from './use-records';
import type { RidingSelection } from './use-riding-conditions';

interface RidingDay {
  day: TrackDay | undefined;
  /** Opens the editor of the day's next session, or of the day first when there is none. */
  openNewSession: (setup: AdvisedSetup) => void;
}

/** Finds the journal's day on `date` for the bike and track that the Tires tab has selected. */
export function useRidingDay({ bike, track }: RidingSelection, date: string): RidingDay {
  const day = useRecords('trackDay')
    .getAll()
    .find(
      (other) =>
        other.date === date && other.bikeId === bike?.id && (!track || other.trackId === track.id),
    );

  function openNewSession(advisedSetup: AdvisedSetup): void {
    const setup = JSON.stringify(advisedSetup);
    router.push(
      day
        ? { pathname: '/session-editor', params: { dayId: day.id, setup } }
        : { pathname: '/day-editor', params: { setup } },
    );
  }

  return { day, openNewSession };
}
