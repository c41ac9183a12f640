import type { Bike } from '@/domain/garage/bike';

import type { Pace } from './pace';
import type { TireType } from './tire-catalog';

/** The facts about a bike that select a size variant. A size has the form `120/70-17`. */
export interface BikeSizes {
  displacementCc: number | null;
  frontTireSize?: string | null;
  rearTireSize?: string | null;
}

export interface RidingConditions extends BikeSizes {
  ambientC: number;
  trackC: number;
  hasWarmers: boolean;
  isWet: boolean;
  pace: Pace;
  tireType: TireType | 'both';
}

export type VendorTargets = Readonly<Bike['vendorTargets']>;

const COLD_AMBIENT_LIMIT_C = 15;

export function isColdDay({ ambientC }: Pick<RidingConditions, 'ambientC'>): boolean {
  return ambientC < COLD_AMBIENT_LIMIT_C;
}
