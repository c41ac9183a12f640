import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { fill: 'text', border: 'text', text: 'surface' },
  secondary: { fill: 'surface', border: 'border', text: 'text' },
  danger: { fill: 'statusDanger', border: 'onStatus', text: 'onStatus' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: Readonly<ButtonProps>): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrowScreen();
  const { fill, border, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isNarrow && styles.narrow,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} color={text} />}
      <Text variant={isNarrow ? 'subheading' : 'heading'} color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
  },
  narrow: { paddingHorizontal: SPACING.md },
  label: { textAlign: 'center' },
});
