import { STORED_UNITS } from '@/utils/units';

import { type AdviceOptions, adviseCompound, type CompoundAdvice } from './advise-compound';
import type { Axle } from './axle';
import { isColdDay, type RidingConditions } from './riding-conditions';
import { fitsAxle, type TireCompound, type TireType } from './tire-catalog';
import { createTireSet, groupCompoundsBySet, type TireSet } from './tire-set';
import { lacksWarmers, VERDICTS } from './verdict';

/** Criteria in order of precedence. The lower value ranks first. */
type SortKey = readonly number[];

function compareSortKeys(first: SortKey, second: SortKey): number {
  const index = first.findIndex((value, keyIndex) => value !== second[keyIndex]);
  return (first[index] ?? 0) - (second[index] ?? 0);
}

function sortByKey<Item>(items: readonly Item[], getSortKey: (item: Item) => SortKey): Item[] {
  const entries = items.map((item) => ({ item, sortKey: getSortKey(item) }));
  entries.sort((first, second) => compareSortKeys(first.sortKey, second.sortKey));
  return entries.map(({ item }) => item);
}

function getMidpointDistanceC({ compound }: CompoundAdvice, trackC: number): number {
  return Math.abs(trackC - (compound.minTrackC + compound.maxTrackC) / 2);
}

function getSuitableType({ pace, hasWarmers }: RidingConditions): TireType {
  return hasWarmers && (pace === 'advanced' || pace === 'race') ? 'slick' : 'DOT';
}

function pickBestCompound(
  candidates: readonly TireCompound[],
  axle: Axle,
  conditions: RidingConditions,
  options: AdviceOptions,
): CompoundAdvice | undefined {
  const adviceList = candidates
    .filter((compound) => fitsAxle(compound, axle))
    .map((compound) => adviseCompound(compound, axle, conditions, options));
  return sortByKey(adviceList, (advice) => [
    VERDICTS.indexOf(advice.verdict),
    Number(lacksWarmers(advice.compound, conditions)),
    Number(advice.hotPsi === null),
    -advice.score,
    getMidpointDistanceC(advice, conditions.trackC),
  ])[0];
}

/** Returns the criteria that depend on the conditions, which exclude the editorial order. */
function getSuitabilityKey(set: TireSet, conditions: RidingConditions): SortKey {
  const tires = [set.front, set.rear];
  const prefersNoviceTires = !conditions.hasWarmers && isColdDay(conditions);
  return [
    VERDICTS.indexOf(set.verdict),
    Number(set.lacksWarmers),
    Number(tires.some(({ hotPsi }) => hotPsi === null)),
    Number(set.type !== getSuitableType(conditions)),
    Number(prefersNoviceTires && tires.some(({ compound }) => compound.minPace !== 'novice')),
    -set.score,
  ];
}

/** Returns true when only the editorial order or the window's midpoint separates two sets. */
export function isEquallySuitable(
  first: TireSet,
  second: TireSet,
  conditions: RidingConditions,
): boolean {
  const firstKey = getSuitabilityKey(first, conditions);
  return compareSortKeys(firstKey, getSuitabilityKey(second, conditions)) === 0;
}

/** Returns each product line's best front and rear as a set, best set first. */
export function rankTireSets(
  conditions: RidingConditions,
  compounds: readonly TireCompound[],
  options: AdviceOptions = {},
): TireSet[] {
  const { temperature } = options.units ?? STORED_UNITS;
  const sets = groupCompoundsBySet(compounds, conditions.tireType).flatMap((candidates) => {
    const front = pickBestCompound(candidates, 'front', conditions, options);
    const rear = pickBestCompound(candidates, 'rear', conditions, options);
    return front && rear ? [createTireSet(front, rear, conditions, temperature)] : [];
  });
  return sortByKey(sets, (set) => [
    ...getSuitabilityKey(set, conditions),
    set.front.compound.displayOrder,
    // Each line has its own displayOrder, so this separates only the sets of one line.
    getMidpointDistanceC(set.front, conditions.trackC) +
      getMidpointDistanceC(set.rear, conditions.trackC),
  ]);
}
