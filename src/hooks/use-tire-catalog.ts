import { createContext, use } from 'react';

import { TIRE_CATALOG } from '@/data/tires';
import type { TireCatalog } from '@/domain/tires/tire-catalog';

export const TireCatalogContext = createContext(TIRE_CATALOG);

export function useTireCatalog(): TireCatalog {
  return use(TireCatalogContext);
}
