import type { Bike } from '@/domain/garage/bike';
import type { DisplayUnit } from '@/utils/units';

import { AXLES } from './axle';
import { getTirePressures } from './calculate-pressures';
import type { AxlePressures } from './describe-pressures';
import { describeVerdict } from './describe-verdict';
import type { RidingConditions } from './riding-conditions';
import { findCompound, type TireCompound } from './tire-catalog';
import { getFittedTire, getTireLabel, type TireSelection } from './tire-selection';
import { getVerdict, getWorseVerdict, type Verdict } from './verdict';

export interface FittedTire extends AxlePressures {
  tire: TireSelection;
  label: string;
  /** It is undefined for a typed tire, which has no verdict. */
  compound: TireCompound | undefined;
  verdict: Verdict | null;
}

export interface FittedAdvice {
  /** One entry for each axle that has a tire. */
  tires: FittedTire[];
  /** The worse verdict and its reason. It is null when no fitted tire is in the catalog. */
  rating: { verdict: Verdict; reason: string } | null;
}

/** Rates the bike's own tires, which may be of two lines and outside the tire type filter. */
export function adviseFittedTires(
  bike: Bike,
  conditions: RidingConditions,
  compounds: readonly TireCompound[],
  temperatureUnit: DisplayUnit,
): FittedAdvice {
  const { hasWarmers, isWet } = conditions;
  const tires = AXLES.flatMap((axle): FittedTire[] => {
    const tire = getFittedTire(bike, axle);
    const label = getTireLabel(tire, compounds);
    if (label === null) return [];
    const compound = findCompound(compounds, tire.compoundId);
    const pressures = getTirePressures({ tire, axle, bike, hasWarmers, isWet }, compounds);
    const verdict = compound ? getVerdict(compound, conditions) : null;
    return [{ axle, tire, label, compound, verdict, pressures }];
  });

  const ratedTires = tires.flatMap(({ axle, compound }) => (compound ? [{ axle, compound }] : []));
  if (ratedTires.length === 0) return { tires, rating: null };
  const [front, rear] = tires;
  const verdict = getWorseVerdict(front?.verdict ?? 'recommended', rear?.verdict ?? 'recommended');
  const reason = describeVerdict(ratedTires, conditions, temperatureUnit);
  return { tires, rating: { verdict, reason } };
}
