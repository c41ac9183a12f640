import { CATALOG_BIKES } from '@/data/bikes';
import { type CatalogBike, getCatalogBike, getModelNames } from '@/domain/garage/catalog-bike';
import { formatMods, type Mod } from '@/domain/garage/mods';
import { formatList } from '@/utils/format-list';

import { getPossibleLimits } from './displacement-limits';
import { describeEngineLimits, describeLimitFailure } from './limit-text';
import { getMissingFigures } from './missing-figures';
import type { RaceBike, RaceClass } from './race-class';
import { describeYearRule, isYearAllowed } from './year-rule';

export type EligibilityStatus = 'eligible' | 'ineligible' | 'unconfirmed';

export interface Eligibility {
  status: EligibilityStatus;
  /** The deciding rule, in a racer's words. */
  reason: string;
}

/** Checks exclusions and the bike list, year, mods, borderline bikes, exceptions, then limits. */
export function checkEligibility(
  bike: RaceBike,
  raceClass: RaceClass,
  catalog = CATALOG_BIKES,
): Eligibility {
  const modelFailure = getModelFailure(bike, raceClass, catalog);
  if (modelFailure !== null) return { status: 'ineligible', reason: modelFailure };

  const engineResult = checkEngine(bike, raceClass, catalog);
  const forbiddenMods = getForbiddenMods(bike, raceClass);
  if (forbiddenMods.length === 0) return engineResult;

  // Naming only the mods would suggest that removing them is enough.
  const engineFailure = engineResult.status === 'ineligible' ? `${engineResult.reason} ` : '';
  return {
    status: 'ineligible',
    reason: `${engineFailure}Not allowed: ${formatMods(forbiddenMods)}.`,
  };
}

/** Returns the bike's mods that the class forbids. */
export function getForbiddenMods(bike: RaceBike, raceClass: RaceClass): Mod[] {
  return bike.mods.filter((mod) => raceClass.forbiddenMods.includes(mod));
}

function isListed({ catalogId }: RaceBike, bikeIds: readonly string[]): boolean {
  return catalogId !== null && bikeIds.includes(catalogId);
}

function getModelFailure(
  bike: RaceBike,
  raceClass: RaceClass,
  catalog: readonly CatalogBike[],
): string | null {
  const { excludedBikeIds, bikeListIds } = raceClass;
  if (isListed(bike, excludedBikeIds)) return 'Not open to race-only models like yours.';
  if (bikeListIds.length > 0 && !isListed(bike, bikeListIds)) {
    return `Only for the ${formatList(getModelNames(catalog, bikeListIds))}.`;
  }
  if (isYearAllowed(bike.year, raceClass)) return null;
  return `${String(describeYearRule(raceClass))}. Yours is a ${bike.year}.`;
}

function checkEngine(
  bike: RaceBike,
  raceClass: RaceClass,
  catalog: readonly CatalogBike[],
): Eligibility {
  if (isListed(bike, raceClass.unconfirmedBikeIds)) {
    return { status: 'unconfirmed', reason: 'Your model is borderline for this class.' };
  }
  if (isListed(bike, raceClass.exceptionBikeIds) && hasStockDisplacement(bike, catalog)) {
    return { status: 'eligible', reason: 'Admitted by name at stock displacement' };
  }

  const limits = raceClass.displacementLimits;
  const possibleLimits = getPossibleLimits(limits, bike);
  if (possibleLimits.length === 0) {
    return { status: 'ineligible', reason: describeLimitFailure(limits, bike) };
  }
  if (possibleLimits.every((limit) => getMissingFigures(bike, [limit]).length > 0)) {
    const missingFigures = formatList(getMissingFigures(bike, possibleLimits));
    return { status: 'unconfirmed', reason: `Depends on your ${missingFigures}.` };
  }

  // A limit that depends on a missing figure may not apply, so the reason leaves it out.
  const knownLimits = limits.filter((limit) => getMissingFigures(bike, [limit]).length === 0);
  const rules = [describeYearRule(raceClass), describeEngineLimits(knownLimits, bike)];
  return { status: 'eligible', reason: rules.filter(Boolean).join(' · ') };
}

function hasStockDisplacement(bike: RaceBike, catalog: readonly CatalogBike[]): boolean {
  if (bike.displacementCc === null || bike.mods.includes('displacement_change')) return false;
  return bike.displacementCc <= (getCatalogBike(catalog, bike.catalogId)?.displacementCc ?? 0);
}
