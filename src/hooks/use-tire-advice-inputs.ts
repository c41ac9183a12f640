import type { Bike } from '@/domain/garage/bike';
import type { AdviceOptions } from '@/domain/tires/advise-compound';
import type { RidingConditions } from '@/domain/tires/riding-conditions';
import type { TireCompound } from '@/domain/tires/tire-catalog';

import { useRidingConditions } from './use-riding-conditions';
import { useTireCatalog } from './use-tire-catalog';
import { useUnits } from './use-units';

interface TireAdviceInputs {
  bike: Bike | undefined;
  conditions: RidingConditions;
  compounds: readonly TireCompound[];
  options: Required<AdviceOptions>;
}

/** Returns the arguments of `rankTireSets` and `adviseCompound` for the rider's selection. */
export function useTireAdviceInputs(): TireAdviceInputs {
  const { bike, conditions } = useRidingConditions();
  const { compounds } = useTireCatalog();
  const units = useUnits();
  const options = { units, vendorTargets: bike?.vendorTargets ?? [] };
  return { bike, conditions, compounds, options };
}
