import type { BikeDetails } from '@/domain/garage/bike';

import { useServices } from './use-services';
import { useStores } from './use-stores';

/** Returns a function that adds a bike to the garage and resolves to its id. */
export function useAddBike(): (details: BikeDetails) => Promise<string> {
  const { createId } = useServices();
  const { journal } = useStores();
  return async (details) => {
    const id = createId();
    const createdAt = new Date().toISOString();
    await journal.save('bike', { ...details, id, createdAt, vendorTargets: [] });
    return id;
  };
}
