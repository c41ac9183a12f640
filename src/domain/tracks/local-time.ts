import { tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { HOURS_PER_HALF_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/utils/time-units';

const DATE_FORMAT = 'yyyy-MM-dd';

export const NOON_MINUTE = HOURS_PER_HALF_DAY * MINUTES_PER_HOUR;

/** What a calendar and a clock show in one time zone. */
export interface LocalTime {
  /** As `yyyy-MM-dd`. */
  date: string;
  /** Minutes on the clock since midnight: 10:30 is 630. */
  minuteOfDay: number;
}

export function isTimeZoneSupported(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

/** Uses the phone's own offset for a `timeZone` that its time zone database does not have. */
function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const instant = new Date(instantMs);
  const offsetMinutes = tzOffset(timeZone, instant);
  return (
    (Number.isNaN(offsetMinutes) ? -instant.getTimezoneOffset() : offsetMinutes) * MS_PER_MINUTE
  );
}

export function getLocalTime(instantMs: number, timeZone: string): LocalTime {
  const clock = new Date(instantMs + getUtcOffsetMs(instantMs, timeZone));
  return {
    date: clock.toISOString().slice(0, DATE_FORMAT.length),
    minuteOfDay: clock.getUTCHours() * MINUTES_PER_HOUR + clock.getUTCMinutes(),
  };
}

/** Returns the instant at which the clocks of `timeZone` show the given date and time. */
export function getInstantMs({ date, minuteOfDay }: LocalTime, timeZone: string): number {
  const clockMs = Date.parse(`${date}T00:00:00Z`) + minuteOfDay * MS_PER_MINUTE;
  // The second lookup corrects the offset when daylight saving time changes in between.
  const approximateMs = clockMs - getUtcOffsetMs(clockMs, timeZone);
  return clockMs - getUtcOffsetMs(approximateMs, timeZone);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), DATE_FORMAT);
}

/** Formats a `yyyy-MM-dd` date with a date-fns `pattern`. The default gives "Sat, May 8". */
export function formatCalendarDate(date: string, pattern = 'EEE, MMM d'): string {
  return format(parseISO(date), pattern);
}

/** Returns a `yyyy-MM-dd` date as "May 8, 2027". */
export function formatDateWithYear(date: string): string {
  return formatCalendarDate(date, 'MMM d, yyyy');
}

/** Returns "9:05 AM". */
export function formatTimeOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minutes = String(minuteOfDay % MINUTES_PER_HOUR).padStart(2, '0');
  const period = hour < HOURS_PER_HALF_DAY ? 'AM' : 'PM';
  return `${hour % HOURS_PER_HALF_DAY || HOURS_PER_HALF_DAY}:${minutes} ${period}`;
}

/** Returns "9 AM". */
export function formatHour(hour: number): string {
  return formatTimeOfDay(hour * MINUTES_PER_HOUR).replace(':00', '');
}
