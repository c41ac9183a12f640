import { z } from 'zod';

import type { VendorTarget } from '@/domain/garage/bike';
import { createNumberInputSchema } from '@/domain/records/input-schemas';
import { PRESSURE_RANGE_PSI } from '@/domain/records/measurements';
import type { DisplayUnit } from '@/utils/units';

import { type Axle, AXLES } from './axle';
import type { VendorTargets } from './riding-conditions';
import type { TireSelection } from './tire-selection';
import { findVendorTarget, replaceVendorTarget } from './vendor-targets';

interface TargetValues {
  hotPsi: number | null;
  coldPsi: number | null;
}

type VendorTargetForm = Record<Axle, TargetValues>;

/** Validates both axles' fields. An axle with both fields blank has no vendor target. */
export function createVendorTargetFormSchema(
  unit: DisplayUnit,
): z.ZodType<VendorTargetForm, VendorTargetForm> {
  const psiSchema = createNumberInputSchema(PRESSURE_RANGE_PSI, unit).nullable();
  const axleSchema = z
    .object({ hotPsi: psiSchema, coldPsi: psiSchema })
    .refine(({ hotPsi, coldPsi }) => coldPsi === null || hotPsi !== null, {
      path: ['hotPsi'],
      error: 'Ask for the hot target too. A cold one alone goes in your session.',
    })
    .refine(({ hotPsi, coldPsi }) => coldPsi === null || hotPsi === null || coldPsi < hotPsi, {
      path: ['coldPsi'],
      error: 'Cold should be lower than hot.',
    });
  return z.object({ front: axleSchema, rear: axleSchema });
}

export function getVendorTargetForm(
  targets: VendorTargets,
  tires: Record<Axle, TireSelection>,
): VendorTargetForm {
  const getValues = (axle: Axle): TargetValues => {
    const target = findVendorTarget(targets, axle, tires[axle]);
    return { hotPsi: target?.hotPsi ?? null, coldPsi: target?.coldPsi ?? null };
  };
  return { front: getValues('front'), rear: getValues('rear') };
}

/** Returns `targets` with the entries of `tires` replaced by the values of `form`. */
export function applyVendorTargetForm(
  targets: VendorTargets,
  tires: Record<Axle, TireSelection>,
  form: VendorTargetForm,
): VendorTarget[] {
  let newTargets = [...targets];
  for (const axle of AXLES) {
    const { hotPsi, coldPsi } = form[axle];
    const pressures = hotPsi === null ? null : { hotPsi, coldPsi };
    newTargets = replaceVendorTarget(newTargets, axle, tires[axle], pressures);
  }
  return newTargets;
}
