import type { RecordTables } from '@/domain/records/record-table';
import type { TireCompound } from '@/domain/tires/tire-catalog';
import { isSameTire, isTireSelected } from '@/domain/tires/tire-selection';

import type { AxleSetup } from './advised-setup';
import { getNextColdPsi } from './hot-readings';
import type { Session } from './session';
import { AXLE_FIELDS, getSessionTire } from './session-changes';

// How the pressure check's readings relate to the latest session of the day.

type AxleTire = Pick<AxleSetup, 'axle' | 'tire'>;

/** Is true when `session` has no hot pressure on that axle yet, and names no other tire. */
export function isAwaitingReading(session: Session, { axle, tire }: AxleTire): boolean {
  const sessionTire = getSessionTire(session, axle);
  return (
    session[AXLE_FIELDS[axle].hotPsi] === null &&
    (!isTireSelected(sessionTire) || isSameTire(sessionTire, tire))
  );
}

/**
 * Returns the cold pressure that a new hot reading started from. Once `session` has its own reading,
 * that is the pressure advised after it: the logged one would allow the same air to be let out twice.
 */
export function getStartingColdPsi(
  tables: RecordTables,
  session: Session,
  axleTire: AxleTire,
  compounds: readonly TireCompound[],
): number | null {
  return isAwaitingReading(session, axleTire)
    ? session[AXLE_FIELDS[axleTire.axle].coldPsi]
    : getNextColdPsi(tables, session, axleTire, compounds);
}

/** Replaces the starting cold pressure of `setup` with the one that `session` reached on that tire. */
export function carryColdPsi(
  tables: RecordTables,
  session: Session,
  setup: AxleSetup,
  compounds: readonly TireCompound[],
): AxleSetup {
  if (!isSameTire(getSessionTire(session, setup.axle), setup.tire)) return setup;
  return {
    ...setup,
    coldPsi: getStartingColdPsi(tables, session, setup, compounds) ?? setup.coldPsi,
  };
}
