import type { Track } from '@/domain/tracks/track';

import trackData from './tracks.json';

/** JSON imports widen literal types to `string`. tracks.test.ts validates the values. */
export const PRESET_TRACKS = trackData.tracks.map((track) => ({
  ...track,
  isPreset: true,
  deleted: false,
})) as readonly Track[];
