import { type CustomTrack, type Direction, DIRECTIONS } from './custom-track';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** `headingDeg` is the direction of travel, clockwise from north, in the track's own direction. */
export interface StartFinish extends Coordinates {
  headingDeg: number;
}

export type TrackFact = 'lengthKm' | 'turns' | 'direction';

/** A preset or a custom track. */
export interface Track extends Omit<CustomTrack, 'updatedAt'> {
  isPreset: boolean;
  /** The venue's own name, where `name` is the one that riders use. */
  fullName: string;
  /** Up to three characters, for the badge. */
  code: string;
  /** A US state's postal code. */
  state: string | null;
  startFinish: StartFinish | null;
  /** The mapped centerline's length. Display `lengthKm`, and calculate with this. */
  outlineLengthKm: number | null;
  estimatedFields: readonly TrackFact[];
}

export const DIRECTION_LABELS: Record<Direction, string> = {
  cw: 'Clockwise',
  ccw: 'Counterclockwise',
};

export const DIRECTION_OPTIONS = DIRECTIONS.map((value) => ({
  value,
  label: DIRECTION_LABELS[value],
}));

/** Counts code points, so that it never splits a surrogate pair. */
const CODE_PATTERN = /^.{1,3}/u;

/** Returns the initials of a name of several words, or the first letters of a single word. */
function createTrackCode(name: string): string {
  const words = name.trim().split(/\s+/);
  const code = words.length > 1 ? words.map(([initial]) => initial).join('') : name.trim();
  return CODE_PATTERN.exec(code.toUpperCase())?.[0] ?? '';
}

export function convertCustomTrack(customTrack: Omit<CustomTrack, 'updatedAt'>): Track {
  return {
    ...customTrack,
    isPreset: false,
    fullName: customTrack.name,
    code: createTrackCode(customTrack.name),
    state: null,
    startFinish: null,
    outlineLengthKm: null,
    estimatedFields: [],
  };
}

/** Returns the name for history, marked when the track was deleted or has not been synced yet. */
export function getTrackName(track: Track | undefined): string {
  if (!track) return 'Unknown track';
  return track.deleted ? `${track.name} (removed)` : track.name;
}

export function getTrackCoordinates(track: Track | undefined): Coordinates | null {
  if (!track) return null;
  const { lat, lon } = track;
  return lat === null || lon === null ? null : { lat, lon };
}
