import type { Bike } from '@/domain/garage/bike';
import { type Mod, MODS } from '@/domain/garage/mods';

import { checkEligibility, getForbiddenMods } from './check-eligibility';
import type { RaceBike, RaceClass } from './race-class';

export interface LimitingMod {
  mod: Mod;
  /** The classes that forbid the mod and that the stock bike would enter. */
  classes: RaceClass[];
  /** For a displacement change, the classes that allow it but not at the new displacement. */
  outOfRangeClasses: RaceClass[];
  /** The number of those classes that stay closed when only this mod is removed. */
  sharedClassCount: number;
  /** The other mods that keep them closed. */
  otherMods: Mod[];
}

interface BlockedClass {
  raceClass: RaceClass;
  blockingMods: Mod[];
}

function getBlockingMods(bike: RaceBike, raceClass: RaceClass): Mod[] {
  const forbiddenMods = getForbiddenMods(bike, raceClass);
  const isOutOfRange =
    bike.mods.includes('displacement_change') &&
    !forbiddenMods.includes('displacement_change') &&
    checkEligibility({ ...bike, mods: ['displacement_change'] }, raceClass).status === 'ineligible';
  return isOutOfRange ? [...forbiddenMods, 'displacement_change'] : forbiddenMods;
}

function summarizeMod(mod: Mod, blockedClasses: readonly BlockedClass[]): LimitingMod {
  const classes = blockedClasses.map(({ raceClass }) => raceClass);
  const blockingMods = new Set(blockedClasses.flatMap((blocked) => blocked.blockingMods));
  return {
    mod,
    classes: classes.filter(({ forbiddenMods }) => forbiddenMods.includes(mod)),
    outOfRangeClasses: classes.filter(({ forbiddenMods }) => !forbiddenMods.includes(mod)),
    sharedClassCount: blockedClasses.filter((blocked) => blocked.blockingMods.length > 1).length,
    otherMods: MODS.filter((otherMod) => otherMod !== mod && blockingMods.has(otherMod)),
  };
}

/** Returns the mods that close a class to the bike, the most costly first. */
export function findLimitingMods(
  bike: RaceBike & Pick<Bike, 'stockDisplacementCc'>,
  classes: readonly RaceClass[],
): LimitingMod[] {
  const stockBike: RaceBike = { ...bike, mods: [], displacementCc: bike.stockDisplacementCc };
  const blockedClasses = classes
    .map((raceClass) => ({ raceClass, blockingMods: getBlockingMods(bike, raceClass) }))
    .filter(
      ({ raceClass, blockingMods }) =>
        blockingMods.length > 0 && checkEligibility(stockBike, raceClass).status === 'eligible',
    );

  return bike.mods
    .flatMap((mod) => {
      const blockedByMod = blockedClasses.filter(({ blockingMods }) => blockingMods.includes(mod));
      return blockedByMod.length === 0 ? [] : summarizeMod(mod, blockedByMod);
    })
    .sort((first, second) => second.classes.length - first.classes.length);
}
