import { PRESET_TRACKS } from '@/data/tracks';
import { convertCustomTrack, type Track } from '@/domain/tracks/track';

import { useRecords } from './use-records';

const PRESETS_BY_ID = new Map(PRESET_TRACKS.map((track) => [track.id, track]));

interface Tracks {
  presets: readonly Track[];
  /** The custom tracks that are not deleted, by name. */
  customTracks: readonly Track[];
  /** Also finds a deleted custom track, for the history that names it. */
  getTrack: (trackId: string | null) => Track | undefined;
}

export function useTracks(): Tracks {
  const table = useRecords('customTrack');
  const customTracks = table.getAll().map(convertCustomTrack);
  customTracks.sort((first, second) => first.name.localeCompare(second.name));

  function getTrack(trackId: string | null): Track | undefined {
    if (trackId === null) return undefined;
    const customTrack = table.getIncludingDeleted(trackId);
    return customTrack ? convertCustomTrack(customTrack) : PRESETS_BY_ID.get(trackId);
  }

  return {
    presets: PRESET_TRACKS,
    customTracks,
    getTrack,
  };
}
