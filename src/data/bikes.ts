import type { CatalogBike } from '@/domain/garage/catalog-bike';

import bikesJson from './bikes.json';

/** Every figure is a general-knowledge estimate. bikes.test.ts validates the shape. */
export const CATALOG_BIKES = bikesJson as readonly CatalogBike[];
