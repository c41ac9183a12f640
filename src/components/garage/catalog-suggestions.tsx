import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { CATALOG_BIKES } from '@/data/bikes';
import {
  type CatalogBike,
  type CatalogQuery,
  formatModelYears,
} from '@/domain/garage/catalog-bike';
import { createCatalogSearch } from '@/domain/garage/catalog-search';
import { formatEngine } from '@/domain/garage/engine';

const searchCatalog = createCatalogSearch(CATALOG_BIKES);

interface CatalogSuggestionsProps extends CatalogQuery {
  onSelect: (bike: CatalogBike) => void;
}

export function CatalogSuggestions({
  make,
  model,
  year,
  onSelect,
}: Readonly<CatalogSuggestionsProps>): ReactNode {
  const matches = searchCatalog({ make, model, year });
  if (matches.length === 0) return null;
  return (
    <Card>
      {matches.map((bike) => (
        <ListRow
          key={bike.id}
          title={`${bike.make} ${bike.model}`}
          subtitle={`${formatEngine(bike)} · ${formatModelYears(bike)}`}
          icon="add"
          onPress={() => onSelect(bike)}
        />
      ))}
    </Card>
  );
}
