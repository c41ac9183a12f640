import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { LabeledSection } from '@/components/ui/labeled-section';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { CATALOG_BIKES } from '@/data/bikes';
import { describeLimit } from '@/domain/classes/limit-text';
import type { RaceClass } from '@/domain/classes/race-class';
import { describeYearRule } from '@/domain/classes/year-rule';
import { getModelNames } from '@/domain/garage/catalog-bike';

const BIKE_LISTS = [
  { field: 'bikeListIds', label: 'Only these bikes' },
  { field: 'exceptionBikeIds', label: 'Also admitted, at stock displacement' },
  { field: 'unconfirmedBikeIds', label: 'Borderline: ask the club' },
  { field: 'excludedBikeIds', label: 'Ruled out as race-only' },
] as const;

export function ClassLimitsCard({ raceClass }: Readonly<{ raceClass: RaceClass }>): ReactNode {
  const yearRule = describeYearRule(raceClass);
  return (
    <Card>
      {raceClass.displacementLimits.map(describeLimit).map(({ engine, range }) => (
        <ListRow
          key={`${engine} ${range}`}
          title={engine}
          titleVariant="caption"
          trailing={<Text variant="subheading">{range}</Text>}
        />
      ))}
      {yearRule !== null && <ListRow title={yearRule} />}
      {BIKE_LISTS.filter(({ field }) => raceClass[field].length > 0).map(({ field, label }) => (
        <LabeledSection
          key={field}
          label={label}
          text={getModelNames(CATALOG_BIKES, raceClass[field]).join(', ')}
        />
      ))}
    </Card>
  );
}
