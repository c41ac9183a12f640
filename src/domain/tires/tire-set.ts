import type { Bike } from '@/domain/garage/bike';
import { groupByKey } from '@/utils/group-by-key';
import type { DisplayUnit } from '@/utils/units';

import type { CompoundAdvice } from './advise-compound';
import { describeVerdict } from './describe-verdict';
import type { RidingConditions } from './riding-conditions';
import type { TireCompound, TireType, TrackWindow } from './tire-catalog';
import { getWorseVerdict, intersectWindows, lacksWarmers, type Verdict } from './verdict';

export interface TireSet {
  /** Stays the same when other conditions pick other compounds of the line. */
  id: string;
  maker: string;
  /** The product line, or the compound's name when one compound serves both axles. */
  name: string;
  type: TireType;
  /** The worse of the two axles' verdicts. */
  verdict: Verdict;
  /** The lower of the two axles' scores. */
  score: number;
  reason: string;
  /** The span in which both tires are inside their windows. */
  window: TrackWindow;
  /** True when either tire needs warmers and the rider has none. */
  lacksWarmers: boolean;
  front: CompoundAdvice;
  rear: CompoundAdvice;
}

/** A compound for both axles is its own set. The others share their product line's set. */
function getSetId(compound: TireCompound): string {
  return compound.position === 'both' ? compound.id : compound.productLine;
}

/** Returns the candidate compounds of each set that passes the `tireType` filter. */
export function groupCompoundsBySet(
  compounds: readonly TireCompound[],
  tireType: RidingConditions['tireType'],
): TireCompound[][] {
  const candidates = compounds.filter(
    ({ isExcludedFromSets, type }) =>
      !isExcludedFromSets && (tireType === 'both' || type === tireType),
  );
  return groupByKey(candidates, getSetId);
}

export function createTireSet(
  front: CompoundAdvice,
  rear: CompoundAdvice,
  conditions: RidingConditions,
  temperatureUnit: DisplayUnit,
): TireSet {
  const { compound } = front;
  return {
    id: getSetId(compound),
    maker: compound.maker,
    name: compound.position === 'both' ? compound.shortName : compound.productLine,
    type: compound.type,
    verdict: getWorseVerdict(front.verdict, rear.verdict),
    score: Math.min(front.score, rear.score),
    reason: describeVerdict([front, rear], conditions, temperatureUnit),
    window: intersectWindows([compound, rear.compound]),
    lacksWarmers: lacksWarmers(compound, conditions) || lacksWarmers(rear.compound, conditions),
    front,
    rear,
  };
}

export function isSetFitted({ front, rear }: TireSet, bike: Bike): boolean {
  return bike.fittedTireFrontId === front.compoundId && bike.fittedTireRearId === rear.compoundId;
}
