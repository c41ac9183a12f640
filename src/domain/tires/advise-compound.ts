import { STORED_UNITS, type Units } from '@/utils/units';

import type { Axle } from './axle';
import { calculatePressures, type TirePressures } from './calculate-pressures';
import { describeMissingPressures } from './describe-pressures';
import { type AxleCompound, describeVerdict } from './describe-verdict';
import type { RidingConditions, VendorTargets } from './riding-conditions';
import type { TireCompound } from './tire-catalog';
import { findVendorTarget } from './vendor-targets';
import { calculateScore, getVerdict, type Verdict } from './verdict';

export interface AdviceOptions {
  /** The units of the texts. Figures are always in °C and psi. */
  units?: Units;
  vendorTargets?: VendorTargets;
}

export interface CompoundAdvice extends AxleCompound {
  compoundId: string;
  score: number;
  verdict: Verdict;
  reason: string;
  coldPsi: number | null;
  hotPsi: number | null;
  pressures: TirePressures;
  /** Says what to do when the pressures are null. */
  missingPressureNote: string | null;
}

/** Returns the verdict, reason and pressures of one compound on one axle. */
export function adviseCompound(
  compound: TireCompound,
  axle: Axle,
  conditions: RidingConditions,
  { units = STORED_UNITS, vendorTargets = [] }: AdviceOptions = {},
): CompoundAdvice {
  const vendorTarget = findVendorTarget(vendorTargets, axle, { compoundId: compound.id, name: '' });
  const pressures = calculatePressures(compound, axle, conditions, vendorTarget);
  return {
    compoundId: compound.id,
    compound,
    axle,
    score: calculateScore(compound, conditions),
    verdict: getVerdict(compound, conditions),
    reason: describeVerdict([{ axle, compound }], conditions, units.temperature),
    coldPsi: pressures.coldPsi,
    hotPsi: pressures.hotPsi,
    pressures,
    missingPressureNote: describeMissingPressures(pressures, units.pressure),
  };
}
