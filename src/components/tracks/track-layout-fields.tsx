import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Card, CardSection } from '@/components/ui/card';
import { FormNumberField, FormTextField } from '@/components/ui/form-fields';
import { Column, Row } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { DIRECTION_OPTIONS } from '@/domain/tracks/track';
import { type TrackFormValues, TURN_UNIT } from '@/domain/tracks/track-form';
import { useUnits } from '@/hooks/use-units';

export function TrackLayoutFields({
  control,
}: Readonly<{ control: Control<TrackFormValues> }>): ReactNode {
  const { distance } = useUnits();
  const direction = useController({ control, name: 'direction' }).field;
  const runsBothDirections = useController({ control, name: 'runsBothDirections' }).field;
  return (
    <Card>
      <CardSection gap="md">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
        />
        <FormTextField
          control={control}
          name="configuration"
          label="Configuration"
          placeholder="Optional"
          returnKeyType="next"
        />
        <Row align="flex-start" gap="md">
          <Column isFlexible>
            <FormNumberField
              control={control}
              name="lengthKm"
              label="Length"
              unit={distance}
              placeholder="–"
              returnKeyType="next"
            />
          </Column>
          <Column isFlexible>
            <FormNumberField
              control={control}
              name="turns"
              label="Turns"
              unit={TURN_UNIT}
              placeholder="–"
            />
          </Column>
        </Row>
        <SegmentedControl
          label="Usual direction"
          options={DIRECTION_OPTIONS}
          value={direction.value}
          onChange={direction.onChange}
        />
      </CardSection>
      <SwitchRow
        label="Also run in reverse"
        value={runsBothDirections.value}
        onChange={runsBothDirections.onChange}
      />
    </Card>
  );
}
