import { z } from 'zod';

import { type Coordinates, getTrackCoordinates, type Track } from '@/domain/tracks/track';
import { MS_PER_HOUR } from '@/utils/time-units';
import { roundToDecimals } from '@/utils/units';

export const FORECAST_DAY_COUNT = 7;

/** Two decimals of a degree are about 1 km. */
const COORDINATE_DECIMAL_COUNT = 2;
const DEVICE_LOCATION_KEY = 'device';

const weatherSchema = z.object({ ambientC: z.number(), clear: z.boolean(), rain: z.boolean() });

/** The answer of `GET /weather`: the current weather, and each hour from the instant `time`. */
export const weatherResponseSchema = weatherSchema.extend({
  timeZone: z.string(),
  attribution: z.object({
    text: z.string(),
    url: z.string(),
    licenseName: z.string(),
    licenseUrl: z.string(),
  }),
  hourly: z.array(weatherSchema.extend({ time: z.iso.datetime({ offset: true }) })),
});

export const forecastSchema = weatherResponseSchema.extend({
  locationKey: z.string(),
  fetchedAtMs: z.number(),
});

export type Weather = z.infer<typeof weatherSchema>;
export type Forecast = z.infer<typeof forecastSchema>;

export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: roundToDecimals(lat, COORDINATE_DECIMAL_COUNT),
    lon: roundToDecimals(lon, COORDINATE_DECIMAL_COUNT),
  };
}

/** Identifies a forecast's location: the track's, or the phone's for a track with no coordinates. */
export function getLocationKey(track: Track | undefined): string {
  const coordinates = getTrackCoordinates(track);
  if (!coordinates) return DEVICE_LOCATION_KEY;
  const { lat, lon } = roundCoordinates(coordinates);
  return `${lat},${lon}`;
}

export function isForDeviceLocation(forecast: Forecast): boolean {
  return forecast.locationKey === DEVICE_LOCATION_KEY;
}

function isInHour(hourStart: string, instantMs: number): boolean {
  return Math.floor((instantMs - Date.parse(hourStart)) / MS_PER_HOUR) === 0;
}

/**
 * Returns the weather of the hour that contains `instantMs`, or null outside the forecast. In the
 * hour of the fetch the current weather is used, since it is the more recent.
 */
export function findWeather(forecast: Forecast, instantMs: number): Weather | null {
  const hour = forecast.hourly.find(({ time }) => isInHour(time, instantMs));
  if (!hour) return null;
  const { ambientC, clear, rain } = isInHour(hour.time, forecast.fetchedAtMs) ? forecast : hour;
  return { ambientC, clear, rain: rain || hour.rain };
}
