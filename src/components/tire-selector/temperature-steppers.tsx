import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSection } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/split-row';
import { Stepper } from '@/components/ui/stepper';
import { SPACING } from '@/constants/theme';
import type { TemperatureFields } from '@/hooks/use-temperature-fields';

export function TemperatureSteppers({
  fields,
}: Readonly<{ fields: TemperatureFields }>): ReactNode {
  return (
    <SplitRow isPadded={false}>
      <CardSection style={styles.cell}>
        <Stepper label="Air" accessibilityLabel="Air temperature" {...fields.air.stepperProps} />
      </CardSection>
      <CardSection style={styles.cell}>
        <Stepper
          label="Track"
          accessibilityLabel="Track temperature"
          {...fields.track.stepperProps}
        />
      </CardSection>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: SPACING.sm, paddingRight: SPACING.md },
});
