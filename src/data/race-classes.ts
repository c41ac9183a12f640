import type { RaceClassCatalog } from '@/domain/classes/race-class';

import raceClassData from './race-classes.json';

/** TypeScript widens the JSON's enums. race-classes.test.ts validates them. */
export const RACE_CLASS_CATALOG = raceClassData as RaceClassCatalog;
