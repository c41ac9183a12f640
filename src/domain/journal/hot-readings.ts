import type { Bike } from '@/domain/garage/bike';
import { checkPressure, type PressureReadings } from '@/domain/pressure-check/check-pressure';
import { psiSchema } from '@/domain/records/measurements';
import type { RecordTables } from '@/domain/records/record-table';
import { AXLES } from '@/domain/tires/axle';
import { getTirePressures, type TireSetup } from '@/domain/tires/calculate-pressures';
import type { TireCompound } from '@/domain/tires/tire-catalog';
import { isSameTire } from '@/domain/tires/tire-selection';

import type { Session } from './session';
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

/**
 * Returns the cold pressure that the pressure check advised after `session`, or the logged one for a
 * tire with no target. It is null when the check advised none or `session` names another tire.
 */
export function getNextColdPsi(
  tables: RecordTables,
  session: Session,
  { axle, tire }: Pick<TireSetup, 'axle' | 'tire'>,
  compounds: readonly TireCompound[],
): number | null {
  const day = tables.trackDay.get(session.trackDayId);
  if (!day || !isSameTire(tire, getSessionTire(session, axle))) return null;
  const bike = tables.bike.getIncludingDeleted(day.bikeId);
  const reading = getHotReadings(session, day, bike).find(({ setup }) => setup.axle === axle);
  if (!reading) return null;
  const target = getTirePressures(reading.setup, compounds);
  if (target.kind === 'missing') return reading.readings.coldPsi;
  const check = checkPressure(reading.readings, target);
  return check.action === 'query' ? null : check.nextColdPsi;
}
