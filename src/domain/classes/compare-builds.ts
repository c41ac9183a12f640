import { checkEligibility, type EligibilityStatus } from './check-eligibility';
import type { RaceBike, RaceClass } from './race-class';

/** Returns the classes whose status differs for `plannedBike`, grouped by their new status. */
export function compareBuilds(
  currentBike: RaceBike,
  plannedBike: RaceBike,
  classes: readonly RaceClass[],
): Record<EligibilityStatus, RaceClass[]> {
  const changes: Record<EligibilityStatus, RaceClass[]> = {
    eligible: [],
    ineligible: [],
    unconfirmed: [],
  };
  for (const raceClass of classes) {
    const { status } = checkEligibility(plannedBike, raceClass);
    if (status !== checkEligibility(currentBike, raceClass).status) changes[status].push(raceClass);
  }
  return changes;
}
