import raceClassData from './race-classes.json';

import type { RaceClassCatalog } from '@/domain/classes/race-class';

/** TypeScript widens the JSON's enums. race-classes.test.ts validates them. */
export const RACE_CLASS_CATALOG = raceClassData as RaceClassCatalog;
