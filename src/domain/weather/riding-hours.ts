import { formatHour } from '@/domain/tracks/local-time';
import { MINUTES_PER_HOUR } from '@/utils/time-units';

import { type ForecastContext, type ForecastWeather, getForecastWeather } from './track-weather';

export const FIRST_RIDING_HOUR = 8;
export const LAST_RIDING_HOUR = 17;

const RIDING_HOURS = Array.from(
  { length: LAST_RIDING_HOUR - FIRST_RIDING_HOUR + 1 },
  (_, index) => FIRST_RIDING_HOUR + index,
);

export interface RidingHour extends ForecastWeather {
  hour: number;
}

export function isRidingTime(minuteOfDay: number): boolean {
  return RIDING_HOURS.includes(Math.floor(minuteOfDay / MINUTES_PER_HOUR));
}

/** Returns the weather at each riding hour of `date`, or null unless the forecast has them all. */
export function getRidingHours(context: ForecastContext, date: string): RidingHour[] | null {
  const hours = RIDING_HOURS.flatMap((hour) => {
    const weather = getForecastWeather(context, { date, minuteOfDay: hour * MINUTES_PER_HOUR });
    return weather ? [{ ...weather, hour }] : [];
  });
  return hours.length === RIDING_HOURS.length ? hours : null;
}

function describeSpan(firstHour: number, lastHour: number): string {
  const start = formatHour(firstHour);
  const end = formatHour(lastHour + 1);
  if (lastHour === LAST_RIDING_HOUR) {
    return firstHour === FIRST_RIDING_HOUR ? 'all day' : `from ${start}`;
  }
  return firstHour === FIRST_RIDING_HOUR ? `before ${end}` : `from ${start} to ${end}`;
}

/** Describes ascending riding hours as spans: "before 10 AM and from 5 PM". */
export function describeHours(hours: readonly number[]): string {
  const firstHours = hours.filter((hour) => !hours.includes(hour - 1));
  const lastHours = hours.filter((hour) => !hours.includes(hour + 1));
  return firstHours
    .map((firstHour, index) => describeSpan(firstHour, lastHours[index] ?? firstHour))
    .join(' and ');
}
