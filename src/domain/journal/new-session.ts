import type { Bike } from '@/domain/garage/bike';
import type { RecordInput } from '@/domain/records/record-kinds';
import type { RecordTables } from '@/domain/records/record-table';

import { findLastSessionBeforeDay, getDaySessions } from './journal-order';
import { type Session, SESSION_NUMBER_RANGE, type Suspension } from './session';
import { getGarageTireChanges } from './tire-changes';
import type { TrackDay } from './track-day';

/** What a session takes over from the one before it. Hot pressures are readings, so they do not. */
type SessionSetup = Pick<
  Session,
  | 'tireFrontId'
  | 'tireFrontName'
  | 'tireRearId'
  | 'tireRearName'
  | 'coldPsiFront'
  | 'coldPsiRear'
  | 'hasWarmers'
  | 'pace'
  | 'suspension'
>;

type RidingStyle = Pick<Session, 'hasWarmers' | 'pace'>;

interface NewSessionOptions {
  id: string;
  day: TrackDay;
  startTime: string;
  /** Applies only to a bike's first session. */
  ridingStyle: RidingStyle;
}

const BLANK_SUSPENSION: Suspension = {
  fPreload: null,
  fComp: null,
  fReb: null,
  rPreload: null,
  rComp: null,
  rReb: null,
};

function getFirstSetup(bike: Bike | undefined, { hasWarmers, pace }: RidingStyle): SessionSetup {
  return {
    tireFrontId: bike?.fittedTireFrontId ?? null,
    tireFrontName: bike?.fittedTireFrontName ?? '',
    tireRearId: bike?.fittedTireRearId ?? null,
    tireRearName: bike?.fittedTireRearName ?? '',
    coldPsiFront: null,
    coldPsiRear: null,
    hasWarmers,
    pace,
    suspension: BLANK_SUSPENSION,
  };
}

/**
 * Returns the day's next session. Its setup comes from the session before `startTime`, or else from
 * the bike's last day, or else from the bike's fitted tires. A tire fitted since then replaces it.
 */
export function buildNewSession(
  tables: RecordTables,
  { id, day, startTime, ridingStyle }: NewSessionOptions,
): RecordInput<'session'> {
  const sessions = getDaySessions(tables, day.id);
  const bike = tables.bike.getIncludingDeleted(day.bikeId);
  const previous =
    sessions.findLast((session) => session.startTime <= startTime) ??
    findLastSessionBeforeDay(tables, day);
  const setup: SessionSetup = previous
    ? { ...previous, ...(bike && getGarageTireChanges(bike, previous, startTime)) }
    : getFirstSetup(bike, ridingStyle);
  return {
    id,
    trackDayId: day.id,
    number: Math.min((sessions.at(-1)?.number ?? 0) + 1, SESSION_NUMBER_RANGE.max),
    startTime,
    tireFrontId: setup.tireFrontId,
    tireFrontName: setup.tireFrontName,
    tireRearId: setup.tireRearId,
    tireRearName: setup.tireRearName,
    coldPsiFront: setup.coldPsiFront,
    coldPsiRear: setup.coldPsiRear,
    hotPsiFront: null,
    hotPsiRear: null,
    hasWarmers: setup.hasWarmers,
    pace: setup.pace,
    trackC: null,
    suspension: setup.suspension,
    changes: '',
    notes: '',
    source: 'manual',
    deviceSerial: null,
    recordingStartTime: null,
    traceOutline: null,
  };
}
