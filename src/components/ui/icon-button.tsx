import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: Readonly<IconButtonProps>): ReactNode {
  const colors = useColors();
  const variantStyles = {
    filled: { backgroundColor: colors.text },
    outlined: { borderWidth: SIZES.border, borderColor: colors.border },
    plain: null,
  };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, variantStyles[variant]]}
    >
      <Icon name={icon} color={variant === 'filled' ? 'surface' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
