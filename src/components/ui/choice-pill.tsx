import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';
import { Touchable } from './touchable';

/** The part of a grid pill's touch target that lies outside its outline, on each side. */
export const GRID_PILL_INSET = 2;

interface ChoicePillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Use "checkbox" when several pills of a group can be selected. */
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  /** Shares a row's width with its siblings, whose touch targets adjoin its own. */
  isInGrid?: boolean;
}

export function ChoicePill({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel,
  isInGrid = false,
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
      style={isInGrid ? styles.gridTarget : styles.target}
    >
      <View style={[styles.pill, isInGrid && styles.gridPill, pillColors]}>
        <Text variant="captionBold" color={isSelected ? 'surface' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  gridTarget: { flexGrow: 1, padding: GRID_PILL_INSET },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
  },
  gridPill: { paddingHorizontal: SPACING.xs },
});
