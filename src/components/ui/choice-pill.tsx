import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';
import { Touchable } from './touchable';

interface ChoicePillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Use "checkbox" when several pills of a group can be selected. */
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function ChoicePill({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel,
}: Readonly<ChoicePillProps>): ReactNode {
  const colors = useColors();
  const pillColors = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.pill, pillColors]}
    >
      <Text variant="captionBold" color={isSelected ? 'surface' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
  },
});
