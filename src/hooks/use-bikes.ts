import type { Bike } from '@/domain/garage/bike';

import { useRecords } from './use-records';

/** Returns the bikes in the garage, oldest entry first. */
export function useBikes(): Bike[] {
  const bikes = [...useRecords('bike').getAll()];
  return bikes.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}
