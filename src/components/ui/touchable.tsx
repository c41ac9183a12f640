import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { SIZES } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44-point target with a haptic and a pressed state. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  disabled,
  ...pressableProps
}: Readonly<TouchableProps>): ReactNode {
  const { haptics } = useServices();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
