import type { ReactNode } from 'react';

import { Column } from '@/components/ui/layout';
import { NumberField } from '@/components/ui/number-field';
import { formatHotRange } from '@/domain/pressure-check/describe-pressure-check';
import { type Axle, AXLE_LABELS } from '@/domain/tires/axle';
import type { TirePressures } from '@/domain/tires/calculate-pressures';
import { useUnits } from '@/hooks/use-units';

export interface TypedReadings {
  hotPsi: number | null;
  coldPsi: number | null;
}

interface ReadingFieldsProps {
  axle: Axle;
  pressures: TirePressures;
  readings: TypedReadings;
  onChange: (readings: TypedReadings) => void;
  onFocus: (field: keyof TypedReadings) => void;
  onBlur: () => void;
}

/** One axle's hot and cold readings, in a column. */
export function ReadingFields({
  axle,
  pressures,
  readings,
  onChange,
  onFocus,
  onBlur,
}: Readonly<ReadingFieldsProps>): ReactNode {
  const { pressure } = useUnits();
  return (
    <Column isFlexible gap="md">
      <NumberField
        label={`${AXLE_LABELS[axle]} hot`}
        variant="headline"
        unit={pressure}
        hint={
          pressures.kind === 'missing'
            ? 'No target'
            : `Aim for ${formatHotRange(pressures, pressure)}`
        }
        value={readings.hotPsi}
        onChange={(hotPsi) => onChange({ ...readings, hotPsi })}
        onFocus={() => onFocus('hotPsi')}
        onBlur={onBlur}
      />
      <NumberField
        label={`${AXLE_LABELS[axle]} cold`}
        placeholder="If known"
        unit={pressure}
        value={readings.coldPsi}
        onChange={(coldPsi) => onChange({ ...readings, coldPsi })}
        onFocus={() => onFocus('coldPsi')}
        onBlur={onBlur}
      />
    </Column>
  );
}
