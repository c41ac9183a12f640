import type { TireCatalog } from '@/domain/tires/tire-catalog';

import tireData from './tires.json';

/** TypeScript widens the JSON's enums and tuples. tires.test.ts validates them. */
export const TIRE_CATALOG = tireData as TireCatalog;
