import { isInRange, type NumberRange } from '@/domain/records/measurements';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time-units';

const LAP_TIME_RANGE_MS: NumberRange = { min: 30_000, max: 600_000 };

/** "1:52.300", "1:52", "1'52,3", and from a pad with no colon "1.52.3" or "1.52". */
const MINUTES_PATTERN = /^(0?\d|10|\d\d(?=[:'’]))[:'’.,]([0-5]\d)(?:[:.,"”](\d*))?$/;
/** "112.3" and "112". */
const SECONDS_PATTERN = /^(\d{1,3})(?:[.,](\d*))?$/;
/** "152300" and "1523". "4530" does not match, because it could be 4:53.0 or 45.30. */
const DIGITS_PATTERN = /^([0-2]|\d(?=\d{5}))([0-5]\d)(\d{1,3})$/;

export function isLapTimeInRange(timeMs: number): boolean {
  return isInRange(timeMs, LAP_TIME_RANGE_MS);
}

/** Returns `timeMs` as m:ss.sss: "1:52.300". */
export function formatLapTime(timeMs: number): string {
  const roundedMs = Math.round(timeMs);
  const minutes = Math.floor(roundedMs / MS_PER_MINUTE);
  const seconds = (roundedMs % MS_PER_MINUTE) / MS_PER_SECOND;
  return `${minutes}:${seconds.toFixed(3).padStart('ss.sss'.length, '0')}`;
}

/** Returns a signed difference in seconds: "+5.706", "−0.594". */
export function formatLapGap(gapMs: number): string {
  const sign = gapMs < 0 ? '−' : '+';
  return `${sign}${(Math.abs(gapMs) / MS_PER_SECOND).toFixed(3)}`;
}

/** Returns a time gain for a sentence: "6.2 s", or "0.048 s" below one second. */
export function formatLapGain(gainMs: number): string {
  const seconds = gainMs / MS_PER_SECOND;
  return `${seconds.toFixed(seconds < 1 ? 3 : 1)} s`;
}

function getTimeMs(minutes = '0', seconds = '0', fraction = ''): number {
  const secondsMs = Math.round(Number(`${seconds}.${fraction}`) * MS_PER_SECOND);
  return Number(minutes) * MS_PER_MINUTE + secondsMs;
}

/** Returns the milliseconds of one lap time, in or out of range, or null for unreadable `text`. */
export function parseLapTime(text: string): number | null {
  const minutesMatch = MINUTES_PATTERN.exec(text) ?? DIGITS_PATTERN.exec(text);
  if (minutesMatch) return getTimeMs(minutesMatch[1], minutesMatch[2], minutesMatch[3]);
  const secondsMatch = SECONDS_PATTERN.exec(text);
  return secondsMatch && getTimeMs('0', secondsMatch[1], secondsMatch[2]);
}
