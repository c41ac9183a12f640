import { type DisplayUnit, formatMeasurement } from '@/utils/units';

import { AXLES } from './axle';
import { PACES } from './pace';
import type { RidingConditions } from './riding-conditions';
import { fitsAxle, type TireCompound } from './tire-catalog';
import { groupCompoundsBySet } from './tire-set';
import { getVerdict, getWindowDistanceC } from './verdict';

interface NoRecommendation {
  cause: string;
  /** Each one is enough by itself for a set to be recommended. */
  remedies: string[];
}

function hasSet(
  sets: readonly TireCompound[][],
  isSuitable: (compound: TireCompound) => boolean,
): boolean {
  return sets.some((candidates) =>
    AXLES.every((axle) =>
      candidates.some((compound) => fitsAxle(compound, axle) && isSuitable(compound)),
    ),
  );
}

function hasRecommendedSet(
  compounds: readonly TireCompound[],
  conditions: RidingConditions,
): boolean {
  const sets = groupCompoundsBySet(compounds, conditions.tireType);
  return hasSet(sets, (compound) => getVerdict(compound, conditions) === 'recommended');
}

/**
 * Returns the nearest window limit at which a set is recommended and inside its window. A set is
 * recommended a little outside it too, but waiting for the edge of tearing would be poor advice.
 */
function findNearestTrackC(
  compounds: readonly TireCompound[],
  conditions: RidingConditions,
): number | undefined {
  const sets = groupCompoundsBySet(compounds, conditions.tireType);
  const getDistanceC = (trackC: number): number => Math.abs(trackC - conditions.trackC);
  const limitsC = [...new Set(compounds.flatMap((tire) => [tire.minTrackC, tire.maxTrackC]))];
  limitsC.sort((first, second) => getDistanceC(first) - getDistanceC(second));
  return limitsC.find((trackC) =>
    hasSet(
      sets,
      (compound) =>
        getWindowDistanceC(compound, trackC) === 0 &&
        getVerdict(compound, { ...conditions, trackC }) === 'recommended',
    ),
  );
}

function describeTrackChange(targetC: number, trackC: number, unit: DisplayUnit): string {
  const temperature = formatMeasurement(targetC, unit, 0);
  return targetC > trackC
    ? `Waiting for the track to warm to ${temperature}`
    : `Waiting for the track to cool to ${temperature}`;
}

function explainDryConditions(
  conditions: RidingConditions,
  compounds: readonly TireCompound[],
  unit: DisplayUnit,
): NoRecommendation {
  const isRemedy = (changes: Partial<RidingConditions>): boolean =>
    hasRecommendedSet(compounds, { ...conditions, ...changes });
  const { trackC, tireType, pace } = conditions;
  const otherType = tireType === 'slick' ? 'DOT tires' : 'slicks';
  const equipmentRemedies = [
    ...(isRemedy({ tireType: 'both' }) ? [`Including ${otherType}`] : []),
    ...(isRemedy({ hasWarmers: true }) ? ['Using tire warmers'] : []),
  ];

  const nearestC = findNearestTrackC(compounds, conditions);
  if (nearestC !== undefined) {
    return {
      cause: `At ${formatMeasurement(trackC, unit, 0)} the track is too ${nearestC > trackC ? 'cold' : 'hot'} for the tires that suit your setup.`,
      remedies: [describeTrackChange(nearestC, trackC, unit), ...equipmentRemedies],
    };
  }

  const isPaceTooSlow = PACES.some((otherPace) => isRemedy({ pace: otherPace }));
  const cause = isPaceTooSlow
    ? `These tires don’t stay hot enough at ${pace} pace.`
    : 'None of these tires suits your pace and setup on this track.';
  const unfilteredC = findNearestTrackC(compounds, { ...conditions, tireType: 'both' });
  if (equipmentRemedies.length > 0 || unfilteredC === undefined) {
    return { cause, remedies: equipmentRemedies };
  }
  const trackChange = describeTrackChange(unfilteredC, trackC, unit);
  return { cause, remedies: [`${trackChange}, and including ${otherType}`] };
}

/** Says why no set is recommended, and what would change that. Riding faster is never offered. */
export function explainNoRecommendation(
  conditions: RidingConditions,
  compounds: readonly TireCompound[],
  temperatureUnit: DisplayUnit,
): NoRecommendation {
  if (!conditions.isWet) return explainDryConditions(conditions, compounds, temperatureUnit);

  const dryConditions = { ...conditions, isWet: false };
  const dryRemedies = hasRecommendedSet(compounds, dryConditions)
    ? ['Waiting for the track to dry']
    : explainDryConditions(dryConditions, compounds, temperatureUnit).remedies.map(
        (remedy) => `${remedy}, once it’s dry`,
      );
  return {
    cause:
      'Spray or standing water calls for rain tires, and road tires cope only at a reduced pace. Outlap has no rain tires or wet pressures, so ask your tire vendor.',
    remedies: dryRemedies,
  };
}
