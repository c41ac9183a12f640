import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FormNumberField } from '@/components/ui/form-fields';
import { SectionHeading } from '@/components/ui/section-heading';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { DISPLACEMENT_UNIT } from '@/domain/garage/bike-form';
import { CYLINDER_COUNTS } from '@/domain/garage/engine';

import type { BikeFieldsProps } from './use-bike-form';

const CYLINDER_OPTIONS = CYLINDER_COUNTS.map((value) => ({ value, label: String(value) }));

const STROKE_OPTIONS = [
  { value: 4, label: '4-stroke' },
  { value: 2, label: '2-stroke' },
] as const;

const COOLING_OPTIONS = [
  { value: 'liquid', label: 'Liquid' },
  { value: 'air', label: 'Air or oil' },
] as const;

export function BikeEngineFields({ form: { control } }: Readonly<BikeFieldsProps>): ReactNode {
  const catalogId = useWatch({ control, name: 'catalogId' });
  const { field: cylinders } = useController({ control, name: 'cylinders' });
  const { field: strokes } = useController({ control, name: 'strokes' });
  const { field: cooling } = useController({ control, name: 'cooling' });
  return (
    <>
      <SectionHeading
        title="Stock engine"
        detail={catalogId === null ? 'Decides your race classes' : 'Estimated: fix what’s off'}
      />
      <FormNumberField
        control={control}
        name="stockDisplacementCc"
        label="Displacement"
        unit={DISPLACEMENT_UNIT}
      />
      <SegmentedControl
        label="Cylinders"
        options={CYLINDER_OPTIONS}
        value={cylinders.value}
        onChange={cylinders.onChange}
      />
      <SegmentedControl
        label="Strokes"
        options={STROKE_OPTIONS}
        value={strokes.value}
        onChange={strokes.onChange}
      />
      <SegmentedControl
        label="Cooling"
        options={COOLING_OPTIONS}
        value={cooling.value}
        onChange={cooling.onChange}
      />
    </>
  );
}
