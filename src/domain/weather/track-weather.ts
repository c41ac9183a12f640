import { AMBIENT_RANGE_C } from '@/domain/records/measurements';
import { getInstantMs, type LocalTime, NOON_MINUTE } from '@/domain/tracks/local-time';
import { clampNumber } from '@/utils/clamp-number';
import { MS_PER_HOUR } from '@/utils/time-units';
import type { DisplayUnit } from '@/utils/units';

import { estimateTrackC } from './estimate-track-temperature';
import { findWeather, type Forecast } from './forecast';

const DRYING_OFFSETS_MS = [MS_PER_HOUR, 2 * MS_PER_HOUR];

/** The weather at the track at one time. */
export interface TrackWeather {
  minuteOfDay: number;
  ambientC: number;
  trackC: number;
  isClear: boolean;
  isWet: boolean;
}

export interface ForecastWeather extends TrackWeather {
  /** Is true when the forecast is outside `AMBIENT_RANGE_C`, and `ambientC` is the nearest limit. */
  isClamped: boolean;
  /** Is true when it is dry, but rain fell in one of the two hours before. */
  isDrying: boolean;
}

/** A forecast, with the time zone and the unit in which the rider reads it. */
export interface ForecastContext {
  forecast: Forecast;
  timeZone: string;
  temperatureUnit: DisplayUnit;
}

/** Returns the time that advice for `date` refers to: now for today, and noon for another day. */
export function getAdviceTime(date: string, now: LocalTime): LocalTime {
  return date === now.date ? now : { date, minuteOfDay: NOON_MINUTE };
}

/**
 * Returns null outside the forecast. `ambientC` is a whole degree in the rider's unit, so that the
 * advice is calculated from the figure that is shown.
 */
export function getForecastWeather(
  { forecast, timeZone, temperatureUnit }: ForecastContext,
  time: LocalTime,
): ForecastWeather | null {
  const instantMs = getInstantMs(time, timeZone);
  const weather = findWeather(forecast, instantMs);
  if (!weather) return null;
  const roundedC = temperatureUnit.toStored(
    Math.round(temperatureUnit.toDisplay(weather.ambientC)),
  );
  const ambientC = clampNumber(roundedC, AMBIENT_RANGE_C.min, AMBIENT_RANGE_C.max);
  return {
    minuteOfDay: time.minuteOfDay,
    ambientC,
    trackC: estimateTrackC(ambientC, weather.clear, time.minuteOfDay),
    isClear: weather.clear,
    isWet: weather.rain,
    isClamped: ambientC !== roundedC,
    isDrying:
      !weather.rain &&
      DRYING_OFFSETS_MS.some((offsetMs) => findWeather(forecast, instantMs - offsetMs)?.rain),
  };
}
