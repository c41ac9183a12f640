import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSection } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';
import { PACE_OPTIONS } from '@/domain/tires/pace';
import type { RidingSelection } from '@/hooks/use-riding-conditions';

const WARMER_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];
const TIRE_TYPE_OPTIONS = [
  { value: 'slick', label: 'Slick' },
  { value: 'DOT', label: 'DOT' },
  { value: 'both', label: 'Both' },
] as const;

export function RidingStyleSection({
  selection,
}: Readonly<{ selection: RidingSelection }>): ReactNode {
  const { inputs, updateInputs } = selection;
  return (
    <CardSection gap="sm" style={styles.section}>
      <SegmentedControl
        label="Pace"
        options={PACE_OPTIONS}
        value={inputs.pace}
        onChange={(pace) => updateInputs({ pace })}
      />
      <Row isWrapping gap="lg" style={styles.pair}>
        <View style={{ flexGrow: WARMER_OPTIONS.length }}>
          <SegmentedControl
            label="Warmers"
            options={WARMER_OPTIONS}
            value={inputs.hasWarmers}
            onChange={(hasWarmers) => updateInputs({ hasWarmers })}
          />
        </View>
        <View style={{ flexGrow: TIRE_TYPE_OPTIONS.length }}>
          <SegmentedControl
            label="Tire type"
            options={TIRE_TYPE_OPTIONS}
            value={inputs.tireType}
            onChange={(tireType) => updateInputs({ tireType })}
          />
        </View>
      </Row>
    </CardSection>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACING.sm },
  pair: { rowGap: SPACING.sm },
});
