import { z } from 'zod';

import { createNumberInputSchema, createTextInputSchema } from '@/domain/records/input-schemas';
import { MAX_NAME_LENGTH } from '@/domain/records/record-fields';
import type { RecordInput } from '@/domain/records/record-kinds';
import { parseDecimal } from '@/utils/parse-decimal';
import { createPlainUnit, type DisplayUnit } from '@/utils/units';

import { DIRECTIONS, TRACK_LENGTH_RANGE_KM, TURN_COUNT_RANGE } from './custom-track';
import { isTimeZoneSupported } from './local-time';
import type { Coordinates } from './track';

export const TURN_UNIT = createPlainUnit('');

const MAX_LAT = 90;
const MAX_LON = 180;
const COORDINATES_ERROR = 'Enter latitude, then longitude, such as 39.54, -122.33.';
const DEGREES_SOURCE = String.raw`([-+−]?\d+(?:[.,]\d+)?)\s?°?\s?`;
/** A comma between two digits is a decimal comma, so it does not separate the coordinates. */
const SEPARATOR_SOURCE = String.raw`(?:[,;]?\s+|;|,(?=[-+−]|\d+\.))`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES_SOURCE}([NS])?${SEPARATOR_SOURCE}${DEGREES_SOURCE}([EW])?\)?$`,
  'i',
);

type TrackFields = Omit<RecordInput<'customTrack'>, 'id'>;

/** The coordinates are one text field, so that they can be pasted from a map app. */
export type TrackFormValues = Omit<TrackFields, 'lat' | 'lon'> & { coordinates: string };

function readCoordinate(text: string | undefined, hemisphere = ''): number {
  const degrees = parseDecimal(text ?? '') ?? Number.NaN;
  return /[sw]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}

/** Reads "39.54, -122.33" or "39.54° N, 122.33° W". Returns null for any other `text`. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.trim());
  if (!match) return null;
  const lat = readCoordinate(match[1], match[2]);
  const lon = readCoordinate(match[3], match[4]);
  return Math.abs(lat) <= MAX_LAT && Math.abs(lon) <= MAX_LON ? { lat, lon } : null;
}

export function formatCoordinates({ lat, lon }: Pick<TrackFields, 'lat' | 'lon'>): string {
  return lat === null || lon === null ? '' : `${lat}, ${lon}`;
}

export function createTrackFormSchema(
  distanceUnit: DisplayUnit,
): z.ZodType<TrackFormValues, TrackFormValues> {
  return z.object({
    name: createTextInputSchema(MAX_NAME_LENGTH).min(1, { error: 'Enter the track’s name.' }),
    configuration: createTextInputSchema(MAX_NAME_LENGTH),
    lengthKm: createNumberInputSchema(TRACK_LENGTH_RANGE_KM, distanceUnit).nullable(),
    turns: createNumberInputSchema(TURN_COUNT_RANGE, TURN_UNIT).nullable(),
    direction: z.enum(DIRECTIONS),
    runsBothDirections: z.boolean(),
    coordinates: z
      .string()
      .trim()
      .refine((text) => text === '' || parseCoordinates(text) !== null, {
        error: COORDINATES_ERROR,
      }),
    timeZone: z.string().refine(isTimeZoneSupported, {
      error: 'Your phone doesn’t know this time zone. Choose a nearby city.',
    }),
  });
}

export function getNewTrackFields(name: string, timeZone: string): TrackFields {
  return {
    name,
    configuration: '',
    lengthKm: null,
    turns: null,
    direction: 'cw',
    runsBothDirections: false,
    lat: null,
    lon: null,
    timeZone,
  };
}

export function getTrackFormValues(fields: TrackFields): TrackFormValues {
  const { name, configuration, lengthKm, turns, direction, runsBothDirections, timeZone } = fields;
  const coordinates = formatCoordinates(fields);
  return {
    name,
    configuration,
    lengthKm,
    turns,
    direction,
    runsBothDirections,
    coordinates,
    timeZone,
  };
}

export function getTrackFields({ coordinates, ...values }: TrackFormValues): TrackFields {
  return { ...values, ...(parseCoordinates(coordinates) ?? { lat: null, lon: null }) };
}
