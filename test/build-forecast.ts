import { getInstantMs } from '@/domain/tracks/local-time';
import type { Forecast, Weather } from '@/domain/weather/forecast';
import type { ForecastContext } from '@/domain/weather/track-weather';
import type { ApiSchemas } from '@/services/api/api-types';
import { HOURS_PER_DAY, MS_PER_HOUR } from '@/utils/time-units';
import { TEMPERATURE_UNITS } from '@/utils/units';

const HOUR_COUNT = 7 * HOURS_PER_DAY;
const MILD_WEATHER: Weather = { ambientC: 22, clear: true, rain: false };
const THUNDERHILL_EAST_KEY = '39.54,-122.33';

interface WeatherOptions {
  /** The first of the seven days. */
  date?: string;
  timeZone?: string;
  current?: Partial<Weather>;
  /** Changes an hour's weather from `current`. */
  getHour?: (hour: number, dayOffset: number) => Partial<Weather>;
}

/** Builds an answer of `GET /weather`. By default it is 22 °C and clear from May 8, 2027. */
export function buildWeatherResponse({
  date = '2027-05-08',
  timeZone = 'America/Los_Angeles',
  current,
  getHour,
}: WeatherOptions = {}): ApiSchemas['Forecast'] {
  const weather = { ...MILD_WEATHER, ...current };
  const midnightMs = getInstantMs({ date, minuteOfDay: 0 }, timeZone);
  return {
    ...weather,
    timeZone,
    attribution: {
      text: 'Weather data by Open-Meteo.com',
      url: 'https://open-meteo.com/',
      licenseName: 'CC BY 4.0',
      licenseUrl: 'https://creativecommons.org/licenses/by/4.0/',
    },
    hourly: Array.from({ length: HOUR_COUNT }, (_, index) => ({
      ...weather,
      ...getHour?.(index % HOURS_PER_DAY, Math.floor(index / HOURS_PER_DAY)),
      time: new Date(midnightMs + index * MS_PER_HOUR).toISOString(),
    })),
  };
}

/** Builds a stored forecast. By default it is Thunderhill East's, fetched at 2 AM on May 8, 2027. */
export function buildForecast({
  locationKey = THUNDERHILL_EAST_KEY,
  fetchedAtMs = Date.parse('2027-05-08T02:00:00-07:00'),
  ...options
}: WeatherOptions & Partial<Pick<Forecast, 'locationKey' | 'fetchedAtMs'>> = {}): Forecast {
  return { ...buildWeatherResponse(options), locationKey, fetchedAtMs };
}

/** Builds a forecast that is read in Pacific time and °C. */
export function buildForecastContext(
  options?: Parameters<typeof buildForecast>[0],
): ForecastContext {
  const forecast = buildForecast(options);
  return { forecast, timeZone: forecast.timeZone, temperatureUnit: TEMPERATURE_UNITS.celsius };
}
