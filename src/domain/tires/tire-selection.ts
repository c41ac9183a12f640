import type { Bike } from '@/domain/garage/bike';

import { type Axle, AXLES, getOtherAxle } from './axle';
import { findCompound, fitsAxle, getCompoundName, type TireCompound } from './tire-catalog';

/** A catalog tire has an id and an empty name; a typed tire has a name and a null id. */
export interface TireSelection {
  compoundId: string | null;
  name: string;
}

export const NO_TIRE: TireSelection = { compoundId: null, name: '' };

export function isTireSelected({ compoundId, name }: TireSelection): boolean {
  return compoundId !== null || name !== '';
}

/** Compares catalog tires by id, and typed tires by name without regard to case. */
export function isSameTire(first: TireSelection, second: TireSelection): boolean {
  return (
    first.compoundId === second.compoundId && first.name.toLowerCase() === second.name.toLowerCase()
  );
}

/** Returns the tire's name for display, or null when `tire` is empty. */
export function getTireLabel(
  tire: TireSelection,
  compounds: readonly TireCompound[],
): string | null {
  if (!isTireSelected(tire)) return null;
  const compound = findCompound(compounds, tire.compoundId);
  // A record that synced from a newer app version can name a compound that this one lacks.
  return compound ? getCompoundName(compound) : tire.name || 'Unlisted tire';
}

export function getFittedTire(bike: Bike, axle: Axle): TireSelection {
  return axle === 'front'
    ? { compoundId: bike.fittedTireFrontId, name: bike.fittedTireFrontName }
    : { compoundId: bike.fittedTireRearId, name: bike.fittedTireRearName };
}

/** Returns `tire` on `axle`, and also on the other axle when that is empty and the tire fits both. */
export function chooseTire(
  tires: Record<Axle, TireSelection>,
  { axle, tire }: { axle: Axle; tire: TireSelection },
  compounds: readonly TireCompound[],
): Partial<Record<Axle, TireSelection>> {
  const otherAxle = getOtherAxle(axle);
  const fitsBothAxles = findCompound(compounds, tire.compoundId)?.position === 'both';
  const fillsOtherAxle = fitsBothAxles && !isTireSelected(tires[otherAxle]);
  return { [axle]: tire, ...(fillsOtherAxle && { [otherAxle]: tire }) };
}

/** Is true for a typed tire, and for a catalog tire that is made for `axle`. */
export function canFitAxle(
  tire: TireSelection,
  axle: Axle,
  compounds: readonly TireCompound[],
): boolean {
  const compound = findCompound(compounds, tire.compoundId);
  return compound ? fitsAxle(compound, axle) : tire.name !== '';
}

/** Returns the fields of a bike that has `tires` fitted. */
export function getFittedTireFields({ front, rear }: Record<Axle, TireSelection>): Partial<Bike> {
  return {
    fittedTireFrontId: front.compoundId,
    fittedTireFrontName: front.name,
    fittedTireRearId: rear.compoundId,
    fittedTireRearName: rear.name,
  };
}

export function hasFittedTire(bike: Bike): boolean {
  return AXLES.some((axle) => isTireSelected(getFittedTire(bike, axle)));
}
