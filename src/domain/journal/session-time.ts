import { formatTimeOfDay, getInstantMs, getLocalTime } from '@/domain/tracks/local-time';
import {
  HOURS_PER_DAY,
  HOURS_PER_HALF_DAY,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
} from '@/utils/time-units';

import type { Session } from './session';

export const DAY_PERIODS = ['AM', 'PM'] as const;

export type DayPeriod = (typeof DAY_PERIODS)[number];

/** A track day's calendar date and its track's time zone. */
export interface ZonedDate {
  date: string;
  timeZone: string;
}

const FIRST_SESSION_MINUTE = 9 * MINUTES_PER_HOUR;
const SESSION_INTERVAL_MINUTES = 60;
const LAST_MINUTE = HOURS_PER_DAY * MINUTES_PER_HOUR - 1;

/** "5:20", "5.20", "520", "1720", "5" and "5:20 pm". */
const TIME_PATTERN = /^([01]?\d|2[0-3])(?:[:., ]?([0-5]\d))? ?([AP]M)?$/;

function getStartMinute(startTime: string, timeZone: string): number {
  return getLocalTime(Date.parse(startTime), timeZone).minuteOfDay;
}

/** Returns the time on the track's clock, whatever the phone's time zone: "5:20 PM". */
export function formatStartTime(startTime: string, timeZone: string): string {
  return formatTimeOfDay(getStartMinute(startTime, timeZone));
}

export function getStartTime({ date, timeZone }: ZonedDate, minuteOfDay: number): string {
  return new Date(getInstantMs({ date, minuteOfDay }, timeZone)).toISOString();
}

/** Returns the minute of the day, or null. `period` applies unless `text` settles it. */
export function parseTimeOfDay(text: string, period: DayPeriod): number | null {
  const match = TIME_PATTERN.exec(text.trim().toUpperCase());
  if (!match) return null;
  const [, hourText, minuteText = '0', typedPeriod = period] = match;
  const hour = Number(hourText);
  const is24Hour = hour === 0 || hour > HOURS_PER_HALF_DAY;
  const periodStartHour = typedPeriod === 'PM' ? HOURS_PER_HALF_DAY : 0;
  const hourOfDay = is24Hour ? hour : (hour % HOURS_PER_HALF_DAY) + periodStartHour;
  return hourOfDay * MINUTES_PER_HOUR + Number(minuteText);
}

/**
 * Returns a new session's start: the current time on the day itself, and otherwise an hour after
 * the latest of `sessions`, or 9:00. It is never before an existing session.
 */
export function getNextStartTime(
  day: ZonedDate,
  sessions: readonly Session[],
  nowMs: number,
): string {
  const now = getLocalTime(nowMs, day.timeZone);
  const isToday = now.date === day.date;
  if (sessions.length === 0) {
    return getStartTime(day, isToday ? now.minuteOfDay : FIRST_SESSION_MINUTE);
  }
  const latestMs = Math.max(...sessions.map(({ startTime }) => Date.parse(startTime)));
  if (isToday && nowMs >= latestMs) return new Date(nowMs).toISOString();
  const latestMinute = getLocalTime(latestMs, day.timeZone).minuteOfDay;
  return getStartTime(day, Math.min(latestMinute + SESSION_INTERVAL_MINUTES, LAST_MINUTE));
}

/** Returns the instant that has the clock time of `startTime` on the `target` date and track. */
export function moveStartTime(startTime: string, timeZone: string, target: ZonedDate): string {
  const minuteStartMs = Date.parse(getStartTime(target, getStartMinute(startTime, timeZone)));
  return new Date(minuteStartMs + (Date.parse(startTime) % MS_PER_MINUTE)).toISOString();
}
