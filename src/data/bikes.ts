import bikesJson from './bikes.json';

import type { CatalogBike } from '@/domain/garage/catalog-bike';

/** Every figure is a general-knowledge estimate. bikes.test.ts validates the shape. */
export const CATALOG_BIKES = bikesJson as readonly CatalogBike[];
