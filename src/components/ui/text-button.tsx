import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when the label needs its surroundings to make sense. */
  accessibilityLabel?: string;
  color?: ColorName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color = 'link',
  trailingIcon,
  isDisabled = false,
}: Readonly<TextButtonProps>): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={styles.button}
    >
      <Text variant="bodyBold" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
  },
});
