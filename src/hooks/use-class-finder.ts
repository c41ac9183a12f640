import { RACE_CLASS_CATALOG } from '@/data/race-classes';
import { filterByState, type RaceClass } from '@/domain/classes/race-class';
import type { BikeDetails } from '@/domain/garage/bike';
import type { StateCode } from '@/domain/tracks/us-states';
import type { ClassFinderInputs } from '@/services/class-finder-store';

import { useBikes } from './use-bikes';
import { usePersistedStore } from './use-persisted-store';
import { useStores } from './use-stores';

interface ClassFinder {
  /** The selected garage bike, else the ad hoc bike, else the first bike in the garage. */
  bike: BikeDetails | undefined;
  /** Is null unless `bike` is in the garage. */
  bikeId: string | null;
  state: StateCode | null;
  /** The classes of `state`. */
  classes: RaceClass[];
  update: (changes: Partial<ClassFinderInputs>) => void;
}

export function useClassFinder(): ClassFinder {
  const [{ bikeId, adHocBike, state }, update] = usePersistedStore(useStores().classFinder);
  const bikes = useBikes();
  const garageBike = bikes.find(({ id }) => id === bikeId) ?? (adHocBike ? undefined : bikes[0]);
  return {
    bike: garageBike ?? adHocBike ?? undefined,
    bikeId: garageBike?.id ?? null,
    state,
    classes: filterByState(RACE_CLASS_CATALOG.classes, state),
    update,
  };
}
