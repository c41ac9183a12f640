import { formatCalendarDate } from '@/domain/tracks/local-time';
import { formatCount } from '@/utils/format-count';
import { HOURS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/utils/time-units';
import {
  type DisplayUnit,
  formatDegreeDifference,
  formatDegrees,
  formatMeasurement,
} from '@/utils/units';

import type { EntryScope } from './advice-inputs';
import { isColdMorning, isSunOnTrack, SHADE_OFFSET_C } from './estimate-track-temperature';
import { type Forecast, isForDeviceLocation } from './forecast';
import type { ForecastWeather, TrackWeather } from './track-weather';

function formatAge(ageMs: number): string {
  const hourCount = Math.floor(ageMs / MS_PER_HOUR);
  if (ageMs < MS_PER_MINUTE) return 'just now';
  if (hourCount === 0) return `${Math.floor(ageMs / MS_PER_MINUTE)} min ago`;
  if (hourCount < HOURS_PER_DAY) return `${hourCount} hr ago`;
  return `${formatCount(Math.floor(hourCount / HOURS_PER_DAY), 'day')} ago`;
}

/** Returns "Forecast from 9 hours ago", and says so when it is not for a track's coordinates. */
export function describeForecastAge(forecast: Forecast, nowMs: number): string {
  const subject = isForDeviceLocation(forecast) ? 'Forecast for your location' : 'Forecast';
  return `${subject} from ${formatAge(nowMs - forecast.fetchedAtMs)}`;
}

export function describeEstimate(
  { isClear, minuteOfDay }: TrackWeather,
  unit: DisplayUnit,
): string {
  const offset = isSunOnTrack(isClear, minuteOfDay)
    ? 'sun'
    : formatDegreeDifference(SHADE_OFFSET_C, unit);
  return `Track is estimated: air + ${offset}`;
}

/** Says where a reading is from, relative to `scope`: "from Fri, May 7". It is empty within it. */
export function describeReadingOrigin(readingScope: EntryScope | null, scope: EntryScope): string {
  if (!readingScope) return '';
  if (readingScope.date !== scope.date) return ` from ${formatCalendarDate(readingScope.date)}`;
  return readingScope.trackId === scope.trackId ? '' : ' from another track';
}

export function getColdMorningNote({ ambientC, minuteOfDay }: TrackWeather): string | null {
  return isColdMorning(ambientC, minuteOfDay)
    ? 'On a cold morning the asphalt can be colder than this estimate. Measure it if you can.'
    : null;
}

export function getDryingNote({ isDrying }: ForecastWeather): string | null {
  return isDrying
    ? 'The forecast has rain in the two hours before, so the track may still be damp.'
    : null;
}

export function getClampedNote(weather: ForecastWeather, unit: DisplayUnit): string | null {
  if (!weather.isClamped) return null;
  const comparison = weather.ambientC < 0 ? 'colder' : 'hotter';
  return `The forecast is ${comparison} than ${formatMeasurement(weather.ambientC, unit, 0)}, the limit of this advice.`;
}

/** Returns "Air 52° · track about 61° · wet". */
export function describeHourWeather(
  { ambientC, trackC, isWet }: TrackWeather,
  unit: DisplayUnit,
): string {
  const temperatures = `Air ${formatDegrees(ambientC, unit)} · track about ${formatDegrees(trackC, unit)}`;
  return isWet ? `${temperatures} · wet` : temperatures;
}
