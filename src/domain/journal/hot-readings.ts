import type { Bike } from '@/domain/garage/bike';
import type { PressureReadings } from '@/domain/pressure-check/check-pressure';
import { psiSchema } from '@/domain/records/measurements';
import { AXLES } from '@/domain/tires/axle';
import type { TireSetup } from '@/domain/tires/calculate-pressures';

import { AXLE_FIELDS, getSessionTire, type SessionSettings } from './session-changes';
import type { TrackDay } from './track-day';

export interface HotReading {
  setup: TireSetup;
  readings: PressureReadings;
}

/** Returns the pressure check's input for each tire whose hot pressure is in range. */
export function getHotReadings(
  session: Omit<SessionSettings, 'suspension'>,
  { isWet }: TrackDay,
  bike: Bike | undefined,
): HotReading[] {
  const { hasWarmers } = session;
  return AXLES.flatMap((axle) => {
    const hotPsi = psiSchema.safeParse(session[AXLE_FIELDS[axle].hotPsi]).data;
    if (hotPsi === undefined) return [];
    const coldPsi = psiSchema.safeParse(session[AXLE_FIELDS[axle].coldPsi]).data ?? null;
    const setup = { tire: getSessionTire(session, axle), axle, bike, hasWarmers, isWet };
    return [{ setup, readings: { hotPsi, coldPsi } }];
  });
}
