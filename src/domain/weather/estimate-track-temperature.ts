import { isColdDay } from '@/domain/tires/riding-conditions';
import { NOON_MINUTE } from '@/domain/tracks/local-time';
import { MINUTES_PER_HOUR } from '@/utils/time-units';

export const SUN_OFFSET_C = 15;
export const SHADE_OFFSET_C = 5;
const SUN_START_HOUR = 10;
const SUN_END_HOUR = 16;

/** Is true in clear sun from 10:00 to 16:00 inclusive. `minuteOfDay` is the track's local time. */
export function isSunOnTrack(isClear: boolean, minuteOfDay: number): boolean {
  return (
    isClear &&
    minuteOfDay >= SUN_START_HOUR * MINUTES_PER_HOUR &&
    minuteOfDay <= SUN_END_HOUR * MINUTES_PER_HOUR
  );
}

export function estimateTrackC(ambientC: number, isClear: boolean, minuteOfDay: number): number {
  return ambientC + (isSunOnTrack(isClear, minuteOfDay) ? SUN_OFFSET_C : SHADE_OFFSET_C);
}

/** Asphalt warms more slowly than air, so on a cold morning the estimate can be too high. */
export function isColdMorning(ambientC: number, minuteOfDay: number): boolean {
  return isColdDay({ ambientC }) && minuteOfDay < NOON_MINUTE;
}
