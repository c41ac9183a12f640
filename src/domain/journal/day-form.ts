import { z } from 'zod';

import { createNumberInputSchema, createTextInputSchema } from '@/domain/records/input-schemas';
import { AMBIENT_RANGE_C, isInRange, TRACK_RANGE_C } from '@/domain/records/measurements';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/domain/records/record-fields';
import type { RecordInput } from '@/domain/records/record-kinds';
import { DIRECTIONS } from '@/domain/tracks/custom-track';
import { getSky, SKY_LABELS } from '@/domain/weather/sky';
import type { TrackWeather } from '@/domain/weather/track-weather';
import type { Units } from '@/utils/units';

import type { TrackDay } from './track-day';

export type DayFields = Omit<RecordInput<'trackDay'>, 'id'>;

export interface DayWeather extends Pick<
  TrackDay,
  'ambientC' | 'trackC' | 'isWet' | 'weatherSummary'
> {
  /** How far an estimated `trackC` is above `ambientC`. It is null when `trackC` was typed. */
  estimateOffsetC: number | null;
}

export interface DayFormValues extends Pick<
  TrackDay,
  'date' | 'trackId' | 'bikeId' | 'direction' | 'notes'
> {
  /** Is null while the weather follows the forecast for the chosen track and date. */
  weather: DayWeather | null;
}

export const BLANK_WEATHER: DayWeather = {
  ambientC: null,
  trackC: null,
  estimateOffsetC: null,
  isWet: false,
  weatherSummary: '',
};

export function createDayFormSchema(units: Units): z.ZodType<DayFormValues, DayFormValues> {
  return z.object({
    date: z.iso.date(),
    trackId: z.string().min(1, { error: 'A track day needs a track.' }),
    bikeId: z.string().min(1, { error: 'A track day needs a bike.' }),
    direction: z.enum(DIRECTIONS),
    weather: z
      .object({
        ambientC: createNumberInputSchema(AMBIENT_RANGE_C, units.temperature).nullable(),
        trackC: createNumberInputSchema(TRACK_RANGE_C, units.temperature).nullable(),
        estimateOffsetC: z.number().nullable(),
        isWet: z.boolean(),
        weatherSummary: createTextInputSchema(MAX_NAME_LENGTH),
      })
      .nullable(),
    notes: createTextInputSchema(MAX_NOTES_LENGTH),
  });
}

export function convertTrackWeather(weather: TrackWeather, isTrackMeasured = false): DayWeather {
  const { ambientC, trackC, isWet } = weather;
  return {
    ambientC,
    trackC,
    estimateOffsetC: isTrackMeasured ? null : trackC - ambientC,
    isWet,
    weatherSummary: SKY_LABELS[getSky(weather)],
  };
}

/** An estimated track temperature follows the air temperature. */
export function changeAmbientC(weather: DayWeather, ambientC: number | null): DayWeather {
  if (weather.estimateOffsetC === null) return { ...weather, ambientC };
  const hasAmbient = ambientC !== null && isInRange(ambientC, AMBIENT_RANGE_C);
  return { ...weather, ambientC, trackC: hasAmbient ? ambientC + weather.estimateOffsetC : null };
}

/** Takes the fetched temperatures, and keeps what the rider measured, saw or wrote. */
export function mergeFetchedWeather(weather: DayWeather, fetched: DayWeather): DayWeather {
  const isMeasured = weather.trackC !== null && weather.estimateOffsetC === null;
  return {
    ...(isMeasured ? weather : fetched),
    ambientC: fetched.ambientC,
    isWet: weather.isWet || fetched.isWet,
    weatherSummary: weather.weatherSummary || fetched.weatherSummary,
  };
}

export function getDayFormValues(day: TrackDay): DayFormValues {
  const { date, trackId, bikeId, direction, notes, ambientC, trackC, isWet, weatherSummary } = day;
  const isEstimated = day.isTrackCEstimated && trackC !== null && ambientC !== null;
  const estimateOffsetC = isEstimated ? trackC - ambientC : null;
  const weather = { ambientC, trackC, estimateOffsetC, isWet, weatherSummary };
  return { date, trackId, bikeId, direction, weather, notes };
}

export function getDayFields(
  { weather, ...fields }: DayFormValues,
  forecastWeather: DayWeather,
): DayFields {
  const { estimateOffsetC, ...weatherFields } = weather ?? forecastWeather;
  return { ...fields, ...weatherFields, isTrackCEstimated: estimateOffsetC !== null };
}
