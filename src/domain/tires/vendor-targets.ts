import { MAX_VENDOR_TARGET_COUNT, type VendorTarget } from '@/domain/garage/bike';

import type { Axle } from './axle';
import type { VendorTargets } from './riding-conditions';
import { isSameTire, type TireSelection } from './tire-selection';

function isTargetFor(target: VendorTarget, axle: Axle, tire: TireSelection): boolean {
  return (
    target.axle === axle && isSameTire({ compoundId: target.tireId, name: target.tireName }, tire)
  );
}

export function findVendorTarget(
  targets: VendorTargets,
  axle: Axle,
  tire: TireSelection,
): VendorTarget | undefined {
  return targets.find((target) => isTargetFor(target, axle, tire));
}

/**
 * Returns `targets` with the entry for `tire` on `axle` replaced, or removed when `pressures` is
 * null. Past MAX_VENDOR_TARGET_COUNT entries, the least recently saved one is dropped.
 */
export function replaceVendorTarget(
  targets: VendorTargets,
  axle: Axle,
  tire: TireSelection,
  pressures: Pick<VendorTarget, 'hotPsi' | 'coldPsi'> | null,
): VendorTarget[] {
  const otherTargets = targets.filter((target) => !isTargetFor(target, axle, tire));
  if (!pressures) return otherTargets;
  const newTarget = { axle, tireId: tire.compoundId, tireName: tire.name, ...pressures };
  return [...otherTargets, newTarget].slice(-MAX_VENDOR_TARGET_COUNT);
}
