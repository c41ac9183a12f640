import { type AdviceOptions, adviseCompound } from '@/domain/tires/advise-compound';
import { rankTireSets } from '@/domain/tires/rank-tire-sets';
import type { RidingConditions } from '@/domain/tires/riding-conditions';
import type { TireCompound, TrackWindow } from '@/domain/tires/tire-catalog';
import { createTireSet, type TireSet } from '@/domain/tires/tire-set';
import { FAILURE_MARGIN_C, getWindowDistanceC, VERDICTS } from '@/domain/tires/verdict';
import { STORED_UNITS } from '@/utils/units';

import { describeHours, type RidingHour } from './riding-hours';

const CONCERNS = ['Wet', 'Too cold', 'On the cold side', 'Too hot', 'On the hot side'] as const;

export interface HourAdvice {
  /** The charted front and rear, judged at this hour. */
  set: TireSet;
  /** The best set at this hour, when its verdict is better than that of `set`. */
  betterSet: TireSet | null;
}

export function getHourConditions(
  conditions: RidingConditions,
  { ambientC, trackC, isWet }: RidingHour,
): RidingConditions {
  return { ...conditions, ambientC, trackC, isWet };
}

function getConcern(
  { isWet, trackC }: RidingHour,
  window: TrackWindow,
): (typeof CONCERNS)[number] | null {
  if (isWet) return 'Wet';
  const distanceC = getWindowDistanceC(window, trackC);
  if (distanceC === 0) return null;
  const side = trackC < window.minTrackC ? 'cold' : 'hot';
  return distanceC > FAILURE_MARGIN_C ? `Too ${side}` : `On the ${side} side`;
}

/** Says when the track is wet or outside `window`: "Too cold before 9 AM." */
export function describeDay(hours: readonly RidingHour[], window: TrackWindow): string {
  const sentences = CONCERNS.flatMap((concern) => {
    const affectedHours = hours
      .filter((hour) => getConcern(hour, window) === concern)
      .map(({ hour }) => hour);
    return affectedHours.length === 0 ? [] : [`${concern} ${describeHours(affectedHours)}.`];
  });
  return sentences.join(' ') || 'Dry and inside the window all day.';
}

/** Judges the same front and rear compounds as `set` has, under other conditions. */
function reassessSet(
  set: TireSet,
  conditions: RidingConditions,
  options: AdviceOptions = {},
): TireSet {
  return createTireSet(
    adviseCompound(set.front.compound, 'front', conditions, options),
    adviseCompound(set.rear.compound, 'rear', conditions, options),
    conditions,
    (options.units ?? STORED_UNITS).temperature,
  );
}

export function getHourAdvice(
  chartedSet: TireSet,
  hourConditions: RidingConditions,
  compounds: readonly TireCompound[],
  options?: AdviceOptions,
): HourAdvice {
  const set = reassessSet(chartedSet, hourConditions, options);
  const bestSet = rankTireSets(hourConditions, compounds, options).find(
    ({ lacksWarmers }) => !lacksWarmers,
  );
  const isBetter = bestSet && VERDICTS.indexOf(bestSet.verdict) < VERDICTS.indexOf(set.verdict);
  return { set, betterSet: isBetter ? bestSet : null };
}
