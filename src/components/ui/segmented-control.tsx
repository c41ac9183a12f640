import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONTS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
}: Readonly<SegmentedControlProps<Value>>): ReactNode {
  const colors = useColors();
  const isCondensed = useIsNarrowScreen() && options.length > MAX_NARROW_OPTION_COUNT;
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { borderColor: colors.border, backgroundColor: colors.divider }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                { backgroundColor: isSelected ? colors.text : colors.surface },
              ]}
            >
              <Text
                variant="captionBold"
                style={isCondensed && styles.condensed}
                color={isSelected ? 'surface' : 'text'}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** More labels fit a narrow screen only in the condensed face. */
const MAX_NARROW_OPTION_COUNT = 3;

const styles = StyleSheet.create({
  condensed: { fontFamily: FONTS.heading },
  field: { gap: SPACING.xs },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SIZES.divider,
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
