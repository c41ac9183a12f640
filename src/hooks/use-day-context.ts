import { type Bike, getBikeShortName } from '@/domain/garage/bike';
import type { PersonalBestScope } from '@/domain/journal/personal-bests';
import { DIRECTION_LABELS, getTrackName, type Track } from '@/domain/tracks/track';

import { useRecords } from './use-records';
import { useServices } from './use-services';
import { useTracks } from './use-tracks';

export interface DayContext {
  track: Track | undefined;
  trackName: string;
  bike: Bike | undefined;
  bikeName: string;
  /** The bike's name, and the direction where the track has more than one. */
  scopeLabel: string;
  hasDirectionChoice: boolean;
  timeZone: string;
}

/** Resolves the track and bike that a day names, including deleted ones. */
export function useDayContext({ trackId, bikeId, direction }: PersonalBestScope): DayContext {
  const { locale } = useServices();
  const { getTrack } = useTracks();
  const bike = useRecords('bike').getIncludingDeleted(bikeId);
  const track = getTrack(trackId);
  const bikeName = bike ? getBikeShortName(bike) : 'Unknown bike';
  const isOneWay = !track || (!track.runsBothDirections && track.direction === direction);
  return {
    track,
    trackName: getTrackName(track),
    bike,
    bikeName,
    scopeLabel: isOneWay ? bikeName : `${bikeName} · ${DIRECTION_LABELS[direction]}`,
    hasDirectionChoice: !isOneWay,
    timeZone: track?.timeZone ?? locale.getTimeZone(),
  };
}
