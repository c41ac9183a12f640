import type { Bike } from '@/domain/garage/bike';
import type { Session } from '@/domain/journal/session';
import { AXLE_FIELDS, getSessionTire } from '@/domain/journal/session-changes';
import type { TrackDay } from '@/domain/journal/track-day';
import { checkPressure, type PressureCheck } from '@/domain/pressure-check/check-pressure';
import type { Axle } from '@/domain/tires/axle';
import { getTirePressures, type TirePressures } from '@/domain/tires/calculate-pressures';
import { findCompound, type TireCompound } from '@/domain/tires/tire-catalog';

import type { WearContext } from './wear-analysis';

type WearPressureCheck = WearContext['pressureCheck'];

interface WearContextInputs {
  session: Session;
  axle: Axle;
  day: TrackDay;
  bike: Bike | undefined;
  compounds: readonly TireCompound[];
  verdict: WearContext['verdict'];
  pressureUnit: WearContext['pressureUnit'];
}

function getPressureResult(check: PressureCheck): WearPressureCheck['result'] {
  if (check.action === 'query') return 'queried';
  if (check.action !== 'keep') return check.action;
  if (check.isRiseHigh) return 'low_start';
  return check.position === 'above' ? 'at_minimum' : 'keep';
}

function getPressureCheck(session: Session, axle: Axle, target: TirePressures): WearPressureCheck {
  const hotPsi = session[AXLE_FIELDS[axle].hotPsi];
  const coldPsi = session[AXLE_FIELDS[axle].coldPsi];
  if (hotPsi === null) return { result: 'no_hot_reading', hotPsi, targetPsi: null };
  if (target.kind === 'missing') return { result: 'no_target', hotPsi, targetPsi: null };
  return {
    result: getPressureResult(checkPressure({ hotPsi, coldPsi }, target)),
    hotPsi,
    targetPsi: { min: target.hotRange.min, max: target.hotRange.max },
  };
}

/** Returns the pressure check and tire verdict that the server combines with the findings. */
export function getWearContext({
  session,
  axle,
  day,
  bike,
  compounds,
  verdict,
  pressureUnit,
}: WearContextInputs): WearContext {
  const { hasWarmers } = session;
  const { isWet } = day;
  const tire = getSessionTire(session, axle);
  const compound = findCompound(compounds, tire.compoundId);
  const target = getTirePressures({ tire, axle, bike, hasWarmers, isWet }, compounds);
  return {
    pressureCheck: getPressureCheck(session, axle, target),
    verdict,
    hasWarmers,
    warmersRequired: compound?.warmersRequired ?? false,
    pressureUnit,
  };
}

/** Is equal for two contexts that lead to the same advice. The unit changes only its wording. */
export function getAdviceKey(context: WearContext): string {
  const { result, hotPsi, targetPsi } = context.pressureCheck;
  const { verdict, hasWarmers, warmersRequired } = context;
  return [
    result,
    hotPsi,
    targetPsi?.min,
    targetPsi?.max,
    verdict,
    hasWarmers,
    warmersRequired,
  ].join(',');
}
