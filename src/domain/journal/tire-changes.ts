import type { Bike } from '@/domain/garage/bike';
import type { RecordTables } from '@/domain/records/record-table';
import { type Axle, AXLES } from '@/domain/tires/axle';
import {
  getFittedTire,
  getFittedTireFields,
  isSameTire,
  isTireSelected,
  type TireSelection,
} from '@/domain/tires/tire-selection';
import { MS_PER_MINUTE } from '@/utils/time-units';

import { type AdvisedSetup, getAxleFields } from './advised-setup';
import type { Session } from './session';
import { getSessionTire, type SessionSettings } from './session-changes';
import type { TrackDay } from './track-day';

// A tire change can be entered on the bike or in a session. These functions copy it to the other.

/**
 * Returns the tires that were fitted in the garage between `previous` and `startTime`, each with a
 * blank cold pressure. A start time can be truncated to the minute.
 */
export function getGarageTireChanges(
  bike: Bike,
  previous: Session,
  startTime: string,
): AdvisedSetup {
  const updatedMs = Date.parse(bike.updatedAt);
  const isUpdatedBetween =
    updatedMs > Date.parse(previous.startTime) && updatedMs < Date.parse(startTime) + MS_PER_MINUTE;
  if (!isUpdatedBetween) return {};
  return getAxleFields(
    AXLES.flatMap((axle) => {
      const tire = getFittedTire(bike, axle);
      const isChanged = isTireSelected(tire) && !isSameTire(tire, getSessionTire(previous, axle));
      return isChanged ? [{ axle, tire, coldPsi: null, hotPsi: null }] : [];
    }),
  );
}

interface SavedSession {
  day: TrackDay;
  session: Omit<SessionSettings, 'suspension'> & Pick<Session, 'id' | 'number'>;
  /** The date at the track, as `yyyy-MM-dd`. */
  today: string;
}

/**
 * Returns the changes that fit the tires of `session` to its bike, or null when there are none.
 * Only the last session of today or of a coming day describes the bike as it is now.
 */
export function getBikeTireChanges(
  tables: RecordTables,
  { day, session, today }: SavedSession,
): Partial<Bike> | null {
  const bike = tables.bike.get(day.bikeId);
  const hasLaterSession = tables.session
    .getChildren(day.id)
    .some(({ id, number }) => id !== session.id && number > session.number);
  if (!bike || day.date < today || hasLaterSession) return null;

  const stored = tables.session.get(session.id);
  const getTire = (axle: Axle): TireSelection => {
    const tire = getSessionTire(session, axle);
    // An edit that keeps the session's tire must not undo a later change in the garage.
    const isEntered =
      isTireSelected(tire) && !(stored && isSameTire(tire, getSessionTire(stored, axle)));
    return isEntered ? tire : getFittedTire(bike, axle);
  };
  if (AXLES.every((axle) => isSameTire(getTire(axle), getFittedTire(bike, axle)))) return null;
  return getFittedTireFields({ front: getTire('front'), rear: getTire('rear') });
}
